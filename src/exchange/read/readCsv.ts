import { mapInSteps, type Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import type { Table, TableRow } from '../table';
import { decodeText } from './decodeText';
import { detectDelimiter } from './detectDelimiter';
import { FILLED_LINE_PATTERN, parseDelimitedText } from './parseDelimitedText';
import { enforceCellLimit, enforceRowLimit } from './sizeLimits';
import { type RecordBatch, splitRecords } from './splitRecords';

const SAMPLE_LENGTH = 16_384;
/** In characters. */
const BATCH_LENGTH = 32_000;
/** Excel's way to declare the delimiter. Excel does not show that line as a row. */
const DECLARATION_PATTERN = /^"?sep=([,;\t|])"?[,;\t]*\n/i;
/** PDF, RTF, JSON, XML and HTML. */
const DOCUMENT_PATTERN = /^\s*(?:%PDF-|\{\\rtf|(?:\[\s*)?\{\s*"|<(?:\?xml|!doctype|html|table))/i;
// eslint-disable-next-line no-control-regex -- control characters are what identifies binary data
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f]/g;
/** Random bytes are 10% control characters. A text file can have a stray one. */
const MAX_CONTROL_CHARACTER_RATIO = 0.03;

function isPlainText(sample: string): boolean {
  const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  const maxControlCount = Math.ceil(sample.length * MAX_CONTROL_CHARACTER_RATIO);
  return controlCount <= maxControlCount && !DOCUMENT_PATTERN.test(sample);
}

/** Counts filled rows and cells without parsing them. */
function* enforceSizeLimits(batches: readonly RecordBatch[], delimiter: string): Steps<void> {
  const quotedCellPattern = new RegExp(`(^|[\\n\\${delimiter}])((?:"[^"]*")+)`, 'g');
  const unquotedTexts: string[] = [];
  let rowCount = 0;
  for (const { text } of batches) {
    const unquotedText = text.replace(quotedCellPattern, (_, prefix: string, cell: string) =>
      cell === '""' ? prefix : `${prefix}text`,
    );
    unquotedTexts.push(unquotedText);
    rowCount += unquotedText.match(FILLED_LINE_PATTERN)?.length ?? 0;
    enforceRowLimit([rowCount]);
    yield;
  }
  yield* enforceCellLimit(unquotedTexts, new RegExp(`[^\\n\\${delimiter}]+`));
}

/** Refuses binary data and documents, which SheetJS would parse as rows. */
export function decodePlainText(bytes: Uint8Array): string {
  const text = decodeText(bytes);
  if (!isPlainText(text.slice(0, SAMPLE_LENGTH))) {
    throw new SpreadsheetError('unreadable');
  }
  return text;
}

/** SheetJS takes a quotation mark after a space, as in `Fen, "Low Tide"`, for text. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const boundary = `[\\n\\${delimiter}]`;
  const quotedCellPattern = new RegExp(`(^|${boundary}) *((?:"[^"]*")+)(?=${boundary}|$)`, 'g');
  return text.includes(`${delimiter} "`) ? text.replace(quotedCellPattern, '$1$2') : text;
}

function prepareText(csvText: string): { text: string; delimiter: string } {
  const fileText = csvText.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const text = fileText.replace(DECLARATION_PATTERN, '');
  const delimiter =
    DECLARATION_PATTERN.exec(fileText)?.[1] ?? detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  return { text: removeSpacesBeforeQuotes(text, delimiter), delimiter };
}

/** Returns the first rows, unchecked. */
export function readCsvSample(csvText: string): TableRow[] {
  const { text, delimiter } = prepareText(csvText.slice(0, SAMPLE_LENGTH));
  return parseDelimitedText(text, delimiter);
}

function parseBatch({ text, precedingRecordCount }: RecordBatch, delimiter: string): TableRow[] {
  const rows = parseDelimitedText(text, delimiter);
  for (const row of rows) {
    row.rowNumber += precedingRecordCount;
  }
  return rows;
}

/** The result does not depend on `batchLength`. */
export function* readCsvText(csvText: string, batchLength = BATCH_LENGTH): Steps<Table> {
  const { text, delimiter } = prepareText(csvText);
  yield;
  const batches = yield* splitRecords(text, delimiter, batchLength);
  yield* enforceSizeLimits(batches, delimiter);
  const rowLists = yield* mapInSteps(batches, batch => parseBatch(batch, delimiter), 1);
  return { sheetName: null, isHidden: false, rows: rowLists.flat() };
}
