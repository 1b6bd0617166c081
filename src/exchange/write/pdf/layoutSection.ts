import { mapInSteps, type Steps } from '../../../model/steps';
import type { Column, Columns, SheetRow } from './columns';
import { layoutRows, LINE_HEIGHT_RATIO, type WrappedRow } from './layoutRows';
import type { PaperSize } from './paperSize';
import type { PrintWeight, Typeface } from './typeface';

export interface SheetSection {
  heading: string;
  /** "The Old Mill · Sat 16 Jan · 44 min" */
  details: string;
  rows: SheetRow[];
}

/** Coordinates are in points from the top left corner of the area inside the margins. */
export interface PlacedText {
  text: string;
  x: number;
  baseline: number;
  size: number;
  weight: PrintWeight;
}

export interface SheetPage {
  texts: PlacedText[];
  rules: { y: number; thickness: number }[];
}

export const PAGE_MARGIN = 36;
const HEADING_SIZE = 34;
const DETAILS_SIZE = 18;
const HEADER_HEIGHT = 42;
const STACKED_DETAILS_HEIGHT = 24;
const HEADER_GAP = 24;
/** Barlow's capitals are this tall, relative to the type size. */
const CAP_HEIGHT_RATIO = 0.7;
/** Limits the spare height that a row takes, relative to the type size. */
const MAX_ROW_STRETCH_RATIO = 0.55;

/** Shrinks a text that is wider than its column. */
function placeText(
  text: string,
  column: Column,
  baseline: number,
  typeface: Typeface,
  align: 'left' | 'right' = 'left',
): PlacedText {
  const width = typeface.measureText(text, column.weight, column.size);
  const x = column.x + (align === 'right' ? Math.max(column.width - width, 0) : 0);
  const size = width > column.width ? (column.size * column.width) / width : column.size;
  return { text, x, baseline, size, weight: column.weight };
}

function layoutHeader(
  { heading, details }: SheetSection,
  width: number,
  isStacked: boolean,
  typeface: Typeface,
): PlacedText[] {
  const baseline = HEADING_SIZE * 0.8;
  const detailsColumn: Column = { x: 0, width, size: DETAILS_SIZE, weight: 'regular' };
  return [
    placeText(heading, { x: 0, width, size: HEADING_SIZE, weight: 'semiBold' }, baseline, typeface),
    isStacked
      ? placeText(details, detailsColumn, baseline + STACKED_DETAILS_HEIGHT, typeface)
      : placeText(details, detailsColumn, baseline, typeface, 'right'),
  ];
}

function layoutRow(
  row: WrappedRow,
  columns: Columns,
  centerY: number,
  typeface: Typeface,
): PlacedText[] {
  const getBaseline = ({ size }: Column): number => centerY + (size * CAP_HEIGHT_RATIO) / 2;
  const { number, title, key, tempo } = columns;
  return [
    placeText(row.number, number, getBaseline(number), typeface),
    ...row.titleLines.map((line, index, { length }) => {
      const offset = (index - (length - 1) / 2) * title.size * LINE_HEIGHT_RATIO;
      return placeText(line, title, getBaseline(title) + offset, typeface);
    }),
    placeText(row.key, key, getBaseline(title), typeface),
    placeText(row.tempo, tempo, getBaseline(tempo), typeface, 'right'),
  ];
}

/** Returns one page, or several for a section that does not fit one at the smallest type size. */
export function* layoutSection(
  section: SheetSection,
  paper: PaperSize,
  typeface: Typeface,
): Steps<SheetPage[]> {
  const width = paper.width - 2 * PAGE_MARGIN;
  const headingWidth = typeface.measureText(`${section.heading} (2/2)`, 'semiBold', HEADING_SIZE);
  const detailsWidth = typeface.measureText(section.details, 'regular', DETAILS_SIZE);
  const isStacked = detailsWidth > 0 && headingWidth + HEADER_GAP + detailsWidth > width;
  const top = HEADER_HEIGHT + (isStacked ? STACKED_DETAILS_HEIGHT : 0);
  const height = paper.height - 2 * PAGE_MARGIN - top;
  const { columns, pages } = yield* layoutRows(section.rows, { width, height }, typeface);

  return yield* mapInSteps(pages, (rows, index) => {
    const heading = section.heading + (pages.length > 1 ? ` (${index + 1}/${pages.length})` : '');
    const texts = layoutHeader({ ...section, heading }, width, isStacked, typeface);
    const rules = [{ y: top, thickness: 3.5 }];
    const spareHeight = rows.reduce((spare, row) => spare - row.height, height);
    const stretch = Math.min(spareHeight / rows.length, columns.title.size * MAX_ROW_STRETCH_RATIO);
    for (const row of rows) {
      const rowTop = rules.at(-1)!.y;
      texts.push(...layoutRow(row, columns, rowTop + (row.height + stretch) / 2, typeface));
      rules.push({ y: rowTop + row.height + stretch, thickness: 0.4 });
    }
    return { texts: texts.filter(({ text }) => text !== ''), rules };
  });
}
