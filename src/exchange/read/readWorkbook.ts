// One SheetJS call for a whole workbook would block for seconds. SheetJS therefore reads an outline
// of the workbook, and then its shared strings and its rows in batches.
import type { WorkSheet } from 'xlsx';

import { mapInPhases, mapInSteps, scaleSteps, type Steps } from '../../model/steps';
import type { Table, TableRow } from '../table';
import { createRowParser, parseWorkbookXml } from './parseWorkbookXml';
import { numberRows } from './rowNumbers';
import { parseRowBatch, parseStringBatch } from './sharedStrings';
import { fillMergedCells, readSheetRows } from './sheetRows';
import { enforceWorkbookLimits, type SplitWorkbook, splitWorkbook } from './splitWorkbook';
import { unzipWorkbook } from './unzipWorkbook';

/** In characters of XML: about 2,000 cells. */
const BATCH_LENGTH = 64_000;

function getRowBatches(outlineSheet: WorkSheet, { rowBatchesBySheet }: SplitWorkbook): string[] {
  // The cells of a chart sheet are a copy of the values that it plots.
  const index = outlineSheet['!type'] === 'chart' ? undefined : outlineSheet['!data']?.[0]?.[0]?.v;
  return rowBatchesBySheet[Number(index)] ?? [];
}

function* parseSheets(workbook: SplitWorkbook): Steps<Table[]> {
  const outline = parseWorkbookXml(workbook.outlineParts);
  yield;
  const date1904 = Boolean(outline.Workbook?.WBProps?.date1904);
  const parseRows = createRowParser(workbook.outlineParts, date1904);
  const stringSteps = mapInSteps(
    workbook.stringBatches,
    batch => parseStringBatch(batch, parseRows),
    1,
  );
  const strings = (yield* scaleSteps(stringSteps, 0, 0.25)).flat();

  function* readRows(rowBatches: readonly string[]): Steps<TableRow[]> {
    const rows: TableRow[] = [];
    let previousRowNumber = 0;
    for (const [index, batch] of rowBatches.entries()) {
      const { xml, lastRowNumber, hiddenRowNumbers } = numberRows(batch, previousRowNumber);
      previousRowNumber = lastRowNumber;
      for (const row of readSheetRows(parseRowBatch(xml, strings, parseRows), date1904)) {
        rows.push(hiddenRowNumbers.has(row.rowNumber) ? { ...row, isHidden: true } : row);
      }
      yield (index + 1) / rowBatches.length;
    }
    return rows;
  }

  function* readTable(sheetName: string, index: number): Steps<Table> {
    const sheet = outline.Sheets[sheetName];
    // SheetJS omits a sheet that it fails to parse.
    if (!sheet) {
      throw new Error(`Sheet ${sheetName} could not be parsed`);
    }
    const rows = yield* readRows(getRowBatches(sheet, workbook));
    const isHidden = Boolean(outline.Workbook?.Sheets?.[index]?.Hidden);
    return { sheetName, isHidden, rows: fillMergedCells(rows, sheet['!merges'] ?? []) };
  }

  return yield* scaleSteps(mapInPhases(outline.SheetNames, readTable), 0.25, 1);
}

/** The result does not depend on `batchLength`. */
export function* readWorkbook(bytes: Uint8Array, batchLength = BATCH_LENGTH): Steps<Table[]> {
  const workbook = splitWorkbook(yield* scaleSteps(unzipWorkbook(bytes), 0, 0.2), batchLength);
  yield* enforceWorkbookLimits(workbook);
  return yield* scaleSteps(parseSheets(workbook), 0.2, 1);
}
