import { SpreadsheetError } from '../errors';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { removeExtension } from '../names';
import { findHeader } from '../parse/findHeader';
import type { Spreadsheet } from '../table';
import { decodePlainText, readCsvSample } from './readCsv';
import { isZipFile, readSpreadsheet } from './readSpreadsheet';

export type ImportFile =
  { kind: 'spreadsheet'; spreadsheet: Spreadsheet } | { kind: 'list'; text: string; name: string };

const LIST_ITEM_PATTERN = /^\s*(?:\d+[.)]|[-*•])\s/;

/** A single column counts only below a plain header, and not as "Songs:" above a numbered list. */
function isDelimitedTable(text: string): boolean {
  const rows = readCsvSample(text);
  const header = findHeader(rows);
  if (!header?.matches.some(match => match.field === 'title')) {
    return false;
  }
  const isPlainHeader = header.row === rows[0] && /^[\p{L} ]+$/u.test(header.row.cells[0] ?? '');
  return (
    header.row.cells.length > 1 ||
    (isPlainHeader && !rows.some(row => LIST_ITEM_PATTERN.test(row.cells[0] ?? '')))
  );
}

/**
 * Reads a spreadsheet, or the text of a .txt or .md file.
 * This module evaluates SheetJS, so the app loads it with `import()`.
 */
export function readImportFile(fileName: string, bytes: Uint8Array): ImportFile {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  if (/\.(?:te?xt|md|markdown)$/i.test(fileName) && !isZipFile(bytes)) {
    const text = decodePlainText(bytes);
    if (!isDelimitedTable(text)) {
      return { kind: 'list', text, name: removeExtension(fileName) };
    }
  }
  return { kind: 'spreadsheet', spreadsheet: readSpreadsheet(fileName, bytes) };
}
