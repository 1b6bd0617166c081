import { getToday } from '../../model/localDate';
import type { CompletedEntry, SessionEntry } from '../../model/session';
import type { SqlConnection } from '../sqlDriver';
import { getNextSequence, getTimestamp } from '../sqlHelpers';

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

const FROM_COMPLETED_ENTRIES = "FROM sessionEntries WHERE sessionId = ? AND outcome != 'pending'";

/** Returns the entries that are not pending, in the order of their creation. */
export function listCompletedEntries(db: SqlConnection, sessionId: string): CompletedEntry[] {
  const rows = db.execute<Pick<EntryRow, keyof CompletedEntry>>(
    `SELECT songId, title, outcome, score, previousScore, hintShown, sectionId, sectionName
    ${FROM_COMPLETED_ENTRIES} ORDER BY position`,
    [sessionId],
  );
  return rows.map(decodeEntry);
}

export function getCompletedSongIds(db: SqlConnection, sessionId: string): Set<string> {
  const [row] = db.execute<{ songIds: string }>(
    `SELECT json_group_array(songId) AS songIds ${FROM_COMPLETED_ENTRIES}`,
    [sessionId],
  );
  return new Set(JSON.parse(row!.songIds));
}

type EntryValues = Pick<SessionEntry, 'outcome'> &
  Partial<
    Pick<SessionEntry, 'score' | 'previousScore' | 'hintShown' | 'sectionId' | 'sectionName'>
  >;

/**
 * Creates or updates a song's entry. Only a score replaces a completed outcome, and it keeps the
 * `previousScore` of the score that it replaces. Once true, `hintShown` stays true.
 */
export function saveEntry(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  values: EntryValues,
): void {
  const { outcome, score = null, previousScore = null, sectionId = '', sectionName = '' } = values;
  db.execute(
    `INSERT INTO sessionEntries (sessionId, songId, identity, title, position, hintShown,
      outcome, score, previousScore, sectionId, sectionName, sequence, at, date)
    SELECT ?1, id, identity, title, (SELECT count(*) FROM sessionEntries WHERE sessionId = ?1), 0,
      ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10
    FROM songs WHERE id = ?2
    ON CONFLICT DO UPDATE SET title = excluded.title, outcome = ?3, score = ?4,
      previousScore = iif(outcome = 'scored', previousScore, ?5),
      sectionId = ?6, sectionName = ?7, sequence = ?8, at = ?9, date = ?10,
      identity = excluded.identity
    WHERE outcome = 'pending' OR ?3 = 'scored'`,
    [
      sessionId,
      songId,
      outcome,
      score,
      previousScore,
      sectionId,
      sectionName,
      getNextSequence(db),
      getTimestamp(),
      getToday(),
    ],
  );
  if (values.hintShown) {
    db.execute('UPDATE sessionEntries SET hintShown = 1 WHERE sessionId = ? AND songId = ?', [
      sessionId,
      songId,
    ]);
  }
}
