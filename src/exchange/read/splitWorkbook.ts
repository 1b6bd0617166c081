import type { Steps } from '../../model/steps';
import { splitElement } from '../splitElement';
import { STRING_END_PATTERN } from './sharedStrings';
import { enforceCellLimit, enforceRowLimit } from './sizeLimits';

/** A workbook's XML, in pieces that SheetJS parses in one short step each. */
export interface SplitWorkbook {
  /**
   * Every part by its path, but with no shared strings. A sheet has only the cell A1, with its
   * index in `rowBatchesBySheet`.
   */
  outlineParts: Map<string, string>;
  /** Runs of <row> elements. */
  rowBatchesBySheet: string[][];
  /** Runs of <si> elements. */
  stringBatches: string[];
}

// Elements may have a namespace prefix, as in <x:row>.
const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const VALUE_START_PATTERN = /<(?:\w+:)?[vt](?: [^<>]*)?>[^<]/;
const VALUE_END_PATTERN = /<\/(?:\w+:)?(?:v|is)>/;

/** Ends each batch with the first match of `endPattern` beyond `batchLength` characters. */
function splitIntoBatches(xml: string, endPattern: RegExp, batchLength: number): string[] {
  const pattern = new RegExp(endPattern, 'g');
  const batches: string[] = [];
  for (let start = 0; start < xml.length;) {
    pattern.lastIndex = start + batchLength;
    const end = pattern.test(xml) ? pattern.lastIndex : xml.length;
    batches.push(xml.slice(start, end));
    start = end;
  }
  return batches;
}

export function splitWorkbook(
  xmlByPath: ReadonlyMap<string, string>,
  batchLength: number,
): SplitWorkbook {
  const outlineParts = new Map(xmlByPath);
  const rowBatchesBySheet: string[][] = [];
  let stringBatches: string[] = [];
  for (const [path, xml] of xmlByPath) {
    const sheet = splitElement(xml, 'sheetData');
    const strings = sheet ? null : splitElement(xml, 'sst');
    if (sheet) {
      const indexRow = `<row r="1"><c r="A1"><v>${rowBatchesBySheet.length}</v></c></row>`;
      outlineParts.set(path, sheet.before + indexRow + sheet.after);
      rowBatchesBySheet.push(splitIntoBatches(sheet.content, ROW_END_PATTERN, batchLength));
    } else if (strings) {
      outlineParts.set(path, strings.before + strings.after);
      stringBatches = splitIntoBatches(strings.content, STRING_END_PATTERN, batchLength);
    }
  }
  return { outlineParts, rowBatchesBySheet, stringBatches };
}

/** Formatted blank rows have no value. */
function countFilledRows(rowBatch: string): number {
  return rowBatch.split(ROW_END_PATTERN).filter(row => VALUE_START_PATTERN.test(row)).length;
}

/** Counts filled rows and cells without parsing them. */
export function* enforceWorkbookLimits({
  outlineParts,
  rowBatchesBySheet,
}: SplitWorkbook): Steps<void> {
  const rowCounts: number[] = [];
  for (const batches of rowBatchesBySheet) {
    let rowCount = 0;
    for (const batch of batches) {
      rowCount += countFilledRows(batch);
      yield;
    }
    rowCounts.push(rowCount);
  }
  enforceRowLimit(rowCounts);
  yield* enforceCellLimit(
    [...rowBatchesBySheet.flat(), ...outlineParts.values()],
    VALUE_END_PATTERN,
  );
}
