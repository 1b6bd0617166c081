import { addCalendarDays, countDaysBetween, type LocalDate } from './localDate';
import { MAX_WEAK_SCORE, type Score } from './score';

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
  const startDate = score > MAX_WEAK_SCORE ? (performanceDate ?? date) : date;
  return addCalendarDays(startDate, Math.min(dayCount, MAX_INTERVAL_DAYS));
}
