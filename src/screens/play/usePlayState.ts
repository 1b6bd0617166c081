import { useEffect, useSyncExternalStore } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PlayState } from '../../model/playState';
import type { PlaySession } from '../../services/playSession/playSession';
import type { PlayStateListener } from '../../services/playSession/playStateStore';

export function usePlayState(session: PlaySession): PlayState {
  return useSyncExternalStore(session.subscribe, session.getState);
}

/** Calls `listener` on each change of the session's state, without rendering the component. */
export function useSessionListener(session: PlaySession, listener: PlayStateListener): void {
  const latestListener = useLatestCallback(listener);
  useEffect(() => session.subscribe(latestListener), [session, latestListener]);
}

/** Calls `listener` whenever another song or a break becomes current. */
export function useStepListener(session: PlaySession, listener: (state: PlayState) => void): void {
  useSessionListener(session, (state, previousState) => {
    if (state.stepCount !== previousState.stepCount) {
      listener(state);
    }
  });
}
