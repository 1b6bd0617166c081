import { normalizeText, truncateText } from '../../../model/text';

export interface TextCell {
  text: string;
  isTruncated: boolean;
}

/** Room for the outer whitespace that normalizing removes. */
const PADDING_LENGTH = 200;
const MIN_CACHED_LENGTH = 60;

/**
 * Returns a parser that cuts text before any other work and caches the long results, because every
 * row of a small workbook can refer to the same 32,000 characters.
 */
export function createTextParser(
  maxCodePoints: number,
  normalize = normalizeText,
): (cellText: string) => TextCell {
  // A code point has at most two code units.
  const prefixLength = 2 * maxCodePoints + PADDING_LENGTH;
  const cache = new Map<string, TextCell>();

  return function parseText(cellText) {
    const prefix = cellText.slice(0, prefixLength);
    let cell = cache.get(prefix);
    if (!cell) {
      const normalizedText = prefix && normalize(prefix);
      const text = truncateText(normalizedText, maxCodePoints);
      cell = { text, isTruncated: text.length < normalizedText.length };
      if (prefix.length >= MIN_CACHED_LENGTH) {
        cache.set(prefix, cell);
      }
    }
    const hasMoreText = prefix.length === prefixLength && /\S/.test(cellText.slice(prefixLength));
    return hasMoreText ? { ...cell, isTruncated: true } : cell;
  };
}

/** No header, number, key, length or date is longer. */
const MAX_VALUE_LENGTH = 150;

/** Returns the trimmed start of a cell, for parsers and tests that expect a short value. */
export function getShortText(cellText = ''): string {
  return cellText.slice(0, MAX_VALUE_LENGTH).trim();
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** True for empty text and for a dash, which people type to mean "none". */
export function isPlaceholder(text: string): boolean {
  return /^[-–—]*$/.test(text);
}
