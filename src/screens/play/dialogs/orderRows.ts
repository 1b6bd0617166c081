import { type OrderItem, startsSection } from '../../../model/playState';
import { countTextLines } from '../../../theme/measureText';
import { getLineHeight, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { MIN_FONT_SIZE } from '../layout/playFrame';

export const ROW_PADDING = 10;
/** The width of the icon that marks the current song or a completed one. */
export const STATUS_ICON_SIZE = 28;
const MAX_TITLE_LINE_COUNT = 2;

export interface OrderRow {
  /** A heading names the section of `item`, its first song. */
  kind: 'heading' | 'song';
  item: OrderItem;
  songIndex: number;
  offset: number;
  length: number;
}

export function formatNumberedTitle(title: string, songIndex: number): string {
  return `${songIndex + 1}. ${title}`;
}

/** A title with a word that is too long for a line gets one line and an ellipsis. */
export function countTitleLines(title: string, rowWidth: number): number {
  const font = { fontSize: MIN_FONT_SIZE, weight: 'medium' } as const;
  const lineCount = countTextLines(title, rowWidth - STATUS_ICON_SIZE, font);
  return lineCount === Infinity ? 1 : Math.min(lineCount, MAX_TITLE_LINE_COUNT);
}

/** Computes each row's position, so that the list can open at any of them. */
export function createOrderRows(items: readonly OrderItem[], rowWidth: number): OrderRow[] {
  const rows: OrderRow[] = [];
  let offset = 0;
  items.forEach((item, songIndex) => {
    function appendRow(kind: OrderRow['kind'], length: number): void {
      rows.push({ kind, item, songIndex, offset, length });
      offset += length;
    }
    if (startsSection(item, items[songIndex - 1])) {
      appendRow('heading', MIN_TARGET_SIZE);
    }
    const titleLineCount = countTitleLines(formatNumberedTitle(item.title, songIndex), rowWidth);
    const lineCount = titleLineCount + (item.key === '' && item.bpm === null ? 0 : 1);
    appendRow('song', lineCount * getLineHeight(MIN_FONT_SIZE) + 2 * ROW_PADDING);
  });
  return rows;
}

/**
 * Returns the index of the row to show first: the one above the current song if both fit, and no
 * later than the first row from which the rest of the list fits.
 */
export function getFirstVisibleIndex(
  rows: readonly OrderRow[],
  currentSongIndex: number,
  viewportHeight: number,
): number {
  const findFirstFitting = ({ offset, length }: OrderRow): number =>
    rows.findIndex(row => offset + length - row.offset <= viewportHeight || row.offset === offset);
  const currentIndex = rows.findIndex(
    row => row.kind === 'song' && row.songIndex === currentSongIndex,
  );
  const preferredIndex = Math.max(currentIndex - 1, findFirstFitting(rows[currentIndex]!));
  return Math.min(preferredIndex, findFirstFitting(rows.at(-1)!));
}
