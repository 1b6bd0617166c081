import { groupBy } from '../../../model/groupBy';
import { BASE_FIELDS } from '../../fields';
import { listIndexes, type TableRow } from '../../table';
import { getHeaderKey } from '../headerKey';
import { getPreference } from '../headerWords';
import { type HeaderMatch, MATCH_RANKS, matchHeader } from '../matchHeader';
import { checkColumn } from './checkColumn';

export interface ColumnMatch extends HeaderMatch {
  columnIndex: number;
}

/** Beside a column such as "Gig", these name a part of the gig. */
const SET_HEADER_PATTERN = /^(?:set|setname|block|bloque|bloco|tanda)$/;

/** True when the header has all the columns of an export, by their exact names. */
export function isExportHeader(matches: readonly ColumnMatch[]): boolean {
  return BASE_FIELDS.every(field =>
    matches.some(match => match.field === field && match.rank === MATCH_RANKS.exported),
  );
}

function checkMatches(
  matches: readonly ColumnMatch[],
  { cells }: TableRow,
  getValues: (columnIndex: number) => readonly string[],
): ColumnMatch[] {
  const checkedMatches = matches.flatMap(match => {
    const headerText = cells[match.columnIndex]!.trim();
    const values = getValues(match.columnIndex).filter(
      value => value.toLowerCase() !== headerText.toLowerCase(),
    );
    const field = values.length > 0 ? checkColumn({ ...match, headerText, values }) : match.field;
    // A column that its own header names beats one that only its values identify.
    const rank = field === match.field ? match.rank : Math.min(match.rank, MATCH_RANKS.ambiguous);
    return field ? [{ ...match, field, rank }] : [];
  });
  const isSetHeader = (match: ColumnMatch): boolean =>
    SET_HEADER_PATTERN.test(getHeaderKey(cells[match.columnIndex]!));
  const hasGigColumn = checkedMatches.some(
    match => match.field === 'setlist' && !isSetHeader(match),
  );
  return checkedMatches.map(match =>
    hasGigColumn && isSetHeader(match) ? { ...match, field: 'section' } : match,
  );
}

/** Returns the best column for each field that `row` names. The leftmost wins a tie. */
export function matchColumns(
  row: TableRow,
  getValues: (columnIndex: number) => readonly string[],
): ColumnMatch[] {
  const namedMatches = listIndexes(row.cells).flatMap(columnIndex => {
    const match = matchHeader(row.cells[columnIndex]!);
    return match ? [{ ...match, columnIndex }] : [];
  });
  // An export can hold any text in any field, so only the columns added to it are checked.
  const trustedIndexes = isExportHeader(namedMatches)
    ? namedMatches
        .filter(({ rank }) => rank === MATCH_RANKS.exported)
        .map(match => match.columnIndex)
    : [];
  const matches = checkMatches(namedMatches, row, columnIndex =>
    trustedIndexes.includes(columnIndex) ? [] : getValues(columnIndex),
  );

  const getMatchPreference = (match: ColumnMatch): number =>
    getPreference(match.field, row.cells[match.columnIndex]!);
  const getPriority = (match: ColumnMatch): number =>
    match.rank + getMatchPreference(match) * MATCH_RANKS.exported;
  const matchesByField = groupBy(
    matches.sort((a, b) => getPriority(b) - getPriority(a)),
    match => match.field,
  );
  const bestMatches = [...matchesByField.values()].map(([match]) => match!);
  const [key, otherKey] = matchesByField.get('key') ?? [];
  return key && otherKey && getMatchPreference(otherKey) < getMatchPreference(key)
    ? [...bestMatches, { ...otherKey, field: 'originalKey' }]
    : bestMatches;
}
