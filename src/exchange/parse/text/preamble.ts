import type { LocalDate } from '../../../model/localDate';
import { isEncoreHeading } from '../sectionHeadings';
import { hasSongValues } from './contextRoles';
import { findDate } from './findDate';
import { hasSiblingHeading, isFirstHeading } from './firstHeading';
import { hasHeadingMarks, type ListShape } from './listShape';
import { isMessageHeader } from './markup';
import { hasSentenceEnding } from './prose';
import { GENERIC_NAME_PATTERN, LIST_WORD_PATTERN, readName } from './setlistName';
import type { SourceLine } from './sourceLine';

const FIRST_SET_PATTERN =
  /^(?:[a-z]+[ #-]{0,2})?(?:1(?!\d)|\b(?:one|first|i|a|uno|primer[oa]?|eins|erste[rs]?|un|premi[eè]re?|um|primeir[oa])\b)/i;
/** More lines than a name, a place, a date and a heading take are songs. */
const MAX_UNDECIDED_LINE_COUNT = 5;
const MAX_PREAMBLE_LENGTH = 20;

function isDateLine(lines: readonly SourceLine[], index: number, today: LocalDate): boolean {
  const match = findDate(lines[index]!.text, today);
  return Boolean(match?.isWholeText && (!match.isAmbiguous || lines[index + 1]?.startsParagraph));
}

/** Returns the number of lines above the list itself. */
function measurePreamble(lines: readonly SourceLine[], shape: ListShape, today: LocalDate): number {
  const head = lines.slice(0, MAX_PREAMBLE_LENGTH);
  const listStart = head.findIndex(
    (line, index) =>
      line.role === 'song' ||
      line.role === 'heading' ||
      // A single emoji before the name is no bullet.
      (!line.role && line.marker && (lines[index + 1] ?? line).marker === line.marker),
  );
  const first = lines[listStart];
  const startsFirstSet =
    first?.role === 'heading' && FIRST_SET_PATTERN.test(first.text) && !isEncoreHeading(first.text);
  const undecidedLines = head
    .slice(0, listStart)
    .filter(line => !line.role && !hasSentenceEnding(line.text));
  if (
    first &&
    (shape.isMarked || startsFirstSet) &&
    undecidedLines.length <= MAX_UNDECIDED_LINE_COUNT
  ) {
    return listStart;
  }
  // In a list of bare titles, only the first line that could be a song can be the name.
  const index = head.findIndex(
    (line, position) => !line.role && !isDateLine(lines, position, today),
  );
  const [line, next, afterNext] = lines.slice(index, index + 3);
  if (!line || !next || (first && listStart < index)) {
    return 0;
  }
  if (isDateLine(lines, index + 1, today)) {
    return index + 2;
  }
  const standsAlone = next.startsParagraph && afterNext?.startsParagraph === false && !next.role;
  const isName =
    standsAlone ||
    hasHeadingMarks(line, shape) ||
    LIST_WORD_PATTERN.test(line.text) ||
    GENERIC_NAME_PATTERN.test(line.text) ||
    findDate(line.text, today)?.isAmbiguous === false;
  return isName ? index + 1 : index;
}

/** Finds the setlist's name and date above the list. A name that has a date yields two lines. */
export function readPreamble(
  lines: readonly SourceLine[],
  shape: ListShape,
  today: LocalDate,
): SourceLine[] {
  const preamble = lines.slice(0, measurePreamble(lines, shape, today));
  const body = lines.slice(preamble.length);
  const dates = preamble.map(line =>
    line.role === 'name' || isMessageHeader(line.text) ? null : findDate(line.text, today),
  );
  const wholeDateIndex = dates.findIndex(match => match?.date && match.isWholeText);
  const dateIndex = wholeDateIndex >= 0 ? wholeDateIndex : dates.findIndex(match => match?.date);
  let isNameDecided = preamble.some(line => line.role === 'name');

  const decidedLines = preamble.flatMap((line, index): SourceLine[] => {
    const dateLines: SourceLine[] =
      index === dateIndex ? [{ ...line, role: 'date', date: dates[index]!.date! }] : [];
    if (dates[index]?.isWholeText) {
      return index === dateIndex ? dateLines : [{ ...line, role: 'omitted' }];
    }
    if (line.role !== null || hasSongValues(line)) {
      return [line, ...dateLines];
    }
    const name = readName(line);
    const linesBelow = preamble.slice(index + 1);
    const isHeading =
      (isNameDecided && hasHeadingMarks(line, shape)) ||
      hasSiblingHeading(line, linesBelow, body) ||
      (linesBelow.every(other => other.role !== null) && isFirstHeading(line, body, shape));
    if (name !== null && isHeading) {
      isNameDecided = true;
      return [line];
    }
    if (name === null || isNameDecided) {
      return [{ ...line, role: 'omitted' }, ...dateLines];
    }
    isNameDecided = true;
    return [{ ...line, role: 'name', text: name }, ...dateLines];
  });
  return [...decidedLines, ...body];
}
