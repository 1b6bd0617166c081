import './textDecoderPolyfill';

import * as fontkit from '@cantoo/fontkit';
import { PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';

import { runStepsInSlices } from '../../../model/runSteps';
import type { Steps } from '../../../model/steps';
import type { SharedSetlist } from '../sharedSetlist';
import { layoutSection, PAGE_MARGIN, type SheetPage } from './layoutSection';
import { getPaperSize } from './paperSize';
import { createSheetContent, type SheetLocale } from './sheetContent';
import { createTypeface, type PrintWeight } from './typeface';

interface FloorSheetOptions extends SheetLocale {
  regionCode: string;
  signal: AbortSignal;
  readFontFile(weight: PrintWeight): Promise<Uint8Array>;
}

export interface FloorSheet {
  file: { name: string; bytes: Uint8Array };
  /** Texts that are printed with a blank line in place of some characters. */
  unprintableTexts: string[];
}

/** Keeps the name valid on every file system and inside a file URL. */
function createFileName(setlistName: string): string {
  const baseName = setlistName
    .replace(/[\s\p{Cc}/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+/, '')
    .trim();
  return `${baseName || 'Setlist'}.pdf`;
}

function drawPage(
  page: PDFPage,
  { texts, rules }: SheetPage,
  fonts: Record<PrintWeight, PDFFont>,
): void {
  const top = page.getHeight() - PAGE_MARGIN;
  for (const { text, x, baseline, size, weight } of texts) {
    page.drawText(text, { x: PAGE_MARGIN + x, y: top - baseline, size, font: fonts[weight] });
  }
  for (const { y, thickness } of rules) {
    const start = { x: PAGE_MARGIN, y: top - y };
    page.drawLine({ start, end: { ...start, x: page.getWidth() - PAGE_MARGIN }, thickness });
  }
}

/** Writes a PDF with a page for each section. Resolves to null when `signal` is aborted. */
export async function writeFloorSheet(
  setlist: SharedSetlist,
  options: FloorSheetOptions,
): Promise<FloorSheet | null> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(setlist.name);
  pdf.setCreator('Setmark');
  // Subsetting needs structuredClone, which Hermes lacks. A whole font has no widths for ligatures.
  const embedFont = async (weight: PrintWeight): Promise<PDFFont> =>
    pdf.embedFont(await options.readFontFile(weight), { subset: false, features: { liga: false } });
  const fonts = { regular: await embedFont('regular'), semiBold: await embedFont('semiBold') };
  const typeface = createTypeface(fonts);
  const paper = getPaperSize(options.regionCode);

  function* drawPages(): Steps<string[]> {
    const content = yield* createSheetContent(setlist, options, typeface);
    for (const section of content.sections) {
      for (const page of yield* layoutSection(section, paper, typeface)) {
        drawPage(pdf.addPage([paper.width, paper.height]), page, fonts);
        yield;
      }
    }
    return content.unprintableTexts;
  }

  const unprintableTexts = await runStepsInSlices(drawPages(), options.signal);
  return (
    unprintableTexts && {
      file: { name: createFileName(setlist.name), bytes: await pdf.save() },
      unprintableTexts,
    }
  );
}
