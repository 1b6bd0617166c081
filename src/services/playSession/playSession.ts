import type { Store } from '../../database/store';
import { findSessionCopy } from '../../model/playState';
import { createPerformanceCommands } from './performanceCommands';
import { createPlayStateStore, type PlayStateStore, readCompletedScores } from './playStateStore';
import { createPracticeCommands } from './practiceCommands';
import type { SessionCommands } from './sessionCommands';

/** Less than this is not worth a commit: it is the time between the last write and closing. */
const MIN_FLUSH_TIME_MS = 1000;

/** An active session while Play or Perform has it open. */
export interface PlaySession extends SessionCommands, Omit<PlayStateStore, 'updateState'> {
  id: string;
  /** Returns the copy to play for a request: the session's, its setlist's, or the representative. */
  findRequestSongId(identity: string): string;
  /** Starts or stops counting play time. Stopping saves it. */
  setInFront(isInFront: boolean): void;
  /**
   * Reads the session again after another screen may have changed it. Removing its last song
   * finishes it. 'closed' means that it has ended with nothing for a summary, or no longer exists.
   */
  reloadSession(): 'active' | 'finished' | 'closed';
}

/** `onSaveError` reports the failure of a write that no caller waits for. */
export function openPlaySession(
  store: Store,
  sessionId: string,
  onSaveError: () => void,
): PlaySession {
  const session = store.getSession(sessionId)!;
  const stateStore = createPlayStateStore(store, session);
  const { clock, getState, subscribe, updateState } = stateStore;
  const commands =
    session.mode === 'perform'
      ? createPerformanceCommands(store, sessionId, stateStore, onSaveError)
      : createPracticeCommands(store, sessionId, stateStore);

  return {
    ...commands,
    id: sessionId,
    clock,
    getState,
    subscribe,
    findRequestSongId: identity =>
      findSessionCopy(getState(), identity)?.id ??
      store.getPreferredCopyId(identity, session.setlistId),
    setInFront(isInFront) {
      clock.setInFront(isInFront);
      if (!isInFront && clock.getUnsavedTimeMs() >= MIN_FLUSH_TIME_MS) {
        commands.flushChanges().catch(onSaveError);
      }
    },
    reloadSession() {
      const order = store.getSession(sessionId);
      const completedScores = readCompletedScores(store, sessionId);
      if (order?.status !== 'active') {
        return order?.status === 'finished' && completedScores.size > 0 ? 'finished' : 'closed';
      }
      const { song, isAtBreak } = getState();
      const isSameSong = order.songOrder[order.currentIndex] === song.id;
      updateState({ order, completedScores, isAtBreak: isAtBreak && isSameSong });
      return 'active';
    },
  };
}
