import { createI18n } from '../../src/locales/createI18n';
import { formatMeter } from '../../src/locales/formatMeter';
import { LANGUAGES } from '../../src/model/settings';
import { SONG_TEXT_MAX_LENGTHS } from '../../src/model/song';
import { bpmTextSchema, songFieldsSchema, songInputSchema } from '../../src/model/songSchemas';
import { createSongFields } from '../support/storeFixtures';

test.each([
  ['20', 20],
  ['300', 300],
  ['120.0', 120],
  ['120,0', 120],
  [' 120 BPM ', 120],
  ['', null],
])('the BPM text %j parses to %j', (text, expectedBpm) => {
  expect(bpmTextSchema.parse(text)).toBe(expectedBpm);
});

test.each(['19', '301', '96.5', 'fast', '-90', '1e2'])('the BPM text %j is invalid', text => {
  expect(bpmTextSchema.safeParse(text).error?.issues[0].message).toBe('invalidBpm');
});

test.each(Object.entries(SONG_TEXT_MAX_LENGTHS))('%s holds %i code points', (name, maxLength) => {
  const parseWithLength = (length: number) =>
    songFieldsSchema.safeParse(createSongFields({ [name]: `\n${'🎸'.repeat(length)} ` }));

  expect(parseWithLength(maxLength).success).toBe(true);
  expect(parseWithLength(maxLength + 1).error?.issues[0].message).toBe('tooLong');
});

test.each(LANGUAGES)('a grouped meter as shown in %s can be typed', language => {
  const text = formatMeter(createI18n(language).t, '6/8 in 2');
  expect(songInputSchema.shape.meter.parse(text)).toBe('6/8 in 2');
});
