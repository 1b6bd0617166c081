import { foldText, getFirstGrapheme, normalizeText, truncateText } from '../../src/model/text';

test.each([
  ['plain text', 'abcdef', 3, 'abc'],
  ['text within the limit', 'abc', 3, 'abc'],
  ['a surrogate pair', 'ab🎸🎸', 3, 'ab🎸'],
  ['a combining accent', 'abe\u0301f', 3, 'ab'],
  ['a flag', 'ab🇧🇷', 3, 'ab'],
  ['a joined emoji', 'a👩‍🎤', 3, 'a'],
  ['a skin tone', 'ab👍🏽', 3, 'ab'],
  ['a space at the cut', 'ab cd', 3, 'ab'],
])('truncateText keeps whole characters: %s', (_case, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('normalizeText replaces an unpaired surrogate', () => {
  expect(normalizeText('a\ud83c')).toBe('a\ufffd');
});

test('getFirstGrapheme returns a whole emoji', () => {
  expect(getFirstGrapheme('👩‍🎤 night')).toBe('👩‍🎤');
});

test('foldText removes case and accents', () => {
  expect(foldText('Coração ÜBER')).toBe('coracao uber');
});
