import { groupBySection } from '../../../src/model/songGroups';
import type { CreateSeededStore } from '../../support/storeFixtures';

export function defineSetlistContentTests(createSeededStore: CreateSeededStore) {
  /** "Friday" is "[One] A B [Two] C D". */
  async function createSectionedStore() {
    const seeded = await createSeededStore();
    const { store, fridayId } = seeded;
    await store.createSection(fridayId, { name: 'Two', startPosition: 2 });
    await store.createSection(fridayId, { name: 'One', startPosition: 0 });
    const [one, two] = store.listSections(fridayId).map(({ id }) => id);

    function formatContent(setlistId = fridayId) {
      return groupBySection(seeded.listTitles(setlistId), store.listSections(setlistId))
        .flatMap(({ section, songs }) => (section ? [`[${section.name}]`, ...songs] : songs))
        .join(' ');
    }
    return { ...seeded, ids: { ...seeded.songIds, one, two }, formatContent };
  }

  test.each([
    [1, '[One] A [New] B [Two] C D'],
    [2, '[One] A B [Two] [New] C D'],
    [4, '[One] A B [Two] C D [New]'],
  ])('createSection at position %i gives %s', async (startPosition, expected) => {
    const { store, fridayId, formatContent } = await createSectionedStore();
    await store.createSection(fridayId, { name: 'New', startPosition });
    expect(formatContent()).toBe(expected);
  });

  test.each([
    { name: ' ', startPosition: 0 },
    { name: 'New', startPosition: 5 },
  ])('createSection rejects %j and changes nothing', async fields => {
    const { store, fridayId, formatContent } = await createSectionedStore();
    await expect(store.createSection(fridayId, fields)).rejects.toThrow();
    expect(formatContent()).toBe('[One] A B [Two] C D');
  });

  test('renameSection trims the name', async () => {
    const { store, ids, formatContent } = await createSectionedStore();
    await store.renameSection(ids.two, ' Encore ');
    expect(formatContent()).toBe('[One] A B [Encore] C D');
  });

  test('deleteSection keeps the songs', async () => {
    const { store, fridayId, ids, formatContent } = await createSectionedStore();
    await store.deleteSection(fridayId, ids.one);
    expect(formatContent()).toBe('A B [Two] C D');
  });

  test.each([
    ['b', 3, '[One] A [Two] B C D'],
    ['a', 5, '[One] B [Two] C D A'],
    ['d', 0, 'D [One] A B [Two] C'],
    ['two', 1, '[One] [Two] A B C D'],
    ['one', 4, 'A B [Two] C [One] D'],
  ] as const)('moving item %s to index %i gives %s', async (itemName, targetIndex, expected) => {
    const { store, fridayId, ids, formatContent } = await createSectionedStore();
    await store.moveSetlistItem(fridayId, ids[itemName], targetIndex);
    expect(formatContent()).toBe(expected);
  });

  test.each([-1, 6])('moveSetlistItem rejects the target index %i', async targetIndex => {
    const { store, fridayId, ids } = await createSectionedStore();
    await expect(store.moveSetlistItem(fridayId, ids.a, targetIndex)).rejects.toThrow(RangeError);
  });

  test('deleteSongs keeps the other songs in their sections, at dense positions', async () => {
    const { store, fridayId, ids, formatContent } = await createSectionedStore();
    await store.deleteSongs([ids.a, ids.c]);
    expect(formatContent()).toBe('[One] B [Two] D');
    expect(store.listSongs(fridayId).map(({ position }) => position)).toEqual([0, 1]);
  });

  test('moveSongs appends the songs with their scores and leaves their section empty', async () => {
    const { store, sundayId, ids, formatContent, playSession, listScores } =
      await createSectionedStore();
    await playSession(5, 2, 3, 4);
    await store.moveSongs([ids.a, ids.b], sundayId);
    expect([formatContent(), formatContent(sundayId)]).toEqual(['[One] [Two] C D', 'X A B']);
    expect(listScores(sundayId)).toEqual([null, 5, 2]);
  });

  test('moveSongs rejects the setlist that holds the songs', async () => {
    const { store, fridayId, ids } = await createSectionedStore();
    await expect(store.moveSongs([ids.a], fridayId)).rejects.toThrow('already in targetSetlistId');
  });

  test('copySongs appends copies with their scores and keeps the originals', async () => {
    const { store, sundayId, ids, formatContent, playSession, listScores } =
      await createSectionedStore();
    await playSession(5, 2, 3, 4);
    await store.copySongs([ids.b, ids.d], sundayId);
    expect([formatContent(), formatContent(sundayId)]).toEqual(['[One] A B [Two] C D', 'X B D']);
    expect(listScores(sundayId)).toEqual([null, 2, 4]);
  });

  test('a duplicate has its own copies of the sections', async () => {
    const { store, fridayId, formatContent } = await createSectionedStore();
    const copyId = await store.duplicateSetlist(fridayId, '(copy)');
    await store.deleteSetlist(fridayId);
    expect(formatContent(copyId)).toBe('[One] A B [Two] C D');
  });
}
