import { countTextLines } from './measureText';
import type { FontWeight } from './metrics';
import type { Theme } from './palettes';
import { scaleFontSize } from './typography';

interface TextConstraints {
  maxWidth: number;
  /** In descending order. */
  sizes: readonly number[];
  weight: FontWeight;
  maxLineCount: number;
  maxFontScale?: number;
}

/**
 * Returns text props with the largest size at which `text` fits on one line. Longer text wraps at
 * the smallest size, unless a word would break: it then ends in an ellipsis on one line.
 */
export function fitText(
  theme: Theme,
  text: string,
  { maxWidth, sizes, weight, maxLineCount, maxFontScale }: TextConstraints,
): { size: number; numberOfLines: number } {
  const countLines = (size: number): number =>
    countTextLines(text, maxWidth, { fontSize: scaleFontSize(theme, size, maxFontScale), weight });
  const size = sizes.find(candidate => countLines(candidate) === 1) ?? sizes.at(-1)!;
  return { size, numberOfLines: countLines(size) === Infinity ? 1 : maxLineCount };
}
