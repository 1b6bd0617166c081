import {
  FACT_ICON_WIDTH,
  type FactField,
  listFactFields,
} from '../../../components/song/factFields';
import type { SongFields } from '../../../model/song';
import { measureTextWidth } from '../../../theme/measureText';
import { getLineHeight, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { GAP, MIN_FONT_SIZE, type PlayFrame, scaleHeadingSize } from './playFrame';

export const FACTS_PADDING = { horizontal: 10, vertical: 4 };
export const TEMPO_ARROW_SIZE = 24;
export const BEAT_BAR_MARGIN = 6;
const MAX_VALUE_SIZES = { labelled: 42, unlabelled: 34 };
/** The practice tempo can replace the BPM, so its cell fits the widest one. */
const WIDEST_BPM = '200';

export type FactLabelWidths = Record<FactField, number>;

export interface FactsLayout {
  rows: FactField[][];
  valueSize: number;
  /** False shows an icon before each value instead. */
  hasLabels: boolean;
  isTruncated: boolean;
  height: number;
}

interface Cell {
  field: FactField;
  /** At font size 1. */
  valueWidth: number;
  iconsWidth: number;
  minWidth: number;
}

function measureRow(cells: readonly Cell[], valueSize: number): number {
  return cells.reduce(
    (width, cell) =>
      width + GAP + Math.max(cell.valueWidth * valueSize + cell.iconsWidth, cell.minWidth),
    -GAP,
  );
}

function wrapCells(cells: readonly Cell[], maxWidth: number): Cell[][] {
  const rows: Cell[][] = [];
  for (const cell of cells) {
    const lastRow = rows.at(-1);
    if (lastRow && measureRow([...lastRow, cell], MIN_FONT_SIZE) <= maxWidth) {
      lastRow.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows;
}

/**
 * Values that are too wide for one row shrink, then lose their labels, and then wrap if `canWrap`.
 * A null `labelWidths` omits the labels. Returns null for a song with no facts.
 */
export function computeFactsLayout(
  frame: PlayFrame,
  song: Pick<SongFields, FactField>,
  labelWidths: FactLabelWidths | null,
  canWrap: boolean,
): FactsLayout | null {
  const cells = listFactFields(song).map((field): Cell => {
    const value = field === 'bpm' ? WIDEST_BPM : song[field];
    const arrowWidth = field === 'bpm' && !frame.isPerform ? TEMPO_ARROW_SIZE : 0;
    return {
      field,
      valueWidth: measureTextWidth(value, { fontSize: 1, weight: 'semiBold' }),
      iconsWidth: arrowWidth + (labelWidths ? 0 : FACT_ICON_WIDTH),
      minWidth: labelWidths?.[field] ?? 0,
    };
  });
  if (cells.length === 0) {
    return null;
  }

  const maxWidth = frame.columnWidth - 2 * FACTS_PADDING.horizontal;
  let valueSize = scaleHeadingSize(frame, MAX_VALUE_SIZES[labelWidths ? 'labelled' : 'unlabelled']);
  while (valueSize > MIN_FONT_SIZE && measureRow(cells, valueSize) > maxWidth - 2 * GAP) {
    valueSize -= 1;
  }
  const isTooWide = measureRow(cells, valueSize) > maxWidth;
  if (isTooWide && labelWidths) {
    return computeFactsLayout(frame, song, null, canWrap);
  }

  const rows = isTooWide && canWrap ? wrapCells(cells, maxWidth) : [cells];
  const rowHeight = getLineHeight(valueSize) + (labelWidths ? getLineHeight(frame.labelSize) : 0);
  return {
    rows: rows.map(row => row.map(cell => cell.field)),
    valueSize,
    hasLabels: labelWidths !== null,
    isTruncated: isTooWide && rows.some(row => measureRow(row, valueSize) > maxWidth),
    height:
      2 * FACTS_PADDING.vertical +
      (rows.length - 1) * rowHeight +
      Math.max(rowHeight, MIN_TARGET_SIZE) +
      (song.bpm === null ? 0 : frame.beatBarHeight + BEAT_BAR_MARGIN),
  };
}
