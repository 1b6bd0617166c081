import { getValidDueDate, isScoredToday, type PracticeCalendar } from './dueDate';
import type { LocalDate } from './localDate';
import {
  findUrgentGigCopy,
  getGigReason,
  type PracticeCandidate,
  rankCandidates,
} from './practiceRanking';
import { getPracticeReason, type PracticeSuggestion } from './practiceReason';
import type { RepertoireSong } from './repertoire';
import { DEFAULT_LENGTH_SECONDS } from './songLength';
import { compareSortKeys, type SortKeys } from './sortKeys';

export interface NextDueSong {
  title: string;
  dueDate: LocalDate;
}

export interface PracticePlan {
  suggestions: PracticeSuggestion[];
  /** Set when nothing is due today. `suggestions` are then the songs to practise ahead. */
  nextDueSong: NextDueSong | null;
}

/** Returns how many of the first `songs` fill `minutes`, or Infinity if all of them do not. */
export function countSongsToFill(songs: readonly RepertoireSong[], minutes: number): number {
  let totalSeconds = 0;
  for (const [index, song] of songs.entries()) {
    totalSeconds += song.lengthSeconds ?? DEFAULT_LENGTH_SECONDS;
    if (totalSeconds >= minutes * 60) {
      return index + 1;
    }
  }
  return Infinity;
}

function suggestDueSong(song: PracticeCandidate, calendar: PracticeCalendar): PracticeSuggestion {
  const gigCopy = findUrgentGigCopy(song, calendar);
  return {
    songId: (gigCopy ?? song).songId,
    title: song.title,
    lastScore: song.lastScore,
    reason: gigCopy
      ? getGigReason(song, gigCopy, calendar.today)
      : getPracticeReason(song, calendar),
  };
}

/** Takes the songs that are due soonest. Repeats songs scored today only if there are no others. */
function planPracticeAhead(
  songs: readonly PracticeCandidate[],
  calendar: PracticeCalendar,
  minutes: number,
): PracticePlan {
  // A song that was scored and then reset today has no due date. It is new again tomorrow.
  const getNextDate = (song: PracticeCandidate): LocalDate =>
    getValidDueDate(song, calendar) ?? calendar.tomorrow;
  const getKeys = (song: PracticeCandidate): SortKeys => [getNextDate(song), song.identity];
  const sortedSongs = [...songs].sort((a, b) => compareSortKeys(getKeys(a), getKeys(b)));
  const remainingSongs = sortedSongs.filter(song => !isScoredToday(song, calendar));
  const queue = remainingSongs.length > 0 ? remainingSongs : sortedSongs;
  const [nextSong] = sortedSongs;

  return {
    suggestions: queue.slice(0, countSongsToFill(queue, minutes)).map(song => ({
      songId: (song.gigCopies[0] ?? song).songId,
      title: song.title,
      lastScore: song.lastScore,
      reason: { kind: 'upcoming', dueDate: getNextDate(song) },
    })),
    nextDueSong: nextSong ? { title: nextSong.title, dueDate: getNextDate(nextSong) } : null,
  };
}

/** Selects today's list from `songs`, which must not contain excluded songs. */
export function planPractice(
  songs: readonly PracticeCandidate[],
  calendar: PracticeCalendar,
  minutes: number,
): PracticePlan {
  const queue = rankCandidates(songs, calendar);
  if (queue.length === 0) {
    return planPracticeAhead(songs, calendar, minutes);
  }
  return {
    suggestions: queue
      .slice(0, countSongsToFill(queue, minutes))
      .map(song => suggestDueSong(song, calendar)),
    nextDueSong: null,
  };
}
