import { countTextLines, measureTextWidth } from '../../../theme/measureText';
import { getLineHeight } from '../../../theme/metrics';
import { MIN_FONT_SIZE, type PlayFrame, scaleHeadingSize } from './playFrame';

const MAX_TITLE_SIZES = { regular: 42, prominent: 64 };
const SIZE_STEP = 2;
const MAX_LINE_COUNT = 2;

export interface TitleContent {
  title: string;
  subtitle: string;
  /** True when no notes compete for the height. */
  isProminent: boolean;
}

export interface TitleLayout {
  size: number;
  lineCount: number;
  /** The title or the subtitle ends in an ellipsis. */
  isTruncated: boolean;
  /** Includes the subtitle. */
  height: number;
}

/**
 * Returns the largest size at which no word breaks, two lines are enough, and the height is at most
 * `maxHeight`. If there is none, returns the minimum size, whose height can exceed `maxHeight`.
 */
export function computeTitleLayout(
  frame: PlayFrame,
  { title, subtitle, isProminent }: TitleContent,
  maxHeight = Infinity,
  maxLineCount = MAX_LINE_COUNT,
): TitleLayout {
  const { columnWidth, labelSize } = frame;
  const subtitleHeight = subtitle === '' ? 0 : getLineHeight(labelSize);
  const isSubtitleTruncated =
    measureTextWidth(subtitle, { fontSize: labelSize, weight: 'regular' }) > columnWidth;
  const countLines = (fontSize: number): number =>
    countTextLines(title, columnWidth, { fontSize, weight: 'semiBold' });

  let size = scaleHeadingSize(frame, MAX_TITLE_SIZES[isProminent ? 'prominent' : 'regular']);
  let neededLineCount = countLines(size);
  while (
    size > MIN_FONT_SIZE &&
    (neededLineCount > maxLineCount ||
      neededLineCount * getLineHeight(size) + subtitleHeight > maxHeight)
  ) {
    size = Math.max(size - SIZE_STEP, MIN_FONT_SIZE);
    neededLineCount = countLines(size);
  }

  // On a single line, a word that is too long ends in an ellipsis instead of breaking.
  const lineCount = neededLineCount === Infinity ? 1 : Math.min(neededLineCount, maxLineCount);
  return {
    size,
    lineCount,
    isTruncated: neededLineCount > lineCount || isSubtitleTruncated,
    height: lineCount * getLineHeight(size) + subtitleHeight,
  };
}
