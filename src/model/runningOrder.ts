import type { Session } from './session';

export type RunningOrder = Pick<
  Session,
  'songOrder' | 'currentIndex' | 'retraceCount' | 'requestedSongIds'
>;

type SongIds = Pick<ReadonlySet<string>, 'has'>;

export type CompletionResult =
  | { kind: 'advanced' | 'finished' }
  /** No later song remains, but jumps left songs unplayed. The session is still active. */
  | { kind: 'incomplete'; incompleteCount: number };

export function jumpToIndex(order: RunningOrder, index: number): RunningOrder {
  return { ...order, currentIndex: index, retraceCount: 0 };
}

export function moveToPreviousSong(order: RunningOrder): RunningOrder {
  return { ...order, currentIndex: order.currentIndex - 1, retraceCount: order.retraceCount + 1 };
}

function moveToIncompleteSong(
  order: RunningOrder,
  minIndex: number,
  completedIds: SongIds,
): RunningOrder | null {
  const index = order.songOrder.findIndex(
    (id, songIndex) => songIndex >= minIndex && !completedIds.has(id),
  );
  return index < 0 ? null : jumpToIndex(order, index);
}

/** Retraces a backward step, or skips completed songs. Returns null when no later song remains. */
export function moveToNextSong(order: RunningOrder, completedIds: SongIds): RunningOrder | null {
  if (order.retraceCount > 0) {
    return { ...order, currentIndex: order.currentIndex + 1, retraceCount: order.retraceCount - 1 };
  }
  return moveToIncompleteSong(order, order.currentIndex + 1, completedIds);
}

/** `completedIds` includes the current song. Only 'advanced' changes the order. */
export function advanceRunningOrder(
  order: RunningOrder,
  completedIds: SongIds,
): { order: RunningOrder; result: CompletionResult } {
  const nextOrder = moveToNextSong(order, completedIds);
  if (nextOrder) {
    return { order: nextOrder, result: { kind: 'advanced' } };
  }
  const incompleteCount = order.songOrder.filter(id => !completedIds.has(id)).length;
  return {
    order,
    result: incompleteCount > 0 ? { kind: 'incomplete', incompleteCount } : { kind: 'finished' },
  };
}

/** Moves the incomplete songs to the end and makes the first current. Null when there is none. */
export function requeueIncompleteSongs(
  order: RunningOrder,
  completedIds: SongIds,
): RunningOrder | null {
  const songOrder = [
    ...order.songOrder.filter(id => completedIds.has(id)),
    ...order.songOrder.filter(id => !completedIds.has(id)),
  ];
  return moveToIncompleteSong({ ...order, songOrder }, 0, completedIds);
}

/**
 * The current song stays current; if it is removed, the song that would have followed it becomes
 * current. Returns null when no song is left to play.
 */
export function removeFromRunningOrder(
  order: RunningOrder,
  removedIds: SongIds,
  completedIds: SongIds,
): RunningOrder | null {
  const listRemaining = (ids: readonly string[]): string[] => ids.filter(id => !removedIds.has(id));
  const mapIndex = (index: number): number => listRemaining(order.songOrder.slice(0, index)).length;
  const songOrder = listRemaining(order.songOrder);
  const currentIndex = mapIndex(order.currentIndex);
  // What remains of the current song and of the songs to retrace.
  const cuedCount = mapIndex(order.currentIndex + order.retraceCount + 1) - currentIndex;
  const remainingOrder = {
    songOrder,
    currentIndex,
    retraceCount: cuedCount - 1,
    requestedSongIds: listRemaining(order.requestedSongIds),
  };
  if (cuedCount > 0) {
    return remainingOrder;
  }
  return (
    moveToIncompleteSong(remainingOrder, currentIndex, completedIds) ??
    requeueIncompleteSongs(remainingOrder, completedIds)
  );
}

/** Makes `songId` the next song, also if it is already in the order or completed. */
export function insertRequestedSong(order: RunningOrder, songId: string): RunningOrder {
  const currentId = order.songOrder[order.currentIndex]!;
  if (songId === currentId) {
    return order;
  }
  const retracedIds = order.songOrder.slice(order.currentIndex + 1).slice(0, order.retraceCount);
  const songOrder = order.songOrder
    .filter(id => id !== songId)
    .flatMap(id => (id === currentId ? [id, songId] : id));
  return {
    songOrder,
    currentIndex: songOrder.indexOf(currentId),
    retraceCount: new Set(retracedIds).add(songId).size,
    requestedSongIds: [...new Set(order.requestedSongIds).add(songId)],
  };
}

/**
 * Sorts the incomplete songs like `setSongIds`. Completed and requested songs keep their indexes, and
 * songs that a jump passed over stay before the current index.
 */
export function applySetOrder(
  order: RunningOrder,
  setSongIds: readonly string[],
  completedIds: SongIds,
): RunningOrder {
  const { songOrder, currentIndex, requestedSongIds } = order;

  function sortRange(ids: readonly string[]): string[] {
    const movableIds = new Set(
      ids.filter(id => !completedIds.has(id) && !requestedSongIds.includes(id)),
    );
    const reversedIds = setSongIds.filter(id => movableIds.has(id)).reverse();
    return ids.map(id => (movableIds.has(id) ? reversedIds.pop()! : id));
  }

  return {
    ...order,
    songOrder: [
      ...sortRange(songOrder.slice(0, currentIndex)),
      ...sortRange(songOrder.slice(currentIndex)),
    ],
  };
}
