import type { SessionOverview, SongProgress } from '../model/progress';
import type { SqlConnection } from './sqlDriver';

export function listPastSessions(db: SqlConnection, setlistId: string): SessionOverview[] {
  return db.execute(
    `SELECT id, mode, status, startedAt, count(score) AS playedCount, avg(score) AS averageScore
     FROM sessions JOIN sessionEntries ON sessionId = id AND outcome != 'pending'
     WHERE setlistId = ? AND status != 'active'
     GROUP BY startedAt, sessions.rowid
     ORDER BY startedAt DESC, sessions.rowid DESC`,
    [setlistId],
  );
}

export function listSongProgress(db: SqlConnection, setlistId: string): SongProgress[] {
  const latestEntry = `FROM sessionEntries
    WHERE songId = songs.id AND outcome = 'scored' ORDER BY at DESC LIMIT 1`;
  const rows = db.execute<Omit<SongProgress, 'neededHint'> & { neededHint: number | null }>(
    `SELECT id, title, lastScore,
       (SELECT at ${latestEntry}) AS lastPlayedAt,
       (SELECT hintShown ${latestEntry}) AS neededHint
     FROM songs WHERE setlistId = ? ORDER BY position`,
    [setlistId],
  );
  return rows.map(row => ({ ...row, neededHint: row.neededHint === 1 }));
}
