import type { Score } from '../model/score';
import type { CompletedEntry, SessionEntry } from '../model/session';
import type { SqlConnection } from './sqlDriver';
import { getTimestamp } from './sqlHelpers';

export type EntryRow = Omit<SessionEntry, 'hintShown'> & { hintShown: number };

export function decodeEntry<Row extends Pick<EntryRow, 'hintShown'>>(
  row: Row,
): Omit<Row, 'hintShown'> & Pick<SessionEntry, 'hintShown'> {
  return { ...row, hintShown: row.hintShown === 1 };
}

export function encodeEntry(entry: SessionEntry): EntryRow {
  return { ...entry, hintShown: Number(entry.hintShown) };
}

export function getSessionEntry(
  db: SqlConnection,
  sessionId: string,
  songId: string,
): SessionEntry | null {
  const [row] = db.execute<EntryRow>(
    'SELECT * FROM sessionEntries WHERE sessionId = ? AND songId = ?',
    [sessionId, songId],
  );
  return row ? decodeEntry(row) : null;
}

export function listCompletedEntries(db: SqlConnection, sessionId: string): CompletedEntry[] {
  const rows = db.execute<Pick<EntryRow, keyof CompletedEntry>>(
    `SELECT songId, title, score, previousScore, hintShown
     FROM sessionEntries WHERE sessionId = ? AND outcome != 'pending' ORDER BY position`,
    [sessionId],
  );
  return rows.map(decodeEntry);
}

export function getCompletedSongIds(db: SqlConnection, sessionId: string): Set<string> {
  return new Set(listCompletedEntries(db, sessionId).map(entry => entry.songId));
}

export function listRecentEntries(
  db: SqlConnection,
  songId: string,
  maxCount: number,
): SessionEntry[] {
  const rows = db.execute<EntryRow>(
    "SELECT * FROM sessionEntries WHERE songId = ? AND outcome = 'scored' ORDER BY at DESC LIMIT ?",
    [songId, maxCount],
  );
  return rows.map(decodeEntry);
}

/** Creates a pending entry if there is none. Once true, `hintShown` stays true. */
export function upsertEntry(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  hintShown: boolean,
): void {
  db.execute(
    `INSERT INTO sessionEntries
       (sessionId, songId, position, title, outcome, previousScore, hintShown, at)
     SELECT ?1, id, (SELECT count(*) FROM sessionEntries WHERE sessionId = ?1),
       title, 'pending', lastScore, ?3, ?4
     FROM songs WHERE id = ?2
     ON CONFLICT DO UPDATE SET
       title = excluded.title,
       hintShown = max(hintShown, excluded.hintShown),
       previousScore = iif(outcome = 'scored', previousScore, excluded.previousScore)`,
    [sessionId, songId, Number(hintShown), getTimestamp()],
  );
}

/** Sets the score of an existing entry. A null `score` marks a pending entry as skipped. */
export function completeEntry(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  score: Score | null,
): void {
  db.execute(
    `UPDATE sessionEntries SET outcome = ?1, score = ?2, at = ?3
     WHERE sessionId = ?4 AND songId = ?5 AND (?2 NOT NULL OR outcome = 'pending')`,
    [score === null ? 'skipped' : 'scored', score, getTimestamp(), sessionId, songId],
  );
}
