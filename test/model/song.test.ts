import { bpmTextSchema, SONG_TEXT_MAX_LENGTHS, songFieldsSchema } from '../../src/model/song';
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
    songFieldsSchema.safeParse(createSongFields({ [name]: ` ${'🎸'.repeat(length)} ` }));

  expect(parseWithLength(maxLength).success).toBe(true);
  expect(parseWithLength(maxLength + 1).error?.issues[0].message).toBe('tooLong');
});
