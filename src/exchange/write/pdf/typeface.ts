import type { PDFFont } from '@cantoo/pdf-lib';

export type PrintWeight = 'regular' | 'semiBold';

export interface Typeface {
  measureText(text: string, weight: PrintWeight, size: number): number;
  isPrintable(text: string): boolean;
  /** Replaces each run of characters that the fonts lack with a line to write on. */
  toPrintable(text: string): string;
}

const SUBSTITUTES: Record<string, string> = { '♯': '#', '♭': 'b', '→': '>', '‐': '-', '‑': '-' };
const SUBSTITUTED_PATTERN = new RegExp(`[${Object.keys(SUBSTITUTES).join('')}]`, 'g');
const MISSING_MARKER = '\0';
const BLANK_LINE = '________';

function substituteCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}]|\uFE0F/gu, '')
    .replace(SUBSTITUTED_PATTERN, character => SUBSTITUTES[character]!);
}

export function createTypeface(fonts: Record<PrintWeight, PDFFont>): Typeface {
  // Both weights of Barlow have the same characters.
  const codePoints = new Set(fonts.semiBold.getCharacterSet());
  const hasGlyph = (character: string): boolean => codePoints.has(character.codePointAt(0)!);
  // pdf-lib draws without kerning, so a text is as wide as its characters. Its own measure is slow.
  const unitWidths: Record<PrintWeight, Record<string, number>> = { regular: {}, semiBold: {} };

  return {
    measureText(text, weight, size) {
      let width = 0;
      for (const character of text) {
        width += unitWidths[weight][character] ??= fonts[weight].widthOfTextAtSize(character, 1);
      }
      return width * size;
    },
    isPrintable: text => Array.from(substituteCharacters(text)).every(hasGlyph),
    toPrintable: text =>
      Array.from(substituteCharacters(text), character =>
        hasGlyph(character) ? character : MISSING_MARKER,
      )
        .join('')
        .replace(/\0(?: ?\0)*/g, run => BLANK_LINE.slice(0, run.length * 2)),
  };
}
