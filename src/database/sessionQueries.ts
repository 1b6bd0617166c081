import uuid from 'react-native-uuid';

import {
  removeFromRunningOrder,
  requeueIncompleteSongs,
  type RunningOrder,
} from '../model/runningOrder';
import type { Score } from '../model/score';
import type { Session, SessionMode } from '../model/session';
import { completeEntry, getCompletedSongIds, upsertEntry } from './entryQueries';
import type { SqlConnection } from './sqlDriver';
import { getTimestamp, insertRows, updateRow } from './sqlHelpers';
import type { ScoreResult } from './store';

export type SessionRow = Omit<Session, 'songOrder'> & { songOrder: string };

export function decodeSession(row: SessionRow): Session {
  return { ...row, songOrder: JSON.parse(row.songOrder) };
}

export function encodeSession(session: Session): SessionRow {
  return { ...session, songOrder: JSON.stringify(session.songOrder) };
}

export function getSession(db: SqlConnection, sessionId: string): Session | null {
  const [row] = db.execute<SessionRow>('SELECT * FROM sessions WHERE id = ?', [sessionId]);
  return row ? decodeSession(row) : null;
}

export function getActiveSession(db: SqlConnection): Session | null {
  const [row] = db.execute<SessionRow>("SELECT * FROM sessions WHERE status = 'active'");
  return row ? decodeSession(row) : null;
}

function requireActiveSession(db: SqlConnection, sessionId: string): Session {
  const session = getSession(db, sessionId);
  if (session?.status !== 'active') {
    throw new Error(`Session ${sessionId} is not active`);
  }
  return session;
}

function assertCurrentSong(session: Session, songId: string): void {
  if (session.songOrder[session.currentIndex] !== songId) {
    throw new Error(`Song ${songId} is not at currentIndex ${session.currentIndex}`);
  }
}

function endActiveSession(db: SqlConnection, status: 'finished' | 'abandoned'): void {
  db.execute("UPDATE sessions SET status = ?, endedAt = ? WHERE status = 'active'", [
    status,
    getTimestamp(),
  ]);
}

/** A null `runningOrder` means that no song is left to play, and finishes the session. */
function saveRunningOrder(
  db: SqlConnection,
  sessionId: string,
  runningOrder: RunningOrder | null,
): void {
  if (runningOrder) {
    const { songOrder, currentIndex } = runningOrder;
    updateRow(db, 'sessions', sessionId, { songOrder: JSON.stringify(songOrder), currentIndex });
  } else {
    endActiveSession(db, 'finished');
  }
}

export function startSession(
  db: SqlConnection,
  setlistId: string,
  mode: SessionMode,
  songOrder: string[],
): string {
  const session: Session = {
    id: uuid.v4(),
    setlistId,
    mode,
    songOrder,
    currentIndex: 0,
    status: 'active',
    startedAt: getTimestamp(),
    endedAt: null,
  };
  endActiveSession(db, 'abandoned');
  insertRows(db, 'sessions', [encodeSession(session)]);
  return session.id;
}

export function recordScore(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  score: Score | null,
  hintShown: boolean,
): ScoreResult {
  const session = requireActiveSession(db, sessionId);
  assertCurrentSong(session, songId);
  upsertEntry(db, sessionId, songId, hintShown);
  completeEntry(db, sessionId, songId, score);
  if (score !== null) {
    updateRow(db, 'songs', songId, { lastScore: score, updatedAt: getTimestamp() });
  }

  const nextIndex = session.currentIndex + 1;
  if (nextIndex < session.songOrder.length) {
    updateRow(db, 'sessions', sessionId, { currentIndex: nextIndex });
    return { kind: 'advanced' };
  }
  const completedSongIds = getCompletedSongIds(db, sessionId);
  const incompleteCount = session.songOrder.filter(id => !completedSongIds.has(id)).length;
  if (incompleteCount > 0) {
    return { kind: 'incomplete', incompleteCount };
  }
  endActiveSession(db, 'finished');
  return { kind: 'finished' };
}

export function recordHintShown(db: SqlConnection, sessionId: string, songId: string): void {
  assertCurrentSong(requireActiveSession(db, sessionId), songId);
  upsertEntry(db, sessionId, songId, true);
}

export function setCurrentIndex(db: SqlConnection, sessionId: string, index: number): void {
  requireActiveSession(db, sessionId);
  updateRow(db, 'sessions', sessionId, { currentIndex: index });
}

export function playIncompleteSongs(db: SqlConnection, sessionId: string): void {
  const { songOrder } = requireActiveSession(db, sessionId);
  const completedSongIds = getCompletedSongIds(db, sessionId);
  saveRunningOrder(db, sessionId, requeueIncompleteSongs(songOrder, completedSongIds));
}

export function finishSession(db: SqlConnection, sessionId: string): void {
  const { songOrder } = requireActiveSession(db, sessionId);
  const completedSongIds = getCompletedSongIds(db, sessionId);
  for (const songId of songOrder.filter(id => !completedSongIds.has(id))) {
    upsertEntry(db, sessionId, songId, false);
    completeEntry(db, sessionId, songId, null);
  }
  endActiveSession(db, 'finished');
}

export function abandonSession(db: SqlConnection, sessionId: string): void {
  requireActiveSession(db, sessionId);
  endActiveSession(db, 'abandoned');
}

export function removeFromActiveSession(db: SqlConnection, songId: string): void {
  const session = getActiveSession(db);
  if (session?.songOrder.includes(songId)) {
    const completedSongIds = getCompletedSongIds(db, session.id);
    saveRunningOrder(db, session.id, removeFromRunningOrder(session, songId, completedSongIds));
  }
}
