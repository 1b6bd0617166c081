import type { Library } from '../model/library';
import * as entries from './entryQueries';
import { importSetlists } from './importQueries';
import { readLibrary, replaceLibrary } from './libraryQueries';
import { migrateDatabase } from './migrations/migrateDatabase';
import { listPastSessions, listSongProgress } from './progressQueries';
import * as sessions from './sessionQueries';
import * as setlists from './setlistQueries';
import * as songs from './songQueries';
import type { SqlConnection, SqlDriver } from './sqlDriver';
import { runTransaction } from './sqlHelpers';
import { DatabaseReadError, type Store } from './store';

type Query<Args extends unknown[], Result> = (db: SqlConnection, ...args: Args) => Result;

function createStore(db: SqlConnection): Store {
  const listeners = new Set<() => void>();
  let revision = 0;

  function bindRead<Args extends unknown[], Result>(query: Query<Args, Result>) {
    return (...args: Args): Result => {
      try {
        return query(db, ...args);
      } catch (error) {
        throw new DatabaseReadError(`Query ${query.name} failed`, { cause: error });
      }
    };
  }

  function bindWrite<Args extends unknown[], Result>(query: Query<Args, Result>) {
    return async (...args: Args): Promise<Result> => {
      const result = await runTransaction(db, () => query(db, ...args));
      revision += 1;
      listeners.forEach(listener => listener());
      return result;
    };
  }

  return {
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
    closeConnection: () => db.close(),

    listSetlists: bindRead(setlists.listSetlists),
    getSetlist: bindRead(setlists.getSetlist),
    getSetlistOverview: bindRead(setlists.getSetlistOverview),
    createSetlist: bindWrite(setlists.createSetlist),
    saveSetlist: bindWrite(setlists.saveSetlist),
    duplicateSetlist: bindWrite(setlists.duplicateSetlist),
    resetScores: bindWrite(setlists.resetScores),
    deleteSetlist: bindWrite(setlists.deleteSetlist),

    listSongs: bindRead(songs.listSongs),
    listSongItems: bindRead(songs.listSongItems),
    getSong: bindRead(songs.getSong),
    createSong: bindWrite(songs.createSong),
    saveSong: bindWrite(songs.saveSong),
    moveSong: bindWrite(songs.moveSong),
    reorderSong: bindWrite(songs.reorderSong),
    copySongs: bindWrite(songs.copySongs),
    deleteSong: bindWrite(songs.deleteSong),

    getSession: bindRead(sessions.getSession),
    getActiveSession: bindRead(sessions.getActiveSession),
    getSessionEntry: bindRead(entries.getSessionEntry),
    listCompletedEntries: bindRead(entries.listCompletedEntries),
    startSession: bindWrite(sessions.startSession),
    recordScore: bindWrite(sessions.recordScore),
    recordHintShown: bindWrite(sessions.recordHintShown),
    setCurrentIndex: bindWrite(sessions.setCurrentIndex),
    playIncompleteSongs: bindWrite(sessions.playIncompleteSongs),
    finishSession: bindWrite(sessions.finishSession),
    abandonSession: bindWrite(sessions.abandonSession),

    listPastSessions: bindRead(listPastSessions),
    listSongProgress: bindRead(listSongProgress),
    listRecentEntries: bindRead(entries.listRecentEntries),

    importSetlists: bindWrite(importSetlists),
    readLibrary: bindRead(readLibrary),
    replaceLibrary: bindWrite(replaceLibrary),
  };
}

/** Opens and migrates the database. On failure its content is left unchanged. */
export async function openStore(driver: SqlDriver): Promise<Store> {
  const db = await driver.openConnection();
  try {
    db.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(db);
    return createStore(db);
  } catch (error) {
    db.close();
    throw error;
  }
}

/** Archives the existing database file and opens a new one that holds `library`. */
export async function recreateStore(driver: SqlDriver, library: Library): Promise<Store> {
  await driver.archiveDatabase();
  const store = await openStore(driver);
  try {
    await store.replaceLibrary(library);
    return store;
  } catch (error) {
    store.closeConnection();
    throw error;
  }
}
