// The part of Play's layout that is the same for every song, so that no control moves.
import { getLineHeight, MIN_TARGET_SIZE, PAGE_PADDING } from '../../../theme/metrics';

export const MIN_FONT_SIZE = 28;
export const GAP = 8;
export const PROGRESS_BAR_HEIGHT = 6;
/** The metronome button's share of the row that it has with the hint button. */
export const METRONOME_WIDTH_RATIO = 0.32;
/** Separates the main controls from the buttons above them, against mis-taps. */
const MAIN_CONTROL_GAPS = { scores: 16, next: 12 };
const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_HEIGHT = 540;
const REGULAR_COLUMN_WIDTH = 358;
const TABLET_HEADING_SCALE = 1.5;

export interface PlaySpace {
  /** Inside the system bars. */
  width: number;
  height: number;
  fontScale: number;
  /** The text size from Settings. */
  textSize: number;
  isPerform: boolean;
}

export interface FrameVariant {
  /** The size of all text except the title, the facts' values, the hint and the notes. */
  labelSize: number;
  hasScoreLabels: boolean;
  /** False puts the secondary controls in one row of icons. */
  hasControlLabels: boolean;
}

export interface PlayFrame extends FrameVariant {
  isPerform: boolean;
  hasTwoColumns: boolean;
  columnWidth: number;
  /** The height that each column has for the song. */
  columnHeights: number[];
  /** Multiplies the largest sizes of the title and the facts. */
  headingScale: number;
  maxTextSize: number;
  beatBarHeight: number;
  toolHeight: number;
  /** The height of the score buttons, or of Perform's Next. */
  mainControlHeight: number;
  /** The distance between the tools and the main controls in one column. */
  controlGap: number;
}

export function isTablet({ width, height }: PlaySpace): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

export function isShortSpace({ height }: PlaySpace): boolean {
  return height < MIN_REGULAR_HEIGHT;
}

function getMainControlHeight({ isPerform }: PlaySpace, variant: FrameVariant): number {
  const [regularHeight, compactHeight] = isPerform ? [92, 76] : [64, 56];
  return variant.hasControlLabels ? regularHeight : compactHeight;
}

export function createPlayFrame(space: PlaySpace, variant: FrameVariant): PlayFrame {
  const { width, height, isPerform } = space;
  const { labelSize, hasScoreLabels, hasControlLabels } = variant;
  const scaleLength = (length: number): number => Math.round((length * labelSize) / MIN_FONT_SIZE);
  const hasTwoColumns = width > height;
  const isShort = isShortSpace(space);
  const lineHeight = getLineHeight(labelSize);

  const toolHeight = hasControlLabels ? scaleLength(56) : 52;
  const mainControlHeight =
    isShort && !(isPerform && hasTwoColumns)
      ? toolHeight
      : scaleLength(getMainControlHeight(space, variant));
  const controlGap = hasScoreLabels ? GAP : MAIN_CONTROL_GAPS[isPerform ? 'next' : 'scores'];
  const mainHeight =
    (hasScoreLabels ? lineHeight + GAP / 2 : 0) +
    mainControlHeight +
    (hasControlLabels && !isPerform ? GAP / 2 + MIN_TARGET_SIZE : 0);

  const topBarHeight = MIN_TARGET_SIZE + PROGRESS_BAR_HEIGHT;
  const statusHeight = isPerform ? lineHeight + GAP / 2 : 0;
  // A gap lies above the song, below it, and below the controls. One column's panel has a fourth.
  const innerHeight = height - 3 * GAP;
  const columnHeights = hasTwoColumns
    ? [innerHeight - topBarHeight - toolHeight, innerHeight - statusHeight - mainHeight]
    : [innerHeight - topBarHeight - statusHeight - GAP - toolHeight - controlGap - mainHeight];
  const columnWidth = (width - PAGE_PADDING) / columnHeights.length - PAGE_PADDING;
  const phoneHeadingScale = Math.min(columnWidth / REGULAR_COLUMN_WIDTH, 1) * space.fontScale;
  const tallBarHeight = isShort ? 16 : 34;

  return {
    ...variant,
    isPerform,
    hasTwoColumns,
    columnWidth,
    columnHeights,
    headingScale: isTablet(space) ? TABLET_HEADING_SCALE : phoneHeadingScale,
    maxTextSize: Math.round(space.textSize * space.fontScale),
    beatBarHeight: scaleLength(isPerform ? tallBarHeight : 10),
    toolHeight,
    mainControlHeight,
    controlGap,
  };
}

export function scaleHeadingSize({ headingScale }: PlayFrame, size: number): number {
  return Math.max(Math.round(size * headingScale), MIN_FONT_SIZE);
}
