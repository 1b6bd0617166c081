import fc from 'fast-check';

import { readNodeFontFile } from '../../dev/standIns/readNodeFontFile';
import { runSteps } from '../../src/model/runSteps';
import { layoutSection, PAGE_MARGIN } from '../../src/exchange/write/pdf/layoutSection';
import { getPaperSize } from '../../src/exchange/write/pdf/paperSize';
import { createTypeface } from '../../src/exchange/write/pdf/typeface';
import { createI18n } from '../../src/locales/createI18n';
import { createFormatters } from '../../src/locales/formatters';
import { EMPTY_SONG_FIELDS } from '../../src/model/song';

// Hermes has none of these.
delete globalThis.Buffer;
delete globalThis.TextDecoder;
delete globalThis.structuredClone;
const { writeFloorSheet } = require('../../src/exchange/write/pdf/writeFloorSheet');
const { PDFDocument } = require('@cantoo/pdf-lib');

const A4 = getPaperSize('DE');
let typeface;

beforeAll(async () => {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(require('@cantoo/fontkit'));
  typeface = createTypeface({
    regular: await pdf.embedFont(await readNodeFontFile('regular')),
    semiBold: await pdf.embedFont(await readNodeFontFile('semiBold')),
  });
});

function writeSheet({ titles = ['Blue Road'], ...setlist }, options = {}) {
  const songs = titles.map(title => ({ ...EMPTY_SONG_FIELDS, title }));
  return writeFloorSheet(
    { name: 'The Old Mill', date: '2027-01-16', sections: [], songs, ...setlist },
    {
      t: createI18n('fr').t,
      formatDay: createFormatters('fr', 'UTC').formatDay,
      regionCode: 'FR',
      readFontFile: readNodeFontFile,
      signal: new AbortController().signal,
      ...options,
    },
  );
}

function layoutTitles(titles, values = { key: 'G', tempo: '96' }, heading = 'Set 1') {
  const rows = titles.map((title, index) => ({ number: String(index + 1), title, ...values }));
  return runSteps(layoutSection({ heading, details: heading, rows }, A4, typeface));
}

function findText(pages, text) {
  return pages.flatMap(page => page.texts).filter(placed => placed.text === text);
}

test('writes a page for each section that has songs', async () => {
  const sections = [0, 1, 1].map(startPosition => ({ name: 'Set', startPosition }));
  const { file } = await writeSheet({ titles: ['A', 'B'], sections });
  expect((await PDFDocument.load(file.bytes)).getPageCount()).toBe(2);
});

test.each([
  ['US', 792],
  ['', 841.89],
])('uses the paper of the region "%s"', async (regionCode, height) => {
  const { file } = await writeSheet({}, { regionCode });
  expect((await PDFDocument.load(file.bytes)).getPage(0).getHeight()).toBe(height);
});

test('names the file after the set, without path characters', async () => {
  const { file } = await writeSheet({ name: '../Café 3/5: 100%' });
  expect(file.name).toBe('Café 3 5 100.pdf');
});

test('names the titles that the typeface cannot print', async () => {
  const sheet = await writeSheet({ titles: ['Катюша', 'Waltz in B♭', 'Cafe\u0301', '🎸 Jam'] });
  expect(sheet.unprintableTexts).toEqual(['Катюша', '🎸 Jam']);
});

test('prints accidentals as # and b, and missing characters as a line', () => {
  expect(typeface.toPrintable('F♯ B♭ 歌 Jam')).toBe('F# Bb __ Jam');
});

test('writes nothing after a cancellation', async () => {
  expect(await writeSheet({}, { signal: AbortSignal.abort() })).toBeNull();
});

test.each([
  [3, 72, 1],
  [12, 46, 1],
  [23, 24, 1],
  [24, 46, 2],
])('sets %i songs at %i pt on %i pages', (count, size, pageCount) => {
  const pages = layoutTitles(Array(count).fill('Tide'));
  expect(findText(pages, 'Tide').map(text => text.size)).toEqual(Array(count).fill(size));
  expect(pages).toHaveLength(pageCount);
});

test('wraps one long title instead of shrinking the others', () => {
  const pages = layoutTitles(['The Night They Closed the Harbour Down', ...Array(8).fill('Tide')]);
  expect(findText(pages, 'Tide')[0].size).toBeGreaterThan(36);
});

test('no text leaves the margins or overlaps another', () => {
  const createText = maxLength =>
    fc
      .string({ unit: fc.constantFrom(...'WWmi '), maxLength, size: 'max' })
      .map(text => text.trim());
  const values = fc.record({ key: createText(12), tempo: fc.constantFrom('', '300 · 12/8 in 4') });
  fc.assert(
    fc.property(fc.array(createText(120), { minLength: 1 }), values, createText(60), (...input) => {
      for (const { texts } of layoutTitles(...input)) {
        const boxes = texts.map(({ text, x, baseline, size, weight }) => ({
          left: x,
          right: x + typeface.measureText(text, weight, size) - 0.01,
          top: baseline - size * 0.7,
          bottom: baseline + size * 0.2,
        }));
        const isOutside = box =>
          Math.min(box.left, box.top) < 0 ||
          box.right > A4.width - 2 * PAGE_MARGIN ||
          box.bottom > A4.height - 2 * PAGE_MARGIN;
        const isOverlapped = box =>
          boxes.some(
            other =>
              other !== box &&
              other.left < box.right &&
              box.left < other.right &&
              other.top < box.bottom &&
              box.top < other.bottom,
          );
        expect(boxes.filter(box => isOutside(box) || isOverlapped(box))).toEqual([]);
      }
    }),
    { seed: 18, numRuns: 40 },
  );
});
