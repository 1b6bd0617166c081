import type { SongFields } from '../../../model/song';
import { type Font, measureTextWidth, wrapParagraph } from '../../../theme/measureText';
import { getLineHeight } from '../../../theme/metrics';
import { GAP, MIN_FONT_SIZE, type PlayFrame } from './playFrame';

export const HINT_PADDING = { horizontal: 12, vertical: 8 };
/** The height that long notes claim while no hint is shown: three lines at the minimum size. */
const PREFERRED_NOTES_HEIGHT = 3 * getLineHeight(MIN_FONT_SIZE);
/** More than a phone shows in PREFERRED_NOTES_HEIGHT, so longer notes are not measured. */
const MAX_MEASURED_NOTES_LENGTH = 60;
/** The widest glyph, W, as a fraction of the font size. */
const MAX_GLYPH_WIDTH = 0.92;
const SIZE_STEP = 4;

type SongText = Pick<SongFields, 'hint' | 'notes'>;

/** The hint and the notes. */
export interface TextLayout {
  size: number;
  /** The least height at which the hint shows whole. The notes take any height beyond it. */
  height: number;
}

function measureTextHeight(text: string, maxWidth: number, font: Font): number {
  const lineCount = text
    .split('\n')
    .reduce((sum, paragraph) => sum + wrapParagraph(paragraph, maxWidth, font).lineCount, 0);
  return lineCount * getLineHeight(font.fontSize);
}

/** Lowers `maxSize` until no word breaks. Ignores words that break at every size, such as links. */
function fitLongestWord({ hint, notes }: SongText, maxWidth: number, maxSize: number): number {
  if (maxSize <= MIN_FONT_SIZE) {
    return MIN_FONT_SIZE;
  }
  const minWordLength = Math.ceil(maxWidth / (maxSize * MAX_GLYPH_WIDTH));
  const longWords = `${hint} ${notes}`.match(new RegExp(`\\S{${minWordLength},}`, 'g')) ?? [];
  const fittingSizes = longWords
    .map(word => Math.floor(maxWidth / measureTextWidth(word, { fontSize: 1, weight: 'medium' })))
    .filter(size => size >= MIN_FONT_SIZE);
  return Math.min(maxSize, ...fittingSizes);
}

function stackHintOnNotes(song: SongText, size: number, hintTextHeight: number): TextLayout {
  const minNotesHeight = song.notes === '' ? 0 : getLineHeight(size);
  const hintHeight = hintTextHeight + 2 * HINT_PADDING.vertical + (song.notes === '' ? 0 : GAP);
  return { size, height: minNotesHeight + (song.hint === '' ? 0 : hintHeight) };
}

function measureAtSize(song: SongText, width: number, fontSize: number): TextLayout {
  const { hint, notes } = song;
  if (hint !== '' || notes === '') {
    return stackHintOnNotes(
      song,
      fontSize,
      measureTextHeight(hint, width, { fontSize, weight: 'medium' }),
    );
  }
  const notesHeight =
    notes.length > MAX_MEASURED_NOTES_LENGTH
      ? Infinity
      : measureTextHeight(notes, width, { fontSize, weight: 'regular' });
  return { size: fontSize, height: Math.min(notesHeight, PREFERRED_NOTES_HEIGHT) };
}

/** Returns the largest size that fits `maxHeight`, or else the minimum size. */
export function computeTextLayout(
  frame: PlayFrame,
  song: SongText,
  maxHeight = Infinity,
): TextLayout {
  const width = frame.columnWidth - (song.hint === '' ? 0 : 2 * HINT_PADDING.horizontal);
  let layout = measureAtSize(song, width, fitLongestWord(song, width, frame.maxTextSize));
  while (layout.height > maxHeight && layout.size > MIN_FONT_SIZE) {
    layout = measureAtSize(song, width, Math.max(layout.size - SIZE_STEP, MIN_FONT_SIZE));
  }
  return layout;
}

/** Keeps one line each of the hint and the notes. Both scroll. */
export function computeScrollingTextLayout(song: SongText): TextLayout {
  return stackHintOnNotes(song, MIN_FONT_SIZE, getLineHeight(MIN_FONT_SIZE));
}
