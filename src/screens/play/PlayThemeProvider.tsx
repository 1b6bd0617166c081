import type { PropsWithChildren, ReactNode } from 'react';
import { type DefaultTheme, ThemeProvider } from 'styled-components/native';

// Play's text is already large. A higher font scale would push its controls off the screen.
function addPlayFontLimits(theme?: DefaultTheme): DefaultTheme {
  return { ...theme!, minFontSize: 28, fontScale: Math.min(theme!.fontScale, 1.3) };
}

export function PlayThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeProvider theme={addPlayFontLimits}>{children}</ThemeProvider>;
}
