import { type ProgressListener, runStepsWithProgress } from '../../model/runSteps';
import { mapInSteps, scaleSteps, type Steps } from '../../model/steps';
import type { Version1Entry, Version1Library } from '../../model/version1/librarySchema';
import { upgradeVersion1Library } from '../../model/version1/upgradeLibrary';
import { insertLibrary } from '../library/replaceLibrary';
import { decodeEntry } from '../sessions/entryQueries';
import type { SqlConnection } from '../sqlDriver';
import { VERSION_2_SCHEMA } from './version2Schema';

type SessionRow = Omit<Version1Library['sessions'][number], 'songOrder'> & { songOrder: string };
type EntryRow = Omit<Version1Entry, 'hintShown'> & { hintShown: number };

function* readVersion1Library(db: SqlConnection): Steps<Version1Library> {
  const library: Version1Library = {
    setlists: db.execute('SELECT * FROM setlists'),
    songs: db.execute('SELECT * FROM songs'),
    sessions: [],
    sessionEntries: [],
  };
  yield;
  const sessionRows = db.execute<SessionRow>('SELECT * FROM sessions ORDER BY rowid');
  yield* mapInSteps(sessionRows, row => {
    const entryRows = db.execute<EntryRow>('SELECT * FROM sessionEntries WHERE sessionId = ?', [
      row.id,
    ]);
    library.sessions.push({ ...row, songOrder: JSON.parse(row.songOrder) });
    entryRows.forEach(entryRow => library.sessionEntries.push(decodeEntry(entryRow)));
  });
  return library;
}

function* rebuildTables(db: SqlConnection): Steps<void> {
  const library = yield* scaleSteps(
    upgradeVersion1Library(yield* scaleSteps(readVersion1Library(db), 0, 0.2)),
    0.2,
    0.4,
  );
  for (const table of ['sessionEntries', 'sessions', 'songs', 'setlists']) {
    db.execute(`DROP TABLE ${table}`);
    yield;
  }
  VERSION_2_SCHEMA.forEach(statement => db.execute(statement));
  yield* scaleSteps(insertLibrary(db, library), 0.4, 1);
}

/** Rebuilds every table, through the same upgrade as a version 1 backup. */
export function migrateToVersion2(db: SqlConnection, onProgress?: ProgressListener): Promise<void> {
  return runStepsWithProgress(rebuildTables(db), onProgress);
}
