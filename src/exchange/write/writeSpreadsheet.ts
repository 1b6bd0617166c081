import { unzipSync, zipSync } from 'fflate';
import { type CellObject, utils, type WorkSheet, write } from 'xlsx';

import { getLocalDate } from '../../model/localDate';
import { runSteps } from '../../model/runSteps';
import type { Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import { BASE_FIELDS, EXPORT_HEADERS, type ExportField, OPTIONAL_FIELDS } from '../fields';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT, MAX_UNPACKED_BYTE_COUNT } from '../limits';
import { type ExportRow, type ExportSet, listExportRows } from './exportRows';

// This module evaluates SheetJS, so the app loads it with `import()`.

export interface WorkbookFile {
  name: string;
  bytes: Uint8Array;
}

const SHEET_NAME = 'Setlists';
const TEMPLATE_FILE_NAME = 'setlists-template.xlsx';
/** Excel's Text format, which keeps "=1+1" and "3/4" as text when the cell is edited. */
const TEXT_FORMAT = '@';

/** In characters. */
const COLUMN_WIDTHS: Record<ExportField, number> = {
  setlist: 22,
  title: 34,
  artist: 26,
  startChord: 12,
  key: 10,
  bpm: 7,
  hint: 36,
  notes: 60,
  lengthSeconds: 9,
  meter: 9,
  section: 14,
  date: 12,
};

function createCell(value: ExportRow[ExportField], field?: ExportField): CellObject {
  if (typeof value === 'number') {
    return { t: 'n', v: value };
  }
  if (!value) {
    return field === 'bpm' ? { t: 'z' } : { t: 'z', z: TEXT_FORMAT };
  }
  // Readers decode "_x000D_" to a character, and SheetJS does not escape its underscore.
  return { t: 's', v: value.replace(/_(?=x[\da-f]{4})/gi, '_x005F_'), z: TEXT_FORMAT };
}

/** SheetJS writes the whole workbook in one call, which is the longest step. */
function* writeWorkbook(rows: readonly ExportRow[]): Steps<Uint8Array> {
  if (rows.length > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
  const fields = [...BASE_FIELDS, ...OPTIONAL_FIELDS.filter(field => rows.some(row => row[field]))];
  const sheet: WorkSheet = {
    '!data': [
      fields.map(field => createCell(EXPORT_HEADERS[field])),
      ...rows.map(row => fields.map(field => createCell(row[field], field))),
    ],
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: fields.length - 1 }),
    '!cols': fields.map(field => ({ wch: COLUMN_WIDTHS[field] })),
  };
  yield 0.2;
  const uncompressedBytes: Uint8Array = write(utils.book_new(sheet, SHEET_NAME), {
    type: 'buffer',
    bookType: 'xlsx',
    // Without shared strings, SheetJS reads a literal "&amp;" back as "&".
    bookSST: true,
  });
  if (uncompressedBytes.length > MAX_UNPACKED_BYTE_COUNT) {
    throw new SpreadsheetError('unpackedTooLarge');
  }
  yield 0.7;
  // SheetJS's own `compression` writes a damaged file when non-Latin text does not compress.
  const bytes = zipSync(unzipSync(uncompressedBytes), { level: 1 });
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  return bytes;
}

/** Throws SpreadsheetError for a file that would exceed a limit of the import. */
export function* writeSetlists(sets: readonly ExportSet[], now: Date): Steps<WorkbookFile> {
  const name = `setlists-${getLocalDate(now)}.xlsx`;
  return { name, bytes: yield* writeWorkbook(listExportRows(sets)) };
}

export function writeTemplate(): WorkbookFile {
  return { name: TEMPLATE_FILE_NAME, bytes: runSteps(writeWorkbook([])) };
}
