import type { PrintWeight, Typeface } from './typeface';

export interface SheetRow {
  number: string;
  title: string;
  key: string;
  /** "84 · 3/4" */
  tempo: string;
}

export interface Column {
  /** From the left margin, in points. */
  x: number;
  width: number;
  size: number;
  weight: PrintWeight;
}

export type Columns = Record<keyof SheetRow, Column>;

/** The smallest type, in points, that can be read on the floor from standing height. */
export const MIN_SIZE = 24;
const MAX_KEY_WIDTH_RATIO = 0.28;

export function layoutColumns(
  rows: readonly SheetRow[],
  size: number,
  width: number,
  typeface: Typeface,
): Columns {
  function measureColumn(field: keyof SheetRow, weight: PrintWeight, sizeRatio: number): Column {
    const columnSize = Math.max(MIN_SIZE, size * sizeRatio);
    const columnWidth = rows.reduce(
      (max, row) => Math.max(max, typeface.measureText(row[field], weight, columnSize)),
      0,
    );
    return { x: 0, width: columnWidth, size: columnSize, weight };
  }
  const getOuterWidth = (column: Column): number => column.width && column.width + size * 0.45;

  const number = measureColumn('number', 'regular', 0.5);
  const tempo = measureColumn('tempo', 'regular', 0.55);
  const key = measureColumn('key', 'semiBold', 0.85);
  tempo.x = width - tempo.width;
  key.width = Math.min(key.width, width * MAX_KEY_WIDTH_RATIO);
  key.x = width - getOuterWidth(tempo) - key.width;
  const titleWidth = width - getOuterWidth(number) - getOuterWidth(key) - getOuterWidth(tempo);
  return {
    number,
    key,
    tempo,
    title: { x: getOuterWidth(number), width: titleWidth, size, weight: 'semiBold' },
  };
}

/** Breaks between words, and inside a word only when it is wider than the column. */
export function wrapTitle(
  title: string,
  { width, size, weight }: Column,
  typeface: Typeface,
): string[] {
  const fitsColumn = (text: string): boolean =>
    typeface.measureText(text.trim(), weight, size) <= width;
  if (fitsColumn(title)) {
    return [title];
  }
  const lines = [''];
  const words = title.split(/(?= )/).flatMap(word => (fitsColumn(word) ? word : Array.from(word)));
  for (const word of words) {
    lines.push(fitsColumn(lines.at(-1) + word) ? lines.pop() + word : word);
  }
  return lines.map(line => line.trim());
}
