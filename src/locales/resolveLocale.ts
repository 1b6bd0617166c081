import { type Language, LANGUAGES } from '../model/settings';

interface Locale {
  language: Language;
  /** For numbers and dates: `language` with the device's region, if the device lists it. */
  localeTag: string;
}

function findLanguage(localeTag: string): Language | undefined {
  const languageCode = localeTag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find(language => language === languageCode);
}

/** A null `chosenLanguage` selects the first supported one of the BCP 47 `deviceTags`, or English. */
export function resolveLocale(
  chosenLanguage: Language | null,
  deviceTags: readonly string[],
): Locale {
  const language = chosenLanguage ?? deviceTags.map(findLanguage).find(Boolean) ?? 'en';
  return {
    language,
    localeTag:
      deviceTags.find(tag => findLanguage(tag) === language)?.replace('_', '-') ?? language,
  };
}
