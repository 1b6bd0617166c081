/** Less than this is the blank part of a line. */
const OVERFLOW_TOLERANCE = 4;

export type PageDirection = 'forward' | 'back';

export interface ScrollPosition {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

export function canScroll(
  { offset, viewportHeight, contentHeight }: ScrollPosition,
  direction: PageDirection,
): boolean {
  const hiddenHeight = direction === 'forward' ? contentHeight - viewportHeight - offset : offset;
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
