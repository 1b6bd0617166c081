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

/** Simulates wrapping one paragraph at spaces. Returns Infinity if a word exceeds `maxWidth`. */
export function countTextLines(text: string, maxWidth: number, font: Font): number {
  const spaceWidth = measureTextWidth(' ', font);
  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(' ')) {
    const wordWidth = measureTextWidth(word, font);
    if (wordWidth > maxWidth) {
      return Infinity;
    }
    if (wordWidth > remainingWidth) {
      lineCount += 1;
      remainingWidth = maxWidth;
    }
    remainingWidth -= wordWidth + spaceWidth;
  }
  return lineCount;
}
