import type { Version1Library } from '../../model/version1/librarySchema';
import { upgradeVersion1Library } from '../../model/version1/upgradeLibrary';
import { replaceLibrary } from '../library/libraryQueries';
import type { SqlConnection } from '../sqlDriver';
import { VERSION_2_SCHEMA } from './version2Schema';

type SessionRow = Omit<Version1Library['sessions'][number], 'songOrder'> & { songOrder: string };
type EntryRow = Omit<Version1Library['sessionEntries'][number], 'hintShown'> & {
  hintShown: number;
};

function readVersion1Library(db: SqlConnection): Version1Library {
  return {
    setlists: db.execute('SELECT * FROM setlists'),
    songs: db.execute('SELECT * FROM songs'),
    sessions: db
      .execute<SessionRow>('SELECT * FROM sessions ORDER BY rowid')
      .map(row => ({ ...row, songOrder: JSON.parse(row.songOrder) })),
    sessionEntries: db
      .execute<EntryRow>('SELECT * FROM sessionEntries')
      .map(row => ({ ...row, hintShown: row.hintShown === 1 })),
  };
}

/** Rebuilds every table, through the same upgrade as a version 1 backup. */
export function migrateToVersion2(db: SqlConnection): void {
  const library = upgradeVersion1Library(readVersion1Library(db));
  for (const table of ['sessionEntries', 'sessions', 'songs', 'setlists']) {
    db.execute(`DROP TABLE ${table}`);
  }
  VERSION_2_SCHEMA.forEach(statement => db.execute(statement));
  replaceLibrary(db, library);
}
