import type { Store } from '../database/store';
import type { Session } from '../model/session';
import { useLiveQuery } from './useLiveQuery';

export interface ActiveSession extends Session {
  /** Null for a session with no setlist. */
  setlistName: string | null;
}

export function readActiveSession(store: Store): ActiveSession | null {
  const session = store.getActiveSession();
  const setlist = session?.setlistId ? store.getSetlist(session.setlistId) : null;
  return session && { ...session, setlistName: setlist?.name ?? null };
}

export function useActiveSession(): ActiveSession | null {
  // Wrapped, because a null result would keep the previous one.
  return useLiveQuery(store => ({ session: readActiveSession(store) }), []).session;
}
