import { getUnusedColor, SETLIST_COLORS } from '../../src/model/setlist';

const { red, orange, gold, green, slate } = SETLIST_COLORS;

test('after the first of three setlists is deleted, a new one does not repeat the last colour', () => {
  expect(getUnusedColor(2, [orange, gold])).toBe(green);
});

test('the search for an unused colour wraps around the palette', () => {
  expect(getUnusedColor(9, [slate])).toBe(red);
});

test('colours rotate once all are in use', () => {
  expect(getUnusedColor(11, Object.values(SETLIST_COLORS))).toBe(orange);
});
