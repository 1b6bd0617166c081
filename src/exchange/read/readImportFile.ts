import type { Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { removeExtension } from '../names';
import { findHeader } from '../parse/findHeader';
import { isListItem } from '../parse/text/listMarker';
import type { Spreadsheet } from '../table';
import { decodePlainText, readCsvSample } from './readCsv';
import { isZipFile, readSpreadsheet } from './readSpreadsheet';

export type ImportFile =
  { kind: 'spreadsheet'; spreadsheet: Spreadsheet } | { kind: 'list'; text: string; name: string };

/** A single column counts only below a plain header, and not as "Songs:" above a numbered list. */
function isDelimitedTable(text: string): boolean {
  const rows = readCsvSample(text);
  const header = findHeader(rows);
  if (!header?.matches.some(match => match.field === 'title')) {
    return false;
  }
  if (header.row.cells.length > 1) {
    // A sentence such as "New songs, keys, notes to follow" has no rows of the same width below it.
    const tableRows = rows.slice(rows.indexOf(header.row));
    return (
      tableRows.filter(row => row.lineCellCount === header.row.lineCellCount).length >
      tableRows.length / 2
    );
  }
  const isPlainHeader = header.row === rows[0] && /^[\p{L} ]+$/u.test(header.row.cells[0] ?? '');
  return isPlainHeader && !rows.some(row => isListItem(row.cells[0] ?? ''));
}

/**
 * Reads a spreadsheet, or the text of a .txt or .md file.
 * This module evaluates SheetJS, so the app loads it with `import()`.
 */
export function* readImportFile(fileName: string, bytes: Uint8Array): Steps<ImportFile> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  if (/\.(?:te?xt|md|markdown)$/i.test(fileName) && !isZipFile(bytes)) {
    const text = decodePlainText(bytes);
    if (!isDelimitedTable(text)) {
      return { kind: 'list', text, name: removeExtension(fileName) };
    }
  }
  return { kind: 'spreadsheet', spreadsheet: yield* readSpreadsheet(fileName, bytes) };
}
