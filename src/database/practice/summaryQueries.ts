import { MAX_WEAK_SCORE } from '../../model/score';
import type { SqlConnection } from '../sqlDriver';

/**
 * Returns the session's songs that are weak now, in the order played. Each is the copy that was
 * played, or another copy if that one was deleted.
 */
export function listWeakSessionSongIds(db: SqlConnection, sessionId: string): string[] {
  const rows = db.execute<{ id: string }>(
    `SELECT coalesce(songs.id, repertoire.songId) AS id
    FROM sessionEntries AS entries CROSS JOIN repertoire USING (identity)
    LEFT JOIN songs ON songs.id = entries.songId AND songs.identity = entries.identity
    WHERE sessionId = ? AND outcome != 'pending' AND repertoire.lastScore <= ${MAX_WEAK_SCORE}
    ORDER BY entries.position`,
    [sessionId],
  );
  return [...new Set(rows.map(row => row.id))];
}

export function listDeletedSessionSongIds(db: SqlConnection, sessionId: string): string[] {
  const rows = db.execute<{ songId: string }>(
    `SELECT songId FROM sessionEntries
    WHERE sessionId = ? AND NOT EXISTS (SELECT 1 FROM songs WHERE id = songId)`,
    [sessionId],
  );
  return rows.map(row => row.songId);
}
