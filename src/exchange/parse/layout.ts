import { mapInSteps, type Steps } from '../../model/steps';
import type { Table, TableRow } from '../table';
import type { LengthUnit } from './cells/lengthCell';
import { inferHeaderRow } from './columns/inferColumns';
import { type ColumnMapping, mapColumns } from './columns/mapColumns';
import { findHeader } from './findHeader';
import { selectSongSheets } from './selectSongSheets';

/** How one table is read. */
export interface Layout extends ColumnMapping {
  /** Null when every row is a song. Rows above the header are not read. */
  headerRowNumber: number | null;
  /** Overrides the unit that the header or the values suggest. */
  lengthUnit?: LengthUnit;
  roundsBpm?: boolean;
}

export function splitRows(
  { rows }: Table,
  { headerRowNumber }: Pick<Layout, 'headerRowNumber'>,
): { leadingRows: TableRow[]; headerRow: TableRow | undefined; bodyRows: TableRow[] } {
  const headerIndex = rows.findIndex(row => row.rowNumber === headerRowNumber);
  return {
    leadingRows: rows.slice(0, Math.max(headerIndex, 0)),
    headerRow: rows[headerIndex],
    bodyRows: rows.slice(headerIndex + 1),
  };
}

/** Maps the columns by their headers, or by their values where no header names the title. */
export function createLayout(table: Table, headerRowNumber: number | null): Layout {
  const { headerRow, bodyRows } = splitRows(table, { headerRowNumber });
  return { headerRowNumber, ...mapColumns(headerRow ?? { rowNumber: 0, cells: [] }, bodyRows) };
}

/** Returns a layout for each table. A sheet that is left out has no columns until the user assigns some. */
export function* detectLayouts(tables: readonly Table[]): Steps<Layout[]> {
  const sheets = yield* mapInSteps(tables, table => {
    const header = findHeader(table.rows);
    const headerRow = header?.row ?? inferHeaderRow(table.rows);
    return { table, header, layout: createLayout(table, headerRow?.rowNumber ?? null) };
  });
  const songSheets = selectSongSheets(sheets);
  return sheets.map(sheet =>
    songSheets.has(sheet)
      ? sheet.layout
      : { ...sheet.layout, columnIndexes: {}, noteColumnIndexes: [] },
  );
}
