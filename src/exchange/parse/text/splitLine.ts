import { isEncoreHeading, parseSectionMarker } from '../sectionHeadings';
import { parseValues } from './songValues';
import { createSourceLine, type SourceLine } from './sourceLine';

/** The term is the same in every language. */
const SEGUE_NOTE = 'Segue';
const ARROW_PATTERN = /(?:[-=]{1,2}>|\s>{1,2}(?=\s|$)|[→⇒➔➜➡]\uFE0F?)(?![^()[\]]{0,60}[)\]])/;
const ENUMERATION_PATTERN = /(?:[,;] | \/ )(?![^()[\]]{0,60}[)\]])/;
const MIN_ENUMERATION_LENGTH = 3;

/** Returns the songs of "A, B, C". A part that is only values belongs to the song before it. */
function splitEnumeration(text: string): string[] {
  const parts = text.split(ENUMERATION_PATTERN).map(part => part.trim());
  const isOneSong = /\s[-–—]\s/.test(parts[0]!) && !/\s[-–—]\s/.test(parts.at(-1)!);
  return isOneSong || parts.some(parseValues) ? [text] : parts.filter(Boolean);
}

function createSongLines(line: SourceLine, texts: readonly string[]): SourceLine[] {
  return texts.map((text, index) => ({
    ...line,
    text,
    role: 'song',
    headingLevel: 0,
    notes: index === 0 ? line.notes : [],
  }));
}

/** Splits "Encore: Kite Season" and "Set 1: A, B, C". "Set 1: Acoustic" is only a heading. */
export function splitInlineHeading(line: SourceLine): SourceLine[] {
  const [, label = '', separator, rest = ''] =
    /^([^:]{1,30}?)( ?: ?| [-–—] )(\S.*)$/.exec(line.text) ?? [];
  const marker = line.role === null && rest !== '' ? parseSectionMarker(label) : null;
  // "3. Encore - Fen" is a song and its artist.
  if (
    marker?.kind !== 'heading' ||
    (line.marker && !separator!.includes(':')) ||
    parseValues(rest)
  ) {
    return [line];
  }
  const texts = splitEnumeration(rest);
  const songCount = texts.flatMap(text => text.split(ARROW_PATTERN)).length;
  if (!isEncoreHeading(marker.name) && songCount < MIN_ENUMERATION_LENGTH) {
    return [line];
  }
  return [createSourceLine(marker.name, { role: 'heading' }), ...createSongLines(line, texts)];
}

/** Splits "A > B" into two songs, and notes the segue on each song that an arrow follows. */
export function splitSegues(line: SourceLine): SourceLine[] {
  const parts = line.text.split(ARROW_PATTERN).map(part => part.trim());
  if (line.role !== 'song' || line.song || parts.length === 1 || parts[0] === '') {
    return [line];
  }
  if (parts.slice(1).some(parseValues)) {
    // "G > A" is a key change. In "Blue Road > G" the arrow is a separator.
    const isKeyChange = parseValues(parts[0]!.split(' ').at(-1)!)?.key !== undefined;
    return [isKeyChange ? line : { ...line, text: parts.join(' - ') }];
  }
  return createSongLines(line, parts)
    .map((song, index) =>
      index < parts.length - 1 ? { ...song, notes: [...song.notes, SEGUE_NOTE] } : song,
    )
    .filter(song => song.text !== '');
}

/** Splits "A, B, C, D" when no other song is beside it. Among other songs it is one title. */
export function splitLoneEnumeration(
  line: SourceLine,
  index: number,
  lines: readonly SourceLine[],
): SourceLine[] {
  const isAlone = [lines[index - 1], lines[index + 1]].every(
    other => !other || (other.role ? other.role !== 'song' : other.text.endsWith(':')),
  );
  const texts = isAlone && !line.marker && line.role === null ? splitEnumeration(line.text) : [];
  return texts.length > MIN_ENUMERATION_LENGTH ? createSongLines(line, texts) : [line];
}
