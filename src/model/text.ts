/** SQLite and XLSX cannot round-trip NUL characters and unpaired surrogates. */
function normalizeCharacters(text: string): string {
  return text.toWellFormed().replaceAll('\0', '').replace(/\r\n?/g, '\n');
}

/** Returns text in its stored form: valid characters, LF line endings and no outer whitespace. */
export function normalizeText(text: string): string {
  return normalizeCharacters(text).trim();
}

/** Like `normalizeText`, but keeps the first line's indent, which aligns chords with lyrics. */
export function normalizeMultilineText(text: string): string {
  const trimmedText = normalizeCharacters(text).trimEnd();
  return trimmedText.slice(trimmedText.lastIndexOf('\n', trimmedText.search(/\S/)) + 1);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxCodePoints: number): boolean {
  // UTF-16 length is an upper bound on the code point count, and needs no iteration.
  return text.length <= maxCodePoints || countCodePoints(text) <= maxCodePoints;
}

// Approximates a grapheme cluster, since Hermes has no Intl.Segmenter: a flag, or a base code
// point with its combining marks, skin tones, tag characters and zero-width-joined code points.
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** Returns the longest prefix of whole graphemes that has at most `maxCodePoints` code points. */
export function truncateText(text: string, maxCodePoints: number): string {
  if (isWithinLength(text, maxCodePoints)) {
    return text;
  }
  let prefix = '';
  let codePointCount = 0;
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    codePointCount += countCodePoints(grapheme);
    if (codePointCount > maxCodePoints) {
      break;
    }
    prefix += grapheme;
  }
  return prefix.trimEnd();
}

export function getFirstGrapheme(text: string): string {
  return text.match(GRAPHEME_PATTERN)?.[0] ?? '';
}

/** Letters that Unicode does not decompose. */
const LETTER_EXPANSIONS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ĳ: 'ij',
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  ﬄ: 'ffl',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const EXPANDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_EXPANSIONS).join('')}]`, 'g');

/** Lowercases `text` and removes its diacritics and ligatures, for comparisons that ignore them. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(EXPANDED_LETTER_PATTERN, letter => LETTER_EXPANSIONS[letter]!);
}

/** The `message` of every issue that a field schema reports. Also a translation key. */
export type FieldErrorCode =
  'required' | 'tooLong' | 'invalidBpm' | 'invalidLength' | 'invalidMeter';
