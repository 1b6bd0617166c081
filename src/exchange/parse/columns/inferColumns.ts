import { parseMeter } from '../../../model/meter';
import { parseKey } from '../../../model/musicalKey';
import { MAX_BPM } from '../../../model/song';
import type { ColumnField } from '../../fields';
import { listIndexes, type TableRow } from '../../table';
import { listPossibleDates } from '../cells/dateCell';
import { isDuration } from '../cells/lengthCell';
import { parseSectionMarker } from '../sectionHeadings';
import { holdsTickMarks, isMajority, isOrdinal, isTickMark, sampleColumns } from './columnValues';

export type ColumnIndexes = Partial<Record<ColumnField, number>>;

/** Smaller numbers are more often positions or ratings. */
const MIN_LIKELY_BPM = 50;
const MAX_NAME_LENGTH = 60;
const SAMPLE_ROW_COUNT = 30;

function isLikelyBpm(text: string): boolean {
  const bpm = parseInt(text, 10);
  return /^[\d.,]+\s*(?:bpm)?$/i.test(text) && bpm >= MIN_LIKELY_BPM && bpm <= MAX_BPM;
}

const VALUE_TESTS: [ColumnField, (text: string) => unknown][] = [
  ['key', parseKey],
  ['bpm', isLikelyBpm],
  ['lengthSeconds', isDuration],
  ['meter', parseMeter],
  ['date', text => listPossibleDates(text).length > 0],
  ['section', text => parseSectionMarker(text)?.kind === 'heading'],
];

/** True for a key, a BPM or a length. A single letter can also be an initial in a header. */
export function isSongValue(text: string): boolean {
  return (text.length > 1 && parseKey(text) !== null) || isLikelyBpm(text) || isDuration(text);
}

function isName(text: string): boolean {
  return /\p{L}/u.test(text) && text.length <= MAX_NAME_LENGTH && !/:\/\/|\w@\w/.test(text);
}

/** Proposes fields from values alone. `columns` has the values by column index, and may be sparse. */
export function inferColumns(columns: readonly string[][]): ColumnIndexes {
  const columnIndexes: ColumnIndexes = {};
  const nameIndexes: number[] = [];
  for (const columnIndex of listIndexes(columns)) {
    const values = columns[columnIndex]!.slice(0, SAMPLE_ROW_COUNT);
    const [field] = VALUE_TESTS.find(([, test]) => isMajority(values, test)) ?? [];
    if (field) {
      columnIndexes[field] ??= columnIndex;
    } else if (isMajority(values, isName) && !holdsTickMarks(values)) {
      nameIndexes.push(columnIndex);
    }
  }

  // Artists repeat more than titles do.
  const distinctCounts = nameIndexes.map(columnIndex => new Set(columns[columnIndex]).size);
  const minTitleCount = 0.85 * Math.max(...distinctCounts);
  const title = nameIndexes.find((_, index) => distinctCounts[index]! >= minTitleCount);
  if (title === undefined) {
    return {};
  }
  const otherIndexes = nameIndexes.filter(
    index => index !== title && columns[index]!.length > columns[title]!.length / 2,
  );
  const artist = otherIndexes.find(index => index > title) ?? otherIndexes.at(-1);
  return { ...columnIndexes, title, ...(artist !== undefined && { artist }) };
}

/** True when `row` has other text above each column of keys, numbers or times in `rowsBelow`. */
function differsFromValues(row: TableRow, rowsBelow: readonly TableRow[]): boolean {
  const tests = [isOrdinal, isTickMark, ...VALUE_TESTS.map(([, test]) => test)];
  const fits = sampleColumns(rowsBelow, SAMPLE_ROW_COUNT).flatMap((values, columnIndex) => {
    const test = tests.find(candidate => isMajority(values, candidate));
    const text = row.cells[columnIndex]?.trim();
    return test && text ? [test(text) || /\d/.test(text)] : [];
  });
  return fits.length > 0 && !fits.some(Boolean);
}

/**
 * For a table whose header names no field: returns a header such as "Set 1, Set 2" or one in an
 * unknown language, or else a title line that is set off from the songs.
 */
export function inferHeaderRow(allRows: readonly TableRow[]): TableRow | undefined {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const cellCounts = rows.map(row => listIndexes(row.cells).length);
  const firstIndex = cellCounts.findIndex(count => count > Math.max(...cellCounts) / 2);
  const firstRow = rows[firstIndex];
  const headings = Object.values(firstRow?.cells ?? []).filter(text => parseSectionMarker(text!));
  if (
    firstRow &&
    (headings.length > 1 || differsFromValues(firstRow, rows.slice(firstIndex + 1)))
  ) {
    return firstRow;
  }
  const areSongsWide = cellCounts.slice(firstIndex).every(count => count > 2);
  return rows
    .slice(0, firstIndex)
    .filter((row, index) => areSongsWide || rows[index + 1]!.rowNumber > row.rowNumber + 1)
    .at(-1);
}
