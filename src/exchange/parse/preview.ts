import { groupBy } from '../../model/groupBy';
import type { LocalDate } from '../../model/localDate';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { mapInPhases, type Steps } from '../../model/steps';
import { normalizeText, truncateText } from '../../model/text';
import { deduplicateNames, getNameKey, removeExtension } from '../names';
import type { Spreadsheet } from '../table';
import { buildSetContents, findCommonDate, joinSections, type SetContents } from './buildSet';
import { getShortText } from './cells/textCell';
import type { Layout } from './layout';
import type { TableItem } from './parseRows';
import { createProblem, type Problem } from './problems';
import { readSheet, type SheetSummary } from './readSheet';

export interface ParsedSet extends SetContents {
  /** A valid setlist name, unique within the preview. */
  name: string;
  /** False when the sheet or the file gives the name. */
  isNamedByCell: boolean;
  date: LocalDate | null;
}

export interface Preview {
  sets: ParsedSet[];
  songCount: number;
  /** In sheet order, then row order. */
  problems: Problem[];
  /** One for each table, in the same order. */
  sheets: SheetSummary[];
}

interface SheetItem extends TableItem {
  sheetIndex: number;
  isNamedByCell: boolean;
}

function createSet(items: readonly SheetItem[], layout: Layout, fallbackName: string): ParsedSet {
  const { setName, isNamedByCell } = items[0]!;
  const contents = buildSetContents(items);
  const isSortable = layout.columnIndexes.section !== undefined && !layout.isExport;
  return {
    name: truncateText(setName, SETLIST_NAME_MAX_LENGTH) || fallbackName,
    isNamedByCell,
    date: findCommonDate(contents.songs),
    ...(isSortable ? joinSections(contents) : contents),
  };
}

/**
 * `layouts` has one layout for each table. `fallbackSetName` names a set that neither a cell, a
 * sheet nor the file names: a document provider may report no file name.
 */
export function* createPreview(
  { fileName, tables }: Spreadsheet,
  layouts: readonly Layout[],
  fallbackSetName: string,
): Steps<Preview> {
  const hasSeveralSheets = tables.filter(table => table.rows.length > 0).length > 1;
  const sheetNames = tables.map(table => (hasSeveralSheets ? table.sheetName : null));
  const results = yield* mapInPhases(tables, (table, index) =>
    readSheet(table, layouts[index]!, sheetNames[index]!),
  );

  const hasSeveralSongSheets = results.filter(result => result.items.length > 0).length > 1;
  const items = results.flatMap((result, sheetIndex) => {
    const sheetName = hasSeveralSongSheets ? result.summary.sheetName : null;
    const defaultName = normalizeText(getShortText(sheetName ?? removeExtension(fileName)));
    return result.items.map(({ setName, content }): SheetItem => {
      return {
        setName: setName || defaultName,
        content,
        sheetIndex,
        isNamedByCell: setName !== '',
      };
    });
  });

  // Grouping precedes truncation, so that long names with the same prefix stay separate sets.
  const sets = [...groupBy(items, item => getNameKey(item.setName)).values()].flatMap(group => {
    const set = createSet(group, layouts[group[0]!.sheetIndex]!, fallbackSetName);
    for (const { content, sheetIndex } of group) {
      if ('date' in content && content.date !== null && content.date !== set.date) {
        const detail = { code: 'conflictingDate' } as const;
        const problem = createProblem(sheetNames[sheetIndex]!, content.rowNumber, detail);
        results[sheetIndex]!.problems.push(problem);
        break;
      }
    }
    return set.songs.length > 0 ? [set] : [];
  });

  return {
    sets: deduplicateNames(sets),
    songCount: sets.reduce((sum, set) => sum + set.songs.length, 0),
    problems: results.flatMap(result => result.problems.sort((a, b) => a.rowNumber - b.rowNumber)),
    sheets: results.map(result => result.summary),
  };
}
