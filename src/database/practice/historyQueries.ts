import { MAX_WEAK_SCORE } from '../../model/score';
import { isFullRun, type SessionOverview } from '../../model/sessionOverview';
import type { SqlConnection } from '../sqlDriver';

const FROM_ENTRIES = 'FROM sessionEntries WHERE sessionId = sessions.id';
const SELECT_OVERVIEWS = `SELECT sessions.id, setlistId, mode, status, sequence, startedAt,
    name AS setlistName, color AS setlistColor,
    (SELECT count(*) ${FROM_ENTRIES} AND outcome IN ('scored', 'performed')) AS playedCount,
    (SELECT count(*) ${FROM_ENTRIES} AND outcome = 'skipped') AS skippedCount,
    (SELECT count(*) ${FROM_ENTRIES} AND score <= ${MAX_WEAK_SCORE}) AS weakCount,
    (SELECT avg(score) ${FROM_ENTRIES}) AS averageScore,
    (SELECT sum(durationMs) / 1000.0 FROM playTimes WHERE sessionId = sessions.id) AS durationSeconds
  FROM sessions LEFT JOIN setlists ON setlists.id = setlistId`;
const IS_PAST = `status != 'active' AND EXISTS (SELECT 1 ${FROM_ENTRIES} AND outcome != 'pending')`;

export function getSessionOverview(db: SqlConnection, sessionId: string): SessionOverview | null {
  return (
    db.execute<SessionOverview>(`${SELECT_OVERVIEWS} WHERE sessions.id = ?`, [sessionId])[0] ?? null
  );
}

/** Returns the setlist's ended sessions that have a completed entry, newest first. */
export function listPastSessions(db: SqlConnection, setlistId: string): SessionOverview[] {
  return db.execute(
    `${SELECT_OVERVIEWS} WHERE setlistId = ? AND ${IS_PAST} ORDER BY sequence DESC`,
    [setlistId],
  );
}

/** Like `listPastSessions`, for every setlist and for sessions without one. */
export function listRecentSessions(db: SqlConnection, maxCount: number): SessionOverview[] {
  return db.execute(`${SELECT_OVERVIEWS} WHERE ${IS_PAST} ORDER BY sequence DESC LIMIT ?`, [
    maxCount,
  ]);
}

export function findPreviousFullRun(
  db: SqlConnection,
  session: SessionOverview,
): SessionOverview | null {
  let candidate: SessionOverview | undefined = session;
  do {
    [candidate] = db.execute<SessionOverview>(
      `${SELECT_OVERVIEWS} WHERE setlistId = ? AND sequence < ? AND status = 'finished'
      ORDER BY sequence DESC LIMIT 1`,
      [session.setlistId, candidate.sequence],
    );
  } while (candidate && !isFullRun(candidate));
  return candidate ?? null;
}
