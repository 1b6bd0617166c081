// Hermes has no Intl.PluralRules; without it i18next applies English plural rules everywhere.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../model/settings';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof en;
  }
}

/**
 * Functions, so that Metro's inline requires evaluate only the language in use. The annotation makes
 * a key that is missing from a translation a type error.
 */
export const RESOURCE_LOADERS: Record<Language, () => typeof en> = {
  en: () => en,
  es: () => es,
  de: () => de,
  fr: () => fr,
  pt: () => pt,
};

/** `localeTag` determines the format of interpolated numbers. */
export function createI18n(language: Language, localeTag: string = language): I18n {
  // CLDR's rules for "pt" treat 0 as singular, but "0 músicas" is usual in Brazil too.
  const pluralLocale = language === 'pt' ? 'pt-PT' : language;
  const i18n = createInstance();
  i18n.init({
    resources: { [pluralLocale]: RESOURCE_LOADERS[language]() },
    lng: pluralLocale,
    fallbackLng: false,
    defaultNS: 'app',
    initAsync: false,
    // React Native does not interpret text as markup.
    interpolation: { escapeValue: false },
  });
  // Not addCached: its key includes the values, so each new number would construct a NumberFormat.
  const numberFormat = new Intl.NumberFormat(localeTag);
  i18n.services.formatter!.add('number', value => numberFormat.format(value));
  return i18n;
}
