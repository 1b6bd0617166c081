import { createSongFields, type CreateSeededStore } from '../../support/storeFixtures';

export function defineSongTests(createSeededStore: CreateSeededStore) {
  test('a new song is appended without a score', async () => {
    const { store, fridayId } = await createSeededStore();
    const fields = createSongFields({ artist: 'Copper Lane', key: 'B♭', bpm: 96, hint: 'Riff' });
    await store.createSong(fridayId, fields);
    expect(store.listSongs(fridayId)[4]).toMatchObject({ ...fields, lastScore: null });
  });

  test.each([
    ["'); DROP TABLE songs; --", "'); DROP TABLE songs; --"],
    ['007', '007'],
    ['  one\r\ntwo\rthree ', '  one\ntwo\nthree'],
    ['before\0after', 'beforeafter'],
  ])('the notes %j are stored as %j', async (notes, expectedNotes) => {
    const { store, fridayId } = await createSeededStore();
    const songId = await store.createSong(fridayId, createSongFields({ notes }));
    expect(store.getSong(songId)?.notes).toBe(expectedNotes);
  });

  test('lengths count code points', async () => {
    const { store, fridayId } = await createSeededStore();
    const title = '🎸'.repeat(120);
    const songId = await store.createSong(fridayId, createSongFields({ title }));
    expect(store.getSong(songId)?.title).toBe(title);
  });

  test.each([{ title: ' ' }, { key: 'x'.repeat(13) }, { bpm: 19 }, { bpm: 301 }, { bpm: 96.5 }])(
    'the fields %j are rejected',
    async fields => {
      const { store, fridayId } = await createSeededStore();
      await expect(store.createSong(fridayId, createSongFields(fields))).rejects.toThrow();
    },
  );

  test('saving keeps the score and the position', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    await playSession(5, 2);
    await store.saveSong(songIds.b, createSongFields({ title: 'New' }));
    expect(store.getSong(songIds.b)).toMatchObject({ title: 'New', lastScore: 2, position: 1 });
  });

  test('saving a deleted song is rejected', async () => {
    const { store, songIds } = await createSeededStore();
    await store.deleteSongs([songIds.a]);
    await expect(store.saveSong(songIds.a, createSongFields())).rejects.toThrow('no row');
  });

  test('a moved song goes to the end of its new setlist and keeps its score', async () => {
    const { store, sundayId, songIds, playSession, listTitles, listScores } =
      await createSeededStore();
    await playSession(3);
    await store.saveAndMoveSong(songIds.a, createSongFields({ title: 'A' }), sundayId);
    expect(listTitles()).toEqual(['B', 'C', 'D']);
    expect(listTitles(sundayId)).toEqual(['X', 'A']);
    expect(listScores(sundayId)).toEqual([null, 3]);
  });

  test('copied songs are appended in the given order, with their scores', async () => {
    const { store, sundayId, songIds, playSession, listTitles, listScores } =
      await createSeededStore();
    await playSession(3, 5);
    await store.copySongs([songIds.b, songIds.a], sundayId);
    expect(listTitles(sundayId)).toEqual(['X', 'B', 'A']);
    expect(listScores(sundayId)).toEqual([null, 5, 3]);
    expect(listTitles()).toEqual(['A', 'B', 'C', 'D']);
  });
}
