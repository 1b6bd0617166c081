import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { isWithinLength, normalizeText } from '../../model/text';
import { listIndexes, type Table, type TableRow } from '../table';
import { type Layout, splitRows } from './layout';
import { type ParsedSong, parseSong } from './parseSong';
import type { ProblemDetail, ProblemReporter } from './problems';
import {
  createRepeatedHeaderTest,
  hasTooManyCells,
  isNumberedSetHeading,
  listRowWarnings,
} from './rowChecks';

export interface TableSong {
  /** Not truncated yet. Empty when no set cell is filled at or above the song's row. */
  setName: string;
  song: ParsedSong;
}

function readSetCell(row: TableRow, { columnIndexes }: Layout): string {
  const columnIndex = columnIndexes.setlist;
  return columnIndex === undefined ? '' : normalizeText(row.cells[columnIndex] ?? '');
}

/** True when `row` holds only a set name, which `nextRow` continues. */
function isSetHeading(row: TableRow, nextRow: TableRow | undefined, layout: Layout): boolean {
  return (
    listIndexes(row.cells).length === 1 &&
    readSetCell(row, layout) !== '' &&
    nextRow !== undefined &&
    readSetCell(nextRow, layout) === ''
  );
}

/** Reads the songs of a table whose `layout` has a title column. */
export function parseTable(
  table: Table,
  layout: Layout,
  reportRowProblem: (rowNumber: number, detail: ProblemDetail) => void,
): TableSong[] {
  const { headerRow, bodyRows } = splitRows(table, layout);
  const isRepeatedHeader = createRepeatedHeaderTest(headerRow, layout);
  const rows = bodyRows.filter(row => !isRepeatedHeader(row));
  const { setlist: setIndex = 0, title: titleIndex = 0 } = layout.columnIndexes;
  const songs: TableSong[] = [];
  let setName = '';

  rows.forEach((row, index) => {
    const reportProblem: ProblemReporter = detail => reportRowProblem(row.rowNumber, detail);
    const isShifted = hasTooManyCells(row, headerRow);
    // A skipped row still starts its set, unless other text may have shifted into the set cell.
    if (!isShifted || setIndex < titleIndex) {
      setName = readSetCell(row, layout) || setName;
    }
    if (isShifted) {
      reportProblem({ code: 'tooManyCells' });
      return;
    }
    if (isSetHeading(row, rows[index + 1], layout)) {
      return;
    }
    if (row.cells[titleIndex] !== undefined && isNumberedSetHeading(row)) {
      reportProblem({ code: 'numberedSetHeading' });
      return;
    }
    const song = parseSong(row, layout, reportProblem);
    if (!song) {
      return;
    }
    listRowWarnings(row, headerRow, song.fields.title).forEach(reportProblem);
    if (setName !== songs.at(-1)?.setName && !isWithinLength(setName, SETLIST_NAME_MAX_LENGTH)) {
      reportProblem({ code: 'truncated', field: 'setlist', maxLength: SETLIST_NAME_MAX_LENGTH });
    }
    songs.push({ setName, song });
  });
  return songs;
}
