import { scaleSteps, type Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { findHeader } from '../parse/findHeader';
import type { Spreadsheet, Table } from '../table';
import { decodePlainText, readCsvText } from './readCsv';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipFile(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function* readTables(fileName: string, bytes: Uint8Array): Steps<Table[]> {
  if (isZipFile(bytes)) {
    return yield* readWorkbook(bytes);
  }
  const text = decodePlainText(bytes);
  yield 0.2;
  const table = yield* scaleSteps(readCsvText(text), 0.2, 1);
  // Text with a workbook's name is a renamed CSV file only if it has a header.
  if (/\.xlsx?$/i.test(fileName) && !findHeader(table.rows)) {
    throw new SpreadsheetError('unreadable');
  }
  return [table];
}

/** Reads an .xlsx or CSV file into cell text. Throws only SpreadsheetError. */
export function* readSpreadsheet(fileName: string, bytes: Uint8Array): Steps<Spreadsheet> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  try {
    return { fileName, tables: yield* readTables(fileName, bytes) };
  } catch (error) {
    throw error instanceof SpreadsheetError
      ? error
      : new SpreadsheetError('unreadable', { cause: error });
  }
}
