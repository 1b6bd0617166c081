import { listIndexes, type TableRow } from '../table';
import { getShortText, isUpperCase } from './cells/textCell';
import { isMajority, isTickMark, listValues } from './columns/columnValues';
import type { Layout } from './layout';

/** An assumed heading starts a section. A possible one stays a song. Both get a warning. */
export type HeadingGuess = 'assumedHeading' | 'possibleHeading';

const SAMPLE_ROW_COUNT = 200;
const MAX_LONE_ROW_SHARE = 0.4;
/** "SOS" and "YMCA" are titles. */
const MAX_ACRONYM_LENGTH = 4;

/** Returns a test for rows that have only a title, in a table whose other rows have more cells. */
export function createHeadingGuesser(
  rows: readonly TableRow[],
  { columnIndexes: { title = -1 }, isExport }: Layout,
): (rowIndex: number) => HeadingGuess | null {
  const isLone = ({ cells }: TableRow): boolean =>
    listIndexes(cells).every(index => index === title || isTickMark(getShortText(cells[index])));
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const areLoneRowsRare = sample.filter(isLone).length <= sample.length * MAX_LONE_ROW_SHARE;
  const areTitlesUpperCase = isMajority(listValues(sample, title), isUpperCase);

  return function guessHeading(rowIndex) {
    const [previousRow, row, nextRow] = [rows[rowIndex - 1], rows[rowIndex]!, rows[rowIndex + 1]];
    if (isExport || !areLoneRowsRare || !nextRow) {
      return null;
    }
    const text = getShortText(row.cells[title]);
    const hasDistinctCase = !areTitlesUpperCase && isUpperCase(text);
    const followsEmptyRow = previousRow && row.rowNumber > previousRow.rowNumber + 1;
    if (!(hasDistinctCase || followsEmptyRow) || !isLone(row) || isLone(nextRow)) {
      return null;
    }
    const mayBeAcronym = text.replace(/\P{L}/gu, '').length <= MAX_ACRONYM_LENGTH;
    return hasDistinctCase && (followsEmptyRow || !mayBeAcronym)
      ? 'assumedHeading'
      : 'possibleHeading';
  };
}
