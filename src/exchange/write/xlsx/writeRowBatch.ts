import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';
import { type CellObject, utils, type WorkSheet, write } from 'xlsx';

import type { ExportField } from '../../fields';
import type { ExportRow } from '../exportRows';

/** The XML of a workbook by path, with one character per byte. */
export type WorkbookParts = Map<string, string>;

const SHEET_NAME = 'Setlists';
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

function createCell(value: ExportRow[ExportField], field: ExportField): CellObject {
  if (typeof value === 'number') {
    return { t: 'n', v: value };
  }
  if (!value) {
    return field === 'bpm' ? { t: 'z' } : { t: 'z', z: TEXT_FORMAT };
  }
  // Readers decode "_x000D_" to a character, and SheetJS does not escape its underscore.
  return { t: 's', v: value.replace(/_(?=x[\da-f]{4})/gi, '_x005F_'), z: TEXT_FORMAT };
}

/** Has SheetJS write a workbook that holds only `rows`, from the row index `start`. */
export function writeRowBatch(
  rows: readonly ExportRow[],
  start: number,
  fields: readonly ExportField[],
): WorkbookParts {
  const cells: CellObject[][] = [];
  rows.forEach((row, index) => {
    cells[start + index] = fields.map(field => createCell(row[field], field));
  });
  const sheet: WorkSheet = {
    '!data': cells,
    '!ref': utils.encode_range({ r: start, c: 0 }, { r: cells.length - 1, c: fields.length - 1 }),
    '!cols': fields.map(field => ({ wch: COLUMN_WIDTHS[field] })),
  };
  const archive: Uint8Array = write(utils.book_new(sheet, SHEET_NAME), {
    type: 'buffer',
    bookType: 'xlsx',
    // Without shared strings, SheetJS reads a literal "&amp;" back as "&".
    bookSST: true,
  });
  return new Map(
    Object.entries(unzipSync(archive)).map(([path, bytes]) => [path, isomorphicDecode(bytes)]),
  );
}
