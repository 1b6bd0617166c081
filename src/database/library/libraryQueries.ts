import { type Library, LIBRARY_TABLES } from '../../model/library';
import type { SessionEntry } from '../../model/session';
import { decodeEntry, type EntryRow } from '../sessions/entryQueries';
import { decodeSession, type SessionRow } from '../sessions/sessionQueries';
import type { SqlConnection } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

/** Entries outnumber all other rows, so a backup reads them one session at a time. */
export function readLibraryWithoutEntries(db: SqlConnection): Omit<Library, 'sessionEntries'> {
  return {
    setlists: db.execute('SELECT * FROM setlists ORDER BY position'),
    sections: db.execute('SELECT * FROM sections ORDER BY setlistId, position'),
    songs: db.execute('SELECT * FROM songs ORDER BY setlistId, position'),
    sessions: db.execute<SessionRow>('SELECT * FROM sessions ORDER BY sequence').map(decodeSession),
    playTimes: db.execute('SELECT * FROM playTimes ORDER BY sessionId, date, sectionId'),
    excludedSongs: db.execute('SELECT * FROM excludedSongs ORDER BY identity'),
  };
}

export function readSessionEntries(db: SqlConnection, sessionId: string): SessionEntry[] {
  const sql = 'SELECT * FROM sessionEntries WHERE sessionId = ? ORDER BY position';
  return db.execute<EntryRow>(sql, [sessionId]).map(decodeEntry);
}

export function readLibrary(db: SqlConnection): Library {
  const rows = db.execute<EntryRow>('SELECT * FROM sessionEntries ORDER BY sessionId, position');
  return { ...readLibraryWithoutEntries(db), sessionEntries: rows.map(decodeEntry) };
}

export function countLibraryRows(db: SqlConnection): number {
  return LIBRARY_TABLES.reduce((sum, table) => sum + selectCount(db, table), 0);
}

/** Returns the UTF-8 size of all notes and hints, without loading them. */
export function countLongTextBytes(db: SqlConnection): number {
  return db.execute<{ byteCount: number }>(
    'SELECT total(octet_length(notes) + octet_length(hint)) AS byteCount FROM songs',
  )[0]!.byteCount;
}
