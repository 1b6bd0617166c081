/** A character class body: emoji, dingbats and geometric shapes, without ♩, ♭, ♮ and ♯. */
export const PICTOGRAPHS =
  '\\u{1F000}-\\u{1FAFF}\\u231A-\\u23FF\\u25A0-\\u2668\\u266A-\\u266C\\u2670-\\u27BF' +
  '\\u2B00-\\u2BFF\\uFE0F\\u200D';

/** Returns a function that removes the characters of a character class body from both ends. */
export function createTrimmer(characters: string): (text: string) => string {
  // The lookbehind keeps the search for the trailing run linear.
  const pattern = new RegExp(`^[${characters}]+|(?<![${characters}])[${characters}]+$`, 'gu');
  return text => text.replace(pattern, '');
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
