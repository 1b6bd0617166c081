import type { LocalDate } from '../../../model/localDate';
import { SETLIST_NAME_MAX_LENGTH } from '../../../model/setlist';
import { isWithinLength } from '../../../model/text';
import { stripDecoration } from '../sectionHeadings';
import { hasHeadingMarks, hasSongValues, type ListShape } from './contextRoles';
import { findDate } from './findDate';
import { isMessageHeader } from './markup';
import { hasSentenceEnding } from './prose';
import type { SourceLine } from './sourceLine';

const LIST_WORD = '(?:set ?-?list[ea]?|r[eé]pert[oó](?:ire|rio)|running order|playlist)';
const LIST_WORD_PATTERN = new RegExp(`\\b${LIST_WORD}\\b`, 'i');
const NAME_LABEL_PATTERN = new RegExp(`^(?:${LIST_WORD}|title|gig|name)(?: ?:| [-–—]) `, 'i');
const GENERIC_NAME_PATTERN = new RegExp(
  `^(?:${LIST_WORD}|songs?(?: list)?|title|titel|titre|t[ií]tulo|lieder|canci[oó]n(?:es)?|temas|morceaux|m[uú]sicas?)$`,
  'i',
);
const FIRST_SET_PATTERN =
  /^\D*1(?!\d)|\b(?:one|first|i|a|uno|primer[oa]?|eins|erste[rs]?|un|premi[eè]re?|um|primeir[oa])\b/i;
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
  if (
    first &&
    (shape.isMarked || (first.role === 'heading' && FIRST_SET_PATTERN.test(first.text)))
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

/** True when `line`, directly above the first song, is the first of several similar headings. */
function isFirstHeading(line: SourceLine, body: readonly SourceLine[], shape: ListShape): boolean {
  if (body[0]?.role === 'heading' || LIST_WORD_PATTERN.test(line.text)) {
    return false;
  }
  return body.some(
    (other, index) =>
      (other.role === null || (other.role === 'heading' && line.headingLevel > 0)) &&
      other.marker === line.marker &&
      other.headingLevel === line.headingLevel &&
      hasHeadingMarks(other, shape) === hasHeadingMarks(line, shape) &&
      (hasHeadingMarks(other, shape)
        ? index > 0
        : Boolean(!other.marker && body[index + 1]?.marker)),
  );
}

function readName(line: SourceLine): string | null {
  const name = stripDecoration(line.text.replace(NAME_LABEL_PATTERN, ''));
  const isSentence = line.headingLevel === 0 && !line.isEmphasized && hasSentenceEnding(line.text);
  const isUsable = !isSentence && !GENERIC_NAME_PATTERN.test(name) && name !== '';
  return isUsable && isWithinLength(name, SETLIST_NAME_MAX_LENGTH) ? name : null;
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
  let hasName = preamble.some(line => line.role === 'name');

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
    const isLast = preamble.slice(index + 1).every(other => other.role !== null);
    const isHeading = hasName
      ? hasHeadingMarks(line, shape) || (isLast && isFirstHeading(line, body, shape))
      : isLast && isFirstHeading(line, body, shape);
    if (name !== null && isHeading) {
      return [line];
    }
    if (name === null || hasName) {
      return [{ ...line, role: 'omitted' }, ...dateLines];
    }
    hasName = true;
    return [{ ...line, role: 'name', text: name }, ...dateLines];
  });
  return [...decidedLines, ...body];
}
