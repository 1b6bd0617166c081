import { createI18n } from '../../src/locales/createI18n';
import { formatDuration } from '../../src/locales/formatDuration';
import { createFormatters } from '../../src/locales/formatters';
import { resolveLocale } from '../../src/locales/resolveLocale';

const TIMESTAMP = '2027-01-08T23:30:00.000Z';

test.each([
  [null, ['en-GB'], 'en-GB'],
  [null, ['ja-JP', 'pt-PT'], 'pt-PT'],
  ['de', ['en-GB'], 'de'],
  ['de', ['en-GB', 'de-CH'], 'de-CH'],
])('the language %s on a device with %j formats as %s', (language, deviceTags, expected) => {
  expect(resolveLocale(language, deviceTags).localeTag).toBe(expected);
});

test('en-GB has the day first and a 24-hour clock', () => {
  expect(createFormatters('en-GB', 'UTC').formatDateTime(TIMESTAMP)).toBe('8 Jan 2027, 23:30');
});

test('a timestamp is formatted in the given time zone', () => {
  expect(createFormatters('en-GB', 'Asia/Tokyo').formatDateTime(TIMESTAMP)).toBe(
    '9 Jan 2027, 8:30',
  );
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])(
  'a calendar day does not shift in %s',
  timeZone => {
    expect(createFormatters('en-GB', timeZone).formatDay('2027-01-16', 'dayMonth')).toBe('16 Jan');
  },
);

test.each([
  [0, '0 min'],
  [10, '1 min'],
  [3590, '1 h'],
  [5520, '1 h 32 min'],
])('%i seconds are formatted as "%s"', (seconds, expected) => {
  expect(formatDuration(createI18n('en').t, seconds)).toBe(expected);
});
