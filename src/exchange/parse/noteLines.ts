import { SONG_TEXT_MAX_LENGTHS } from '../../model/song';
import { isWithinLength, normalizeText } from '../../model/text';
import type { TableRow } from '../table';
import { createTextParser, getShortText, isPlaceholder } from './cells/textCell';

/** A cell that goes into the notes. `label` is empty for a column with no header. */
export interface NoteLine {
  label: string;
  value: string;
}

export function formatNoteLine({ label, value }: NoteLine): string {
  return label ? `${label}: ${value}` : value;
}

export function createNoteLineReader(
  headerRow: TableRow | undefined,
  columnIndexes: readonly number[],
): (row: TableRow) => NoteLine[] {
  const parseValue = createTextParser(SONG_TEXT_MAX_LENGTHS.notes);
  const labels = columnIndexes.map(columnIndex =>
    normalizeText(getShortText(headerRow?.cells[columnIndex]).replace(/:$/, '')).replace(
      /\s+/g,
      ' ',
    ),
  );
  return row =>
    columnIndexes
      .map((columnIndex, index) => ({
        label: labels[index]!,
        value: parseValue(row.cells[columnIndex] ?? '').text,
      }))
      .filter(({ value }) => !isPlaceholder(value));
}

/** Replaces the lines of `notes` that have the same labels, and appends the others that fit. */
export function mergeNoteLines(notes: string, noteLines: readonly NoteLine[]): string {
  return noteLines.reduce((text, noteLine) => {
    const newLine = formatNoteLine(noteLine);
    if (`\n${text}\n`.includes(`\n${newLine}\n`)) {
      return text;
    }
    const lines = text === '' ? [] : text.split('\n');
    const index = lines.findIndex(line => line.startsWith(`${noteLine.label}: `));
    lines[index < 0 ? lines.length : index] = newLine;
    const mergedText = lines.join('\n');
    return isWithinLength(mergedText, SONG_TEXT_MAX_LENGTHS.notes) ? mergedText : text;
  }, notes);
}
