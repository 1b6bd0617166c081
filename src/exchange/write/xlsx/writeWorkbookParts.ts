// One SheetJS call for a whole library would block for seconds. SheetJS therefore writes a workbook
// for each batch of rows. They differ only in their rows and shared strings, which are joined here.
import { utils } from 'xlsx';

import type { Steps } from '../../../model/steps';
import type { ExportField } from '../../fields';
import { splitElement } from '../../splitElement';
import type { ExportRow } from '../exportRows';
import { type WorkbookParts, writeRowBatch } from './writeRowBatch';

const ROWS_PER_BATCH = 250;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const STRINGS_PATH = 'xl/sharedStrings.xml';

const STRING_PATTERN = /<si><t[^>]*>[^<]*<\/t><\/si>/g;
const STRING_REFERENCE_PATTERN = / t="s"><v>(\d+)/g;
/** The sheet's dimension, and the range in which Excel does not flag a number stored as text. */
const RANGE_ATTRIBUTE_PATTERN = / (ref|sqref)="[^"]*"/;
const STRING_COUNTS_PATTERN = / count="\d+" uniqueCount="\d+"/;

interface StringTable {
  /** By <si> element, in index order. */
  indexes: Map<string, number>;
  referenceCount: number;
}

/** Adds the strings of `batch` to `table`, and returns its rows with their indexes in `table`. */
function extractRows(batch: WorkbookParts, table: StringTable): string {
  const tableIndexes = (batch.get(STRINGS_PATH)?.match(STRING_PATTERN) ?? []).map(element => {
    const index = table.indexes.get(element) ?? table.indexes.size;
    table.indexes.set(element, index);
    return index;
  });
  const { content } = splitElement(batch.get(SHEET_PATH)!, 'sheetData')!;
  return content.replace(STRING_REFERENCE_PATTERN, (_, batchIndex: string) => {
    table.referenceCount += 1;
    return ` t="s"><v>${tableIndexes[Number(batchIndex)]}`;
  });
}

function replaceRows(sheetXml: string, rowsXml: string, range: string): string {
  const { before, after } = splitElement(sheetXml, 'sheetData')!;
  const setRange = (xml: string): string => xml.replace(RANGE_ATTRIBUTE_PATTERN, ` $1="${range}"`);
  return setRange(before) + rowsXml + setRange(after);
}

function replaceStrings(stringsXml: string, { indexes, referenceCount }: StringTable): string {
  const { before, after } = splitElement(stringsXml, 'sst')!;
  const counts = ` count="${referenceCount}" uniqueCount="${indexes.size}"`;
  return before.replace(STRING_COUNTS_PATTERN, counts) + [...indexes.keys()].join('') + after;
}

/** Returns the same parts as `writeRowBatch` would for all of `rows`, whose first row is the header. */
export function* writeWorkbookParts(
  rows: readonly ExportRow[],
  fields: readonly ExportField[],
  rowsPerBatch = ROWS_PER_BATCH,
): Steps<WorkbookParts> {
  const writeBatch = (start: number): WorkbookParts =>
    writeRowBatch(rows.slice(start, start + rowsPerBatch), start, fields);
  const table: StringTable = { indexes: new Map(), referenceCount: 0 };
  const parts = writeBatch(0);
  const rowBatches = [extractRows(parts, table)];
  for (let start = rowsPerBatch; start < rows.length; start += rowsPerBatch) {
    yield start / rows.length;
    rowBatches.push(extractRows(writeBatch(start), table));
  }
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: fields.length - 1 });
  return parts
    .set(SHEET_PATH, replaceRows(parts.get(SHEET_PATH)!, rowBatches.join(''), range))
    .set(STRINGS_PATH, replaceStrings(parts.get(STRINGS_PATH)!, table));
}
