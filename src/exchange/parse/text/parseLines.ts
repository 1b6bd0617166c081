import type { LocalDate } from '../../../model/localDate';
import { EMPTY_SONG_FIELDS, SONG_TEXT_MAX_LENGTHS, type SongFields } from '../../../model/song';
import { mapInSteps, type Steps } from '../../../model/steps';
import { truncateText } from '../../../model/text';
import { enforceRowLimit } from '../../read/sizeLimits';
import { stripBareNumbers } from './bareNumbers';
import { assignContextRoles } from './contextRoles';
import { markDoubtfulSongs } from './doubtfulSongs';
import { assignEvidentRole, omitReplies, omitSignature, stripSenders } from './evidentRoles';
import { detectListShape } from './listShape';
import { detectListStyle, type ListStyle } from './listStyle';
import { applyUnderlines, omitEmptyHeadings, omitFrontMatter } from './markdownRoles';
import { assignNestedNotes } from './nestedNotes';
import { applyNumberedGroups } from './numberedGroups';
import { parseSongLine } from './parseSongLine';
import { readPreamble } from './preamble';
import { omitProseBlocks } from './proseBlocks';
import { mergeValues } from './songValues';
import { readSourceLine, type SourceLine } from './sourceLine';
import { splitInlineHeading, splitLoneEnumeration, splitSegues } from './splitLine';
import type { ListLine } from './textList';

function createListLine(line: SourceLine, style: ListStyle): ListLine {
  const values = line.song ?? parseSongLine(line.text, style);
  const song = { ...EMPTY_SONG_FIELDS, ...mergeValues(values, { notes: line.notes.join('\n') }) };
  let { isTruncated } = line;
  for (const field of ['title', 'artist', 'key'] as const) {
    const text = song[field].trim();
    song[field] = truncateText(text, SONG_TEXT_MAX_LENGTHS[field]);
    isTruncated ||= song[field] !== text;
  }
  // One grapheme can exceed the limit by itself.
  song.title ||= '…';
  return {
    role: line.role!,
    text: line.text,
    song,
    number: line.number,
    date: line.date,
    isTruncated,
  };
}

/** Returns the lines that are not blank. */
export function* readSourceLines(rawLines: readonly string[]): Steps<SourceLine[]> {
  const lines = yield* mapInSteps(rawLines, readSourceLine);
  return lines.flatMap((line, index) =>
    line ? Object.assign(line, { startsParagraph: !lines[index - 1] }) : [],
  );
}

/** A selection usually starts at the first letter, so the first line loses its indent. */
function restoreFirstIndent([first, ...others]: readonly SourceLine[]): void {
  if (
    first &&
    others.length > 0 &&
    others.every(line => line.indent > 0 && line.marker === first.marker)
  ) {
    first.indent = others[0]!.indent;
  }
}

/** Several songs on one line count toward the row limit one by one. */
function* splitLines(
  lines: readonly SourceLine[],
  splitLine: (line: SourceLine, index: number, lines: readonly SourceLine[]) => SourceLine[],
): Steps<SourceLine[]> {
  let lineCount = 0;
  const groups = yield* mapInSteps(lines, (line, index) => {
    const parts = splitLine(line, index, lines);
    lineCount += parts.length;
    enforceRowLimit([lineCount]);
    return parts;
  });
  return groups.flat();
}

/** Gives each line its role and reads its song. */
export function* parseLines(sourceLines: SourceLine[], today: LocalDate): Steps<ListLine[]> {
  omitFrontMatter(sourceLines);
  let lines = applyUnderlines(sourceLines);
  stripSenders(lines);
  applyNumberedGroups(lines);
  stripBareNumbers(lines);
  restoreFirstIndent(lines);
  lines = yield* splitLines(lines, splitInlineHeading);
  yield* mapInSteps(lines, assignEvidentRole);
  omitReplies(lines);
  omitSignature(lines);
  yield* omitProseBlocks(lines);
  yield* assignNestedNotes(lines);
  lines = yield* splitLines(lines, splitLoneEnumeration);

  const shape = detectListShape(lines);
  lines = readPreamble(lines, shape, today);
  yield* assignContextRoles(lines, shape);
  omitEmptyHeadings(lines);
  lines = yield* splitLines(lines, splitSegues);

  const songLines = lines.filter(line => line.role === 'song' && line.marker !== 'tableRow');
  const style = detectListStyle(songLines.map(line => line.text));
  const listLines = yield* mapInSteps(lines, line => createListLine(line, style));
  markDoubtfulSongs(listLines, lines);
  return listLines;
}

/** Reads a numbered line, which needs no context. Returns null unless it is exactly one song. */
export function parseNumberedLine(rawLine: string, style: ListStyle): SongFields | null {
  const lines = splitInlineHeading(readSourceLine(rawLine)!);
  lines.forEach(assignEvidentRole);
  const [line, nextLine] = lines.flatMap(splitSegues);
  return line?.role === 'song' && !nextLine ? createListLine(line, style).song : null;
}
