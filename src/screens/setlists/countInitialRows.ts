import type { HomeItem } from './useHomeItems';

/** The least heights of a row's parts at the default font size. */
const MIN_HEIGHTS = { row: 91, card: 172, overdueLine: 27, pastToggle: 58 };
/** The status bar, the header and the tab bar together. */
const MIN_BARS_HEIGHT = 146;

function getMinItemHeight(item: HomeItem): number {
  if (item.type === 'pastToggle') {
    return MIN_HEIGHTS.pastToggle;
  }
  const baseHeight = item.countdownDays === undefined ? MIN_HEIGHTS.row : MIN_HEIGHTS.card;
  return baseHeight + (item.setlist.overdueCount > 0 ? MIN_HEIGHTS.overdueLine : 0);
}

/** Returns how many of `items` fill the screen. Launch renders only these before its first frame. */
export function countInitialRows(items: readonly HomeItem[], screenHeight: number): number {
  let filledHeight = MIN_BARS_HEIGHT;
  let count = 0;
  while (count < items.length && filledHeight < screenHeight) {
    filledHeight += getMinItemHeight(items[count]!);
    count += 1;
  }
  return count;
}
