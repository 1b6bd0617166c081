import type { Store } from '../../database/store';
import { getCurrentItem, type PlayState, startsSection } from '../../model/playState';
import type { RunningOrder } from '../../model/runningOrder';
import type { Session } from '../../model/session';
import { SET_ORDER_MODES } from '../../model/sessionModes';
import { createPlayClock, type PlayClock } from './playClock';

type StateChanges = Partial<Pick<PlayState, 'order' | 'completedScores' | 'isAtBreak'>>;

export type PlayStateListener = (state: PlayState, previousState: PlayState) => void;

/** Holds an open session in memory, so that a song change reads only the new song's row. */
export interface PlayStateStore {
  clock: PlayClock;
  getState(): PlayState;
  subscribe(listener: PlayStateListener): () => void;
  /** Ends a break, unless `changes` says otherwise. */
  updateState(changes: StateChanges): void;
}

export function readCompletedScores(store: Store, sessionId: string): PlayState['completedScores'] {
  return new Map(store.listCompletedEntries(sessionId).map(entry => [entry.songId, entry.score]));
}

export function createPlayStateStore(store: Store, session: Session): PlayStateStore {
  const { id: sessionId, setlistId, mode } = session;
  const listeners = new Set<PlayStateListener>();
  const savedTimes = store.listPlayTimes(sessionId);
  const clock = createPlayClock(savedTimes);
  let state: PlayState;

  function readItems(order: RunningOrder): PlayState['items'] {
    return store.listOrderItems(order, SET_ORDER_MODES.includes(mode) ? setlistId : null);
  }

  function readInitialState(): PlayState {
    const items = readItems(session);
    const item = getCurrentItem({ items, order: session });
    // Ending a break writes the section's first play time.
    const isSectionPending =
      session.currentIndex > 0 &&
      startsSection(item, items[session.currentIndex - 1]) &&
      !savedTimes.some(time => time.sectionId === item.sectionId);
    return {
      mode,
      color: setlistId === null ? null : store.getSetlist(setlistId)!.color,
      order: session,
      items,
      completedScores: readCompletedScores(store, sessionId),
      song: store.getSong(item.id)!,
      songStartMs: clock.getSectionTimeMs(item.sectionId),
      isAtBreak: mode === 'perform' && isSectionPending,
      stepCount: 0,
    };
  }

  function setState(nextState: PlayState): void {
    const previousState = state;
    state = nextState;
    const sectionId = mode === 'perform' ? getCurrentItem(state).sectionId : '';
    clock.setSection(state.isAtBreak ? null : sectionId);
    listeners.forEach(listener => listener(nextState, previousState));
  }

  setState(readInitialState());

  return {
    clock,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState({
      order = state.order,
      completedScores = state.completedScores,
      isAtBreak = false,
    }) {
      const items = order.songOrder === state.order.songOrder ? state.items : readItems(order);
      const { id: songId, sectionId } = getCurrentItem({ items, order });
      const song = store.getSong(songId)!;
      const isSameStep = song.id === state.song.id && isAtBreak === state.isAtBreak;
      const stepCount = state.stepCount + (isSameStep ? 0 : 1);
      const songStartMs = isSameStep ? state.songStartMs : clock.getSectionTimeMs(sectionId);
      setState({
        ...state,
        order,
        items,
        completedScores,
        song,
        songStartMs,
        isAtBreak,
        stepCount,
      });
    },
  };
}
