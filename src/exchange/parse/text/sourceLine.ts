import type { LocalDate } from '../../../model/localDate';
import { parseSectionMarker } from '../sectionHeadings';
import { splitListMarker } from './listMarker';
import { listUrls, normalizeSpaces, stripMarkup, stripMessagePrefix } from './markup';
import { parseQuotedSong, unquoteText } from './quotedText';
import type { LineRole } from './textList';
import type { SongValues } from './valueRules';

/** A line's text, and what its marks said about it. The parser's passes update it in place. */
export interface SourceLine {
  text: string;
  /** Null until a pass decides it. */
  role: LineRole | null;
  marker: 'number' | 'bullet' | 'tableRow' | null;
  /** The value of a 'number' marker. */
  number: number | null;
  /** The 2 and the "Blue Road" of "2.1 Blue Road". */
  subitem?: { groupNumber: number; text: string };
  indent: number;
  /** The level of a Markdown or HTML heading, and otherwise 0. */
  headingLevel: number;
  /** The whole line is bold, or framed as in "== Opening ==". */
  isEmphasized: boolean;
  startsParagraph: boolean;
  /** A chat's timestamp and sender preceded it. */
  startsMessage: boolean;
  isTruncated: boolean;
  /** Text for the song's notes that was removed from `text`. */
  notes: string[];
  /** Set when `text` needs no parsing: for a table row and a quoted song. */
  song?: SongValues;
  date?: LocalDate;
}

/** Holds the longest line of shared text, and bounds the time that any pattern can take. */
const MAX_LINE_LENGTH = 640;

/** "== Opening ==" and "--- Opening". */
const FRAME_PATTERN = /^([-–—=*~#]|\p{So})[^]*\1\uFE0F?$|^(?:---|===)/u;
const EMPHASIZED_LINE_PATTERN = /^(?:[*_]{1,3}[^*_]+[*_]{1,3}:?|\[[^[\]]+\])$|^<(?:h\d|summary)\b/;
const SUBITEM_PATTERN = /^(\d{1,2})\.(?:\d{1,2}|[A-Za-z])[.)]?\s+(.+)$/;
const MAIL_QUOTE_PATTERN = /^(?:> ?){1,5}/;
/** "Ana: " before the first item of a list. */
const SENDER_PATTERN = /^(?!set)\p{L}{2,20}(?: \p{L}{1,20})?: (?=1[.)] |[-•] |set 1\b)/iu;

export function createSourceLine(text: string, properties: Partial<SourceLine>): SourceLine {
  return {
    text,
    role: null,
    marker: null,
    number: null,
    indent: 0,
    headingLevel: 0,
    isEmphasized: false,
    startsParagraph: false,
    startsMessage: false,
    isTruncated: false,
    notes: [],
    ...properties,
  };
}

/** Reads the verbatim forms of shared text: `1. “Title”`, `“Section”:` and `Setlist: “Name”`. */
function readQuotedLine(line: string): SourceLine | null {
  const [, number, songText = ''] = /^(\d{1,5})\. (“[^]*)$/.exec(line) ?? [];
  const song = parseQuotedSong(songText);
  if (song) {
    return createSourceLine(songText, {
      role: 'song',
      marker: 'number',
      number: Number(number),
      song,
    });
  }
  const heading = line.endsWith(':') && unquoteText(line.slice(0, -1));
  const name = line.startsWith('Setlist: ') && unquoteText(line.replace('Setlist: ', ''));
  const text = heading || name;
  return text ? createSourceLine(text, { role: heading ? 'heading' : 'name' }) : null;
}

/** Returns null for a blank line. */
export function readSourceLine(rawLine: string): SourceLine | null {
  const boundedLine = rawLine.slice(0, MAX_LINE_LENGTH).toWellFormed();
  const quotedLine =
    boundedLine.includes('“') && readQuotedLine(stripMessagePrefix(boundedLine).trim());
  if (quotedLine) {
    return quotedLine;
  }
  const prefixedLine = normalizeSpaces(boundedLine).replace(MAIL_QUOTE_PATTERN, '');
  const line = stripMessagePrefix(prefixedLine);
  const [, hashes = '', markedText = ''] = /^(?:(#{1,6})(?:\s+|(?=\p{L})))?([^]*)$/u.exec(
    line.trim(),
  )!;
  if (markedText === '') {
    return null;
  }
  const plainText = stripMarkup(markedText).replace(SENDER_PATTERN, '');
  const isFramed = FRAME_PATTERN.test(plainText);
  const item = isFramed ? { text: plainText } : splitListMarker(plainText);
  const isStruckOut = /^[^\p{L}~]{0,12}~{1,2}[^\s~][^~]*~(?!\d)/u.test(markedText);
  const [, groupNumber, subitemText] = SUBITEM_PATTERN.exec(plainText) ?? [];
  return createSourceLine(item.text, {
    ...item,
    text: item.text || markedText,
    role: plainText === '' || (isStruckOut && !parseSectionMarker(item.text)) ? 'omitted' : null,
    indent: line.search(/\S/) * (line.startsWith('\t') ? 4 : 1),
    ...(subitemText && { subitem: { groupNumber: Number(groupNumber), text: subitemText } }),
    headingLevel: Number(/^<h([1-6])\b/.exec(markedText)?.[1] ?? hashes.length),
    isEmphasized: isFramed || EMPHASIZED_LINE_PATTERN.test(markedText),
    startsMessage: line !== prefixedLine,
    isTruncated: rawLine.trimEnd().length > MAX_LINE_LENGTH,
    notes: listUrls(markedText),
  });
}
