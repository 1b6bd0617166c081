import { read } from 'xlsx';

import { listIndexes, type TableRow } from '../table';
import { readSheetRows } from './sheetRows';

/** Matches once in each line that has more than spaces and delimiters, up to the line's end. */
export const FILLED_LINE_PATTERN = /[^\s,;][^\n]*/g;

// SheetJS omits blank cells. A last cell with this marker shows how many cells a line has.
const LINE_END_MARKER = '\0';

function removeMarkers(markedRow: TableRow, lineSuffix: string): TableRow {
  const row: TableRow = { rowNumber: markedRow.rowNumber, cells: [] };
  for (const columnIndex of listIndexes(markedRow.cells)) {
    const markedText = markedRow.cells[columnIndex]!;
    // A quoted cell that spans lines has the suffix at each of its line ends.
    const text = markedText.replaceAll(lineSuffix, '');
    if (text === LINE_END_MARKER) {
      row.lineCellCount = columnIndex;
    } else if (text.trim() !== '') {
      row.cells[columnIndex] = text;
    }
  }
  return row;
}

/** Returns the filled rows of `text`, which has LF line ends and no NUL. */
export function parseDelimitedText(text: string, delimiter: string): TableRow[] {
  const lineSuffix = delimiter + LINE_END_MARKER;
  const markedText = text.replace(FILLED_LINE_PATTERN, `$&${lineSuffix}`);
  // Unlike the FS option, a "sep=" line also stops SheetJS from reading text that starts with
  // "<", "ID" or "TABL" as another format. `raw` keeps "007" and "3/4" as typed.
  const { Sheets, SheetNames } = read(`sep=${delimiter}\n${markedText}\n`, {
    type: 'string',
    raw: true,
    dense: true,
    cellText: false,
  });
  return readSheetRows(Sheets[SheetNames[0]!]!)
    .map(row => removeMarkers(row, lineSuffix))
    .filter(row => row.cells.length > 0);
}
