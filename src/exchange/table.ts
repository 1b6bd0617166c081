export interface TableRow {
  /** One-based, as a spreadsheet application shows it. */
  rowNumber: number;
  /** Cell text by column index. Sparse: a blank cell is a hole, and the last element is filled. */
  cells: (string | undefined)[];
  /** CSV only: the number of cells on the line, including blank ones. */
  lineCellCount?: number;
  /** Workbooks only: the columns whose cell is a formula error such as #N/A. */
  errorColumnIndexes?: number[];
}

export interface Table {
  /** Null for a CSV file. */
  sheetName: string | null;
  isHidden: boolean;
  /** Only the rows that have a filled cell. */
  rows: TableRow[];
}

export interface Spreadsheet {
  fileName: string;
  tables: Table[];
}

/** Takes time in proportion to the number of elements, however long `sparseArray` is. */
export function listIndexes(sparseArray: readonly unknown[]): number[] {
  return Object.keys(sparseArray).map(Number);
}
