import type { Library } from '../../model/library';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { decodeEntry, encodeEntry, type EntryRow } from '../sessions/entryQueries';
import { decodeSession, encodeSession, type SessionRow } from '../sessions/sessionQueries';
import type { SqlConnection } from '../sqlDriver';
import { insertRows } from '../sqlHelpers';

export function readLibrary(db: SqlConnection): Library {
  return {
    setlists: db.execute('SELECT * FROM setlists ORDER BY position'),
    sections: db.execute('SELECT * FROM sections ORDER BY setlistId, position'),
    songs: db.execute('SELECT * FROM songs ORDER BY setlistId, position'),
    sessions: db.execute<SessionRow>('SELECT * FROM sessions ORDER BY sequence').map(decodeSession),
    sessionEntries: db
      .execute<EntryRow>('SELECT * FROM sessionEntries ORDER BY sessionId, position')
      .map(decodeEntry),
    playTimes: db.execute('SELECT * FROM playTimes ORDER BY sessionId, date, sectionId'),
    excludedSongs: db.execute('SELECT * FROM excludedSongs ORDER BY identity'),
  };
}

export function replaceLibrary(db: SqlConnection, library: Library): void {
  // Foreign keys cascade to the other tables.
  for (const table of ['sessions', 'setlists', 'excludedSongs', 'repertoire']) {
    db.execute(`DELETE FROM ${table}`);
  }
  insertRows(db, 'setlists', library.setlists);
  insertRows(db, 'sections', library.sections);
  insertRows(db, 'songs', library.songs);
  insertRows(db, 'sessions', library.sessions.map(encodeSession));
  insertRows(db, 'sessionEntries', library.sessionEntries.map(encodeEntry));
  insertRows(db, 'playTimes', library.playTimes);
  insertRows(db, 'excludedSongs', library.excludedSongs);
  db.execute(`UPDATE eventCounter SET value = (SELECT coalesce(max(sequence), 0) FROM (
    SELECT sequence FROM sessions
    UNION ALL SELECT sequence FROM sessionEntries
    UNION ALL SELECT max(scoreSequence, editSequence) FROM songs))`);
  refreshRepertoire(
    db,
    library.songs.map(song => song.identity),
  );
}
