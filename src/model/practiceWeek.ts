import { addCalendarDays, type LocalDate } from './localDate';

export const WEEK_DAY_COUNT = 7;

export interface PracticeWeek {
  /** Oldest first. */
  days: { date: LocalDate; minutes: number }[];
  /** The songs that were scored or performed in those minutes, including repeats. */
  playedCount: number;
}

/** Returns the seven days that end with `today`. */
export function listWeekDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_value, index) =>
    addCalendarDays(today, index + 1 - WEEK_DAY_COUNT),
  );
}
