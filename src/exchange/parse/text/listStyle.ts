import { extractBracketedValues, extractTrailingValues } from './songValues';

/** Conventions that one line cannot show, and that most lines of a list follow. */
export interface ListStyle {
  /** "Blue Road G": only a space precedes the values. */
  hasBareValues: boolean;
  /** "Blue Road - slow, with brushes": a description follows the dash, not an artist. */
  hasDescriptions: boolean;
  /** Captures the title and the artist of a line that has no dash between them. */
  artistPattern: RegExp | null;
}

export const PLAIN_STYLE: ListStyle = {
  hasBareValues: false,
  hasDescriptions: false,
  artistPattern: null,
};

/** A dash, bar, tab or dot leader that is not inside brackets. */
export const SEPARATOR_PATTERN =
  /(?: -{1,3}(?![->]) ?|-{1,3} | [–·•~] |(?<!\d)–|[—|\t]|(?<!\.)\.{4,})(?![^()[\]]{0,60}[)\]])/;

const BYLINE_PATTERN =
  /^(.+) (?:by|von|par|por) (?!(?:me|you|your|my|mir|dir|moi|toi|ti|m[ií]m?|você)(?: |$))(.+)$/i;
/** Titles contain these marks too, so they need more evidence than a byline. */
const PUNCTUATED_ARTIST_PATTERNS = [
  // In `Fen 'Blue Road'` the title comes second.
  /^(?=.+? ['"‘“](.+)['"’”]$)(.+?) ['"‘“]/,
  /^([^/]+) \/ (.+)$/,
  /^([^;]+); ?(.+)$/,
  /^(.+), ?([^,]+)$/,
  /^(.+) [([]([\p{Lu}\d][^()[\]]*)[)\]]$/u,
  /^(.*\S) {2,}(\S.*)$/,
  /^([^-]+)-([^-]+)$/,
];
const MIN_PUNCTUATED_SHARE = 0.75;
const BARE_KEY_PATTERN = /\w [A-G][#♯b♭]?m?$/;
const SAMPLE_SIZE = 60;
const MIN_EVIDENCE_COUNT = 2;

/** Several lower-case words with a comma. "Earth, Wind and Fire" has too few. */
function isDescription(text = ''): boolean {
  const words = text.split(' ');
  return (
    /[,;] /.test(text) && words.filter(word => /^\p{Ll}/u.test(word)).length > words.length / 2
  );
}

/** `songTexts` are the lines that were recognised as songs. */
export function detectListStyle(songTexts: readonly string[]): ListStyle {
  const sample = songTexts.slice(0, SAMPLE_SIZE);
  const lines = sample.map(text =>
    extractBracketedValues(text)
      .rest.split(SEPARATOR_PATTERN)
      .map(segment => extractTrailingValues(segment.trim(), false).rest)
      .filter(Boolean),
  );
  const isMajority = (count: number): boolean =>
    count >= MIN_EVIDENCE_COUNT && count > lines.length / 2;
  const stripBareValues = (text: string): string => extractTrailingValues(text, true).rest;

  const hasBareValues = isMajority(
    lines.filter(
      (segments, index) =>
        BARE_KEY_PATTERN.test(sample[index]!) ||
        segments.some(text => stripBareValues(text) !== text),
    ).length,
  );
  const hasDescriptions = isMajority(lines.filter(([, text]) => isDescription(text)).length);
  const titles = lines
    .flatMap(segments => (segments.length === 1 ? segments : []))
    .map(title => (hasBareValues ? stripBareValues(title) : title));
  if (isMajority(titles.filter(title => BYLINE_PATTERN.test(title)).length)) {
    return { hasBareValues, hasDescriptions, artistPattern: BYLINE_PATTERN };
  }
  const artistPattern = PUNCTUATED_ARTIST_PATTERNS.find(pattern => {
    const artists = titles.flatMap(title => pattern.exec(title)?.[2] ?? []);
    return (
      artists.length >= Math.max(MIN_EVIDENCE_COUNT, lines.length * MIN_PUNCTUATED_SHARE) &&
      // Rules out "(Live)" and the band's two singers.
      new Set(artists).size > artists.length / 2
    );
  });
  return { hasBareValues, hasDescriptions, artistPattern: artistPattern ?? null };
}
