import { groupBy } from '../../model/groupBy';
import { countRows, type Library, LIBRARY_TABLES } from '../../model/library';
import { type ProgressListener, runStepsWithProgress } from '../../model/runSteps';
import type { SessionEntry } from '../../model/session';
import { processBatches, scaleSteps, type Steps } from '../../model/steps';
import { deferIndexes, truncateTables } from '../bulkWrites';
import { refreshRepertoireInSteps } from '../repertoire/refreshRepertoire';
import { encodeEntry } from '../sessions/entryQueries';
import { encodeSession } from '../sessions/sessionQueries';
import type { SqlConnection } from '../sqlDriver';
import { type ColumnValues, insertRows } from '../sqlHelpers';

/** The table is stored in the order of its primary key, which starts with the session's id. */
function sortBySessionId(entries: readonly SessionEntry[]): SessionEntry[] {
  const entriesBySession = groupBy(entries, entry => entry.sessionId);
  return [...entriesBySession.keys()].sort().flatMap(id => entriesBySession.get(id)!);
}

function resetEventCounter(db: SqlConnection): void {
  db.execute(`UPDATE eventCounter SET value = (SELECT coalesce(max(sequence), 0) FROM (
    SELECT sequence FROM sessions
    UNION ALL SELECT sequence FROM sessionEntries
    UNION ALL SELECT max(scoreSequence, editSequence) FROM songs))`);
}

function* insertTables(db: SqlConnection, library: Library): Steps<void> {
  const rowCount = Math.max(countRows(library), 1);
  let insertedCount = 0;

  function* insertTable<Row>(
    table: keyof Library,
    rows: readonly Row[],
    encodeRow: (row: Row) => ColumnValues,
  ): Steps<void> {
    const steps = processBatches(rows, batch => insertRows(db, table, batch.map(encodeRow)));
    const start = insertedCount / rowCount;
    insertedCount += rows.length;
    yield* scaleSteps(deferIndexes(db, table, steps), start, insertedCount / rowCount);
  }

  yield* insertTable('setlists', library.setlists, setlist => setlist);
  yield* insertTable('sections', library.sections, section => section);
  yield* insertTable('songs', library.songs, song => song);
  yield* insertTable('sessions', library.sessions, encodeSession);
  yield* insertTable('sessionEntries', sortBySessionId(library.sessionEntries), encodeEntry);
  yield* insertTable('playTimes', library.playTimes, playTime => playTime);
  yield* insertTable('excludedSongs', library.excludedSongs, song => song);
}

/** Fills a database that has no rows. */
export function* insertLibrary(db: SqlConnection, library: Library): Steps<void> {
  yield* scaleSteps(insertTables(db, library), 0, 0.7);
  resetEventCounter(db);
  const identities = library.songs.map(song => song.identity);
  yield* scaleSteps(refreshRepertoireInSteps(db, identities), 0.7, 1);
}

/** The transaction stays open while `onProgress` is awaited, so the caller must block the screen. */
export function replaceLibrary(
  db: SqlConnection,
  library: Library,
  onProgress?: ProgressListener,
): Promise<void> {
  truncateTables(db, [...LIBRARY_TABLES, 'repertoire']);
  return runStepsWithProgress(insertLibrary(db, library), onProgress);
}
