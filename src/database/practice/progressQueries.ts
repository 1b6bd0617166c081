import type { SessionOverview, SongProgress } from '../../model/progress';
import type { SessionEntry } from '../../model/session';
import { decodeEntry, type EntryRow } from '../sessions/entryQueries';
import type { SqlConnection } from '../sqlDriver';

/** Returns the ended sessions that have a completed entry, newest first. */
export function listPastSessions(db: SqlConnection, setlistId: string): SessionOverview[] {
  return db.execute(
    `SELECT id, mode, status, startedAt, count(score) AS playedCount, avg(score) AS averageScore
    FROM sessions JOIN sessionEntries ON sessionId = id AND outcome != 'pending'
    WHERE setlistId = ? AND status != 'active'
    GROUP BY sessions.sequence, sessions.rowid ORDER BY sessions.sequence DESC, sessions.rowid DESC`,
    [setlistId],
  );
}

export function listSongProgress(db: SqlConnection, setlistId: string): SongProgress[] {
  const rows = db.execute<Omit<SongProgress, 'neededHint'> & { neededHint: number }>(
    `SELECT id, songs.title, songs.lastScore, playDate AS lastPlayedAt, neededHint
    FROM songs JOIN repertoire USING (identity) WHERE setlistId = ? ORDER BY position`,
    [setlistId],
  );
  return rows.map(row => ({ ...row, neededHint: row.neededHint === 1 }));
}

/** Returns the song's scored entries from every setlist, newest first. */
export function listRecentEntries(
  db: SqlConnection,
  songId: string,
  maxCount: number,
): SessionEntry[] {
  const rows = db.execute<EntryRow>(
    `SELECT * FROM sessionEntries
    WHERE identity = (SELECT identity FROM songs WHERE id = ?) AND outcome = 'scored'
    ORDER BY sequence DESC LIMIT ?`,
    [songId, maxCount],
  );
  return rows.map(decodeEntry);
}
