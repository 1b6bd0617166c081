import { createPracticeCalendar } from '../../../src/model/dueDate';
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

  test('recent sessions include those without a setlist, in the order of their start', async () => {
    const { store, songIds, secondId } = await playOnTwoDays();
    jest.setSystemTime(Date.parse('2020-01-01T10:00:00Z'));
    const todayId = await store.startSession(null, 'today', [songIds.x]);
    await store.recordScore(todayId, songIds.x, 3, false);
    expect(store.listRecentSessions(2)).toMatchObject([
      { id: todayId, setlistName: null },
      { id: secondId, setlistName: 'Friday' },
    ]);
  });

  test('a duration comes from play times only', async () => {
    const { store, fridayId, secondId } = await playOnTwoDays();
    await store.recordPlayTime(secondId, 90_000);
    expect(store.listPastSessions(fridayId)).toMatchObject([
      { durationSeconds: 90 },
      { durationSeconds: null },
    ]);
  });

  test('the previous full run is neither abandoned nor mostly skipped', async () => {
    const { store, playSession, firstId } = await playOnTwoDays();
    await playSession(1, null, null, null);
    const session = store.getSessionOverview(await playSession(5, 5, 5, 5));
    expect(store.findPreviousFullRun(session).id).toBe(firstId);
  });

  test('a weak song of a session is replaced by another copy when it is deleted', async () => {
    const { store, sundayId, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(1, 2, 5, 3);
    await store.createSong(sundayId, createSongFields({ title: 'A' }));
    await store.deleteSongs([songIds.a, songIds.b]);
    expect(store.listWeakSessionSongIds(sessionId)).toEqual([
      store.listSongs(sundayId)[1].id,
      songIds.d,
    ]);
  });

  test('every song of a small library is a practice candidate', async () => {
    const { store } = await playOnTwoDays();
    expect(store.listPracticeCandidates(createPracticeCalendar('2027-01-05'), 20)).toHaveLength(5);
  });
}
