import type { TableRow } from '../table';
import { listReadIndexes } from './columns/blocks';
import { resemblesHeader } from './findHeader';
import { getHeaderKey } from './headerKey';
import type { Layout } from './layout';
import { isColumnName } from './matchHeader';
import type { ProblemDetail } from './problems';

const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Returns a test for rows that repeat `headerRow` in every assigned column. No exported song
 * passes it, whatever its title, because its BPM cell is never "BPM".
 */
export function createRepeatedHeaderTest(
  headerRow: TableRow | undefined,
  layout: Layout,
): (row: TableRow) => boolean {
  const headerCells = Object.values(layout.columnIndexes).flatMap(columnIndex => {
    const key = getHeaderKey(headerRow?.cells[columnIndex] ?? '');
    return key === '' ? [] : [{ columnIndex, key }];
  });
  return row =>
    headerCells.length > 0 &&
    headerCells.every(({ columnIndex, key }) => getHeaderKey(row.cells[columnIndex] ?? '') === key);
}

/** True for a CSV row that has a filled cell beyond the end of the header line. */
export function hasTooManyCells(
  row: TableRow,
  headerRow: TableRow | undefined,
  layout: Layout,
): boolean {
  const headerCellCount = headerRow?.lineCellCount ?? Infinity;
  // A title line that serves as the header is narrower than the table.
  return (
    row.cells.length > headerCellCount &&
    listReadIndexes(layout).every(columnIndex => columnIndex < headerCellCount)
  );
}

function hasLeadingSpace(row: TableRow): boolean {
  return row.cells.some(text => text?.startsWith(' '));
}

/** Detects an unquoted "Ready, Steady" that pushed only blank cells beyond the header line. */
function isPossiblySplit(row: TableRow, headerRow: TableRow): boolean {
  const isLonger = (row.lineCellCount ?? 0) > (headerRow.lineCellCount ?? 0);
  return isLonger && hasLeadingSpace(row) && !hasLeadingSpace(headerRow);
}

/** Lists the signs that a row with a valid song was not read as its author meant. */
export function listRowWarnings(
  row: TableRow,
  headerRow: TableRow | undefined,
  title: string,
): ProblemDetail[] {
  const warnings: ProblemDetail[] = [];
  if (headerRow && isPossiblySplit(row, headerRow)) {
    warnings.push({ code: 'possiblySplitCell' });
  }
  if (isColumnName(title) && resemblesHeader(row)) {
    warnings.push({ code: 'possibleHeader' });
  }
  const isCsvRow = row.lineCellCount !== undefined;
  if (isCsvRow && row.cells.some(text => text?.includes(REPLACEMENT_CHARACTER))) {
    warnings.push({ code: 'undecodableText' });
  }
  return warnings;
}
