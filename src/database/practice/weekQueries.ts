import type { LocalDate } from '../../model/localDate';
import { listWeekDates, type PracticeWeek } from '../../model/practiceWeek';
import type { SqlConnection } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

/** Any play time on a day counts as at least one minute. */
export function getPracticeWeek(db: SqlConnection, today: LocalDate): PracticeWeek {
  const dates = listWeekDates(today);
  const range = [dates[0]!, today];
  const playedDays = db.execute<PracticeWeek['days'][number]>(
    `SELECT date, max(round(sum(durationMs) / 60000.0), 1) AS minutes
    FROM playTimes WHERE date BETWEEN ? AND ? AND durationMs > 0 GROUP BY date`,
    range,
  );
  return {
    days: dates.map(date => playedDays.find(day => day.date === date) ?? { date, minutes: 0 }),
    playedCount: selectCount(
      db,
      `sessionEntries WHERE sessionId IN (SELECT sessionId FROM playTimes WHERE date BETWEEN ?1 AND ?2)
        AND date BETWEEN ?1 AND ?2 AND outcome IN ('scored', 'performed')`,
      range,
    ),
  };
}
