import { type ReactNode, useRef } from 'react';
import type { Text } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useServices } from '../../contexts/ServicesContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { fitText } from '../../theme/fitText';
import { Heading } from '../../theme/typography';
import { MAX_DIALOG_WIDTH } from './DialogFrame';

/** A dialog's margins and padding. */
const HORIZONTAL_INSET = 58;
const MAX_TITLE_FONT_SCALE = 1.3;

interface DialogTitleProps {
  title: string;
  /** The width of a button beside the title. */
  reservedWidth?: number;
}

/** Takes the screen reader's focus once it is laid out. */
export function DialogTitle({ title, reservedWidth = 0 }: DialogTitleProps): ReactNode {
  const { device } = useServices();
  const headingRef = useRef<Text>(null);
  const titleProps = fitText(useTheme(), title, {
    maxWidth: Math.min(useContentWidth(), MAX_DIALOG_WIDTH) - HORIZONTAL_INSET - reservedWidth,
    sizes: [24],
    weight: 'semiBold',
    maxLineCount: 3,
    maxFontScale: MAX_TITLE_FONT_SCALE,
  });

  function focusTitle(): void {
    if (headingRef.current) {
      device.setAccessibilityFocus(headingRef.current);
    }
  }

  return (
    <Heading
      ref={headingRef}
      {...titleProps}
      maxFontScale={MAX_TITLE_FONT_SCALE}
      onLayout={focusTitle}
    >
      {title}
    </Heading>
  );
}
