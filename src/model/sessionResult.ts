import {
  countScores,
  countWeakScores,
  getAverageScore,
  isReadyScore,
  sumScoreCounts,
} from './score';
import type { CompletedEntry } from './session';
import { isFullRun, type SessionOverview } from './sessionOverview';
import type { SetlistOverview } from './setlist';

/** Two averages, of two full runs or of the same `songCount` songs. */
export interface Comparison {
  basis: 'fullRun' | 'sameSongs' | 'sameSong';
  /** Set for 'sameSong'. */
  title?: string;
  songCount: number;
  previousAverage: number;
  average: number;
}

/**
 * Compares a full run with the previous one, and any other session with the previous scores of its
 * own songs. Returns null when fewer than half of the songs that it scored had a score.
 */
export function compareSession(
  session: SessionOverview,
  entries: readonly CompletedEntry[],
  previousFullRun: SessionOverview | null,
): Comparison | null {
  if (previousFullRun && isFullRun(session)) {
    return {
      basis: 'fullRun',
      songCount: session.playedCount,
      previousAverage: previousFullRun.averageScore!,
      average: session.averageScore!,
    };
  }
  const scored = entries.filter(entry => entry.score !== null);
  const rescored = scored.filter(entry => entry.previousScore !== null);
  if (rescored.length === 0 || rescored.length < scored.length / 2) {
    return null;
  }
  return {
    ...(rescored.length === 1
      ? { basis: 'sameSong', title: rescored[0]!.title }
      : { basis: 'sameSongs' }),
    songCount: rescored.length,
    previousAverage: getAverageScore(countScores(rescored.map(entry => entry.previousScore)))!,
    average: getAverageScore(countScores(rescored.map(entry => entry.score)))!,
  };
}

/** Rounds before subtracting, so that the change agrees with the two averages as shown. */
export function getAverageChange({ previousAverage, average }: Comparison): number {
  return (Math.round(average * 10) - Math.round(previousAverage * 10)) / 10;
}

export function isSetlistReady({ scoreCounts, songCount }: SetlistOverview): boolean {
  return songCount > 0 && sumScoreCounts(scoreCounts) - countWeakScores(scoreCounts) === songCount;
}

/** True when the session scored every song of its setlist, or of its own list, as ready. */
export function isSessionReady(
  session: SessionOverview,
  entries: readonly CompletedEntry[],
): boolean {
  const isComplete =
    session.setlistId === null ? session.status === 'finished' : isFullRun(session);
  return isComplete && entries.every(entry => isReadyScore(entry.score));
}
