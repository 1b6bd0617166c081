export interface TableRow {
  /** One-based, as a spreadsheet application shows it. */
  rowNumber: number;
  /** Cell text by column index. Sparse: a blank cell is a hole, and the last element is filled. */
  cells: (string | undefined)[];
  /** CSV only: the number of cells on the line, including blank ones. */
  lineCellCount?: number;
  /** Workbooks only: the columns whose cell is a formula error such as #N/A. */
  errorColumnIndexes?: number[];
  /**
   * Workbooks only: date and time cells as "2027-03-04", "3:40" or "0:03:40", by column index. The
   * displayed text can omit a part of the value, or leave the order of day and month open.
   */
  dateTimeCells?: (string | undefined)[];
  /** Workbooks only: the last column of a cell that is merged over several columns. */
  mergeEndIndex?: number;
  isHidden?: boolean;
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
