import { buildLibrary, type SetlistSpec } from '../../dev/library/buildLibrary';
import type { Score } from '../../src/model/score';
import { EMPTY_SONG_FIELDS, type SongFields } from '../../src/model/song';
import { openStore } from '../../src/database/openStore';
import type { Store } from '../../src/database/store';
import { createTestSqlDriver } from './testSqlDriver';

export function createSongFields(fields: Partial<SongFields> = {}): SongFields {
  return { ...EMPTY_SONG_FIELDS, title: 'Blue Road', ...fields };
}

export function createSetlistSpec(name: string, ...titles: string[]): SetlistSpec {
  return { name, songs: titles.map(title => ({ title })) };
}

/** The real Store on an in-memory database. */
export async function createTestStore(specs: SetlistSpec[] = []) {
  const store = await openStore(await createTestSqlDriver());
  await store.replaceLibrary(buildLibrary(specs));
  return store;
}

/** Stores "Friday" with the songs A to D, and "Sunday" with the song X. */
export async function seedStore(store: Store) {
  const library = buildLibrary([
    createSetlistSpec('Friday', 'A', 'B', 'C', 'D'),
    createSetlistSpec('Sunday', 'X'),
  ]);
  await store.replaceLibrary(library);
  const [fridayId, sundayId] = library.setlists.map(setlist => setlist.id);
  const [a, b, c, d, x] = library.songs.map(song => song.id);

  return {
    store,
    fridayId,
    sundayId,
    songIds: { a, b, c, d, x },
    listTitles: (setlistId = fridayId) => store.listSongs(setlistId).map(song => song.title),
    listScores: (setlistId = fridayId) => store.listSongs(setlistId).map(song => song.lastScore),
    /** Starts a session on "Friday" and records `scores` for its first songs. */
    async playSession(...scores: (Score | null)[]) {
      const songOrder = [a, b, c, d];
      const sessionId = await store.startSession(fridayId, 'inOrder', songOrder);
      for (const [index, score] of scores.entries()) {
        await store.recordScore(sessionId, songOrder[index], score, false);
      }
      return sessionId;
    },
  };
}

export type SeededStore = Awaited<ReturnType<typeof seedStore>>;
export type CreateSeededStore = () => Promise<SeededStore>;
