import { COLUMN_FIELDS, type ColumnField } from '../fields';
import { listIndexes, type Table, type TableRow } from '../table';
import { findHeader, type Header } from './findHeader';
import { MATCH_RANKS } from './matchHeader';

/** How one table is read. */
export interface Layout {
  /** Null when every row is a song. Rows above the header are not read. */
  headerRowNumber: number | null;
  columnIndexes: Partial<Record<ColumnField, number>>;
}

export interface ColumnDescription {
  columnIndex: number;
  /** "A", "B", ... "AA". */
  letter: string;
  /** Empty when the column has no header. */
  headerText: string;
  /** The first value below the header. Empty when the column has no values. */
  sampleText: string;
  /** Null when the column is not read. */
  field: ColumnField | null;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getColumnLetter(columnIndex: number): string {
  const quotient = Math.floor(columnIndex / ALPHABET.length);
  const prefix = quotient > 0 ? getColumnLetter(quotient - 1) : '';
  return prefix + ALPHABET[columnIndex % ALPHABET.length];
}

/** False for a header such as "Name, Phone, Notes", which could as well list people or gear. */
function isSongHeader(header: Header | undefined): boolean {
  return (header?.matches ?? []).some(({ field, rank }) =>
    field === 'title' ? rank !== MATCH_RANKS.ambiguous : field !== 'notes',
  );
}

/**
 * Returns a layout for each table. Two kinds of sheet get no columns, and are left out unless the
 * user assigns some: a hidden one, and one that may not list songs beside one that clearly does.
 */
export function detectLayouts(tables: readonly Table[]): Layout[] {
  const headers = tables.map(table => findHeader(table.rows));
  const hasSongSheet = tables.some(
    (table, index) => !table.isHidden && isSongHeader(headers[index]),
  );
  return tables.map((table, index) => {
    const header = headers[index];
    const isRead = !table.isHidden && (isSongHeader(header) || !hasSongSheet);
    const matches = header && isRead ? header.matches : [];
    return {
      headerRowNumber: header?.row.rowNumber ?? null,
      columnIndexes: Object.fromEntries(matches.map(match => [match.field, match.columnIndex])),
    };
  });
}

/** Moves `field` to the column, replacing the column's previous field. Null leaves it out. */
export function assignColumn(
  layout: Layout,
  columnIndex: number,
  field: ColumnField | null,
): Layout {
  const others = Object.fromEntries(
    Object.entries(layout.columnIndexes).filter(([, index]) => index !== columnIndex),
  );
  return { ...layout, columnIndexes: field ? { ...others, [field]: columnIndex } : others };
}

/** With `hasHeader`, the header is the detected row, or the first row when none was detected. */
export function setHasHeader(table: Table, layout: Layout, hasHeader: boolean): Layout {
  const headerRow = hasHeader ? (findHeader(table.rows)?.row ?? table.rows[0]) : undefined;
  return { ...layout, headerRowNumber: headerRow?.rowNumber ?? null };
}

export function splitRows(
  { rows }: Table,
  { headerRowNumber }: Layout,
): { leadingRows: TableRow[]; headerRow: TableRow | undefined; bodyRows: TableRow[] } {
  const headerIndex = rows.findIndex(row => row.rowNumber === headerRowNumber);
  return {
    leadingRows: rows.slice(0, Math.max(headerIndex, 0)),
    headerRow: rows[headerIndex],
    bodyRows: rows.slice(headerIndex + 1),
  };
}

/** Describes each column that has a header or a value, from left to right. */
export function describeColumns(table: Table, layout: Layout): ColumnDescription[] {
  const { headerRow, bodyRows } = splitRows(table, layout);
  const headerCells = headerRow?.cells ?? [];
  const samples = headerCells.map(() => '');
  for (const { cells } of bodyRows) {
    for (const columnIndex of listIndexes(cells)) {
      samples[columnIndex] ||= cells[columnIndex]!;
    }
  }
  return listIndexes(samples).map(columnIndex => ({
    columnIndex,
    letter: getColumnLetter(columnIndex),
    headerText: headerCells[columnIndex]?.trim() ?? '',
    sampleText: samples[columnIndex]!.trim(),
    field: COLUMN_FIELDS.find(field => layout.columnIndexes[field] === columnIndex) ?? null,
  }));
}
