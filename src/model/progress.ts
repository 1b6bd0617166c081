import { needsWork, type PracticeCalendar } from './dueDate';
import type { LocalDate } from './localDate';
import { UNSCORED_RANK } from './practiceRanking';
import { getPracticeReason, type PracticeReason, type PracticeSuggestion } from './practiceReason';
import type { PracticeState } from './repertoire';
import { isWeakScore, type Score } from './score';

/** One row of a setlist, with the state of its song across all setlists. */
export interface SongProgress extends PracticeState {
  songId: string;
  title: string;
  /** The `lastScore` of this row, which the setlist's figures count. */
  copyScore: Score | null;
}

/**
 * A row that is weak or unscored needs work even if another copy has since scored higher. The reason
 * is shown beside `copyScore`, so it never quotes a different score.
 */
function findReason(
  song: SongProgress,
  calendar: PracticeCalendar,
  deadline: LocalDate,
): PracticeReason | null {
  if (song.copyScore === null && (song.lastScore !== null || song.playDate !== null)) {
    return { kind: 'unscoredInSet' };
  }
  if (isWeakScore(song.copyScore) && song.copyScore !== song.lastScore) {
    return { kind: 'weakInSet' };
  }
  if (isWeakScore(song.lastScore) && song.copyScore !== song.lastScore) {
    return { kind: 'weakElsewhere' };
  }
  return needsWork(song, calendar, deadline) ? getPracticeReason(song, calendar) : null;
}

/** Returns the songs that are weak, new, or due by a coming `gigDate`, lowest score first. */
export function suggestSetlistPractice(
  songs: readonly SongProgress[],
  gigDate: LocalDate | null,
  calendar: PracticeCalendar,
): PracticeSuggestion[] {
  const deadline = gigDate !== null && gigDate > calendar.today ? gigDate : calendar.today;
  return songs
    .flatMap(song => {
      const reason = findReason(song, calendar, deadline);
      return reason
        ? { songId: song.songId, title: song.title, lastScore: song.copyScore, reason }
        : [];
    })
    .sort((a, b) => (a.lastScore ?? UNSCORED_RANK) - (b.lastScore ?? UNSCORED_RANK));
}
