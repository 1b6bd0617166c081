import { type CellObject, type Range, SSF, utils, type WorkSheet } from 'xlsx';

import { listIndexes, type TableRow } from '../table';

/** Replaces Excel's short date format, which depends on the locale of whoever opens the file. */
const SHORT_DATE_FORMAT = 'yyyy-mm-dd';
/** For errors such as #SPILL!, which SheetJS has no text for. */
const UNKNOWN_ERROR_TEXT = '#ERROR';
/** A date or time is a number of days. A smaller one is a duration, not a day in January 1900. */
const MAX_DURATION_DAY_COUNT = 10;

/** Returns the text that the spreadsheet shows. */
function getCellText(cell: CellObject, date1904: boolean): string {
  if (cell.t === 's') {
    return String(cell.v ?? '');
  }
  if (cell.t !== 'n') {
    return utils.format_cell(cell) ?? UNKNOWN_ERROR_TEXT;
  }
  try {
    return SSF.format(cell.z ?? 'General', cell.v, { date1904, dateNF: SHORT_DATE_FORMAT });
  } catch {
    // SSF throws on some valid formats, such as the German date format "dd.mm.yyyy".
    return SSF.format(SSF.is_date(cell.z) ? SHORT_DATE_FORMAT : 'General', cell.v, { date1904 });
  }
}

function formatDateTime(dayCount: number, format: string, date1904: boolean): string {
  if (dayCount >= MAX_DURATION_DAY_COUNT) {
    return SSF.format(SHORT_DATE_FORMAT, dayCount, { date1904 });
  }
  const text = SSF.format('[h]:mm:ss', dayCount);
  return /s/i.test(format) ? text : text.replace(/:00$/, '');
}

function readRow(sheetCells: readonly CellObject[], rowIndex: number, date1904: boolean): TableRow {
  const row: TableRow = { rowNumber: rowIndex + 1, cells: [] };
  for (const columnIndex of listIndexes(sheetCells)) {
    const cell = sheetCells[columnIndex]!;
    const text = getCellText(cell, date1904);
    if (/\S/.test(text)) {
      row.cells[columnIndex] = text;
      if (cell.t === 'e') {
        (row.errorColumnIndexes ??= []).push(columnIndex);
      } else if (cell.t === 'n' && cell.z && cell.z !== 'General' && SSF.is_date(cell.z)) {
        row.dateTimeCells ??= [];
        row.dateTimeCells[columnIndex] = formatDateTime(Number(cell.v), String(cell.z), date1904);
      }
    }
  }
  return row;
}

function fillMergedRange(rowsByIndex: readonly TableRow[], { s: start, e: end }: Range): void {
  const text = rowsByIndex[start.r]?.cells[start.c];
  if (text !== undefined) {
    if (end.c > start.c) {
      rowsByIndex[start.r]!.mergeEndIndex = end.c;
    }
    rowsByIndex.slice(start.r + 1, end.r + 1).forEach(row => {
      row.cells[start.c] = text;
    });
  }
}

/**
 * Returns the filled rows of a sheet that SheetJS read with the `dense` option. `date1904` is true
 * for a workbook that counts dates from 1904.
 */
export function readSheetRows(sheet: WorkSheet, date1904 = false): TableRow[] {
  const sheetRows: CellObject[][] = sheet['!data'] ?? [];
  return listIndexes(sheetRows)
    .map(rowIndex => readRow(sheetRows[rowIndex]!, rowIndex, date1904))
    .filter(row => row.cells.length > 0);
}

/**
 * A cell merged over several rows applies to each, but the file stores it only in the first.
 * Returns the rows in the order of their numbers.
 */
export function fillMergedCells(rows: readonly TableRow[], merges: readonly Range[]): TableRow[] {
  const rowsByIndex: TableRow[] = [];
  for (const row of rows) {
    rowsByIndex[row.rowNumber - 1] = row;
  }
  merges.forEach(range => fillMergedRange(rowsByIndex, range));
  return Object.values(rowsByIndex);
}
