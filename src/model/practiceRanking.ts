import { getValidDueDate, isDue, isScoredToday, needsWork, type PracticeCalendar } from './dueDate';
import { countDaysBetween, type LocalDate } from './localDate';
import { getUnscoredStatus, type PracticeReason } from './practiceReason';
import type { RepertoireSong } from './repertoire';
import { isWeakScore, MAX_WEAK_SCORE } from './score';
import { compareSortKeys, type SortKeys } from './sortKeys';

/** A song's copy in a setlist whose date is between today and `maxGigDate`. */
export interface GigCopy {
  songId: string;
  position: number;
  setlistName: string;
  date: LocalDate;
}

export interface PracticeCandidate extends RepertoireSong {
  /** Soonest first. */
  gigCopies: GigCopy[];
}

/** Sorts an unscored song after the weak ones and before the ready ones. */
export const UNSCORED_RANK = MAX_WEAK_SCORE + 0.5;

const TIERS = { gig: 1, weak: 2, firstNew: 3, due: 4, otherNew: 5 };

/** Returns the copy in the soonest gig for which the song needs work. */
export function findUrgentGigCopy(
  song: PracticeCandidate,
  calendar: PracticeCalendar,
): GigCopy | undefined {
  return song.gigCopies.find(copy => needsWork(song, calendar, copy.date));
}

export function getGigReason(
  song: PracticeCandidate,
  { setlistName, date }: GigCopy,
  today: LocalDate,
): PracticeReason {
  const scoredStatus = isWeakScore(song.lastScore) ? 'weak' : 'due';
  const status = song.lastScore === null ? getUnscoredStatus(song) : scoredStatus;
  return { kind: 'gig', status, setlistName, dayCount: countDaysBetween(today, date) };
}

/** Returns null for a song that does not belong in today's list. */
function getSortKeys(song: PracticeCandidate, calendar: PracticeCalendar): SortKeys | null {
  const { identity, lastScore } = song;
  if (isScoredToday(song, calendar)) {
    return null;
  }
  const gigCopy = findUrgentGigCopy(song, calendar);
  if (gigCopy) {
    return [TIERS.gig, gigCopy.date, lastScore ?? UNSCORED_RANK, gigCopy.position, identity];
  }
  if (lastScore === null) {
    return [TIERS.otherNew, identity];
  }
  if (!isDue(song, calendar)) {
    return null;
  }
  // A song without a valid due date counts as the longest overdue.
  const dueDate = getValidDueDate(song, calendar) ?? '';
  return isWeakScore(lastScore)
    ? [TIERS.weak, lastScore, dueDate, identity]
    : [TIERS.due, dueDate, identity];
}

/** Returns the songs that need practice today, the most urgent first. */
export function rankCandidates(
  songs: readonly PracticeCandidate[],
  calendar: PracticeCalendar,
): PracticeCandidate[] {
  const ranks = songs.flatMap(song => {
    const keys = getSortKeys(song, calendar);
    return keys ? { song, keys } : [];
  });
  const sortRanks = (): typeof ranks => ranks.sort((a, b) => compareSortKeys(a.keys, b.keys));

  // One new song precedes the due songs that are ready, so that a backlog never displaces them all.
  const firstNewRank = sortRanks().find(({ keys }) => keys[0] === TIERS.otherNew);
  if (firstNewRank) {
    firstNewRank.keys = [TIERS.firstNew];
  }
  return sortRanks().map(({ song }) => song);
}
