import type { SessionEntry } from '../../model/session';
import { decodeEntry, type EntryRow } from '../sessions/entryQueries';
import type { SqlConnection } from '../sqlDriver';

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
