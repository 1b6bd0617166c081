import uuid from 'react-native-uuid';

import {
  insertRequestedSong,
  jumpToIndex,
  moveToPreviousSong,
  requeueIncompleteSongs,
  type RunningOrder,
} from '../../model/runningOrder';
import type { Session, SessionMode } from '../../model/session';
import { refreshPracticeStates } from '../repertoire/practiceState';
import { requireSong } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { getNextSequence, getTimestamp, insertRows, updateRow } from '../sqlHelpers';
import { getCompletedSongIds, saveEntry } from './entryQueries';
import { encodeSession, requireActiveSession } from './sessionQueries';

export function endActiveSession(db: SqlConnection, status: 'finished' | 'abandoned'): void {
  db.execute("UPDATE sessions SET status = ?, endedAt = ? WHERE status = 'active'", [
    status,
    getTimestamp(),
  ]);
}

/** A null `order` means that no song is left to play, and finishes the session. */
export function saveRunningOrder(
  db: SqlConnection,
  sessionId: string,
  order: RunningOrder | null,
): void {
  if (order) {
    updateRow(db, 'sessions', sessionId, {
      songOrder: JSON.stringify(order.songOrder),
      currentIndex: order.currentIndex,
      retraceCount: order.retraceCount,
      requestedSongIds: JSON.stringify(order.requestedSongIds),
    });
  } else {
    endActiveSession(db, 'finished');
  }
}

/** Abandons the active session, if any. Returns the new session's id. */
export function startSession(
  db: SqlConnection,
  setlistId: string | null,
  mode: SessionMode,
  songOrder: string[],
): string {
  const session: Session = {
    id: uuid.v4(),
    setlistId,
    mode,
    songOrder,
    currentIndex: 0,
    retraceCount: 0,
    requestedSongIds: [],
    status: 'active',
    sequence: getNextSequence(db),
    startedAt: getTimestamp(),
    endedAt: null,
  };
  endActiveSession(db, 'abandoned');
  insertRows(db, 'sessions', [encodeSession(session)]);
  return session.id;
}

/** Jumps to a song without writing any entry. */
export function setCurrentIndex(db: SqlConnection, sessionId: string, index: number): void {
  saveRunningOrder(db, sessionId, jumpToIndex(requireActiveSession(db, sessionId), index));
}

export function stepBack(db: SqlConnection, sessionId: string): void {
  saveRunningOrder(db, sessionId, moveToPreviousSong(requireActiveSession(db, sessionId)));
}

/** Plays `songId` next, without changing any setlist. */
export function requestSong(db: SqlConnection, sessionId: string, songId: string): void {
  const session = requireActiveSession(db, sessionId);
  saveRunningOrder(db, sessionId, insertRequestedSong(session, requireSong(db, songId).id));
}

/** Continues with the songs that jumps left unplayed. */
export function playIncompleteSongs(db: SqlConnection, sessionId: string): void {
  const session = requireActiveSession(db, sessionId);
  saveRunningOrder(
    db,
    sessionId,
    requeueIncompleteSongs(session, getCompletedSongIds(db, sessionId)),
  );
}

/** Records every unplayed song as skipped and finishes the session. */
export function finishSession(db: SqlConnection, sessionId: string): void {
  const { songOrder } = requireActiveSession(db, sessionId);
  const completedIds = getCompletedSongIds(db, sessionId);
  const skippedIds = songOrder.filter(songId => !completedIds.has(songId));
  skippedIds.forEach(songId => saveEntry(db, sessionId, songId, { outcome: 'skipped' }));
  refreshPracticeStates(
    db,
    skippedIds.map(songId => requireSong(db, songId).identity),
  );
  endActiveSession(db, 'finished');
}

export function abandonSession(db: SqlConnection, sessionId: string): void {
  requireActiveSession(db, sessionId);
  endActiveSession(db, 'abandoned');
}
