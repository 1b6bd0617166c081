import { moveToNextSong, type RunningOrder } from './runningOrder';
import type { Score } from './score';
import type { SessionEntry, SessionMode } from './session';
import type { SetlistColor } from './setlist';
import type { Song } from './song';
import { DEFAULT_LENGTH_SECONDS, type RunningTime } from './songLength';

/** A song of a running order. Its section fields are empty outside any section. */
export type OrderItem = Pick<Song, 'id' | 'identity' | 'title' | 'key' | 'bpm' | 'lengthSeconds'> &
  Pick<SessionEntry, 'sectionId' | 'sectionName'>;

/** What Play and Perform show of an active session. */
export interface PlayState {
  mode: SessionMode;
  /** Null for a session with no setlist. */
  color: SetlistColor | null;
  order: RunningOrder;
  /** One for each id of `order.songOrder`. */
  items: readonly OrderItem[];
  /** By song id. Null for a song that was skipped or performed. */
  completedScores: ReadonlyMap<string, Score | null>;
  song: Song;
  /** The section's play time when `song` became current. */
  songStartMs: number;
  /** Perform is between two sections, and `song` has not started. */
  isAtBreak: boolean;
  /** Increases whenever another song or a break becomes current. */
  stepCount: number;
}

/** Moves each request into the section of the song before it. */
export function assignRequestSections(
  items: readonly OrderItem[],
  requestedSongIds: readonly string[],
): OrderItem[] {
  const assignedItems: OrderItem[] = [];
  for (const item of items) {
    const previousItem = assignedItems.at(-1);
    assignedItems.push(
      previousItem && requestedSongIds.includes(item.id)
        ? { ...item, sectionId: previousItem.sectionId, sectionName: previousItem.sectionName }
        : item,
    );
  }
  return assignedItems;
}

export function getCurrentItem({ items, order }: Pick<PlayState, 'items' | 'order'>): OrderItem {
  return items[order.currentIndex]!;
}

/** Returns null at the last song, and in the modes whose order is meant to surprise. */
export function getUpNextItem({
  mode,
  order,
  items,
  completedScores,
}: PlayState): OrderItem | null {
  const nextOrder = moveToNextSong(order, completedScores);
  return nextOrder && mode !== 'shuffle' && mode !== 'hard' ? items[nextOrder.currentIndex]! : null;
}

export function startsSection(item: OrderItem, previousItem: OrderItem | undefined): boolean {
  return item.sectionId !== '' && item.sectionId !== previousItem?.sectionId;
}

/** Returns the current song and the songs that will follow it before the section ends. */
export function listRemainingSectionItems(state: PlayState): OrderItem[] {
  const { order, items, completedScores } = state;
  const { sectionId } = getCurrentItem(state);
  const remainingItems = items
    .slice(order.currentIndex)
    .filter((item, offset) => offset <= order.retraceCount || !completedScores.has(item.id));
  const endIndex = remainingItems.findIndex(item => item.sectionId !== sectionId);
  return endIndex < 0 ? remainingItems : remainingItems.slice(0, endIndex);
}

/**
 * Returns the time left in the section once the current song has played for `songSeconds`, or null
 * when none of the section's songs has a length.
 */
export function getRemainingTime(state: PlayState, songSeconds: number): RunningTime | null {
  const { sectionId } = getCurrentItem(state);
  if (!state.items.some(item => item.sectionId === sectionId && item.lengthSeconds !== null)) {
    return null;
  }
  const items = listRemainingSectionItems(state);
  const lengths = items.map(item => item.lengthSeconds ?? DEFAULT_LENGTH_SECONDS);
  return {
    seconds: lengths.reduce((sum, length) => sum + length) - Math.min(songSeconds, lengths[0]!),
    isEstimate: items.some(item => item.lengthSeconds === null),
  };
}

/** Of several copies in the session, prefers one that is still to play, and the current one last. */
export function findSessionCopy(state: PlayState, identity: string): OrderItem | undefined {
  const copies = state.items.filter(item => item.identity === identity);
  const otherCopies = copies.filter(item => item.id !== state.song.id);
  return (
    otherCopies.find(item => !state.completedScores.has(item.id)) ?? otherCopies[0] ?? copies[0]
  );
}
