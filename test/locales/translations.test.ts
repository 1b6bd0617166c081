import { createI18n, RESOURCE_LOADERS } from '../../src/locales/createI18n';
import { createFormatters } from '../../src/locales/formatters';
import { LANGUAGES, type Language } from '../../src/model/settings';

type MessageEntry = [key: string, text: string];

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

const PLURAL_CASES: [language: Language, count: number, expected: string][] = [
  ['en', 0, '0 songs'],
  ['en', 1, '1 song'],
  ['en', 2, '2 songs'],
  ['es', 0, '0 canciones'],
  ['es', 1, '1 canción'],
  ['es', 2, '2 canciones'],
  ['de', 0, '0 Songs'],
  ['de', 1, '1 Song'],
  ['de', 2, '2 Songs'],
  ['fr', 0, '0 morceau'],
  ['fr', 1, '1 morceau'],
  ['fr', 2, '2 morceaux'],
  ['pt', 0, '0 músicas'],
  ['pt', 1, '1 música'],
  ['pt', 2, '2 músicas'],
];

/** Returns every string in `messages` with its dotted key, such as "app.common.back". */
function flattenMessages(messages: object, keyPrefix = ''): MessageEntry[] {
  return Object.entries(messages).flatMap(([name, value]): MessageEntry[] => {
    const key = `${keyPrefix}${name}`;
    return typeof value === 'string' ? [[key, value]] : flattenMessages(value, `${key}.`);
  });
}

function listKeys(language: Language): string[] {
  return flattenMessages(RESOURCE_LOADERS[language]()).map(([key]) => key);
}

function findMessages(language: Language, pattern: RegExp): MessageEntry[] {
  return flattenMessages(RESOURCE_LOADERS[language]()).filter(([, text]) => pattern.test(text));
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}|\$t\(.*?\)/g) ?? []).sort();
}

function getPlaceholdersByKey(language: Language): Record<string, string[]> {
  const messages = flattenMessages(RESOURCE_LOADERS[language]());
  return Object.fromEntries(messages.map(([key, text]) => [key, listPlaceholders(text)]));
}

describe('messages', () => {
  test.each(TRANSLATED_LANGUAGES)('%s has exactly the English keys in all namespaces', language => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test.each(TRANSLATED_LANGUAGES)('%s has the English placeholders for each key', language => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('every nested key exists', () => {
    const i18n = createI18n('en');
    const nestedKeys = findMessages('en', /\$t/).flatMap(([, text]) =>
      text.match(/(?<=\$t\().*?(?=\))/g),
    );
    expect(nestedKeys).not.toEqual([]);
    expect(nestedKeys.filter(key => !i18n.exists(key))).toEqual([]);
  });

  test.each(LANGUAGES)('%s has no empty string', language => {
    expect(findMessages(language, /^\s*$/)).toEqual([]);
  });

  test.each(LANGUAGES)('%s has no U+202F, which the font lacks', language => {
    expect(findMessages(language, /\u202f/)).toEqual([]);
  });

  test('fr has no breaking space before double punctuation or inside guillemets', () => {
    expect(findMessages('fr', / [:;?!»]|« /)).toEqual([]);
  });
});

describe('plurals', () => {
  test.each(PLURAL_CASES)('%s formats a count of %i as "%s"', (language, count, expected) => {
    expect(createI18n(language).t('common.songCount', { count })).toBe(expected);
  });
});

describe('plurals without a built-in Intl.PluralRules, as on Hermes', () => {
  const builtInPluralRules = Intl.PluralRules;
  let reloadedModule: { createI18n: typeof createI18n };

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    // The polyfill checks for Intl.PluralRules at import time.
    jest.isolateModules(() => {
      reloadedModule = require('../../src/locales/createI18n');
    });
  });

  afterAll(() => {
    Reflect.set(Intl, 'PluralRules', builtInPluralRules);
  });

  test.each(PLURAL_CASES)('%s formats a count of %i as "%s"', (language, count, expected) => {
    expect(reloadedModule.createI18n(language).t('common.songCount', { count })).toBe(expected);
  });
});

describe.each([
  { language: 'en', integer: '12,345', average: '3.3', date: 'Jan 15, 2026' },
  { language: 'es', integer: '12.345', average: '3,3', date: '15 ene 2026' },
  { language: 'de', integer: '12.345', average: '3,3', date: '15. Jan. 2026' },
  { language: 'fr', integer: '12\u202f345', average: '3,3', date: '15 janv. 2026' },
  { language: 'pt', integer: '12.345', average: '3,3', date: '15 de jan. de 2026' },
])('formats in $language', ({ language, ...expected }) => {
  test('an integer has the grouping separator of the language', () => {
    expect(createFormatters(language, 'UTC').formatInteger(12_345)).toBe(expected.integer);
  });

  test('a count in a message has the grouping separator of the language', () => {
    const message = createI18n(language).t('common.songCount', { count: 12_345 });

    expect(message).toContain(expected.integer);
  });

  test('an average has the decimal separator of the language', () => {
    expect(createFormatters(language, 'UTC').formatAverage(10 / 3)).toBe(expected.average);
  });

  test('a date has the field order and month name of the language', () => {
    const noonMs = Date.UTC(2026, 0, 15, 12);

    expect(createFormatters(language, 'UTC').formatDate(noonMs)).toBe(expected.date);
  });
});

test('interpolating a new number constructs no NumberFormat, which is slow on Hermes', () => {
  const { t } = createI18n('en');
  t('common.songCount', { count: 2 });
  const numberFormat = jest.spyOn(Intl, 'NumberFormat');
  expect(t('common.songCount', { count: 3 })).toBe('3 songs');
  expect(numberFormat).not.toHaveBeenCalled();
  numberFormat.mockRestore();
});
