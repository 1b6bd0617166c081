import fc from 'fast-check';

import { runSteps } from '../../src/model/runSteps';
import { openStore } from '../../src/database/openStore';
import { DEFAULT_IMPORT_OPTIONS, planImport } from '../../src/exchange/plan/plan';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { formatOutline, previewCsv } from './helpers';

const SECTIONS = [
  { name: 'Set 1', startPosition: 0 },
  { name: 'Set 2', startPosition: 2 },
];
const PUB = {
  name: 'Pub',
  date: '2027-05-03',
  sections: SECTIONS,
  songs: [
    { title: 'Fog', lastScore: 1, notes: 'Slow\nCapo: 1' },
    { title: 'Hail', lastScore: 2 },
    { title: 'Lanterns', lastScore: 3 },
  ],
};
const FAIR = { name: 'Fair', songs: [{ title: 'Sun', lastScore: 4 }] };

async function createImporter(specs = [PUB, FAIR]) {
  const store = await openStore(await createTestSqlDriver());
  await store.replaceLibrary(buildLibrary(specs));

  function planCsv(text, options = {}) {
    const library = { ...store, setlists: store.listSetlists() };
    const allOptions = { ...DEFAULT_IMPORT_OPTIONS, mode: 'update', ...options };
    return runSteps(planImport(previewCsv(text, 'Pub.csv').sets, library, allOptions));
  }

  function readSets() {
    return store.listSetlists().map(({ id, name, date }) => {
      const contents = { songs: store.listSongs(id), sections: store.listSections(id) };
      return { id, name, date, ...contents, outline: formatOutline(contents) };
    });
  }

  async function importCsv(text, options) {
    await store.importSetlists(planCsv(text, options).imports);
    return readSets();
  }

  return { store, planCsv, readSets, importCsv };
}

test('create stores the date and the sections', async () => {
  const { importCsv } = await createImporter([]);

  expect(
    await importCsv('Song,Set,Date\nFog,1,3.5.2027\nSun,2,', { mode: 'create' }),
  ).toMatchObject([{ date: '2027-05-03', outline: 'Set 1: Fog | Set 2: Sun' }]);
});

test('merge continues the last section, adds the others and keeps a stored date', async () => {
  const { importCsv } = await createImporter();
  const text = 'Setlist,Song,Set,Date\nPub,Ice,2,1.6.2027\nPub,Dew,E,\nFair,Ice,,2.6.2027';

  expect(await importCsv(text, { mode: 'merge' })).toMatchObject([
    { date: '2027-05-03', outline: 'Set 1: Fog Hail | Set 2: Lanterns Ice | Encore: Dew' },
    { date: '2027-06-02', outline: 'Sun Ice' },
  ]);
});

describe('update', () => {
  test.each([
    ['Song,Section\nFog,Early\nHail,Late\nLanterns,', 'Early: Fog | Late: Hail Lanterns'],
    ['Song\nHail\nFog\nIce\nLanterns', 'Set 1: Hail Fog Ice | Set 2: Lanterns'],
    ['Song\nLanterns', 'Set 1: Fog Hail | Set 2: Lanterns'],
    ['Song,Set\nHail,1\nLanterns,2', 'Set 1: Hail Fog | Set 2: Lanterns'],
    ['Song,Set\nHail,1\nFog,1', 'Set 1: Hail Fog | Set 2: Lanterns'],
  ])('with %j gives "%s"', async (text, expected) => {
    const { importCsv } = await createImporter();

    expect((await importCsv(text))[0].outline).toBe(expected);
  });

  test('takes a date that was edited in one row', async () => {
    const { importCsv } = await createImporter();
    const text =
      'Setlist,Song,Date\nPub,Fog,2027-05-04\nPub,Hail,2027-05-03\nPub,Lanterns,2027-05-03';

    expect((await importCsv(text))[0].date).toBe('2027-05-04');
  });

  test('merges a capo column into the stored notes', async () => {
    const { importCsv } = await createImporter();
    const [pub] = await importCsv('Song,Capo,Tuning\nFog,2,Drop D');

    expect(pub.songs[0].notes).toBe('Slow\nCapo: 2\nTuning: Drop D');
  });

  test('moves a song with its score, but not its old section and date', async () => {
    const { importCsv } = await createImporter();
    const rows = ['Fair,Fog,Set 1', 'Pub,Hail,Set 1', 'Pub,Lanterns,Set 2'].map(
      row => `${row},2027-05-03`,
    );

    expect(
      await importCsv(['Setlist,Song,Section,Date', ...rows, 'Fair,Sun,,'].join('\n')),
    ).toMatchObject([
      { outline: 'Set 1: Hail | Set 2: Lanterns' },
      { outline: 'Fog Sun', date: null, songs: [{ lastScore: 1 }, { lastScore: 4 }] },
    ]);
  });

  test('takes a moved song out of the paused session', async () => {
    const { store, importCsv, readSets } = await createImporter();
    const [{ id, songs }] = readSets();
    await store.startSession(
      id,
      'inOrder',
      songs.map(song => song.id),
    );
    await importCsv('Setlist,Song\nPub,Fog\nFair,Hail');

    expect(store.getActiveSession().songOrder).toEqual([songs[0].id, songs[2].id]);
  });

  test('copies a song with its score from a setlist that the file does not name', async () => {
    const { importCsv, readSets } = await createImporter();
    const [expected] = readSets();
    const [pub, fair] = await importCsv('Setlist,Song,Key\nFair,Fog,D');

    expect(pub).toEqual(expected);
    expect(fair.songs[0]).toMatchObject({ title: 'Fog', key: 'D', lastScore: 1 });
  });

  test('keeps the scores of two swapped rows with one title', async () => {
    const songs = [
      { title: 'Jam', key: 'E', bpm: 90, lastScore: 1 },
      { title: 'Jam', key: 'A', bpm: 140, lastScore: 5 },
    ];
    const { importCsv } = await createImporter([{ name: 'Pub', songs }]);
    const [pub] = await importCsv('Song,Key,BPM\nJam,A,144\nJam,E,92');

    expect(pub.songs.map(song => song.lastScore)).toEqual([5, 1]);
  });

  test('offers a corrected typo as a rename, and adds a song unless it is accepted', async () => {
    const { planCsv } = await createImporter();

    expect(planCsv('Song\nFog\nHail\nLanturns').update).toMatchObject({
      renameOffers: [{ oldTitle: 'Lanterns', title: 'Lanturns' }],
      addedSongs: [{ title: 'Lanturns' }],
      omittedSongs: [{ title: 'Lanterns' }],
    });
  });

  test('asks about a set whose songs a setlist with another name has', async () => {
    const { planCsv } = await createImporter();

    expect(planCsv('Setlist,Song\nInn,Fog\nInn,Hail')).toMatchObject({
      isComplete: false,
      questions: [{ name: 'Inn', cause: 'unmatched', candidates: [{ name: 'Pub' }] }],
    });
  });

  test('loses no song or score, however the rows are moved, reordered or dropped', async () => {
    const { store, importCsv, readSets } = await createImporter();
    const listScores = sets =>
      sets.flatMap(set => set.songs.map(song => song.title + song.lastScore)).sort();
    const expected = listScores(readSets());
    const cellsArbitrary = fc.tuple(
      fc.constantFrom('Pub', 'Fair', 'Inn'),
      fc.constantFrom('', '1', '2', 'E'),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(['Fog', 'Hail', 'Lanterns', 'Sun']),
        fc.array(cellsArbitrary, { minLength: 4, maxLength: 4 }),
        async (titles, cells) => {
          await store.replaceLibrary(buildLibrary([PUB, FAIR]));
          const rows = titles.map((title, index) => `${cells[index]},${title}`);
          const sets = await importCsv(
            ['Setlist,Set,Song', ...rows, 'Pub,,Yew', 'Fair,,Zinc'].join('\n'),
          );

          // A song is copied, not moved, from a setlist that the file lists only in part.
          expect([...new Set(listScores(sets))]).toEqual([...expected, 'Yewnull', 'Zincnull']);
          for (const { songs } of sets) {
            expect(songs.map(song => song.position)).toEqual([...songs.keys()]);
          }
        },
      ),
      { seed: 18, numRuns: 60 },
    );
  });
});
