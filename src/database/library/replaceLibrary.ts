import { countRows, type Library } from '../../model/library';
import {
  createProgressCounter,
  ignoreProgress,
  type ProgressListener,
  scaleProgress,
  splitIntoBatches,
} from '../../model/taskProgress';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { encodeEntry } from '../sessions/entryQueries';
import { encodeSession } from '../sessions/sessionQueries';
import type { SqlConnection } from '../sqlDriver';
import { type ColumnValues, IN_JSON_ARRAY, insertRows } from '../sqlHelpers';

async function deleteAllRows(db: SqlConnection, onProgress: ProgressListener): Promise<void> {
  // Entries are most of the rows, so they cascade from one batch of sessions at a time.
  const sessionIds = db.execute<{ id: string }>('SELECT id FROM sessions').map(row => row.id);
  const addProgress = createProgressCounter(sessionIds.length, onProgress);
  for (const batch of splitIntoBatches(sessionIds)) {
    db.execute(`DELETE FROM sessions WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(batch)]);
    await addProgress(batch.length);
  }
  for (const table of ['songs', 'sections', 'setlists', 'excludedSongs', 'repertoire']) {
    db.execute(`DELETE FROM ${table}`);
  }
}

function resetEventCounter(db: SqlConnection): void {
  db.execute(`UPDATE eventCounter SET value = (SELECT coalesce(max(sequence), 0) FROM (
    SELECT sequence FROM sessions
    UNION ALL SELECT sequence FROM sessionEntries
    UNION ALL SELECT max(scoreSequence, editSequence) FROM songs))`);
}

/** The transaction stays open while `onProgress` is awaited, so the caller must block the screen. */
export async function replaceLibrary(
  db: SqlConnection,
  library: Library,
  onProgress = ignoreProgress,
): Promise<void> {
  const identities = [...new Set(library.songs.map(song => song.identity))];
  const addProgress = createProgressCounter(
    countRows(library) + identities.length,
    scaleProgress(onProgress, 0.15, 1),
  );

  async function insertTable<Table extends keyof Library>(
    table: Table,
    encodeRow: (row: Library[Table][number]) => ColumnValues,
  ): Promise<void> {
    for (const batch of splitIntoBatches<Library[Table][number]>(library[table])) {
      insertRows(db, table, batch.map(encodeRow));
      await addProgress(batch.length);
    }
  }

  await deleteAllRows(db, scaleProgress(onProgress, 0, 0.15));
  await insertTable('setlists', setlist => setlist);
  await insertTable('sections', section => section);
  await insertTable('songs', song => song);
  await insertTable('sessions', encodeSession);
  await insertTable('sessionEntries', encodeEntry);
  await insertTable('playTimes', playTime => playTime);
  await insertTable('excludedSongs', song => song);
  resetEventCounter(db);
  for (const batch of splitIntoBatches(identities)) {
    refreshRepertoire(db, batch);
    await addProgress(batch.length);
  }
}
