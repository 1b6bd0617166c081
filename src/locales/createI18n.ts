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

/** The annotation makes a key that is missing from a translation a type error. */
export const RESOURCES: Record<Language, typeof en> = { en, es, de, fr, pt };

export function createI18n(localeTag: string): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: localeTag,
    fallbackLng: 'en',
    defaultNS: 'app',
    initAsync: false,
    // React Native does not interpret text as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
