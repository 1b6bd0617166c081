import type { PropsWithChildren, ReactNode } from 'react';
import { type DefaultTheme, ThemeProvider } from 'styled-components/native';

import { MIN_FONT_SIZE } from './layout/playFrame';

// Play's text is already large. A higher font scale would push its controls off the screen.
const MAX_PLAY_FONT_SCALE = 1.3;

function addPlayFontLimits(theme?: DefaultTheme): DefaultTheme {
  const fontScale = Math.min(Math.max(theme!.fontScale, 1), MAX_PLAY_FONT_SCALE);
  return { ...theme!, minFontSize: MIN_FONT_SIZE, fontScale };
}

function removeFontScale(theme?: DefaultTheme): DefaultTheme {
  return { ...theme!, fontScale: 1 };
}

export function PlayThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider theme={addPlayFontLimits}>{children}</ThemeProvider>;
}

/** For text whose size comes from Play's layout, which has already applied the font scale. */
export function UnscaledThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider theme={removeFontScale}>{children}</ThemeProvider>;
}
