import { createSongFields, type CreateSeededStore } from '../../support/storeFixtures';

export function defineHistoryTests(createSeededStore: CreateSeededStore) {
  afterEach(() => jest.useRealTimers());

  async function playOnTwoDays() {
    const fixture = await createSeededStore();
    jest.useFakeTimers({ now: Date.parse('2027-01-01T10:00:00Z') });
    const firstId = await fixture.playSession(1, 2, 3, 4);
    jest.setSystemTime(Date.parse('2027-01-02T10:00:00Z'));
    const secondId = await fixture.playSession(null);
    await fixture.store.recordScore(secondId, fixture.songIds.b, 5, true);
    await fixture.store.abandonSession(secondId);
    return { ...fixture, firstId, secondId };
  }

  test('past sessions are listed newest first, with the average of their scores', async () => {
    const { store, fridayId, firstId, secondId } = await playOnTwoDays();
    expect(store.listPastSessions(fridayId)).toMatchObject([
      { id: secondId, status: 'abandoned', playedCount: 1, averageScore: 5 },
      { id: firstId, status: 'finished', playedCount: 4, averageScore: 2.5 },
    ]);
  });

  test('the active session and sessions without entries are not past sessions', async () => {
    const { store, fridayId, playSession } = await createSeededStore();
    await playSession();
    await playSession(4);
    expect(store.listPastSessions(fridayId)).toEqual([]);
  });

  test('a session of skipped songs has no average', async () => {
    const { store, fridayId, playSession } = await createSeededStore();
    await playSession(null, null, null, null);
    expect(store.listPastSessions(fridayId)).toMatchObject([
      { playedCount: 0, averageScore: null },
    ]);
  });

  test('a past session keeps its titles and scores when songs are deleted or moved', async () => {
    const { store, sundayId, songIds, firstId } = await playOnTwoDays();
    await store.deleteSongs([songIds.a]);
    await store.saveAndMoveSong(songIds.b, createSongFields(), sundayId);
    const entries = store.listCompletedEntries(firstId);
    expect(entries.map(({ title, score }) => title + score)).toEqual(['A1', 'B2', 'C3', 'D4']);
  });

  test('song progress comes from the latest scored entry', async () => {
    const { store, fridayId } = await playOnTwoDays();
    expect(store.listSongProgress(fridayId).slice(0, 2)).toMatchObject([
      { title: 'A', lastPlayedAt: '2027-01-01T10:00:00.000Z', neededHint: false },
      { title: 'B', lastPlayedAt: '2027-01-02T10:00:00.000Z', neededHint: true },
    ]);
  });

  test('recent entries are newest first and limited to maxCount', async () => {
    const { store, songIds } = await playOnTwoDays();
    expect(store.listRecentEntries(songIds.b, 5).map(({ score }) => score)).toEqual([5, 2]);
    expect(store.listRecentEntries(songIds.b, 1).map(({ score }) => score)).toEqual([5]);
  });
}
