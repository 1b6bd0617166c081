import { runSteps } from '../../src/model/runSteps';
import { DEFAULT_IMPORT_OPTIONS, planImport } from '../../src/exchange/plan/plan';
import { createSong, previewCsv } from './helpers';

const BLUE_ROAD = createSong('Blue Road', { artist: 'Copper Lane', key: 'G', bpm: 96 });
const GIG = {
  id: 'gig',
  name: 'Gig',
  songs: [{ id: 'blue', ...BLUE_ROAD }, createSong('Low Tide', { id: 'low' })],
};

function planCsv(text, mode, { setlists = [GIG], ...options } = {}) {
  const library = {
    setlists,
    listSongs: setlistId => setlists.find(setlist => setlist.id === setlistId).songs,
    listSections: () => [],
  };
  return runSteps(
    planImport(previewCsv(text, 'GIG.csv').sets, library, {
      ...DEFAULT_IMPORT_OPTIONS,
      mode,
      ...options,
    }),
  );
}

function listUpdatedIds(plan) {
  return plan.imports[0].updates.map(update => update.songId);
}

test('create makes a new setlist although the name exists', () => {
  expect(planCsv('Song\nHarbour', 'create').imports).toMatchObject([
    { kind: 'create', name: 'GIG', songs: [createSong('Harbour')] },
  ]);
});

test.each(['merge', 'update'])('%s creates a set whose name does not exist', mode => {
  expect(planCsv('Setlist,Song\nEncore,Harbour', mode)).toMatchObject({
    imports: [{ kind: expect.stringMatching(/^create/), name: 'Encore' }],
    isComplete: true,
  });
});

test('only the songs of matching setlists are loaded', () => {
  const listSongs = jest.fn(() => []);
  const setlists = [GIG, { id: 'other', name: 'Other' }];
  runSteps(
    planImport(
      previewCsv('Song\nHarbour', 'Gig.csv').sets,
      { setlists, listSongs, listSections: () => [] },
      { ...DEFAULT_IMPORT_OPTIONS, mode: 'update' },
    ),
  );

  expect(listSongs.mock.calls).toEqual([['gig']]);
});

test('merge appends every song and counts those that are already there', () => {
  expect(planCsv('Song\nlow tide\nHarbour', 'merge')).toMatchObject({
    imports: [
      { kind: 'append', setlistId: 'gig', songs: [createSong('low tide'), createSong('Harbour')] },
    ],
    duplicateSongCount: 1,
  });
});

describe('update', () => {
  test('counts changed, new and unchanged songs', () => {
    expect(planCsv('Song,Key\nBlue Road,A\nHarbour,C\nLow Tide,', 'update').update).toMatchObject({
      changedSongs: [
        {
          setlistName: 'Gig',
          title: 'Blue Road',
          changes: [{ field: 'key', oldValue: 'G', newValue: 'A' }],
        },
      ],
      addedSongs: [{ title: 'Harbour' }],
      unchangedSongCount: 1,
      reorderedSetlistCount: 0,
    });
  });

  test('takes the order from the file', () => {
    const plan = planCsv('Song\nLow Tide\nHarbour\nBlue Road', 'update');

    expect(listUpdatedIds(plan)).toEqual(['low', null, 'blue']);
    expect(plan.update.reorderedSetlistCount).toBe(1);
  });

  test.each([
    ['a missing column', 'Song\nBlue Road'],
    ['an invalid cell', 'Song,BPM\nBlue Road,fast'],
  ])('%s keeps the stored value, even when clearing', (_, text) => {
    const plan = planCsv(text, 'update', { clearEmptyCells: true });

    expect(plan.imports[0].updates).toEqual([{ songId: 'blue', fields: BLUE_ROAD }]);
    expect(plan.update.clearableValueCount).toBe(0);
  });

  test.each([
    [false, BLUE_ROAD],
    [true, { ...BLUE_ROAD, key: '', bpm: null }],
  ])('empty cells follow clearEmptyCells = %s', (clearEmptyCells, expected) => {
    const plan = planCsv('Song,Key,BPM,Notes\nBlue Road,,,', 'update', { clearEmptyCells });

    expect(plan.imports[0].updates[0].fields).toEqual(expected);
    expect(plan.update.clearableValueCount).toBe(2);
  });

  describe('with equal titles', () => {
    const songs = ['Ann', 'Bo', ''].map((artist, index) =>
      createSong('Intro', { id: `intro${index}`, artist }),
    );
    const options = { setlists: [{ ...GIG, songs }] };

    test('matches by artist before order', () => {
      const plan = planCsv('Song,Artist\nIntro,Cy\nIntro,ann', 'update', options);

      expect(listUpdatedIds(plan)).toEqual(['intro1', 'intro0']);
    });

    test('matches by order when the file has no artists', () => {
      const plan = planCsv(`Song${'\nIntro'.repeat(4)}`, 'update', options);

      expect(listUpdatedIds(plan)).toEqual(['intro0', 'intro1', 'intro2', null]);
    });
  });
});

describe('setlists that share a name', () => {
  const setlists = [GIG, { id: 'second', name: 'gig', songs: [] }];

  function planChoices(choices) {
    return planCsv('Set,Song\nGig,A\nGig (2),B', 'update', {
      setlists,
      choices: new Map(Object.entries(choices)),
    });
  }

  test('raise a question for the name and for its exported variant', () => {
    expect(planChoices({})).toMatchObject({
      isComplete: false,
      imports: [],
      questions: [
        { name: 'Gig', candidates: setlists },
        { name: 'Gig (2)', candidates: setlists },
      ],
    });
  });

  test('follow the choice of a setlist or of a new one', () => {
    expect(planChoices({ Gig: 'second', 'Gig (2)': null })).toMatchObject({
      isComplete: true,
      imports: [
        { kind: 'update', setlistId: 'second' },
        { kind: 'createFromUpdates', name: 'Gig (2)' },
      ],
    });
  });

  test('get one write when two sets choose the same setlist', () => {
    expect(planChoices({ Gig: 'gig', 'Gig (2)': 'gig' }).imports).toMatchObject([
      { setlistId: 'gig', updates: [{ fields: { title: 'A' } }, { fields: { title: 'B' } }] },
    ]);
  });

  test('treat the choice of a deleted setlist as unanswered', () => {
    expect(planChoices({ Gig: 'deleted', 'Gig (2)': 'gig' }).isComplete).toBe(false);
  });
});

test('no song moves out of a setlist that the file lists only in part', () => {
  const songs = ['Fog', 'Hail', 'Rain', 'Snow', 'Mist'].map(id => createSong(id, { id }));
  const plan = planCsv('Setlist,Song\nGig,Fog\nPub,Hail', 'update', {
    setlists: [{ ...GIG, songs }],
  });

  expect(plan.imports[1].updates).toMatchObject([{ songId: null }]);
});
