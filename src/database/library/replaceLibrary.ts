import { countRows, type Library, LIBRARY_TABLES } from '../../model/library';
import { createProgressCounter, ignoreProgress, splitIntoBatches } from '../../model/taskProgress';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { encodeEntry } from '../sessions/entryQueries';
import { encodeSession } from '../sessions/sessionQueries';
import type { SqlConnection } from '../sqlDriver';
import { type ColumnValues, insertRows } from '../sqlHelpers';

function deleteAllRows(db: SqlConnection): void {
  // Children first: a cascading delete would hold every deleted page in its statement journal.
  for (const table of [...LIBRARY_TABLES, 'repertoire'].reverse()) {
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
  const addProgress = createProgressCounter(countRows(library) + identities.length, onProgress);

  async function insertTable<Table extends keyof Library>(
    table: Table,
    encodeRow: (row: Library[Table][number]) => ColumnValues,
  ): Promise<void> {
    for (const batch of splitIntoBatches<Library[Table][number]>(library[table])) {
      insertRows(db, table, batch.map(encodeRow));
      await addProgress(batch.length);
    }
  }

  deleteAllRows(db);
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
