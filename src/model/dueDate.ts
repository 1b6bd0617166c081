import { addCalendarDays, countDaysBetween, type LocalDate } from './localDate';
import type { PracticeState } from './repertoire';
import { isReadyScore, type Score } from './score';

/** The most recent score in a song's history, with the events around it. */
export interface LastPractice {
  score: Score;
  date: LocalDate;
  /** The hint was shown for that score, or when the song was skipped since. */
  neededHint: boolean;
  /** The practice day before `date`. */
  previousDate: LocalDate | null;
  /** The day of the latest performance since that score. */
  performanceDate: LocalDate | null;
}

const MAX_INTERVAL_DAYS = 60;

const INTERVALS: Record<Score, { minDayCount: number; gapFactor: number }> = {
  1: { minDayCount: 1, gapFactor: 0 },
  2: { minDayCount: 1, gapFactor: 0 },
  3: { minDayCount: 2, gapFactor: 0 },
  4: { minDayCount: 5, gapFactor: 1.5 },
  5: { minDayCount: 10, gapFactor: 2 },
};

export function getDueDate({
  score,
  date,
  neededHint,
  previousDate,
  performanceDate,
}: LastPractice): LocalDate {
  const effectiveScore = Math.max(score - Number(neededHint), 1) as Score;
  const { minDayCount, gapFactor } = INTERVALS[effectiveScore];
  const gapDayCount = previousDate === null ? 0 : countDaysBetween(previousDate, date);
  const dayCount = Math.max(minDayCount, Math.ceil(gapFactor * gapDayCount));
  const isRestarted = isReadyScore(score) && performanceDate !== null && performanceDate > date;
  const startDate = isRestarted ? performanceDate : date;
  return addCalendarDays(startDate, Math.min(dayCount, MAX_INTERVAL_DAYS));
}

/** The days that the rules compare with, computed once because date arithmetic is slow. */
export interface PracticeCalendar {
  today: LocalDate;
  /** The latest day that a correct clock can have recorded, in a time zone further east. */
  tomorrow: LocalDate;
  /** The last day on which a gig affects today's list. */
  maxGigDate: LocalDate;
}

const GIG_WINDOW_DAYS = 14;

export function createPracticeCalendar(today: LocalDate): PracticeCalendar {
  return {
    today,
    tomorrow: addCalendarDays(today, 1),
    maxGigDate: addCalendarDays(today, GIG_WINDOW_DAYS),
  };
}

/** True when the latest score or performance was recorded under a wrong clock. */
export function hasFutureHistory(state: PracticeState, { tomorrow }: PracticeCalendar): boolean {
  return [state.practiceDate, state.playDate].some(date => date !== null && date > tomorrow);
}

/** Returns null when the history gives no valid day. A scored song is then due. */
export function getValidDueDate(
  state: PracticeState,
  calendar: PracticeCalendar,
): LocalDate | null {
  return hasFutureHistory(state, calendar) ? null : state.dueDate;
}

/** A new song is never due. */
export function isDue(
  state: PracticeState,
  calendar: PracticeCalendar,
  deadline = calendar.today,
): boolean {
  return state.lastScore !== null && (getValidDueDate(state, calendar) ?? deadline) <= deadline;
}

/** True for a song that is weak, new, or due by `deadline`. */
export function needsWork(
  state: PracticeState,
  calendar: PracticeCalendar,
  deadline: LocalDate,
): boolean {
  return !isReadyScore(state.lastScore) || isDue(state, calendar, deadline);
}

export function isScoredToday(state: PracticeState, calendar: PracticeCalendar): boolean {
  return state.practiceDate === calendar.today || state.practiceDate === calendar.tomorrow;
}
