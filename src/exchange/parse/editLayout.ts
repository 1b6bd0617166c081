import { COLUMN_FIELDS, type ColumnField } from '../fields';
import { listIndexes, type Table } from '../table';
import { getShortText } from './cells/textCell';
import { listBlockLayouts, listReadIndexes } from './columns/blocks';
import { sampleColumns } from './columns/columnValues';
import { type Layout, splitRows } from './layout';

/** 'noteLine' adds the column to the notes as "Header: value". Null leaves it out. */
export type ColumnRole = ColumnField | 'noteLine' | null;

export interface ColumnDescription {
  columnIndex: number;
  /** "A", "B", ... "AA". */
  letter: string;
  /** Empty when the column has no header. */
  headerText: string;
  /** The first value below the header. Empty when the column has no values. */
  sampleText: string;
  role: ColumnRole;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getColumnLetter(columnIndex: number): string {
  const quotient = Math.floor(columnIndex / ALPHABET.length);
  const prefix = quotient > 0 ? getColumnLetter(quotient - 1) : '';
  return prefix + ALPHABET[columnIndex % ALPHABET.length];
}

/** Gives the column `role` in place of its previous one. A field leaves its previous column. */
export function assignColumn(layout: Layout, columnIndex: number, role: ColumnRole): Layout {
  const columnIndexes = Object.fromEntries(
    Object.entries(layout.columnIndexes).filter(([, index]) => index !== columnIndex),
  );
  const noteColumnIndexes = layout.noteColumnIndexes.filter(index => index !== columnIndex);
  if (role === 'noteLine') {
    noteColumnIndexes.push(columnIndex);
  } else if (role) {
    columnIndexes[role] = columnIndex;
  }
  // A change within a further block says that it is not a table of its own.
  const blockOffsets = layout.blockOffsets.filter(
    offset => !listReadIndexes(layout).includes(columnIndex - offset),
  );
  return { ...layout, columnIndexes, noteColumnIndexes, blockOffsets, isInferred: false };
}

/** Describes each column that has a header or a value, from left to right. */
export function describeColumns(table: Table, layout: Layout): ColumnDescription[] {
  const { headerRow, bodyRows } = splitRows(table, layout);
  const headerCells = headerRow?.cells ?? [];
  const samples = sampleColumns(bodyRows, 1);
  for (const columnIndex of listIndexes(headerCells)) {
    samples[columnIndex] ??= [];
  }
  const roles = new Map<number | undefined, ColumnRole>();
  for (const block of listBlockLayouts(layout, headerRow).concat(layout)) {
    block.noteColumnIndexes.forEach(columnIndex => roles.set(columnIndex, 'noteLine'));
    COLUMN_FIELDS.forEach(field => roles.set(block.columnIndexes[field], field));
  }
  return listIndexes(samples).map(columnIndex => ({
    columnIndex,
    letter: getColumnLetter(columnIndex),
    headerText: getShortText(headerCells[columnIndex]),
    sampleText: samples[columnIndex]![0] ?? '',
    role: roles.get(columnIndex) ?? null,
  }));
}
