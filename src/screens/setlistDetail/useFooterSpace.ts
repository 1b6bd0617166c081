import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { MAX_BUTTON_FONT_SCALE } from '../../components/controls/Button';
import { SIDE_FOOTER_WIDTH_RATIO } from '../../components/layout/Screen';
import { useContentWidth } from '../../hooks/useContentWidth';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { measureTextWidth } from '../../theme/measureText';
import { getRowHeight, PAGE_PADDING } from '../../theme/metrics';
import { scaleFontSize } from '../../theme/typography';

export interface FooterSpace {
  /** 'compact' where height is short, and 'side' beside the list in landscape. */
  variant: 'regular' | 'compact' | 'side';
  width: number;
  /** Returns the width of a button's label at the nominal `fontSize`. */
  measureLabel(label: string, fontSize: number): number;
}

const HEADER_AND_REGULAR_FOOTER_HEIGHT = 280;
const MIN_REGULAR_ROW_COUNT = 4.5;

/** Computes the footer's space without a layout event, which would cost a second render. */
export function useFooterSpace(): FooterSpace {
  const theme = useTheme();
  const frame = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const contentWidth = useContentWidth();
  const isLandscape = usePhoneLandscape();
  const listHeight = frame.height - top - bottom - HEADER_AND_REGULAR_FOOTER_HEIGHT;
  const isShort = listHeight < MIN_REGULAR_ROW_COUNT * getRowHeight(theme.fontScale);
  const portraitVariant = isShort ? 'compact' : 'regular';

  return {
    variant: isLandscape ? 'side' : portraitVariant,
    width: (isLandscape ? frame.width * SIDE_FOOTER_WIDTH_RATIO : contentWidth) - 2 * PAGE_PADDING,
    measureLabel: (label, fontSize) =>
      measureTextWidth(label, {
        fontSize: scaleFontSize(theme, fontSize, MAX_BUTTON_FONT_SCALE),
        weight: 'medium',
      }),
  };
}
