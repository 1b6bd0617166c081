import { formatLength, getRunningTime, MAX_LENGTH_SECONDS } from '../../src/model/songLength';
import { lengthTextSchema } from '../../src/model/fieldSchemas';

test.each([
  ['3:40', 220],
  ['3.40', 220],
  ['3,40', 220],
  ['340', 220],
  ['045', 45],
  ['1230', 750],
  ['4', 240],
  ['1:03:40', 3820],
  ['10340', 3820],
  ['120:00', 7200],
  [' ', null],
])('the length %j is %j seconds', (text, expectedSeconds) => {
  expect(lengthTextSchema.parse(text)).toBe(expectedSeconds);
});

test.each(['0', '3:4', '3:75', '375', '2:00:01', '-3', 'long'])(
  'the length %j is rejected',
  text => {
    expect(lengthTextSchema.safeParse(text).error?.issues[0].message).toBe('invalidLength');
  },
);

test('every formatted length parses to the same seconds', () => {
  const lengths = Array.from({ length: MAX_LENGTH_SECONDS }, (_, index) => index + 1);
  expect(lengths.map(seconds => lengthTextSchema.parse(formatLength(seconds)))).toEqual(lengths);
});

test.each([
  [[100, 200], { seconds: 300, isEstimate: false }],
  [[100, null], { seconds: 340, isEstimate: true }],
  [[null, null], null],
])('the lengths %j have the running time %j', (lengths, expected) => {
  expect(getRunningTime(lengths.map(lengthSeconds => ({ lengthSeconds })))).toEqual(expected);
});
