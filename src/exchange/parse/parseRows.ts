import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { mapInSteps, type Steps } from '../../model/steps';
import { isWithinLength, normalizeText } from '../../model/text';
import { listIndexes, type TableRow } from '../table';
import { createCellReader } from './cells/cellReader';
import { expandSectionName } from './cells/sectionCell';
import { getShortText } from './cells/textCell';
import { createHeading, createRowClassifier, type RowKind } from './classifyRow';
import type { Layout } from './layout';
import { createHeadingGuesser } from './loneRows';
import { createSongParser, type ParsedSong } from './parseSong';
import type { ProblemDetail, ProblemReporter } from './problems';
import { createRepeatedHeaderTest, hasTooManyCells, listRowWarnings } from './rowChecks';
import type { SectionMarker } from './sectionHeadings';

export interface TableItem {
  /** Not truncated yet. Empty when no set cell is filled at or above the row. */
  setName: string;
  content: ParsedSong | SectionMarker;
}

export interface ParsedRows {
  items: TableItem[];
  /** The first text of each totals or break row, neither of which shows in the imported set. */
  omittedLabels: string[];
}

/** Reads the rows below the header of a table whose `layout` has a title column. */
export function* parseRows(
  bodyRows: readonly TableRow[],
  headerRow: TableRow | undefined,
  layout: Layout,
  reportProblem: ProblemReporter,
): Steps<ParsedRows> {
  const isRepeatedHeader = createRepeatedHeaderTest(headerRow, layout);
  const rows = bodyRows.filter(row => !isRepeatedHeader(row));
  const reader = createCellReader(rows, headerRow, layout);
  const parseSong = createSongParser(headerRow, layout, reader);
  const classifyRow = createRowClassifier(headerRow, layout);
  const guessHeading = createHeadingGuesser(rows, layout);
  const { setlist: setIndex = -1, title: titleIndex = 0, section, date } = layout.columnIndexes;
  const items: TableItem[] = [];
  const omittedLabels: string[] = [];
  // A heading with no set cell belongs to the set of the song below it.
  let pendingHeadings: TableItem[] = [];
  let setName = '';

  function updateSetName({ cells, rowNumber }: TableRow): void {
    const text = getShortText(cells[setIndex]);
    const name = text === setName ? '' : normalizeText(text);
    if (name !== '' && name !== setName) {
      setName = name;
      if (!isWithinLength(name, SETLIST_NAME_MAX_LENGTH)) {
        const maxLength = SETLIST_NAME_MAX_LENGTH;
        reportProblem(rowNumber, { code: 'truncated', field: 'setlist', maxLength });
      }
    }
  }

  function getRowKind(row: TableRow, rowIndex: number): RowKind {
    const rowKind = classifyRow(row);
    const code = rowKind.kind === 'song' && guessHeading(rowIndex);
    if (!code) {
      return rowKind;
    }
    const text = getShortText(row.cells[titleIndex]);
    reportProblem(row.rowNumber, { code, text });
    return code === 'assumedHeading' ? createHeading(text) : rowKind;
  }

  function readSongRow(row: TableRow, nextRow: TableRow | undefined): void {
    const warnings: ProblemDetail[] = [];
    const text = reader.parseText(reader.readCell(row, 'section', warnings), 'section', warnings);
    const sectionName = layout.isExport ? text : text && expandSectionName(text);
    const song = parseSong(row, sectionName, warnings);
    if (song) {
      pendingHeadings.forEach(item => Object.assign(item, { setName }));
      pendingHeadings = [];
      items.push({ setName, content: song });
      warnings.push(...listRowWarnings(row, headerRow, song.fields.title));
      warnings.forEach(warning => reportProblem(row.rowNumber, warning));
      return;
    }
    const isHeading = listIndexes(row.cells).every(index =>
      [setIndex, section, date].includes(index),
    );
    if (isHeading && sectionName !== '') {
      items.push({ setName, content: { kind: 'heading', name: sectionName } });
    } else if (!isHeading || !nextRow || nextRow.cells[setIndex] !== undefined) {
      reportProblem(row.rowNumber, { code: 'missingTitle' });
    }
  }

  yield* mapInSteps(rows, (row, index) => {
    if (hasTooManyCells(row, headerRow, layout)) {
      // A skipped row still starts its set, unless other text may have shifted into the set cell.
      if (setIndex < titleIndex) {
        updateSetName(row);
      }
      reportProblem(row.rowNumber, { code: 'tooManyCells' });
      return;
    }
    const rowKind = getRowKind(row, index);
    if (rowKind.kind === 'totals' || rowKind.kind === 'break') {
      omittedLabels.push(getShortText(row.cells[titleIndex] ?? Object.values(row.cells)[0]));
    }
    if (rowKind.kind === 'song') {
      updateSetName(row);
      readSongRow(row, rows[index + 1]);
    } else if (rowKind.kind === 'heading' || rowKind.kind === 'break') {
      updateSetName(row);
      items.push({ setName, content: rowKind });
      if (row.cells[setIndex] === undefined) {
        pendingHeadings.push(items.at(-1)!);
      }
    }
  });
  return { items, omittedLabels };
}
