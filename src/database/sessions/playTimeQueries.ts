import { getToday } from '../../model/localDate';
import type { PlayTime } from '../../model/session';
import type { SqlConnection } from '../sqlDriver';

/** Empty for a session that format version 1 recorded. */
export function listPlayTimes(db: SqlConnection, sessionId: string): PlayTime[] {
  return db.execute('SELECT * FROM playTimes WHERE sessionId = ?', [sessionId]);
}

/** Adds `durationMs` to today's play time of the session. */
export function recordPlayTime(
  db: SqlConnection,
  sessionId: string,
  durationMs: number,
  sectionId = '',
): void {
  db.execute(
    `INSERT INTO playTimes (sessionId, date, sectionId, durationMs) VALUES (?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET durationMs = durationMs + excluded.durationMs`,
    [sessionId, getToday(), sectionId, Math.round(durationMs)],
  );
}
