import { SETLIST_COLORS } from '../../../src/model/setlist';
import type { CreateSeededStore } from '../../support/storeFixtures';
import { defineSetlistContentTests } from './setlistContent';

const { blue } = SETLIST_COLORS;

export function defineSetlistTests(createSeededStore: CreateSeededStore) {
  test('a new setlist is listed last', async () => {
    const { store } = await createSeededStore();
    await store.createSetlist({ name: '  Wedding ', color: blue, date: null });
    expect(store.listSetlists()[2]).toMatchObject({ name: 'Wedding', color: blue, songCount: 0 });
  });

  test('two setlists may share a name', async () => {
    const { store } = await createSeededStore();
    await store.createSetlist({ name: 'Friday', color: blue, date: null });
    expect(store.listSetlists().map(({ name }) => name)).toEqual(['Friday', 'Sunday', 'Friday']);
  });

  test.each(['', '   ', 'x'.repeat(61)])('the name %j is rejected', async name => {
    const { store } = await createSeededStore();
    await expect(store.createSetlist({ name, color: blue, date: null })).rejects.toThrow();
  });

  test('saving changes the name and the colour', async () => {
    const { store, fridayId } = await createSeededStore();
    await store.saveSetlist(fridayId, { name: 'Saturday', color: blue, date: null });
    expect(store.getSetlist(fridayId)).toMatchObject({ name: 'Saturday', color: blue });
  });

  test('the overview counts songs and scores', async () => {
    const { store, playSession } = await createSeededStore();
    await playSession(5, 2, 2);
    expect(store.listSetlists()[0]).toMatchObject({
      songCount: 4,
      scoreCounts: { 1: 0, 2: 2, 3: 0, 4: 0, 5: 1 },
    });
  });

  test('getSetlistOverview counts only the songs of its setlist', async () => {
    const { store, fridayId, playSession } = await createSeededStore();
    await store.duplicateSetlist(fridayId, '(copy)');
    await playSession(5, 2, 2);
    expect(store.getSetlistOverview(fridayId)).toMatchObject({
      name: 'Friday',
      songCount: 4,
      scoreCounts: { 1: 0, 2: 2, 3: 0, 4: 0, 5: 1 },
    });
  });

  test('getSetlistOverview returns null for a deleted setlist', async () => {
    const { store, fridayId } = await createSeededStore();
    await store.deleteSetlist(fridayId);
    expect(store.getSetlistOverview(fridayId)).toBeNull();
  });

  test('a duplicate is listed after its original', async () => {
    const { store, fridayId } = await createSeededStore();
    await store.duplicateSetlist(fridayId, '(copy)');
    const names = store.listSetlists().map(({ name }) => name);
    expect(names).toEqual(['Friday', 'Friday (copy)', 'Sunday']);
  });

  test('further duplicates are numbered', async () => {
    const { store, fridayId } = await createSeededStore();
    const names = [];
    for (let count = 0; count < 3; count += 1) {
      names.push(store.getSetlist(await store.duplicateSetlist(fridayId, '(copy)'))?.name);
    }
    expect(names).toEqual(['Friday (copy)', 'Friday (copy 2)', 'Friday (copy 3)']);
  });

  test('a duplicate has no date', async () => {
    const { store } = await createSeededStore();
    const setlistId = await store.createSetlist({ name: 'Gig', color: blue, date: '2027-01-16' });
    const copyId = await store.duplicateSetlist(setlistId, '(copy)');
    expect(store.getSetlist(copyId)?.date).toBeNull();
  });

  test('a duplicate has the same songs and scores under new ids', async () => {
    const { store, fridayId, songIds, playSession, listTitles, listScores } =
      await createSeededStore();
    await playSession(5, 2);
    const copyId = await store.duplicateSetlist(fridayId, '(copy)');
    expect(listTitles(copyId)).toEqual(['A', 'B', 'C', 'D']);
    expect(listScores(copyId)).toEqual([5, 2, null, null]);
    expect(store.listSongs(copyId)[0].id).not.toBe(songIds.a);
  });

  test('the name of a duplicate is shortened to 60 code points', async () => {
    const { store } = await createSeededStore();
    const setlistId = await store.createSetlist({ name: '🎸'.repeat(60), color: blue, date: null });
    const copyId = await store.duplicateSetlist(setlistId, '(copy)');
    expect(store.getSetlist(copyId)?.name).toBe(`${'🎸'.repeat(53)} (copy)`);
    const secondCopyId = await store.duplicateSetlist(setlistId, '(copy)');
    expect(store.getSetlist(secondCopyId)?.name).toBe(`${'🎸'.repeat(51)} (copy 2)`);
  });

  test('resetting scores affects only that setlist', async () => {
    const { store, fridayId, playSession, listScores } = await createSeededStore();
    await playSession(5, 2, 3, 4);
    const copyId = await store.duplicateSetlist(fridayId, '(copy)');
    await store.resetScores(copyId);
    expect(listScores(copyId)).toEqual([null, null, null, null]);
    expect(listScores(fridayId)).toEqual([5, 2, 3, 4]);
  });

  test('resetting scores keeps the session history', async () => {
    const { store, fridayId, playSession } = await createSeededStore();
    const sessionId = await playSession(5, 2, 3, 4);
    await store.resetScores(fridayId);
    expect(store.listCompletedEntries(sessionId).map(({ score }) => score)).toEqual([5, 2, 3, 4]);
  });

  test('deleting a setlist deletes its songs, sessions and entries', async () => {
    const { store, fridayId, playSession } = await createSeededStore();
    await playSession(5, 2);
    await store.deleteSetlist(fridayId);
    expect(store.readLibrary()).toMatchObject({
      setlists: [{ name: 'Sunday', position: 0 }],
      songs: [{ title: 'X' }],
      sessions: [],
      sessionEntries: [],
    });
  });

  test.each([
    ['listCurrentSetlists', 9, ['2027-01-10', '2027-02-01', 'Friday', 'Sunday']],
    ['listCurrentSetlists', 3, ['2027-01-10', '2027-02-01', 'Friday']],
    ['listCurrentSetlists', 1, ['2027-01-10']],
    ['listPastSetlists', 9, ['2027-01-09', '2026-12-31']],
  ] as const)('%s with limit %i returns %j', async (operation, limit, expectedNames) => {
    const { store } = await createSeededStore();
    for (const date of ['2027-02-01', '2026-12-31', '2027-01-10', '2027-01-09']) {
      await store.createSetlist({ name: date, color: blue, date });
    }
    expect(store[operation]('2027-01-10', limit).map(({ name }) => name)).toEqual(expectedNames);
  });

  describe('content', () => defineSetlistContentTests(createSeededStore));

  test('a write notifies listeners until they are removed', async () => {
    const { store, fridayId } = await createSeededStore();
    const listener = jest.fn();
    const removeListener = store.addChangeListener(listener);
    await store.resetScores(fridayId);
    removeListener();
    await store.resetScores(fridayId);
    expect(listener).toHaveBeenCalledTimes(1);
  });
}
