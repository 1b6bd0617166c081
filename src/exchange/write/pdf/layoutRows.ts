import { mapInSteps, type Steps } from '../../../model/steps';
import { type Columns, layoutColumns, MIN_SIZE, type SheetRow, wrapTitle } from './columns';
import type { Typeface } from './typeface';

export interface WrappedRow extends SheetRow {
  titleLines: string[];
  height: number;
}

export interface RowLayout {
  columns: Columns;
  pages: WrappedRow[][];
}

export const LINE_HEIGHT_RATIO = 1.1;
const ROW_PADDING_RATIO = 0.2;
const MAX_SIZE = 72;
/** From this size, one line for each song is worth more than larger type. */
const MIN_UNWRAPPED_SIZE = 32;
/** Long titles wrap if that makes the type this much larger. */
const MIN_WRAPPING_GAIN = 1.2;
const MAX_WRAPPED_SHARE = 0.5;
const MAX_TITLE_LINE_COUNT = 4;

function paginateRows(rows: readonly WrappedRow[], pageHeight: number): WrappedRow[][] {
  const pages: WrappedRow[][] = [];
  let usedHeight = Infinity;
  for (const row of rows) {
    if (usedHeight + row.height > pageHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)!.push(row);
    usedHeight += row.height;
  }
  return pages;
}

/** Lays out one section in the largest type that needs no more pages than 24 pt does. */
export function* layoutRows(
  rows: readonly SheetRow[],
  area: { width: number; height: number },
  typeface: Typeface,
): Steps<RowLayout> {
  function* layoutAtSize(size: number): Steps<RowLayout> {
    const columns = layoutColumns(rows, size, area.width, typeface);
    const wrappedRows = yield* mapInSteps(rows, row => {
      const titleLines = wrapTitle(row.title, columns.title, typeface);
      return {
        ...row,
        titleLines,
        height: size * (titleLines.length * LINE_HEIGHT_RATIO + ROW_PADDING_RATIO),
      };
    });
    return { columns, pages: paginateRows(wrappedRows, area.height) };
  }
  const minPageCount = (yield* layoutAtSize(MIN_SIZE)).pages.length;

  function* findLargestSize(maxWrappedCount: number): Steps<number> {
    let [low, high] = [MIN_SIZE, MAX_SIZE];
    while (low < high) {
      const size = Math.ceil((low + high) / 2);
      const { pages } = yield* layoutAtSize(size);
      const wrapped = pages.flat().filter(row => row.titleLines.length > 1);
      const isFitting =
        pages.length <= minPageCount &&
        wrapped.length <= maxWrappedCount &&
        wrapped.every(
          ({ title, titleLines }) => titleLines.slice(0, MAX_TITLE_LINE_COUNT).join(' ') === title,
        );
      [low, high] = isFitting ? [size, high] : [low, size - 1];
    }
    return low;
  }
  const singleLineSize = yield* findLargestSize(0);
  const wrappedSize = yield* findLargestSize(Math.ceil(rows.length * MAX_WRAPPED_SHARE));
  const isWrappingBetter =
    singleLineSize < MIN_UNWRAPPED_SIZE && wrappedSize >= singleLineSize * MIN_WRAPPING_GAIN;
  return yield* layoutAtSize(
    isWrappingBetter || singleLineSize === MIN_SIZE ? wrappedSize : singleLineSize,
  );
}
