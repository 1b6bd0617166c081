import { listIndexes, type TableRow } from '../../table';
import { isNoteHeader, isSingerHeader } from '../headerWords';
import { findBlockOffsets } from './blocks';
import { isMajority, sampleColumns } from './columnValues';
import { type ColumnIndexes, inferColumns } from './inferColumns';
import { isExportHeader, matchColumns } from './matchColumns';

export interface ColumnMapping {
  columnIndexes: ColumnIndexes;
  /** The columns that are added to the notes, as "Capo: 2". */
  noteColumnIndexes: number[];
  /** The distances in columns to further tables beside the first. */
  blockOffsets: number[];
  /** No header names the title column, so the values suggested it. */
  isInferred: boolean;
  /** The header is an export's, so no title is a heading and no key is a pitch class. */
  isExport: boolean;
}

const SAMPLE_VALUE_COUNT = 200;
const MAX_NOTE_COLUMN_COUNT = 12;

/** A band's own singers are a few first names. */
function holdsFullNames(values: readonly string[] = []): boolean {
  const isFullName = (text: string): boolean => /^[^&/+,]+ [^&/+,]+$/.test(text);
  return isMajority(values, isFullName) && new Set(values).size > values.length / 2;
}

/**
 * Without a setlist column, runs of equal dates are gigs. Other differing dates are the songs' own,
 * such as when each was learned, and are left out.
 */
function resolveDateColumn(named: ColumnIndexes, columns: readonly string[][]): ColumnIndexes {
  const { date, ...others } = named;
  const dates = columns[date ?? -1] ?? [];
  const dateCount = new Set(dates).size;
  if (named.setlist !== undefined || dateCount < 2) {
    return named;
  }
  const runCount = dates.filter((text, index) => text !== dates[index - 1]).length;
  const songCount = columns[named.title ?? -1]?.length ?? 0;
  return runCount === dateCount && songCount >= 2 * dateCount
    ? { ...named, setlist: date }
    : others;
}

/** Infers fields for the first block's columns that are not in `usedIndexes`. */
function inferFreeColumns(
  headerRow: TableRow,
  columns: readonly string[][],
  usedIndexes: readonly number[],
): ColumnIndexes {
  const selectColumns = (endIndex: number): string[][] =>
    columns.map((values, index) =>
      index < endIndex && !usedIndexes.includes(index) ? values : [],
    );
  const { title = 0 } = inferColumns(selectColumns(Infinity));
  const [blockWidth = Infinity] = findBlockOffsets(headerRow, title);
  return inferColumns(selectColumns(title + blockWidth));
}

export function mapColumns(headerRow: TableRow, bodyRows: readonly TableRow[]): ColumnMapping {
  const { cells } = headerRow;
  const columns = sampleColumns(bodyRows, SAMPLE_VALUE_COUNT);
  const matches = matchColumns(headerRow, index => columns[index] ?? []);
  const named: ColumnIndexes = Object.fromEntries(
    matches.map(match => [match.field, match.columnIndex]),
  );
  const namedIndexes = Object.values(named);
  const noteIndexes = listIndexes(cells)
    .filter(index => isNoteHeader(cells[index]!) && !namedIndexes.includes(index))
    .slice(0, MAX_NOTE_COLUMN_COUNT);
  const singerIndex = noteIndexes.find(
    index => isSingerHeader(cells[index]!) && holdsFullNames(columns[index]),
  );
  const isInferred = named.title === undefined;
  const columnIndexes = {
    ...(isInferred && inferFreeColumns(headerRow, columns, [...namedIndexes, ...noteIndexes])),
    ...(singerIndex !== undefined && { artist: singerIndex }),
    ...resolveDateColumn(named, columns),
  };
  const { title, artist } = columnIndexes;
  const blockOffsets = title === undefined ? [] : findBlockOffsets(headerRow, title);
  const isInFirstBlock = (index: number): boolean =>
    !blockOffsets.some(offset => noteIndexes.includes(index - offset));
  return {
    columnIndexes,
    noteColumnIndexes: noteIndexes.filter(index => index !== artist && isInFirstBlock(index)),
    blockOffsets,
    isInferred,
    isExport: isExportHeader(matches),
  };
}
