import fc from 'fast-check';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import type { Store } from '../../src/database/store';
import { SCORES, type Score } from '../../src/model/score';
import type { Song, SongFields } from '../../src/model/song';
import { SHARED_SONG_SETLISTS } from '../support/sharedSongSetlists';
import { createTestSqlDriver } from '../support/testSqlDriver';

interface WriteInput {
  song: Song;
  setlistId: string;
  fields: SongFields;
  score: Score | null;
}

async function recordScore(
  store: Store,
  song: Song,
  score: Score | null,
  setlistId: string | null,
) {
  const sessionId = await store.startSession(setlistId, setlistId ? 'retry' : 'single', [song.id]);
  await store.recordScore(sessionId, song.id, score, score === 4);
  return sessionId;
}

const WRITES: Record<string, (store: Store, input: WriteInput) => Promise<unknown> | false> = {
  create: (store, { setlistId, fields }) => store.createSong(setlistId, fields),
  save: (store, { song, fields }) => store.saveSong(song.id, fields),
  saveEverywhere: (store, { song, fields }) => store.saveSong(song.id, fields, 'allSetlists'),
  move: (store, { song, fields, setlistId }) =>
    setlistId !== song.setlistId && store.saveAndMoveSong(song.id, fields, setlistId),
  copy: (store, { song, setlistId }) => store.copySongs([song.id], setlistId),
  add: (store, { song, setlistId }) => store.addRepertoireSongs([song.identity], setlistId),
  applyUsualValues: (store, { song }) => store.applyUsualValues(song.id),
  deleteSong: (store, { song }) => store.deleteSongs([song.id]),
  duplicateSetlist: (store, { setlistId }) => store.duplicateSetlist(setlistId, '(copy)'),
  resetScores: (store, { setlistId }) => store.resetScores(setlistId),
  deleteSetlist: (store, { setlistId }) => store.deleteSetlist(setlistId),
  scoreInSetlist: (store, { song, score }) => recordScore(store, song, score, song.setlistId),
  scoreOutsideSetlists: (store, { song, score }) => recordScore(store, song, score, null),
  correctScore: async (store, { song, score }) =>
    store.correctScore(await recordScore(store, song, score, song.setlistId), song.id, 3),
  showHint: async (store, { song }) =>
    store.recordHintShown(await store.startSession(song.setlistId, 'retry', [song.id]), song.id),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(WRITES)),
  songIndex: fc.nat(20),
  setlistIndex: fc.nat(20),
  score: fc.constantFrom(...SCORES, null),
  changes: fc.record(
    {
      title: fc.constantFrom('Blue Road', 'BLUE ROAD', 'Low Tide'),
      artist: fc.constantFrom('Copper Lane', ''),
      key: fc.constantFrom('', 'Em', 'E minor', 'G'),
      notes: fc.constantFrom('', 'Capo 2', 'No drums'),
    },
    { requiredKeys: [] },
  ),
});

test('after any write, the repertoire table equals one rebuilt from the library', async () => {
  const driver = await createTestSqlDriver();
  const store = await openStore(driver);
  const db = await driver.openConnection();
  const readTable = () => db.execute('SELECT * FROM repertoire ORDER BY identity');

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async steps => {
      await store.replaceLibrary(buildLibrary(SHARED_SONG_SETLISTS));
      for (const { name, songIndex, setlistIndex, score, changes } of steps) {
        const setlists = store.listSetlists();
        const songs = setlists.flatMap(setlist => store.listSongs(setlist.id));
        if (songs.length === 0) {
          return;
        }
        const song = songs[songIndex % songs.length];
        const setlistId = setlists[setlistIndex % setlists.length].id;
        await WRITES[name](store, { song, setlistId, score, fields: { ...song, ...changes } });

        const maintainedRows = readTable();
        await store.replaceLibrary(store.readLibrary());
        expect(maintainedRows).toEqual(readTable());
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
