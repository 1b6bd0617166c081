import { getValidDueDate, hasFutureHistory, type PracticeCalendar } from './dueDate';
import { countDaysBetween, type LocalDate } from './localDate';
import type { PracticeState, RepertoireSong } from './repertoire';
import { isWeakScore, type Score } from './score';

type UnscoredStatus = 'new' | 'unscored';

export type PracticeReason =
  | { kind: UnscoredStatus | 'weak' | 'due' | 'neededHint' }
  | { kind: 'weakInSet' | 'weakElsewhere' | 'unscoredInSet' }
  | { kind: 'gig'; status: UnscoredStatus | 'weak' | 'due'; setlistName: string; dayCount: number }
  | { kind: 'lowScore'; score: Score; date: LocalDate; dayCount: number }
  | { kind: 'stale'; dayCount: number }
  | { kind: 'upcoming'; dueDate: LocalDate };

/** `songId` is the copy to play. */
export interface PracticeSuggestion extends Pick<RepertoireSong, 'songId' | 'title' | 'lastScore'> {
  reason: PracticeReason;
}

/** A song without a score ranks as new, but is not called new once it has been played. */
export function getUnscoredStatus({ playDate }: PracticeState): UnscoredStatus {
  return playDate === null ? 'new' : 'unscored';
}

/** Explains why a song is listed. Never refers to a day that a wrong clock recorded. */
export function getPracticeReason(
  state: PracticeState,
  calendar: PracticeCalendar,
): PracticeReason {
  const { lastScore, practiceScore, practiceDate, playDate } = state;
  const countDaysSince = (date: LocalDate): number =>
    Math.max(countDaysBetween(date, calendar.today), 0);

  if (lastScore === null) {
    return { kind: getUnscoredStatus(state) };
  }
  if (isWeakScore(lastScore)) {
    return practiceDate !== null &&
      practiceScore === lastScore &&
      !hasFutureHistory(state, calendar)
      ? {
          kind: 'lowScore',
          score: lastScore,
          date: practiceDate,
          dayCount: countDaysSince(practiceDate),
        }
      : { kind: 'weak' };
  }
  const dueDate = getValidDueDate(state, calendar);
  if (state.neededHint) {
    return { kind: 'neededHint' };
  }
  if (dueDate === null || playDate === null) {
    return { kind: 'due' };
  }
  return dueDate > calendar.today
    ? { kind: 'upcoming', dueDate }
    : { kind: 'stale', dayCount: countDaysSince(playDate) };
}
