import type { Store } from '../../database/store';
import { advanceRunningOrder, jumpToIndex, moveToPreviousSong } from '../../model/runningOrder';
import { sumTimesMs } from './playClock';
import type { PlayStateStore } from './playStateStore';
import type { SessionCommands } from './sessionCommands';

/** The state changes only after the write has committed, so a failed command changes nothing. */
export function createPracticeCommands(
  store: Store,
  sessionId: string,
  { clock, getState, updateState }: PlayStateStore,
): SessionCommands {
  // A hint is revealed even if its write fails. The song's outcome then records it.
  const unsavedHintSongIds = new Set<string>();

  return {
    async completeSong(score) {
      const { song, order, completedScores: previousScores } = getState();
      const hintShown = unsavedHintSongIds.has(song.id);
      const result = await clock.saveTimes(times =>
        store.recordScore(sessionId, song.id, score, hintShown, sumTimesMs(times)),
      );
      const completedScores = new Map(previousScores);
      completedScores.set(song.id, score ?? previousScores.get(song.id) ?? null);
      updateState({ order: advanceRunningOrder(order, completedScores).order, completedScores });
      return result;
    },
    async stepBack() {
      await store.stepBack(sessionId);
      updateState({ order: moveToPreviousSong(getState().order) });
    },
    async jumpToSong(index) {
      await store.setCurrentIndex(sessionId, index);
      updateState({ order: jumpToIndex(getState().order, index) });
    },
    async requestSong(songId) {
      await store.requestSong(sessionId, songId);
      updateState({ order: store.getSession(sessionId)! });
    },
    async playIncompleteSongs() {
      await store.playIncompleteSongs(sessionId);
      updateState({ order: store.getSession(sessionId)! });
    },
    async recordHintShown() {
      const songId = getState().song.id;
      unsavedHintSongIds.add(songId);
      await store.recordHintShown(sessionId, songId);
      unsavedHintSongIds.delete(songId);
    },
    finishSession: () => store.finishSession(sessionId),
    async abandonSession() {
      await store.abandonSession(sessionId);
      return { hasSummary: false };
    },
    pauseSession: () => Promise.resolve(),
    flushChanges: () =>
      clock.saveTimes(times => store.recordPlayTime(sessionId, sumTimesMs(times))),
  };
}
