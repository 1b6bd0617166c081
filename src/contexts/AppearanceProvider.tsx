import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { MAX_FONT_SCALE, THEMES } from '../theme/palettes';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

/** Dimensions also emits 'change' for a new font scale. */
function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Provides the theme, from the settings or else from the device. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const { settings } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const fontScale = useSyncExternalStore(subscribeToDimensions, device.getFontScale);
  const theme = useMemo(
    () => ({ ...THEMES[colorScheme], fontScale: Math.min(fontScale, MAX_FONT_SCALE) }),
    [colorScheme, fontScale],
  );

  useEffect(() => {
    device.setNativeTheme(settings.theme);
  }, [device, settings.theme]);

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
