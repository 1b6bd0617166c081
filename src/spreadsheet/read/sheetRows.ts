import type { CellObject, Range, WorkSheet } from 'xlsx';

import { listIndexes, type TableRow } from '../table';

function getCellText(cell: CellObject): string {
  // `w` is the text that the spreadsheet shows for a number, a date or an error.
  return String((cell.t === 's' ? cell.v : (cell.w ?? cell.v)) ?? '');
}

function readRow(sheetCells: readonly CellObject[], rowIndex: number): TableRow {
  const row: TableRow = { rowNumber: rowIndex + 1, cells: [] };
  for (const columnIndex of listIndexes(sheetCells)) {
    const cell = sheetCells[columnIndex]!;
    const text = getCellText(cell);
    if (text.trim() !== '') {
      row.cells[columnIndex] = text;
      if (cell.t === 'e') {
        (row.errorColumnIndexes ??= []).push(columnIndex);
      }
    }
  }
  return row;
}

/** A cell merged over several rows applies to each, but the file stores it only in the first. */
function fillMergedCells(rowsByIndex: readonly TableRow[], { s: start, e: end }: Range): void {
  const text = rowsByIndex[start.r]?.cells[start.c];
  if (text !== undefined) {
    rowsByIndex.slice(start.r + 1, end.r + 1).forEach(row => {
      row.cells[start.c] = text;
    });
  }
}

/** Returns the filled rows of a sheet that SheetJS read with the `dense` option. */
export function readSheetRows(sheet: WorkSheet): TableRow[] {
  const sheetRows: CellObject[][] = sheet['!data'] ?? [];
  const rowsByIndex: TableRow[] = [];
  for (const rowIndex of listIndexes(sheetRows)) {
    const row = readRow(sheetRows[rowIndex]!, rowIndex);
    if (row.cells.length > 0) {
      rowsByIndex[rowIndex] = row;
    }
  }
  sheet['!merges']?.forEach(range => fillMergedCells(rowsByIndex, range));
  return Object.values(rowsByIndex);
}
