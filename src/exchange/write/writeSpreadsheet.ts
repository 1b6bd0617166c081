import { unzipSync, zipSync } from 'fflate';
import { type CellObject, utils, type WorkSheet, write } from 'xlsx';

import { formatLocalDate } from '../../model/localDate';
import type { SongFields } from '../../model/song';
import { COLUMN_FIELDS, type ColumnField, EXPORT_HEADERS } from '../fields';
import { MAX_FILE_BYTE_COUNT } from '../limits';
import { deduplicateNames } from '../names';

// This module evaluates SheetJS, so the app loads it with `import()`.

export interface ExportSet {
  name: string;
  songs: readonly SongFields[];
}

export interface WorkbookFile {
  name: string;
  bytes: Uint8Array;
}

const SHEET_NAME = 'Setlists';
const TEMPLATE_FILE_NAME = 'setlists-template.xlsx';
/** Excel's Text format, which keeps "=1+1" and "3/4" as text when the cell is edited. */
const TEXT_FORMAT = '@';

/** In characters. */
const COLUMN_WIDTHS: Record<ColumnField, number> = {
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
};

function createTextCell(text: string): CellObject {
  if (text === '') {
    return { t: 'z', z: TEXT_FORMAT };
  }
  // Readers decode "_x000D_" to a character, and SheetJS does not escape its underscore.
  return { t: 's', v: text.replace(/_(?=x[\da-f]{4})/gi, '_x005F_'), z: TEXT_FORMAT };
}

function createSongRow(setName: string, song: SongFields): CellObject[] {
  return COLUMN_FIELDS.map(field => {
    if (field === 'bpm') {
      return song.bpm === null ? { t: 'z' } : { t: 'n', v: song.bpm };
    }
    return createTextCell(field === 'setlist' ? setName : String(song[field] ?? ''));
  });
}

function writeWorkbook(songRows: readonly CellObject[][]): Uint8Array {
  const headerRow = COLUMN_FIELDS.map(field => createTextCell(EXPORT_HEADERS[field]));
  const sheet: WorkSheet = {
    '!data': [headerRow, ...songRows],
    '!ref': utils.encode_range({ r: 0, c: 0 }, { r: songRows.length, c: headerRow.length - 1 }),
    '!cols': COLUMN_FIELDS.map(field => ({ wch: COLUMN_WIDTHS[field] })),
  };
  const bytes: Uint8Array = write(utils.book_new(sheet, SHEET_NAME), {
    type: 'buffer',
    bookType: 'xlsx',
    // Without shared strings, SheetJS reads a literal "&amp;" back as "&".
    bookSST: true,
  });
  // Compression doubles the time, so only a file that would be too large to import gets it.
  // SheetJS's own `compression` writes a damaged file when non-Latin text does not compress.
  return bytes.length > MAX_FILE_BYTE_COUNT ? zipSync(unzipSync(bytes), { level: 1 }) : bytes;
}

/** `sets` is in library order, which decides the numbers of sets that share a name. */
export function writeSetlists(sets: readonly ExportSet[], now: Date): WorkbookFile {
  const filledSets = deduplicateNames(sets.filter(set => set.songs.length > 0));
  const songRows = filledSets.flatMap(set => set.songs.map(song => createSongRow(set.name, song)));
  return { name: `setlists-${formatLocalDate(now)}.xlsx`, bytes: writeWorkbook(songRows) };
}

export function writeTemplate(): WorkbookFile {
  return { name: TEMPLATE_FILE_NAME, bytes: writeWorkbook([]) };
}
