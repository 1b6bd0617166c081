import { groupBy } from '../../model/groupBy';
import { findHeader } from '../parse/findHeader';
import type { TableRow } from '../table';
import { parseDelimitedText } from './parseDelimitedText';

/** The earliest wins a tie. A one-column list thus gets the tab, and its commas stay text. */
const DELIMITERS = ['\t', ';', ','];

/** Returns the largest share of `rows` that are split into the same number of cells. */
function getUniformity(rows: readonly TableRow[]): number {
  const splitRows = rows.filter(row => (row.lineCellCount ?? 0) > 1);
  const groups = [...groupBy(splitRows, row => String(row.lineCellCount)).values()];
  return Math.max(0, ...groups.map(group => group.length / rows.length));
}

/** Prefers the delimiter that gives the best header, then one that splits most rows evenly. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = parseDelimitedText(sample, delimiter);
  const header = findHeader(rows);
  if (header?.row.lineCellCount === 1) {
    // With the wrong delimiter, the line "Track,Name" would pass for the one header "Track Name".
    return DELIMITERS.some(other => header.row.cells[0]!.includes(other)) ? 0 : header.score;
  }
  const uniformity = getUniformity(rows);
  // Header scores are integers, so half of the uniformity only breaks ties between them.
  return (header?.score ?? 0) + (uniformity > 0.5 ? uniformity / 2 : 0);
}

export function detectDelimiter(sample: string): string {
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    score: scoreDelimiter(sample, delimiter),
  }));
  return candidates.reduce((left, right) => (right.score > left.score ? right : left)).delimiter;
}
