import type { Session } from './session';

export type RunningOrder = Pick<Session, 'songOrder' | 'currentIndex'>;

/**
 * Moves the songs that are neither scored nor skipped to the end, and makes the first of them
 * current. Returns null when there is none.
 */
export function requeueIncompleteSongs(
  songOrder: readonly string[],
  completedSongIds: ReadonlySet<string>,
): RunningOrder | null {
  const completed = songOrder.filter(songId => completedSongIds.has(songId));
  const incomplete = songOrder.filter(songId => !completedSongIds.has(songId));
  if (incomplete.length === 0) {
    return null;
  }
  return { songOrder: [...completed, ...incomplete], currentIndex: completed.length };
}

/**
 * Removes `songId`, which must be in the order. The current song stays current; if it is the
 * removed one, its successor becomes current. Returns null when no song is left to play.
 */
export function removeFromRunningOrder(
  { songOrder, currentIndex }: RunningOrder,
  songId: string,
  completedSongIds: ReadonlySet<string>,
): RunningOrder | null {
  const remainingOrder = songOrder.filter(id => id !== songId);
  const nextIndex = songOrder.indexOf(songId) < currentIndex ? currentIndex - 1 : currentIndex;
  if (nextIndex < remainingOrder.length) {
    return { songOrder: remainingOrder, currentIndex: nextIndex };
  }
  return requeueIncompleteSongs(remainingOrder, completedSongIds);
}
