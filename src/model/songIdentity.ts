import { foldText } from './text';

/** The "#" of "Prelude in C#" is an accidental, not punctuation. */
const SHARP_PATTERN = /\b([a-g])#/g;
const IGNORED_CHARACTER_PATTERN = /[^\p{L}\p{N}\p{M}♯♭]|[\uFE00-\uFE0F]/gu;

/**
 * Returns `text` without case, accents, punctuation and spacing, and with "&" as "and". Text with no
 * letter or digit is returned unchanged.
 */
export function getComparisonKey(text: string): string {
  if (!/[\p{L}\p{N}]/u.test(text)) {
    return text;
  }
  return foldText(text)
    .replaceAll('&', 'and')
    .replace(SHARP_PATTERN, '$1♯')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}

/**
 * Decides for the whole app which rows are copies of one song. The result is stored with songs and
 * their history, so a change to it needs a migration.
 */
export function getSongIdentity({ title, artist }: { title: string; artist: string }): string {
  // Stored text has no CR, which makes it a safe separator.
  return `${getComparisonKey(title)}\r${getComparisonKey(artist)}`;
}
