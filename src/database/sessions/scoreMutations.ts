import { advanceRunningOrder, type CompletionResult } from '../../model/runningOrder';
import type { Score } from '../../model/score';
import type { Session } from '../../model/session';
import { getSongScore, refreshPracticeStates } from '../repertoire/practiceState';
import { requireSong } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { getTimestamp, requireRow } from '../sqlHelpers';
import { getCompletedSongIds, getSessionEntry, saveEntry } from './entryQueries';
import { recordPlayTime } from './playTimeQueries';
import { saveRunningOrder } from './sessionMutations';
import { getSession, requireActiveSession } from './sessionQueries';

/** A score given in the song's own setlist stays in that row. Any other applies to every copy. */
function saveOutcome(
  db: SqlConnection,
  session: Session,
  songId: string,
  score: Score | null,
  hintShown: boolean,
): void {
  const song = requireSong(db, songId);
  const isOwnSetlist = song.setlistId === session.setlistId;
  const previousScore = (isOwnSetlist ? song : getSongScore(db, song.identity)).lastScore;
  const outcome = score === null ? 'skipped' : 'scored';
  saveEntry(db, session.id, songId, { outcome, score, previousScore, hintShown });
  if (score !== null) {
    const column = isOwnSetlist ? 'id' : 'identity';
    db.execute(
      `UPDATE songs SET lastScore = ?, scoreSequence = (SELECT value FROM eventCounter), updatedAt = ?
      WHERE ${column} = ?`,
      [score, getTimestamp(), song[column]],
    );
  }
  refreshPracticeStates(db, [song.identity]);
}

/**
 * Completes the current song and advances. A null `score` keeps an earlier score, or skips.
 * `playedMs` is play time that is not yet recorded, which saves it a commit of its own.
 */
export function recordScore(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  score: Score | null,
  hintShown: boolean,
  playedMs = 0,
): CompletionResult {
  const session = requireActiveSession(db, sessionId);
  if (session.songOrder[session.currentIndex] !== songId) {
    throw new Error(`Song ${songId} is not at currentIndex ${session.currentIndex}`);
  }
  saveOutcome(db, session, songId, score, hintShown);
  if (playedMs > 0) {
    recordPlayTime(db, sessionId, playedMs);
  }

  const { order, result } = advanceRunningOrder(session, getCompletedSongIds(db, sessionId));
  saveRunningOrder(db, sessionId, result.kind === 'finished' ? null : order);
  return result;
}

/** `songId` need not be current: the tap can land between a score's commit and the next render. */
export function recordHintShown(db: SqlConnection, sessionId: string, songId: string): void {
  if (!getSession(db, sessionId)?.songOrder.includes(songId)) {
    throw new Error(`Song ${songId} is not in session ${sessionId}`);
  }
  saveEntry(db, sessionId, songId, { outcome: 'pending', hintShown: true });
  refreshPracticeStates(db, [requireSong(db, songId).identity]);
}

/** Replaces the outcome of an existing entry, also after its session has ended. */
export function correctScore(
  db: SqlConnection,
  sessionId: string,
  songId: string,
  score: Score,
): void {
  requireRow(getSessionEntry(db, sessionId, songId), 'sessionEntries', songId);
  saveOutcome(db, getSession(db, sessionId)!, songId, score, false);
}
