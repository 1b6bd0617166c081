import type { Library } from '../model/library';
import { decodeEntry, encodeEntry, type EntryRow } from './entryQueries';
import { decodeSession, encodeSession, type SessionRow } from './sessionQueries';
import type { SqlConnection } from './sqlDriver';
import { insertRows } from './sqlHelpers';

export function readLibrary(db: SqlConnection): Library {
  return {
    setlists: db.execute('SELECT * FROM setlists ORDER BY position'),
    songs: db.execute('SELECT * FROM songs ORDER BY setlistId, position'),
    sessions: db.execute<SessionRow>('SELECT * FROM sessions ORDER BY rowid').map(decodeSession),
    sessionEntries: db
      .execute<EntryRow>('SELECT * FROM sessionEntries ORDER BY sessionId, position')
      .map(decodeEntry),
  };
}

export function replaceLibrary(db: SqlConnection, library: Library): void {
  // Cascades to the other three tables.
  db.execute('DELETE FROM setlists');
  insertRows(db, 'setlists', library.setlists);
  insertRows(db, 'songs', library.songs);
  insertRows(db, 'sessions', library.sessions.map(encodeSession));
  insertRows(db, 'sessionEntries', library.sessionEntries.map(encodeEntry));
}
