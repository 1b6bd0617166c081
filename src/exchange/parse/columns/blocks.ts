// A block is one of several tables that stand side by side under one header row.
import { listIndexes, type TableRow } from '../../table';
import { getShortText } from '../cells/textCell';
import { getHeaderKey } from '../headerKey';
import type { Layout } from '../layout';
import { parseSectionMarker } from '../sectionHeadings';

const MAX_BLOCK_COUNT = 12;

/** "Set 1" and "Encore" are the same header, and so are "Key 1" and "Key 2". */
function getBlockHeaderKey(text = ''): string {
  return parseSectionMarker(text)?.kind === 'heading'
    ? 'set'
    : getHeaderKey(text).replace(/\d$/, '');
}

export function listReadIndexes({ columnIndexes, noteColumnIndexes }: Layout): number[] {
  return [...Object.values(columnIndexes), ...noteColumnIndexes];
}

/** Returns the distances from the title column to each later column with the same header. */
export function findBlockOffsets({ cells }: TableRow, titleIndex: number): number[] {
  const titleKey = getBlockHeaderKey(cells[titleIndex]);
  return (
    listIndexes(cells)
      .filter(index => index > titleIndex && getBlockHeaderKey(cells[index]) === titleKey)
      .map(index => index - titleIndex)
      // An adjacent "Title" is more likely a subtitle or a translation.
      .filter(offset => titleKey === 'set' || (titleKey !== '' && offset > 1))
      .slice(0, MAX_BLOCK_COUNT - 1)
  );
}

/** Returns `layout`, followed by a shifted copy for each further block. */
export function listBlockLayouts(layout: Layout, headerRow: TableRow | undefined): Layout[] {
  const cells = headerRow?.cells ?? [];
  const shiftedLayouts = layout.blockOffsets.map(offset => {
    const isRepeated = (index: number): boolean =>
      getBlockHeaderKey(cells[index]) === getBlockHeaderKey(cells[index + offset]);
    const entries = Object.entries(layout.columnIndexes).filter(([, index]) => isRepeated(index));
    return {
      ...layout,
      columnIndexes: Object.fromEntries(entries.map(([field, index]) => [field, index + offset])),
      noteColumnIndexes: layout.noteColumnIndexes.filter(isRepeated).map(index => index + offset),
    };
  });
  return [layout, ...shiftedLayouts].filter(block => block.columnIndexes.title !== undefined);
}

/** Returns the rows that have a cell in the block, without the cells outside it. */
export function selectBlockRows(rows: readonly TableRow[], block: Layout): TableRow[] {
  const columnIndexes = listReadIndexes(block);
  return rows.flatMap(row => {
    const cells: TableRow['cells'] = [];
    for (const columnIndex of columnIndexes.filter(index => row.cells[index] !== undefined)) {
      cells[columnIndex] = row.cells[columnIndex];
    }
    return cells.length > 0 ? [{ ...row, cells }] : [];
  });
}

/** Returns the cells of the last leading row that has one for each block, if any. */
export function findBlockLabels(leadingRows: readonly TableRow[], blockCount: number): string[] {
  const labelRow = leadingRows.filter(row => listIndexes(row.cells).length === blockCount).at(-1);
  return Object.values(labelRow?.cells ?? []).map(text => getShortText(text));
}
