import type { FactField } from '../../../components/song/factFields';
import { measureTextWidth } from '../../../theme/measureText';
import type { FontWeight } from '../../../theme/metrics';
import {
  createPlayFrame,
  type FrameVariant,
  GAP,
  isShortSpace,
  isTablet,
  METRONOME_WIDTH_RATIO,
  MIN_FONT_SIZE,
  type PlayFrame,
  type PlaySpace,
} from './playFrame';
import { computeSongLayout, type Reduction, type SongContent, type SongLayout } from './songLayout';

const TABLET_LABEL_SIZE = 34;
/** A labelled button's icon, gap and padding. */
const BUTTON_INSET = 48;

/** The translated text whose width affects the layout. */
export interface PlayLabels {
  facts: Record<FactField, string>;
  /** The names of the lowest and the highest score. */
  scoreEnds: readonly string[];
  hintButton: readonly string[];
  stepButtons: readonly string[];
}

/** Controls must not move between songs, so this song decides their layout for all. */
const TYPICAL_SONG: SongContent = {
  title: 'Harbour Lights',
  artist: 'Copper Lane',
  startChord: 'Am7',
  key: 'Em',
  bpm: 124,
  hint: 'Starts on the bass riff, then the second verse',
  notes: 'Capo 2',
  hasUpNext: true,
};

export interface PlayLayout {
  frame: PlayFrame;
  layOutSong(song: SongContent): SongLayout;
}

function createVariantLayout(
  space: PlaySpace,
  labels: PlayLabels,
  variant: FrameVariant,
): PlayLayout {
  const frame = createPlayFrame(space, variant);
  const measureLabel = (field: FactField): number =>
    measureTextWidth(labels.facts[field], { fontSize: frame.labelSize, weight: 'regular' });
  const factLabelWidths = {
    startChord: measureLabel('startChord'),
    key: measureLabel('key'),
    bpm: measureLabel('bpm'),
  };
  return { frame, layOutSong: song => computeSongLayout(frame, factLabelWidths, song) };
}

function hasWidthForLabels(frame: PlayFrame, labels: PlayLabels): boolean {
  const { columnWidth, labelSize: fontSize } = frame;
  const fitsWidth = (text: string, weight: FontWeight, width: number): boolean =>
    measureTextWidth(text, { fontSize, weight }) <= width;
  const fitsButton = (text: string, widthRatio: number): boolean =>
    fitsWidth(text, 'medium', columnWidth * widthRatio - GAP - BUTTON_INSET);
  return (
    labels.hintButton.every(text => fitsButton(text, 1 - METRONOME_WIDTH_RATIO)) &&
    labels.stepButtons.every(text => fitsButton(text, 0.5)) &&
    (!frame.hasScoreLabels ||
      fitsWidth(labels.scoreEnds.join(''), 'regular', columnWidth - 2 * GAP))
  );
}

/**
 * Lays out Play or Perform: `createPlayLayout(space, labels).layOutSong(song)`. When height is
 * short it gives up the score labels, the facts' labels, title size, the controls' labels, Up next
 * and the chosen text size, in this order. Only then does the hint scroll.
 */
export function createPlayLayout(space: PlaySpace, labels: PlayLabels): PlayLayout {
  const scaledSize = Math.round(MIN_FONT_SIZE * space.fontScale);
  const largeSize = isTablet(space) ? Math.max(scaledSize, TABLET_LABEL_SIZE) : scaledSize;
  const regular = {
    labelSize: MIN_FONT_SIZE,
    hasScoreLabels: !space.isPerform,
    hasControlLabels: true,
  };
  const candidates: { variant: FrameVariant; allowedReductions: Reduction[] }[] = [
    { variant: { ...regular, labelSize: largeSize }, allowedReductions: [] },
    { variant: regular, allowedReductions: [] },
    {
      variant: { ...regular, hasScoreLabels: false },
      allowedReductions: ['factLabels', 'titleSize'],
    },
  ];
  // On a phone in landscape, the notes need the height that a second row of controls would take.
  for (const { variant, allowedReductions } of isShortSpace(space) ? [] : candidates) {
    const layout = createVariantLayout(space, labels, variant);
    const { reductions } = layout.layOutSong(TYPICAL_SONG);
    if (
      hasWidthForLabels(layout.frame, labels) &&
      reductions.every(reduction => allowedReductions.includes(reduction))
    ) {
      return layout;
    }
  }
  return createVariantLayout(space, labels, {
    ...regular,
    hasScoreLabels: false,
    hasControlLabels: false,
  });
}
