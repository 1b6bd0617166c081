import { foldText } from './text';

/** Punctuation inside a word, as in "Don't" and "R.E.M.". */
const INNER_PUNCTUATION_PATTERN = /['’‘`´.]/g;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}#]*|&/gu;
const AND_ABBREVIATIONS = ['&', 'n'];
/** What users of the five languages type for "&". */
const CONJUNCTIONS = ['and', 'y', 'und', 'et', 'e'];

// These bound the size of the SQL statement for a query.
const MAX_QUERY_WORD_COUNT = 12;
const MAX_QUERY_WORD_LENGTH = 24;

export function normalizeSearchText(text: string): string {
  return foldText(text).replace(INNER_PUNCTUATION_PATTERN, '');
}

/**
 * Returns the normalized words of a title, an artist or a query, separated by spaces. Text that has
 * only symbols is returned as typed.
 */
export function normalizeSearchWords(text: string): string {
  const words = normalizeSearchText(text)
    .replaceAll('♯', '#')
    .replaceAll('♭', 'b')
    .match(WORD_PATTERN);
  return (
    words?.map(word => (AND_ABBREVIATIONS.includes(word) ? 'and' : word)).join(' ') ?? text.trim()
  );
}

/** Returns the words that a song must contain. A conjunction after the first word is optional. */
export function getRequiredWords(query: string): string[] {
  return normalizeSearchWords(query)
    .split(' ')
    .filter((word, index) => word !== '' && (index === 0 || !CONJUNCTIONS.includes(word)))
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map(word => Array.from(word).slice(0, MAX_QUERY_WORD_LENGTH).join(''));
}
