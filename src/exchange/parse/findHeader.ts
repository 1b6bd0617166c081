import type { ColumnField } from '../fields';
import { listIndexes, type TableRow } from '../table';
import { type HeaderMatch, MATCH_RANKS, matchHeader } from './matchHeader';

export interface ColumnMatch extends HeaderMatch {
  columnIndex: number;
}

export interface Header {
  row: TableRow;
  /** At most one match per field. */
  matches: ColumnMatch[];
  /** The sum of the matches' ranks. */
  score: number;
}

const MAX_SEARCHED_ROW_COUNT = 100;
const SAMPLE_ROW_COUNT = 20;
const DURATION_PATTERN = /^\d+\s*(?:[:'’m]\s*\d\d|min)/i;
const ORDINAL_PATTERN = /^\d+\.?$/;

/** True when the values show that "Tempo" holds durations, or that "Track" holds numbers. */
function isContradicted({ field, rank }: HeaderMatch, values: readonly string[]): boolean {
  const isMajority = (pattern: RegExp): boolean =>
    values.filter(value => pattern.test(value.trim())).length > values.length / 2;
  if (field === 'bpm') {
    return rank < MATCH_RANKS.exported && isMajority(DURATION_PATTERN);
  }
  // "1979" is a title, but 1, 2, 3 under "Song" is a running number.
  if (field === 'title' && rank === MATCH_RANKS.common) {
    return values.length > 1 && values.every((value, index) => Number(value) === index + 1);
  }
  return field !== 'setlist' && rank < MATCH_RANKS.common && isMajority(ORDINAL_PATTERN);
}

/** Returns the best column for each field that `row` names. The leftmost wins a tie. */
function matchColumns(row: TableRow, sampleRows: readonly TableRow[]): ColumnMatch[] {
  const matches = new Map<ColumnField, ColumnMatch>();
  for (const columnIndex of listIndexes(row.cells)) {
    const match = matchHeader(row.cells[columnIndex]!);
    if (match && match.rank > (matches.get(match.field)?.rank ?? 0)) {
      const values = sampleRows.flatMap(sampleRow => sampleRow.cells[columnIndex] ?? []);
      if (!isContradicted(match, values)) {
        matches.set(match.field, { ...match, columnIndex });
      }
    }
  }
  return [...matches.values()];
}

function findTitleMatch(matches: readonly ColumnMatch[]): ColumnMatch | undefined {
  return matches.find(match => match.field === 'title');
}

/** Excludes the set column, because a set is often called "Gig" or "Setlist". */
function countWholeMatches(matches: readonly ColumnMatch[]): number {
  return matches.filter(match => match.rank > MATCH_RANKS.partial && match.field !== 'setlist')
    .length;
}

/** True when `row` names the title and another song field, which a song rarely does. */
export function resemblesHeader(row: TableRow): boolean {
  const matches = matchColumns(row, []);
  return findTitleMatch(matches) !== undefined && countWholeMatches(matches) >= 2;
}

/** Rejects songs such as "Love Song" or "Name" in a table that has no header. */
function isPlausible({ row, matches }: Header, rowsAbove: readonly TableRow[]): boolean {
  const wholeMatchCount = countWholeMatches(matches);
  if (wholeMatchCount !== 1) {
    return wholeMatchCount > 1;
  }
  const cellCount = listIndexes(row.cells).length;
  return (
    (findTitleMatch(matches)?.rank ?? 0) >= MATCH_RANKS.common ||
    rowsAbove.every(rowAbove => listIndexes(rowAbove.cells).length < cellCount)
  );
}

/** Returns the row that best names the columns, or undefined when no row names any. */
export function findHeader(rows: readonly TableRow[]): Header | undefined {
  const candidates = rows
    .slice(0, MAX_SEARCHED_ROW_COUNT)
    .map((row, index): Header => {
      const matches = matchColumns(row, rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT));
      return { row, matches, score: matches.reduce((sum, match) => sum + match.rank, 0) };
    })
    .filter((candidate, index) => isPlausible(candidate, rows.slice(0, index)));
  if (candidates.length === 0) {
    return undefined;
  }
  const best = candidates.reduce((left, right) => (right.score > left.score ? right : left));
  // A header that is repeated with more columns must not hide the songs above the repetition.
  const titleIndex = findTitleMatch(best.matches)?.columnIndex;
  const hasSameTitleCell = (row: TableRow): boolean =>
    titleIndex !== undefined && row.cells[titleIndex] === best.row.cells[titleIndex];
  return candidates.find(
    ({ row }) => row === best.row || (hasSameTitleCell(row) && resemblesHeader(row)),
  );
}
