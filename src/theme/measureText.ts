// Text is measured from font tables, because a native measurement needs a second render.
import glyphWidths from './glyphWidths.json';
import type { FontWeight } from './metrics';

export interface Font {
  /** As drawn: see `scaleFontSize`. */
  fontSize: number;
  weight: FontWeight;
}

const UNITS_PER_EM = 1000;
/** Allows for positive kerning and for rounding to device pixels. */
const SAFETY_FACTOR = 1.01;
/** The system font draws what Barlow lacks. These are upper estimates of its widths. */
const FALLBACK_WIDTHS = { alphabetic: 800, ideographic: 1300 };
const FIRST_IDEOGRAPHIC_CODE_POINT = 0x2000;

const GLYPH_INDEXES = new Map(glyphWidths.codePoints.map((codePoint, index) => [codePoint, index]));

function getGlyphWidth(codePoint: number, weight: FontWeight): number {
  const glyphIndex = GLYPH_INDEXES.get(codePoint);
  if (glyphIndex !== undefined) {
    return glyphWidths.widths[weight][glyphIndex]!;
  }
  return FALLBACK_WIDTHS[codePoint < FIRST_IDEOGRAPHIC_CODE_POINT ? 'alphabetic' : 'ideographic'];
}

/** Returns the width of `text` on one line. */
export function measureTextWidth(text: string, { fontSize, weight }: Font): number {
  let unitCount = 0;
  for (const character of text) {
    unitCount += getGlyphWidth(character.codePointAt(0)!, weight);
  }
  return (unitCount / UNITS_PER_EM) * fontSize * SAFETY_FACTOR;
}

/** A word with its trailing space. Chinese and Japanese text can break after any character. */
const SEGMENT_PATTERN = /[\u2E80-\u9FFF] ?|[^ \u2E80-\u9FFF]+ ?| /g;

/** Simulates wrapping one paragraph. A word that exceeds `maxWidth` continues on the next line. */
export function wrapParagraph(
  text: string,
  maxWidth: number,
  font: Font,
): { lineCount: number; hasBrokenWord: boolean } {
  const spaceWidth = measureTextWidth(' ', font);
  let lineCount = 1;
  let lineWidth = 0;
  let hasBrokenWord = false;
  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    const segmentWidth = measureTextWidth(segment, font);
    const wrapWidth = maxWidth + (segment.endsWith(' ') ? spaceWidth : 0);
    if (lineWidth > 0 && lineWidth + segmentWidth > wrapWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += segmentWidth;
    if (lineWidth > wrapWidth) {
      hasBrokenWord = true;
      // Up to one glyph's width stays unused on each line.
      lineCount += Math.floor(lineWidth / Math.max(maxWidth - font.fontSize, font.fontSize));
      lineWidth = maxWidth;
    }
  }
  return { lineCount, hasBrokenWord };
}

/** Returns the line count of one paragraph, or Infinity if a word exceeds `maxWidth`. */
export function countTextLines(text: string, maxWidth: number, font: Font): number {
  const { lineCount, hasBrokenWord } = wrapParagraph(text, maxWidth, font);
  return hasBrokenWord ? Infinity : lineCount;
}
