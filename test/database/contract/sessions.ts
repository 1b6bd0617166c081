import { createSongFields, type CreateSeededStore } from '../../support/storeFixtures';

export function defineSessionTests(createSeededStore: CreateSeededStore) {
  test('a new session stores its song order', async () => {
    const { store, fridayId, songIds } = await createSeededStore();
    const songOrder = [songIds.c, songIds.a];
    await store.startSession(fridayId, 'shuffle', songOrder);
    expect(store.getActiveSession()).toMatchObject({ mode: 'shuffle', songOrder, currentIndex: 0 });
  });

  test('a session without songs is rejected', async () => {
    const { store, fridayId } = await createSeededStore();
    await expect(store.startSession(fridayId, 'retry', [])).rejects.toThrow();
  });

  test('starting a session abandons the active one', async () => {
    const { store, playSession } = await createSeededStore();
    const firstId = await playSession(4);
    const secondId = await playSession();
    expect(store.getSession(firstId)?.status).toBe('abandoned');
    expect(store.getActiveSession()?.id).toBe(secondId);
  });

  test('a score writes the entry, sets lastScore and advances', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(4);
    expect(store.getSessionEntry(sessionId, songIds.a)).toMatchObject({
      outcome: 'scored',
      score: 4,
    });
    expect(store.getSong(songIds.a)?.lastScore).toBe(4);
    expect(store.getSession(sessionId)?.currentIndex).toBe(1);
  });

  test('a skip leaves lastScore unchanged', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    await playSession(2);
    const sessionId = await playSession(null);
    expect(store.getSessionEntry(sessionId, songIds.a)?.outcome).toBe('skipped');
    expect(store.getSong(songIds.a)?.lastScore).toBe(2);
  });

  test('a score for a song that is not current is rejected', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(4);
    await expect(store.recordScore(sessionId, songIds.a, 4, false)).rejects.toThrow('currentIndex');
  });

  test('a new score replaces the entry and keeps the score from before the session', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    await playSession(1);
    const sessionId = await playSession(3);
    await store.setCurrentIndex(sessionId, 0);
    await store.recordScore(sessionId, songIds.a, 5, false);
    expect(store.listCompletedEntries(sessionId)).toMatchObject([{ score: 5, previousScore: 1 }]);
  });

  test('a skip keeps a score given earlier in the session', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(3);
    await store.setCurrentIndex(sessionId, 0);
    await store.recordScore(sessionId, songIds.a, null, false);
    expect(store.listCompletedEntries(sessionId)).toMatchObject([{ score: 3 }]);
  });

  test('hintShown stays true once it is set', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession();
    await store.recordHintShown(sessionId, songIds.a);
    await store.recordScore(sessionId, songIds.a, 4, false);
    expect(store.getSessionEntry(sessionId, songIds.a)?.hintShown).toBe(true);
  });

  test('showing a hint does not count as a skip', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession();
    await store.recordHintShown(sessionId, songIds.a);
    expect(store.listCompletedEntries(sessionId)).toEqual([]);
  });

  test('the last song finishes the session', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(5, 2, 3);
    expect(await store.recordScore(sessionId, songIds.d, null, false)).toEqual({
      kind: 'finished',
    });
    expect(store.getSession(sessionId)).toMatchObject({
      status: 'finished',
      endedAt: expect.any(String),
    });
  });

  test('an abandoned session keeps its scores', async () => {
    const { store, playSession, listScores } = await createSeededStore();
    const sessionId = await playSession(5);
    await store.abandonSession(sessionId);
    expect(store.getSession(sessionId)?.status).toBe('abandoned');
    expect(listScores()).toEqual([5, null, null, null]);
  });

  test.each([-1, 4])('the index %i is rejected', async index => {
    const { store, playSession } = await createSeededStore();
    await expect(store.setCurrentIndex(await playSession(), index)).rejects.toThrow();
  });

  test('playing on after a jump back passes over completed songs', async () => {
    const { store, songIds, playSession } = await createSeededStore();
    const sessionId = await playSession(5);
    await store.setCurrentIndex(sessionId, 2);
    await store.recordScore(sessionId, songIds.c, 4, false);
    await store.setCurrentIndex(sessionId, 1);
    await store.recordScore(sessionId, songIds.b, 4, false);
    expect(store.getActiveSession()?.currentIndex).toBe(3);
  });

  describe('after a jump from song 2 to the last song', () => {
    async function jumpAndScore() {
      const fixture = await createSeededStore();
      const sessionId = await fixture.playSession(5);
      await fixture.store.setCurrentIndex(sessionId, 3);
      const result = await fixture.store.recordScore(sessionId, fixture.songIds.d, 4, false);
      return { ...fixture, sessionId, result };
    }

    test('the songs passed over have no entry', async () => {
      const { store, sessionId } = await jumpAndScore();
      expect(store.listCompletedEntries(sessionId).map(({ title }) => title)).toEqual(['A', 'D']);
    });

    test('the last score does not finish the session', async () => {
      const { store, sessionId, result } = await jumpAndScore();
      expect(result).toEqual({ kind: 'incomplete', incompleteCount: 2 });
      expect(store.getActiveSession()?.id).toBe(sessionId);
    });

    test('the songs passed over can be played next', async () => {
      const { store, sessionId, songIds } = await jumpAndScore();
      await store.playIncompleteSongs(sessionId);
      const songOrder = [songIds.a, songIds.d, songIds.b, songIds.c];
      expect(store.getActiveSession()).toMatchObject({ songOrder, currentIndex: 2 });
    });

    test('finishing counts the songs passed over as skipped', async () => {
      const { store, sessionId } = await jumpAndScore();
      await store.finishSession(sessionId);
      const scores = store.listCompletedEntries(sessionId).map(({ score }) => score);
      expect(scores).toEqual([5, 4, null, null]);
      expect(store.getSession(sessionId)?.status).toBe('finished');
    });
  });

  describe('when the songs change during a session', () => {
    test.each([
      ['an earlier song', 'a', 'b'],
      ['a later song', 'd', 'b'],
      ['the current song', 'b', 'c'],
    ] as const)('deleting %s (%s) resumes at song %s', async (_case, deletedKey, expectedKey) => {
      const { store, songIds, playSession } = await createSeededStore();
      await playSession(4);
      await store.deleteSongs([songIds[deletedKey]]);
      const { songOrder, currentIndex } = store.getActiveSession()!;
      expect(songOrder).toHaveLength(3);
      expect(songOrder[currentIndex]).toBe(songIds[expectedKey]);
    });

    test('a moved song leaves the session', async () => {
      const { store, sundayId, songIds, playSession } = await createSeededStore();
      await playSession();
      await store.saveAndMoveSong(songIds.b, createSongFields(), sundayId);
      expect(store.getActiveSession()?.songOrder).toEqual([songIds.a, songIds.c, songIds.d]);
    });

    test('the session ends when no song is left to play', async () => {
      const { store, songIds, playSession } = await createSeededStore();
      const sessionId = await playSession(4, 4, 4);
      await store.deleteSongs([songIds.d]);
      expect(store.getSession(sessionId)?.status).toBe('finished');
    });

    test('deleting the current last song resumes at a song passed over', async () => {
      const { store, songIds, playSession } = await createSeededStore();
      await store.setCurrentIndex(await playSession(4), 3);
      await store.deleteSongs([songIds.d]);
      const { songOrder, currentIndex } = store.getActiveSession()!;
      expect(songOrder[currentIndex]).toBe(songIds.b);
    });

    test.each([
      ['inOrder', 5],
      ['shuffle', 5],
      ['perform', 5],
      ['retry', 4],
    ] as const)('adding a song gives a %s session %i songs', async (mode, expectedCount) => {
      const { store, fridayId, songIds } = await createSeededStore();
      await store.startSession(fridayId, mode, [songIds.a, songIds.b, songIds.c, songIds.d]);
      await store.createSong(fridayId, createSongFields());
      expect(store.getActiveSession()?.songOrder).toHaveLength(expectedCount);
    });

    test('a session in set order follows a reordering of the songs still to play', async () => {
      const { store, fridayId, songIds, playSession } = await createSeededStore();
      await playSession(4);
      await store.moveSetlistItem(fridayId, songIds.d, 0);
      const songOrder = [songIds.a, songIds.d, songIds.b, songIds.c];
      expect(store.getActiveSession()).toMatchObject({ songOrder, currentIndex: 1 });
    });

    test('a shuffled session ignores a reordering', async () => {
      const { store, fridayId, songIds } = await createSeededStore();
      const songOrder = [songIds.c, songIds.a, songIds.d, songIds.b];
      await store.startSession(fridayId, 'shuffle', songOrder);
      await store.moveSetlistItem(fridayId, songIds.d, 0);
      expect(store.getActiveSession()?.songOrder).toEqual(songOrder);
    });
  });
}
