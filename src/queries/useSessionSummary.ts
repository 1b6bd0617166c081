import { useStore } from '../contexts/LibraryContext';
import { countWeakScores, type Score } from '../model/score';
import type { CompletedEntry, PlayTime } from '../model/session';
import { isFullRun, type SessionOverview } from '../model/sessionOverview';
import { isSetlistReady } from '../model/sessionResult';
import { useLiveQuery } from './useLiveQuery';
import type { SessionRequest } from './useSessionStarter';

export function useSessionOverview(sessionId: string): SessionOverview {
  return useLiveQuery(store => store.getSessionOverview(sessionId), [sessionId]);
}

export function useCompletedEntries(sessionId: string): CompletedEntry[] {
  return useLiveQuery(store => store.listCompletedEntries(sessionId), [sessionId]);
}

export function useSessionPlayTimes(sessionId: string): PlayTime[] {
  return useLiveQuery(store => store.listPlayTimes(sessionId), [sessionId]);
}

interface SetlistResult {
  /** Null unless the session is a full run itself. */
  previousFullRun: SessionOverview | null;
  isReady: boolean;
}

/** What the session's setlist, if it has one, contributes to the summary. */
export function useSetlistResult(session: SessionOverview): SetlistResult {
  return useLiveQuery(
    store => {
      const setlist =
        session.setlistId === null ? null : store.getSetlistOverview(session.setlistId);
      return {
        previousFullRun: isFullRun(session) ? store.findPreviousFullRun(session) : null,
        isReady: setlist !== null && isSetlistReady(setlist),
      };
    },
    [session],
  );
}

interface RetryRequest {
  request: SessionRequest;
  songCount: number;
}

/** A retry takes the setlist's weak songs, or the session's own if it has no setlist. */
export function useRetryRequest({ id, setlistId }: SessionOverview): RetryRequest {
  return useLiveQuery<RetryRequest>(
    store => {
      if (setlistId === null) {
        const songOrder = store.listWeakSessionSongIds(id);
        return { request: { setlistId, mode: 'retry', songOrder }, songCount: songOrder.length };
      }
      const setlist = store.getSetlistOverview(setlistId);
      return (
        setlist && {
          request: { setlistId, mode: 'retry' },
          songCount: countWeakScores(setlist.scoreCounts),
        }
      );
    },
    [id, setlistId],
  );
}

interface ScoreCorrection {
  /** The entries of these songs can no longer be corrected. */
  deletedSongIds: string[];
  correctScore(songId: string, score: Score): Promise<void>;
}

export function useScoreCorrection(sessionId: string): ScoreCorrection {
  const { correctScore } = useStore();
  return {
    deletedSongIds: useLiveQuery(store => store.listDeletedSessionSongIds(sessionId), [sessionId]),
    correctScore: (songId, score) => correctScore(sessionId, songId, score),
  };
}
