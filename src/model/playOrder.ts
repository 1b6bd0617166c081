import { createHardModeOrder } from './hardMode';
import { isWeakScore } from './score';
import type { SessionMode } from './session';
import { shuffleItems } from './shuffle';
import type { SongListItem } from './song';

type OrderSongs = (songs: readonly SongListItem[], random: () => number) => readonly SongListItem[];

/** The modes whose order follows from a setlist's songs alone. */
export type SetlistMode = Exclude<SessionMode, 'needsWork' | 'today' | 'single'>;

const ORDER_BY_MODE: Record<SetlistMode, OrderSongs> = {
  perform: songs => songs,
  inOrder: songs => songs,
  shuffle: shuffleItems,
  hard: createHardModeOrder,
  retry: songs => songs.filter(song => isWeakScore(song.lastScore)),
};

/**
 * Returns the song ids of a new session. `songs` is in set order, and `random` returns a number in
 * [0, 1), like `Math.random`.
 */
export function createPlayOrder(
  songs: readonly SongListItem[],
  mode: SetlistMode,
  random: () => number,
): string[] {
  return ORDER_BY_MODE[mode](songs, random).map(song => song.id);
}
