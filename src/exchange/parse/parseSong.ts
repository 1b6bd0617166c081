import type { LocalDate } from '../../model/localDate';
import { SONG_FIELDS, type SongField, type SongFields } from '../../model/song';
import { normalizeText } from '../../model/text';
import { EXPORT_HEADERS } from '../fields';
import type { TableRow } from '../table';
import type { CellReader } from './cells/cellReader';
import { combineKey } from './cells/keyCell';
import { getShortText } from './cells/textCell';
import type { Layout } from './layout';
import { createNoteLineReader, formatNoteLine, type NoteLine } from './noteLines';
import type { ProblemDetail } from './problems';

export interface ParsedSong {
  rowNumber: number;
  fields: SongFields;
  /** Fields with no column or an invalid cell. An update never overwrites them. */
  missingFields: readonly SongField[];
  /** The lines that other columns add. `fields.notes` ends with them. */
  noteLines: NoteLine[];
  /** The row's own Section and Date cells. */
  sectionName: string;
  date: LocalDate | null;
}

/** Returns a parser that appends to `warnings`, and gives null for a row with no title. */
export function createSongParser(
  headerRow: TableRow | undefined,
  layout: Layout,
  { readCell, parseText, readValue }: CellReader,
): (row: TableRow, sectionName: string, warnings: ProblemDetail[]) => ParsedSong | null {
  const { columnIndexes, isExport } = layout;
  const absentFields = SONG_FIELDS.filter(field => columnIndexes[field] === undefined);
  const readNoteLines = createNoteLineReader(headerRow, layout.noteColumnIndexes);
  const keyLabel = getShortText(headerRow?.cells[columnIndexes.key ?? -1]) || EXPORT_HEADERS.key;

  function readKey(row: TableRow, warnings: ProblemDetail[]): string {
    const text = getShortText(
      readCell(row, 'key', warnings) || readCell(row, 'originalKey', warnings),
    );
    const modeText = getShortText(readCell(row, 'keyMode', warnings));
    const key = isExport && modeText === '' ? text : combineKey(text, modeText);
    if (key === null) {
      warnings.push({ code: 'invalidCell', field: 'key', text });
    }
    return key ?? '';
  }

  return function parseSong(row, sectionName, warnings) {
    const titleCell = readCell(row, 'title', warnings);
    const title = parseText(titleCell, 'title', warnings);
    if (title === '') {
      return null;
    }
    function readText(field: 'artist' | 'startChord' | 'hint' | 'notes'): string {
      const text = readCell(row, field, warnings);
      // In "Title, Notes", the space after each comma is no indent.
      const isPadded = titleCell[0] === ' ' || headerRow?.cells[columnIndexes[field]!]?.[0] === ' ';
      return parseText(isPadded ? text.trimStart() : text, field, warnings);
    }

    const fullKey = readKey(row, warnings);
    const fields: SongFields = {
      title,
      artist: readText('artist'),
      startChord: readText('startChord'),
      key: parseText(fullKey, 'key', warnings),
      bpm: readValue(row, 'bpm', warnings),
      meter: readValue(row, 'meter', warnings) ?? '',
      lengthSeconds: readValue(row, 'lengthSeconds', warnings),
      hint: readText('hint'),
      notes: readText('notes'),
    };
    const date = readValue(row, 'date', warnings);

    const missingFields = [...absentFields];
    const noteLines = readNoteLines(row);
    for (const warning of warnings) {
      if (warning.code === 'invalidCell') {
        missingFields.push(...SONG_FIELDS.filter(field => field === warning.field));
      } else if (warning.code === 'truncated' && warning.field === 'key') {
        noteLines.unshift({ label: normalizeText(keyLabel), value: normalizeText(fullKey) });
      }
    }
    if (noteLines.length > 0) {
      if (fields.notes === '') {
        missingFields.push('notes');
      }
      const lines = [fields.notes, ...noteLines.map(formatNoteLine)].filter(Boolean);
      fields.notes = parseText(lines.join('\n'), 'notes', warnings);
    }
    return { rowNumber: row.rowNumber, fields, missingFields, noteLines, sectionName, date };
  };
}
