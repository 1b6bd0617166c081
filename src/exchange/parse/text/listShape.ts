import { isUpperCase } from '../cells/textCell';
import type { SourceLine } from './sourceLine';

/** What most lines of a list have in common. A line that differs is probably no song. */
export interface ListShape {
  isMarked: boolean;
  isEmphasized: boolean;
  /** Several paragraphs start with a line in capitals, and most other lines are not in capitals. */
  hasUpperCaseHeadings: boolean;
}

export function detectListShape(lines: readonly SourceLine[]): ListShape {
  const items = lines.filter(
    line => line.role === 'song' || (!line.role && !line.headingLevel && !line.text.endsWith(':')),
  );
  const upperCaseItems = items.filter(line => isUpperCase(line.text));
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
    (!line.marker && line.startsParagraph && shape.hasUpperCaseHeadings && isUpperCase(line.text))
  );
}

/** True when `line` has no marker and stands directly above a new run of numbers or bullets. */
export function startsMarkedList(line: SourceLine, next: SourceLine | undefined): boolean {
  return !line.marker && Boolean(next?.marker) && (next?.number === 1 || line.startsParagraph);
}
