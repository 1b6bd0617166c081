// Keeps the active session consistent with edits to its songs.
import { applySetOrder, removeFromRunningOrder } from '../../model/runningOrder';
import { SET_ORDER_MODES, WHOLE_SET_MODES } from '../../model/sessionModes';
import { listSongIds } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { getCompletedSongIds } from './entryQueries';
import { saveRunningOrder } from './sessionMutations';
import { getActiveSession } from './sessionQueries';

/** Call after appending `songIds` to the setlist. */
export function addToActiveSession(
  db: SqlConnection,
  setlistId: string,
  songIds: readonly string[],
): void {
  const session = getActiveSession(db);
  if (session?.setlistId === setlistId && WHOLE_SET_MODES.includes(session.mode)) {
    const songOrder = [...new Set([...session.songOrder, ...songIds])];
    saveRunningOrder(db, session.id, { ...session, songOrder });
  }
}

export function removeFromActiveSession(db: SqlConnection, songIds: readonly string[]): void {
  const session = getActiveSession(db);
  if (session) {
    const completedIds = getCompletedSongIds(db, session.id);
    saveRunningOrder(
      db,
      session.id,
      removeFromRunningOrder(session, new Set(songIds), completedIds),
    );
  }
}

/** Call after changing the positions of the setlist's songs. */
export function reorderActiveSession(db: SqlConnection, setlistId: string): void {
  const session = getActiveSession(db);
  if (session?.setlistId === setlistId && SET_ORDER_MODES.includes(session.mode)) {
    const completedIds = getCompletedSongIds(db, session.id);
    saveRunningOrder(
      db,
      session.id,
      applySetOrder(session, listSongIds(db, setlistId), completedIds),
    );
  }
}
