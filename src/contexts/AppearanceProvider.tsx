import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { createI18n } from '../locales/createI18n';
import { matchLanguage } from '../model/settings';
import { THEMES } from '../theme/palettes';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { TranslationProvider } from './TranslationContext';

/** Provides the theme and the language, from the settings or else from the device. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const { settings } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const language = settings.language ?? matchLanguage(device.getLocaleTags());
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    device.setNativeTheme(settings.theme);
  }, [device, settings.theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES[colorScheme]}>
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
        <TranslationProvider>{children}</TranslationProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
