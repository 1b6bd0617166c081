import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFontScale } from '../../hooks/useFontScale';

export interface PlayLayout {
  hasTwoColumns: boolean;
  /** The facts lose their labels and the secondary controls become icons. */
  isCompact: boolean;
  /** There is room for a third title line, and for "Up next" beside long notes. */
  isTall: boolean;
  /** The width of a column in unscaled points, for comparison with font sizes. */
  textWidth: number;
}

const MIN_TABLET_WIDTH = 700;
const MIN_TALL_HEIGHT = 700;
const MIN_REGULAR_LANDSCAPE_HEIGHT = 350;
const MIN_REGULAR_TEXT_WIDTH = 328;
const GUTTER = 16;

export function usePlayLayout(): PlayLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const width = frame.width - insets.left - insets.right;
  const textHeight = (frame.height - insets.top - insets.bottom) / fontScale;

  const hasTwoColumns = width >= MIN_TABLET_WIDTH || frame.width > frame.height;
  const columnCount = hasTwoColumns ? 2 : 1;
  const textWidth = ((width - GUTTER) / columnCount - GUTTER) / fontScale;
  const minRegularHeight = hasTwoColumns ? MIN_REGULAR_LANDSCAPE_HEIGHT : MIN_TALL_HEIGHT;
  const isCompact = textHeight < minRegularHeight || textWidth < MIN_REGULAR_TEXT_WIDTH;
  const isTall = textHeight >= MIN_TALL_HEIGHT;

  return { hasTwoColumns, isCompact, isTall, textWidth };
}
