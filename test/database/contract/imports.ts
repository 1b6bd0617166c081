import { SETLIST_COLORS } from '../../../src/model/setlist';
import { createSongFields, type CreateSeededStore } from '../../support/storeFixtures';

export function defineImportTests(createSeededStore: CreateSeededStore) {
  test('new setlists get palette colours in rotation', async () => {
    const { store } = await createSeededStore();
    await store.importSetlists([
      { kind: 'create', name: 'One', songs: [createSongFields()] },
      { kind: 'create', name: 'Two', songs: [createSongFields()] },
    ]);
    const colors = store.listSetlists().map(({ color }) => color);
    expect(colors.slice(2)).toEqual([SETLIST_COLORS.gold, SETLIST_COLORS.green]);
  });

  test('appended songs keep their order across insert batches', async () => {
    const { store, sundayId, listTitles } = await createSeededStore();
    const titles = Array.from({ length: 450 }, (_value, index) => `Song ${index}`);
    const songs = titles.map(title => createSongFields({ title }));
    await store.importSetlists([{ kind: 'append', setlistId: sundayId, songs }]);
    expect(listTitles(sundayId)).toEqual(['X', ...titles]);
  });

  describe('an update', () => {
    async function importUpdate() {
      const fixture = await createSeededStore();
      await fixture.playSession(1, 2, 3, 4);
      const updates = [
        { songId: null, fields: createSongFields({ title: 'New 1' }) },
        { songId: fixture.songIds.c, fields: createSongFields({ title: 'C', bpm: 90 }) },
        { songId: null, fields: createSongFields({ title: 'New 2' }) },
      ];
      await fixture.store.importSetlists([
        { kind: 'update', setlistId: fixture.fridayId, updates },
      ]);
      return fixture;
    }

    test('takes the order of the file and leaves omitted songs at the end', async () => {
      const { listTitles } = await importUpdate();
      expect(listTitles()).toEqual(['New 1', 'C', 'New 2', 'A', 'B', 'D']);
    });

    test('keeps the id, score and history of an updated song', async () => {
      const { store, songIds } = await importUpdate();
      expect(store.getSong(songIds.c)).toMatchObject({ bpm: 90, lastScore: 3 });
      expect(store.getRepertoireSong(store.getSong(songIds.c).identity).practiceScore).toBe(3);
    });
  });
}
