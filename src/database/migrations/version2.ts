import {
  createProgressCounter,
  type ProgressListener,
  scaleProgress,
} from '../../model/taskProgress';
import type { Version1Entry, Version1Library } from '../../model/version1/librarySchema';
import { upgradeVersion1Library } from '../../model/version1/upgradeLibrary';
import { replaceLibrary } from '../library/replaceLibrary';
import { decodeEntry } from '../sessions/entryQueries';
import type { SqlConnection } from '../sqlDriver';
import { VERSION_2_SCHEMA } from './version2Schema';

type SessionRow = Omit<Version1Library['sessions'][number], 'songOrder'> & { songOrder: string };
type EntryRow = Omit<Version1Entry, 'hintShown'> & { hintShown: number };

async function readVersion1Library(
  db: SqlConnection,
  onProgress: ProgressListener,
): Promise<Version1Library> {
  const library: Version1Library = {
    setlists: db.execute('SELECT * FROM setlists'),
    songs: db.execute('SELECT * FROM songs'),
    sessions: [],
    sessionEntries: [],
  };
  const sessionRows = db.execute<SessionRow>('SELECT * FROM sessions ORDER BY rowid');
  const addProgress = createProgressCounter(sessionRows.length, onProgress);
  for (const row of sessionRows) {
    const entryRows = db.execute<EntryRow>('SELECT * FROM sessionEntries WHERE sessionId = ?', [
      row.id,
    ]);
    library.sessions.push({ ...row, songOrder: JSON.parse(row.songOrder) });
    entryRows.forEach(entryRow => library.sessionEntries.push(decodeEntry(entryRow)));
    await addProgress(1);
  }
  return library;
}

/** Rebuilds every table, through the same upgrade as a version 1 backup. */
export async function migrateToVersion2(
  db: SqlConnection,
  onProgress: ProgressListener,
): Promise<void> {
  const library = await upgradeVersion1Library(
    await readVersion1Library(db, scaleProgress(onProgress, 0, 0.2)),
    scaleProgress(onProgress, 0.2, 0.4),
  );
  for (const table of ['sessionEntries', 'sessions', 'songs', 'setlists']) {
    db.execute(`DROP TABLE ${table}`);
  }
  VERSION_2_SCHEMA.forEach(statement => db.execute(statement));
  await replaceLibrary(db, library, scaleProgress(onProgress, 0.4, 1));
}
