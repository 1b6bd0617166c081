import type { TFunction } from 'i18next';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createI18n } from '../locales/createI18n';
import { createFormatters, type Formatters } from '../locales/formatters';
import { memoizeTranslate } from '../locales/memoizeTranslate';
import { resolveLocale } from '../locales/resolveLocale';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const TranslationContext = createContext<{ t: TFunction; formatters: Formatters } | null>(null);

/** The user changes the system's language or time zone while the app is in the background. */
function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Provides the language, from the settings or else from the device, and the regional formats. */
export function TranslationProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const { settings } = useSettings();
  const deviceTags = useSyncExternalStore(subscribeToAppState, () => device.getLocaleTags().join());
  const timeZone = useSyncExternalStore(subscribeToAppState, device.getTimeZone);
  const { language, localeTag } = resolveLocale(settings.language, deviceTags.split(','));
  const i18n = useMemo(() => createI18n(language, localeTag), [language, localeTag]);
  const value = useMemo(
    () => ({ t: memoizeTranslate(i18n.t), formatters: createFormatters(localeTag, timeZone) }),
    [i18n, localeTag, timeZone],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <TranslationContext value={value}>{children}</TranslationContext>
    </I18nextProvider>
  );
}

/** Returns `t` for the default namespace. `useTranslation` would copy the i18n instance. */
export function useTranslate(): TFunction {
  return useRequiredContext(TranslationContext).t;
}

export function useFormatters(): Formatters {
  return useRequiredContext(TranslationContext).formatters;
}
