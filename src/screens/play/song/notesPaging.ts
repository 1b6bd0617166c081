import { getHeightBelow, type ScrollPosition } from '../../../hooks/useScrollPosition';

/** Less than this is the blank part of a line. */
const OVERFLOW_TOLERANCE = 4;

export type PageDirection = 'forward' | 'back';

export function canScroll(position: ScrollPosition, direction: PageDirection): boolean {
  const hiddenHeight = direction === 'forward' ? getHeightBelow(position) : position.offset;
  return hiddenHeight > OVERFLOW_TOLERANCE;
}

/** Returns the offset of the adjacent page. A line that was cut off starts the next page. */
export function getPageOffset(
  { offset, viewportHeight, contentHeight }: ScrollPosition,
  direction: PageDirection,
  lineHeight: number,
): number {
  const pageHeight = viewportHeight + OVERFLOW_TOLERANCE;
  return direction === 'forward'
    ? Math.min(
        Math.floor((offset + pageHeight) / lineHeight) * lineHeight,
        contentHeight - viewportHeight,
      )
    : Math.max(Math.ceil((offset - pageHeight) / lineHeight) * lineHeight, 0);
}
