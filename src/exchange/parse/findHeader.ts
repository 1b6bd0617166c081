import { listIndexes, type TableRow } from '../table';
import { getShortText } from './cells/textCell';
import { listValues } from './columns/columnValues';
import { isSongValue } from './columns/inferColumns';
import { type ColumnMatch, matchColumns } from './columns/matchColumns';
import { MATCH_RANKS } from './matchHeader';

export interface Header {
  row: TableRow;
  /** At most one match per field. */
  matches: ColumnMatch[];
  /** The sum of the matches' ranks. */
  score: number;
}

export const MAX_SEARCHED_ROW_COUNT = 100;
const SAMPLE_ROW_COUNT = 20;
/** A row that names the title and this many fields in all ends the search. */
const CERTAIN_MATCH_COUNT = 4;

function findTitleMatch(matches: readonly ColumnMatch[]): ColumnMatch | undefined {
  return matches.find(match => match.field === 'title');
}

/** A set is often called "Gig" or "Setlist", and "Date" often labels a value above the table. */
const WEAK_FIELDS = ['setlist', 'section', 'date'];

function countWholeMatches(matches: readonly ColumnMatch[]): number {
  return matches.filter(
    match => match.rank > MATCH_RANKS.partial && !WEAK_FIELDS.includes(match.field),
  ).length;
}

/** True when `row` names the title and another song field, which a song rarely does. */
export function resemblesHeader(row: TableRow): boolean {
  const matches = matchColumns(row, () => []);
  return findTitleMatch(matches) !== undefined && countWholeMatches(matches) >= 2;
}

/** Rejects songs such as "Love Song" or "Name" in a table that has no header. */
function isPlausible({ row, matches }: Header, rowsAbove: readonly TableRow[]): boolean {
  const wholeMatchCount = countWholeMatches(matches);
  if (wholeMatchCount !== 1) {
    return wholeMatchCount > 1;
  }
  const cellCount = listIndexes(row.cells).length;
  if (Object.values(row.cells).some(text => isSongValue(getShortText(text)))) {
    return false;
  }
  return (
    (findTitleMatch(matches)?.rank ?? 0) >= MATCH_RANKS.common ||
    rowsAbove.every(rowAbove => listIndexes(rowAbove.cells).length < cellCount)
  );
}

function listCandidates(rows: readonly TableRow[]): Header[] {
  const candidates: Header[] = [];
  for (const [index, row] of rows.slice(0, MAX_SEARCHED_ROW_COUNT).entries()) {
    const sampleRows = rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
    const matches = matchColumns(row, columnIndex => listValues(sampleRows, columnIndex));
    const candidate = { row, matches, score: matches.reduce((sum, match) => sum + match.rank, 0) };
    if (isPlausible(candidate, rows.slice(0, index))) {
      candidates.push(candidate);
    }
    if (findTitleMatch(matches) && countWholeMatches(matches) >= CERTAIN_MATCH_COUNT) {
      break;
    }
  }
  return candidates;
}

/** Returns the row that best names the columns, or undefined when no row names any. */
export function findHeader(rows: readonly TableRow[]): Header | undefined {
  const candidates = listCandidates(rows);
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
