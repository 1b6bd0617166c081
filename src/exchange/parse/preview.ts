import { groupBy } from '../../model/groupBy';
import type { SectionFields } from '../../model/section';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { normalizeText, truncateText } from '../../model/text';
import { deduplicateNames, getNameKey } from '../names';
import type { Spreadsheet, Table } from '../table';
import {
  type ColumnDescription,
  describeColumns,
  detectLayouts,
  type Layout,
  splitRows,
} from './layout';
import { getHeaderKey } from './matchHeader';
import type { ParsedSong } from './parseSong';
import { parseTable, type TableSong } from './parseTable';
import { createProblem, type Problem, type ProblemDetail } from './problems';

export interface ParsedSet {
  /** A valid setlist name, unique within the preview. */
  name: string;
  /** The day of the gig, as "2027-05-03". */
  date: string | null;
  sections: SectionFields[];
  songs: ParsedSong[];
}

export type IgnoredReason = 'empty' | 'hidden' | 'noTitleColumn' | 'noSongs';

export interface SheetSummary {
  /** Null for a CSV file. */
  sheetName: string | null;
  /** Null when the sheet has songs. */
  ignoredReason: IgnoredReason | null;
  columns: ColumnDescription[];
  /** The columns that have values but no field. */
  ignoredColumns: ColumnDescription[];
  /** The number of filled rows above the header, which are not read. */
  leadingRowCount: number;
}

export interface Preview {
  sets: ParsedSet[];
  songCount: number;
  /** In sheet order, then row order. */
  problems: Problem[];
  /** One for each table, in the same order. */
  sheets: SheetSummary[];
}

interface SheetResult {
  summary: SheetSummary;
  songs: TableSong[];
  problems: Problem[];
}

function getIgnoredReason(table: Table, layout: Layout): IgnoredReason {
  if (table.rows.length === 0) {
    return 'empty';
  }
  if (layout.columnIndexes.title !== undefined) {
    return 'noSongs';
  }
  return table.isHidden ? 'hidden' : 'noTitleColumn';
}

function readSheet(table: Table, layout: Layout, problemSheetName: string | null): SheetResult {
  const columns = describeColumns(table, layout);
  const ignoredColumns = columns.filter(column => !column.field && column.sampleText !== '');
  const problems: Problem[] = [];
  const reportProblem = (rowNumber: number, detail: ProblemDetail): void => {
    problems.push(createProblem(problemSheetName, rowNumber, detail));
  };

  const hasTitleColumn = layout.columnIndexes.title !== undefined;
  if (hasTitleColumn && layout.headerRowNumber !== null) {
    const assignedKeys = columns
      .filter(column => column.field)
      .map(column => getHeaderKey(column.headerText));
    for (const { letter, headerText: text } of ignoredColumns) {
      if (text !== '' && assignedKeys.includes(getHeaderKey(text))) {
        reportProblem(layout.headerRowNumber, { code: 'duplicateColumn', letter, text });
      }
    }
  }
  const songs = hasTitleColumn ? parseTable(table, layout, reportProblem) : [];
  const summary: SheetSummary = {
    sheetName: table.sheetName,
    ignoredReason: songs.length > 0 ? null : getIgnoredReason(table, layout),
    columns,
    ignoredColumns,
    leadingRowCount: splitRows(table, layout).leadingRows.length,
  };
  return { summary, songs, problems };
}

function groupIntoSets(songs: readonly TableSong[], fallbackSetName: string): ParsedSet[] {
  // Grouping precedes truncation, so that long names with the same prefix stay separate sets.
  const groups = [...groupBy(songs, ({ setName }) => getNameKey(setName)).values()];
  return deduplicateNames(
    groups.map(group => ({
      name: truncateText(group[0]!.setName, SETLIST_NAME_MAX_LENGTH) || fallbackSetName,
      date: null,
      sections: [],
      songs: group.map(({ song }) => song),
    })),
  );
}

/**
 * `layouts` has one layout for each table. `fallbackSetName` names a set that neither a cell, a
 * sheet nor the file names: a document provider may report no file name.
 */
export function createPreview(
  { fileName, tables }: Spreadsheet,
  layouts: readonly Layout[],
  fallbackSetName: string,
): Preview {
  const hasSeveralSheets = tables.filter(table => table.rows.length > 0).length > 1;
  const results = tables.map((table, index) =>
    readSheet(table, layouts[index]!, hasSeveralSheets ? table.sheetName : null),
  );

  const hasSeveralSongSheets = results.filter(result => result.songs.length > 0).length > 1;
  const fileBaseName = fileName.replace(/(?:\.(?:csv|tsv|txt|xls[xm]?))+$/i, '');
  const songs = results.flatMap(result => {
    const sheetName = hasSeveralSongSheets ? result.summary.sheetName : null;
    const defaultName = normalizeText(sheetName ?? fileBaseName);
    return result.songs.map(({ setName, song }) => ({ setName: setName || defaultName, song }));
  });

  return {
    sets: groupIntoSets(songs, fallbackSetName),
    songCount: songs.length,
    problems: results.flatMap(result => result.problems),
    sheets: results.map(result => result.summary),
  };
}

/** Reads one table with its detected layout. `setName` names the set unless a column does. */
export function createTablePreview(table: Table, setName: string): Preview {
  return createPreview({ fileName: '', tables: [table] }, detectLayouts([table]), setName);
}
