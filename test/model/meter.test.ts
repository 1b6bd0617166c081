import { COMMON_METERS, getBarAccents, parseMeter } from '../../src/model/meter';
import { meterSchema } from '../../src/model/fieldSchemas';

test.each([
  [' 3 / 4 ', '3/4'],
  ['¾', '3/4'],
  ['16/16', '16/16'],
  ['6/8 IN 2', '6/8 in 2'],
  ['12/8in4', '12/8 in 4'],
  [' ', ''],
])('parses %p as %p', (text, expected) => {
  expect(parseMeter(text)).toBe(expected);
});

test.each(['0/4', '17/4', '4/3', '4', '4/4/2026', '6/8 in 3', '6/4 in 2', 'waltz'])(
  '%p is not a meter',
  text => {
    expect(parseMeter(text)).toBeNull();
  },
);

test('the schema accepts no meter and every common meter', () => {
  expect(['', ...COMMON_METERS].filter(meter => !meterSchema.safeParse(meter).success)).toEqual([]);
});

test('the schema rejects a meter that is not canonical', () => {
  expect(meterSchema.safeParse('3 / 4').error.issues).toMatchObject([{ message: 'invalidMeter' }]);
});

test.each([
  ['', true, 'accent plain plain plain plain'],
  ['3/4', true, 'accent plain plain'],
  ['3/4', false, 'plain plain plain'],
  ['6/4', true, 'accent plain plain plain plain plain'],
  ['6/8', true, 'accent plain plain lightAccent plain plain'],
  ['6/8', false, 'lightAccent plain plain lightAccent plain plain'],
  ['6/8 in 2', true, 'accent plain'],
  ['12/8 in 4', true, 'accent plain plain plain'],
])('a bar of %p with accentFirstBeat %p is: %s', (meter, accentFirstBeat, expected) => {
  expect(getBarAccents(meter, 5, accentFirstBeat).join(' ')).toBe(expected);
});
