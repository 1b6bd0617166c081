import { useContentWidth } from '../../hooks/useContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { type Font, measureTextWidth } from '../../theme/measureText';
import { MAX_HEADING_FONT_SCALE } from '../../theme/typography';

/** True when `cells`, each a label above a value, fit side by side with `spacing` to spare. */
export function useFitsInRow(
  cells: readonly { label: string; value: string }[],
  labelFont: Font,
  valueFont: Font,
  spacing: number,
): boolean {
  const fontScale = Math.min(useFontScale(), MAX_HEADING_FONT_SCALE);
  const availableWidth = useContentWidth() - spacing;
  const rowWidth = cells.reduce(
    (sum, { label, value }) =>
      sum + Math.max(measureTextWidth(label, labelFont), measureTextWidth(value, valueFont)),
    0,
  );
  return rowWidth * fontScale <= availableWidth;
}
