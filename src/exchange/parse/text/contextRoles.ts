import { mapInSteps, type Steps } from '../../steps';
import { stripDecoration } from '../sectionHeadings';
import { isRemarksHeading } from './evidentRoles';
import { PLAIN_STYLE } from './listStyle';
import { parseSongLine } from './parseSongLine';
import { countWords, hasSentenceEnding } from './prose';
import type { SourceLine } from './sourceLine';
import type { LineRole } from './textList';

/** What most lines of a list have in common. A line that differs is probably no song. */
export interface ListShape {
  isMarked: boolean;
  isEmphasized: boolean;
  /** Several paragraphs start with a line in capitals, and most other lines are not in capitals. */
  hasUpperCaseHeadings: boolean;
}

const MAX_HEADING_WORD_COUNT = 5;
const MIN_NESTING_INDENT = 2;

function isUpperCase({ text }: SourceLine): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function detectListShape(lines: readonly SourceLine[]): ListShape {
  const items = lines.filter(
    line => line.role === 'song' || (!line.role && !line.headingLevel && !line.text.endsWith(':')),
  );
  const upperCaseItems = items.filter(isUpperCase);
  return {
    isMarked: items.filter(line => line.marker).length >= items.length * 0.4,
    isEmphasized: items.filter(line => line.isEmphasized).length > items.length / 2,
    hasUpperCaseHeadings:
      upperCaseItems.length < items.length / 2 &&
      upperCaseItems.filter(line => line.startsParagraph).length > 1,
  };
}

export function hasHeadingMarks(line: SourceLine, shape: ListShape): boolean {
  return (
    line.headingLevel > 0 ||
    line.text.endsWith(':') ||
    (!line.marker && line.isEmphasized && !shape.isEmphasized) ||
    (!line.marker && line.startsParagraph && shape.hasUpperCaseHeadings && isUpperCase(line))
  );
}

export function hasSongValues({ text }: SourceLine): boolean {
  const { key, bpm } = parseSongLine(text, PLAIN_STYLE);
  return key !== undefined || bpm !== undefined;
}

function isNested(line: SourceLine | undefined, parent: SourceLine): boolean {
  return line !== undefined && line.indent >= parent.indent + MIN_NESTING_INDENT;
}

/** Decides for a line with no marker in a list whose songs have numbers or bullets. */
function getUnmarkedRole(line: SourceLine, previous?: SourceLine, next?: SourceLine): LineRole {
  if (hasSongValues(line)) {
    return 'song';
  }
  const startsList = next?.marker && (next.number === 1 || line.startsParagraph);
  if (previous?.role === 'heading') {
    return startsList || line.text.endsWith('.') ? 'omitted' : 'song';
  }
  if (hasSentenceEnding(line.text)) {
    return 'omitted';
  }
  if (startsList) {
    return countWords(line.text) <= MAX_HEADING_WORD_COUNT ? 'heading' : 'omitted';
  }
  return line.startsParagraph || previous?.role === 'omitted' ? 'omitted' : 'song';
}

function getContextRole(lines: readonly SourceLine[], index: number, shape: ListShape): LineRole {
  const [line, next, afterNext] = lines.slice(index, index + 3) as [SourceLine, ...SourceLine[]];
  if (next?.role === 'note') {
    return 'song';
  }
  const hasNestedSongs = [next, afterNext].every(
    child =>
      isNested(child, line) && child!.role !== 'note' && /^[\p{Lu}\d][^:]*$/u.test(child!.text),
  );
  if (hasHeadingMarks(line, shape) || hasNestedSongs) {
    return !line.text.endsWith(':') && !next?.marker && hasSongValues(line) ? 'song' : 'heading';
  }
  return shape.isMarked && !line.marker ? getUnmarkedRole(line, lines[index - 1], next) : 'song';
}

/** Decides every role that is still null, from the lines around it. */
export function* assignContextRoles(lines: readonly SourceLine[], shape: ListShape): Steps<void> {
  let songAbove: SourceLine | null = null;
  let isInRemarks = false;
  yield* mapInSteps(lines, (line, index) => {
    const isUndecided = line.role === null;
    if (songAbove && isNested(line, songAbove) && (isUndecided || line.role === 'omitted')) {
      line.role = 'note';
    }
    line.role ??= getContextRole(lines, index, shape);

    if (line.role === 'heading') {
      isInRemarks = isUndecided && isRemarksHeading(line.text);
      songAbove = null;
    }
    if (isUndecided && (line.role === 'heading' || line.isEmphasized)) {
      line.text = stripDecoration(line.text) || line.text;
    }
    if ((isInRemarks && line.marker !== 'tableRow') || (line.role === 'note' && !songAbove)) {
      line.role = 'omitted';
    }
    songAbove = line.role === 'song' ? line : songAbove;
  });
}
