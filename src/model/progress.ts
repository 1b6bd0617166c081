import { isWeakScore, MAX_WEAK_SCORE } from './score';
import type { Session } from './session';
import type { Song } from './song';

/** An ended session, with the aggregates of its entries. */
export interface SessionOverview extends Pick<Session, 'id' | 'mode' | 'status' | 'startedAt'> {
  playedCount: number;
  averageScore: number | null;
}

/** A song with the data of its most recent scored entry. */
export interface SongProgress extends Pick<Song, 'id' | 'title' | 'lastScore'> {
  lastPlayedAt: string | null;
  neededHint: boolean;
}

export interface PracticeSuggestion extends SongProgress {
  /** The days since `lastPlayedAt`, or null when they are fewer than MIN_STALE_DAY_COUNT. */
  staleDayCount: number | null;
}

const MIN_STALE_DAY_COUNT = 7;
const MAX_SUGGESTION_COUNT = 5;
const DAY_MS = 24 * 60 * 60 * 1000;

function getStaleDayCount(lastPlayedAt: string | null, nowMs: number): number | null {
  if (lastPlayedAt === null) {
    return null;
  }
  const dayCount = Math.floor((nowMs - Date.parse(lastPlayedAt)) / DAY_MS);
  return dayCount >= MIN_STALE_DAY_COUNT ? dayCount : null;
}

/** Weak scores rank by value; every other song ranks equally, after them. */
function getScoreRank({ lastScore }: SongProgress): number {
  return Math.min(lastScore ?? Infinity, MAX_WEAK_SCORE + 1);
}

/** Returns the songs that most need work: by low score, then hint use, then time since played. */
export function suggestPractice(
  songs: readonly SongProgress[],
  nowMs: number,
): PracticeSuggestion[] {
  return songs
    .map(song => ({ ...song, staleDayCount: getStaleDayCount(song.lastPlayedAt, nowMs) }))
    .filter(song => isWeakScore(song.lastScore) || song.neededHint || song.staleDayCount !== null)
    .sort(
      (a, b) =>
        getScoreRank(a) - getScoreRank(b) ||
        Number(b.neededHint) - Number(a.neededHint) ||
        (b.staleDayCount ?? 0) - (a.staleDayCount ?? 0),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
