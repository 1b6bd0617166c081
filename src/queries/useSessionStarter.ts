import { useStore } from '../contexts/LibraryContext';
import { createPlayOrder, type SetlistMode } from '../model/playOrder';
import type { SessionMode } from '../model/session';
import { type ActiveSession, readActiveSession } from './useActiveSession';

/** Without `songOrder`, the mode determines the order of the setlist's songs. */
export type SessionRequest =
  | { setlistId: string; mode: SetlistMode }
  | { setlistId: string | null; mode: SessionMode; songOrder: string[] };

interface SessionStarter {
  readActiveSession(): ActiveSession | null;
  /** Resolves to the new session's id. */
  startSession(request: SessionRequest): Promise<string>;
}

export function useSessionStarter(): SessionStarter {
  const store = useStore();

  return {
    readActiveSession: () => readActiveSession(store),
    startSession(request) {
      const songOrder =
        'songOrder' in request
          ? request.songOrder
          : createPlayOrder(store.listSongItems(request.setlistId), request.mode, Math.random);
      return store.startSession(request.setlistId, request.mode, songOrder);
    },
  };
}
