import { stripDecoration } from '../sectionHeadings';
import type { SourceLine } from './sourceLine';

function convertToHeading(line: SourceLine): void {
  line.role = 'heading';
  line.text = stripDecoration(line.text) || line.text;
}

/** Makes headings of "1. Dinner" above "1.1 Blue Road", unless most numbers have no subitems. */
function applySubitemGroups(lines: readonly SourceLine[]): void {
  const numberedLines = lines.filter(line => line.number !== null && !line.subitem);
  const groupLines = lines.filter(
    (line, index) => !line.subitem && line.number === lines[index + 1]?.subitem?.groupNumber,
  );
  if (groupLines.length <= numberedLines.length / 2) {
    return;
  }
  groupLines.forEach(convertToHeading);
  for (const line of lines) {
    if (line.subitem) {
      Object.assign(line, { text: line.subitem.text, marker: 'bullet', number: null });
    }
  }
}

/** "## 1. Dinner" is a heading when most numbered lines are not Markdown headings. */
function applyMarkdownGroups(lines: readonly SourceLine[]): void {
  const numberedLines = lines.filter(line => line.number !== null);
  const groupLines = numberedLines.filter(line => line.headingLevel > 0);
  if (groupLines.length < numberedLines.length / 2) {
    groupLines.forEach(convertToHeading);
  }
}

/** Finds the numbered lines that name a group of songs. Any other numbered line is a song. */
export function applyNumberedGroups(lines: readonly SourceLine[]): void {
  const undecidedLines = lines.filter(line => line.role === null);
  applySubitemGroups(undecidedLines);
  applyMarkdownGroups(undecidedLines);
}
