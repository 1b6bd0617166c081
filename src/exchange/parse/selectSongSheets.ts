import type { ColumnField } from '../fields';
import type { Table } from '../table';
import type { ColumnIndexes } from './columns/inferColumns';
import type { Header } from './findHeader';
import { getHeaderKey } from './headerKey';
import { MATCH_RANKS } from './matchHeader';

interface DetectedSheet {
  table: Table;
  header: Header | undefined;
  layout: { columnIndexes: ColumnIndexes };
}

const MUSICAL_FIELDS: readonly ColumnField[] = [
  'artist',
  'startChord',
  'key',
  'bpm',
  'meter',
  'hint',
];
const CONTACT_OR_GEAR_PATTERN =
  /phone|mobile|mail|^tel|handy|instrument|^role?$|^qty|quanti|^count|anzahl|cantidad|price|^fee/;

/** False for a header such as "Name, Date, Notes", which could as well list people or gigs. */
function isSongSheet({ header, layout }: DetectedSheet): boolean {
  const { title, key } = layout.columnIndexes;
  const matches = header?.matches ?? [];
  if (!matches.some(match => match.field === 'title')) {
    return title !== undefined && key !== undefined;
  }
  return matches.some(
    ({ field, rank }) =>
      MUSICAL_FIELDS.includes(field) ||
      field === 'setlist' ||
      (['title', 'lengthSeconds'].includes(field) && rank !== MATCH_RANKS.ambiguous),
  );
}

function getTitleHeaderKey({ header, layout }: DetectedSheet): string {
  return getHeaderKey(header?.row.cells[layout.columnIndexes.title ?? -1] ?? '');
}

function listsContactsOrGear({ header }: DetectedSheet): boolean {
  const cells = Object.values(header?.row.cells ?? []);
  return cells.some(text => CONTACT_OR_GEAR_PATTERN.test(getHeaderKey(text!)));
}

/** Leaves out hidden sheets, and those that may not list songs beside one that clearly does. */
export function selectSongSheets<T extends DetectedSheet>(sheets: readonly T[]): Set<T> {
  const visibleSheets = sheets.filter(sheet => !sheet.table.isHidden);
  const titleKeys = new Set(visibleSheets.filter(isSongSheet).map(getTitleHeaderKey));
  const hasSongTitleHeader = (sheet: T): boolean => {
    const titleKey = getTitleHeaderKey(sheet);
    return titleKey !== '' && titleKeys.has(titleKey) && !listsContactsOrGear(sheet);
  };
  return new Set(
    visibleSheets.filter(
      sheet => titleKeys.size === 0 || isSongSheet(sheet) || hasSongTitleHeader(sheet),
    ),
  );
}
