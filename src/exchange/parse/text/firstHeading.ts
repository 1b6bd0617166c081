import { isRemarksHeading } from './evidentRoles';
import { hasHeadingMarks, type ListShape, startsMarkedList } from './listShape';
import { LIST_WORD_PATTERN } from './setlistName';
import type { SourceLine } from './sourceLine';

/** True when `line`, directly above the first song, is the first of several similar headings. */
export function isFirstHeading(
  line: SourceLine,
  body: readonly SourceLine[],
  shape: ListShape,
): boolean {
  if (body[0]?.role === 'heading' || LIST_WORD_PATTERN.test(line.text)) {
    return false;
  }
  return body.some(
    (other, index) =>
      (other.role === null || (other.role === 'heading' && line.headingLevel > 0)) &&
      other.text !== line.text &&
      other.marker === line.marker &&
      other.headingLevel === line.headingLevel &&
      hasHeadingMarks(other, shape) === hasHeadingMarks(line, shape) &&
      (hasHeadingMarks(other, shape) ? index > 0 : startsMarkedList(other, body[index + 1])),
  );
}

/**
 * True when the Markdown heading `line` covers only part of `body`, because a heading of its level
 * follows there. `linesBetween` are below `line` and above `body`.
 */
export function hasSiblingHeading(
  line: SourceLine,
  linesBetween: readonly SourceLine[],
  body: readonly SourceLine[],
): boolean {
  const isSibling = ({ headingLevel, text }: SourceLine): boolean =>
    headingLevel > 0 && headingLevel <= line.headingLevel && !isRemarksHeading(text);
  return (
    !LIST_WORD_PATTERN.test(line.text) &&
    !linesBetween.some(isSibling) &&
    body.findIndex(isSibling) > 0
  );
}
