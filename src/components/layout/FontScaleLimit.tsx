import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';

/** Lowers the limit on the system's font scale for `children`. */
export function FontScaleLimit({
  maxFontScale,
  children,
}: PropsWithChildren<{ maxFontScale: number }>): ReactNode {
  const theme = useTheme();
  const fontScale = Math.min(theme.fontScale, maxFontScale);
  return <ThemeProvider theme={{ ...theme, fontScale }}>{children}</ThemeProvider>;
}
