import type { PerformanceEntry } from '../../database/sessions/savePerformance';
import type { Store } from '../../database/store';
import { getCurrentItem, type PlayState, startsSection } from '../../model/playState';
import {
  advanceRunningOrder,
  insertRequestedSong,
  jumpToIndex,
  moveToPreviousSong,
  requeueIncompleteSongs,
  type RunningOrder,
} from '../../model/runningOrder';
import type { Session } from '../../model/session';
import type { PlayStateStore } from './playStateStore';
import type { SessionCommands } from './sessionCommands';

/** On Exit, the current song counts as performed if it has been on screen for this long. */
const MIN_PERFORMED_TIME_MS = 60_000;

/**
 * The state changes before the write, so a failed write cannot stop a performance: it is reported
 * to `onSaveError`, and the next write includes its changes. Only finishing rejects, so that it can
 * be retried; abandoning and pausing always let the screen close.
 */
export function createPerformanceCommands(
  store: Store,
  sessionId: string,
  { clock, getState, updateState }: PlayStateStore,
  onSaveError: () => void,
): SessionCommands {
  const unsavedEntries = new Set<PerformanceEntry>();
  let savedOrder = getState().order;
  let isActive = true;

  async function saveChanges(status: Session['status'] = 'active'): Promise<void> {
    const { order } = getState();
    const entries = [...unsavedEntries];
    await clock.saveTimes(times =>
      store.savePerformance(sessionId, { order, entries, times, status }),
    );
    entries.forEach(entry => unsavedEntries.delete(entry));
    savedOrder = order;
    isActive = status === 'active';
  }

  function addEntry(values: Pick<PerformanceEntry, 'outcome' | 'hintShown'>): void {
    const { id: songId, identity, sectionId, sectionName } = getCurrentItem(getState());
    unsavedEntries.add({ ...values, songId, identity, sectionId, sectionName });
  }

  /** Returns the completed songs, including the current one. */
  function addPerformedEntry(): PlayState['completedScores'] {
    const { completedScores, song } = getState();
    addEntry({ outcome: 'performed', hintShown: false });
    return new Map(completedScores).set(song.id, null);
  }

  async function changeOrder(order: RunningOrder, isAtBreak = false): Promise<void> {
    updateState({ order, isAtBreak });
    await saveChanges().catch(onSaveError);
  }

  return {
    async completeSong() {
      const state = getState();
      if (state.isAtBreak) {
        await changeOrder(state.order);
        return { kind: 'advanced' };
      }
      const completedScores = addPerformedEntry();
      const { order, result } = advanceRunningOrder(state.order, completedScores);
      const isAtBreak = startsSection(state.items[order.currentIndex]!, getCurrentItem(state));
      updateState({ order, completedScores, isAtBreak });
      await (result.kind === 'finished'
        ? saveChanges('finished')
        : saveChanges().catch(onSaveError));
      return result;
    },
    stepBack: () => changeOrder(moveToPreviousSong(getState().order)),
    jumpToSong: index => changeOrder(jumpToIndex(getState().order, index)),
    requestSong(songId) {
      const { order, isAtBreak } = getState();
      return changeOrder(insertRequestedSong(order, songId), isAtBreak);
    },
    playIncompleteSongs() {
      const { order, completedScores } = getState();
      return changeOrder(requeueIncompleteSongs(order, completedScores) ?? order);
    },
    recordHintShown() {
      addEntry({ outcome: 'pending', hintShown: true });
      return saveChanges().catch(onSaveError);
    },
    finishSession: () => saveChanges('finished'),
    async abandonSession() {
      const state = getState();
      const songTimeMs =
        clock.getSectionTimeMs(getCurrentItem(state).sectionId) - state.songStartMs;
      const completedScores =
        songTimeMs >= MIN_PERFORMED_TIME_MS ? addPerformedEntry() : state.completedScores;
      await saveChanges('abandoned').catch(onSaveError);
      return { hasSummary: !isActive && completedScores.size > 0 };
    },
    async pauseSession() {
      if (unsavedEntries.size > 0 || savedOrder !== getState().order) {
        await saveChanges().catch(onSaveError);
      }
    },
    flushChanges: () => (isActive ? saveChanges() : Promise.resolve()),
  };
}
