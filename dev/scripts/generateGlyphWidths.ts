// Writes the advance widths of the bundled fonts, in thousandths of an em, for measureText.ts.
import { readFileSync, writeFileSync } from 'node:fs';

import { create, type Font } from '@cantoo/fontkit';

const OUTPUT_PATH = 'src/theme/glyphWidths.json';

function readFont(style: string): Font {
  const path = `node_modules/@expo-google-fonts/barlow/${style}/Barlow_${style}.ttf`;
  return create(readFileSync(path)) as Font;
}

const codePoints = readFont('400Regular').characterSet;

function listWidths(style: string): number[] {
  const font = readFont(style);
  return codePoints.map(codePoint =>
    Math.round((font.glyphForCodePoint(codePoint)!.advanceWidth * 1000) / font.unitsPerEm),
  );
}

const widths = {
  regular: listWidths('400Regular'),
  medium: listWidths('500Medium'),
  semiBold: listWidths('600SemiBold'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ codePoints, widths })}\n`);
