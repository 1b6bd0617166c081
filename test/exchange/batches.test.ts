// Reading and writing in batches must give what one SheetJS call gives.
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { read, utils, write } from 'xlsx';

import { EXPORT_HEADERS } from '../../src/exchange/fields';
import { readCsvText } from '../../src/exchange/read/readCsv';
import { readWorkbook } from '../../src/exchange/read/readWorkbook';
import { fillMergedCells, readSheetRows } from '../../src/exchange/read/sheetRows';
import { writeRowBatch } from '../../src/exchange/write/xlsx/writeRowBatch';
import { writeWorkbookParts } from '../../src/exchange/write/xlsx/writeWorkbookParts';
import { runSteps } from '../../src/model/runSteps';
import { catchRefusal, readFixture } from './helpers';

const SEED = 19;
const STRING_COUNT = 6;

function createTextArbitrary(fragments, maxLength) {
  return fc
    .array(fc.constantFrom(...fragments), { maxLength, size: 'max' })
    .map(parts => parts.join(''));
}

const xmlText = createTextArbitrary(
  ['a', ' ', '\n', '7', 'é', '🎸', '&amp;', '&lt;/row&gt;', '_x000D_', ' t="s">', ' r="C9"', '$&'],
  3,
);
const stringContent = fc.oneof(
  xmlText.map(text => `<t xml:space="preserve">${text}</t>`),
  xmlText.map(text => `\n<r><rPr><color theme="1"/></rPr><t>${text}</t></r><r><t>b</t></r>\n`),
  fc.constant('<t/>'),
);
const stringIndex = fc.nat(STRING_COUNT - 1);
/** A cell after its name and reference. */
const cellTail = fc.oneof(
  stringIndex.map(index => ` t="s"><v>${index}</v></c>`),
  stringIndex.map(index => ` t='s' s="1">\n<f>A1>2</f>\n<v>${index}</v></c>`),
  stringContent.map(content => ` t="inlineStr"><is>${content}</is></c>`),
  xmlText.map(text => ` t="str"><f t="shared" si="0"/><v>${text}</v></c>`),
  fc.tuple(fc.nat(3), fc.nat(50_000)).map(([style, value]) => ` s="${style}"><v>${value}</v></c>`),
  fc.constantFrom(' t="s"/>', ' s="1"/>', ' t="b"><v>1</v></c>', ' t="e"><v>#N/A</v></c>'),
);
const sheetSpec = fc.record({
  rows: fc.array(fc.record({ cellTails: fc.array(cellTail, { maxLength: 4 }), gap: fc.nat(2) })),
  merge: fc.constantFrom('A1:B1', 'A2:A9', 'B1:C5'),
});
const workbookSpec = fc.record({
  sheets: fc.tuple(sheetSpec, sheetSpec),
  strings: fc.array(stringContent, { minLength: STRING_COUNT, maxLength: STRING_COUNT }),
  prefix: fc.constantFrom('', 'x:'),
  date1904: fc.boolean(),
});

/** A row with the gap 0 has no number, and follows the previous one. */
function createSheetXml({ rows, merge }) {
  let rowNumber = 0;
  const rowElements = rows.map(({ cellTails, gap }) => {
    rowNumber += gap || 1;
    const cells = cellTails.map((tail, index) =>
      gap || tail.includes(' r=') ? `<c r="${'ABCD'[index]}${rowNumber}"${tail}` : `<c${tail}`,
    );
    return `<row${gap ? ` r="${rowNumber}"` : ''}>${cells.join('')}</row>\n`;
  });
  const merges = `<mergeCells><mergeCell ref="${merge}"/></mergeCells>`;
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData>${merges}</worksheet>`;
}

function createWorkbookBytes({ sheets, strings, prefix, date1904 }) {
  const formattedCells = ['000', 'dd/mm/yyyy', 'h:mm'].map(z => ({ t: 'n', v: 1, z }));
  const sheet = utils.aoa_to_sheet([[...formattedCells, 'A shared string']]);
  const workbook = {
    SheetNames: ['A', 'B'],
    Sheets: { A: sheet, B: sheet },
    Workbook: { WBProps: { date1904 } },
  };
  const encodeXml = xml => strToU8(xml.replace(/<\/?/g, `$&${prefix}`));
  const parts = {
    ...unzipSync(new Uint8Array(write(workbook, { type: 'array', bookSST: true }))),
    'xl/worksheets/sheet1.xml': encodeXml(createSheetXml(sheets[0])),
    'xl/worksheets/sheet2.xml': encodeXml(createSheetXml(sheets[1])),
    'xl/sharedStrings.xml': encodeXml(`<sst><si>${strings.join('</si>\n<si>')}</si>\n</sst>`),
  };
  return zipSync(parts, { level: 0 });
}

function readRowsInOneCall(bytes) {
  const { SheetNames, Sheets, Workbook } = read(bytes, {
    dense: true,
    cellText: false,
    cellNF: true,
  });
  return SheetNames.map(name =>
    fillMergedCells(
      readSheetRows(Sheets[name], Workbook.WBProps.date1904),
      Sheets[name]['!merges'] ?? [],
    ),
  );
}

function readRowsInBatches(bytes, batchLength) {
  return runSteps(readWorkbook(bytes, batchLength)).map(table => table.rows);
}

test('a workbook read in batches has the rows of one SheetJS call', () => {
  fc.assert(
    fc.property(workbookSpec, fc.nat(400), (spec, batchLength) => {
      const bytes = createWorkbookBytes(spec);

      expect(readRowsInBatches(bytes, batchLength)).toEqual(readRowsInOneCall(bytes));
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test.each([
  'merged-set-cells.xlsx',
  'sheet-per-set.xlsx',
  'two-sets.xlsx',
  'gigs/Gigs.xlsx',
  'gigs/Temas.xlsx',
  'gigs/Times.xlsx',
])('%s read one row at a time has the rows of one SheetJS call', fileName => {
  const bytes = readFixture(fileName);

  expect(readRowsInBatches(bytes, 0)).toEqual(readRowsInOneCall(bytes));
});

test('CSV text read in batches has the rows or the refusal of one SheetJS call', () => {
  const csvText = createTextArbitrary(
    ['a', 'é', ' ', ',', ';', '\n', '\n', '"', '""', '"b\nc"'],
    30,
  );
  function readOutcome(text, batchLength) {
    const readTable = () => runSteps(readCsvText(`sep=,\n${text}`, batchLength));
    const refusal = catchRefusal(readTable);
    return refusal ? [refusal.code, refusal.rowNumber] : readTable();
  }

  fc.assert(
    fc.property(csvText, fc.nat(10), (text, batchLength) => {
      expect(readOutcome(text, batchLength)).toEqual(readOutcome(text, Infinity));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('a workbook written in batches has the XML of one SheetJS call', () => {
  const fields = ['title', 'bpm', 'notes'];
  const text = createTextArbitrary(
    ['a', ' ', '\n', '🎸', '</si>', ' t="s"><v>0', ' ref="A"', '$&'],
    2,
  );
  const row = fc.record({ title: text, bpm: fc.option(fc.nat(300)), notes: text });

  fc.assert(
    fc.property(fc.array(row), fc.integer({ min: 1, max: 5 }), (songRows, rowsPerBatch) => {
      const rows = [EXPORT_HEADERS, ...songRows];

      expect(runSteps(writeWorkbookParts(rows, fields, rowsPerBatch))).toEqual(
        writeRowBatch(rows, 0, fields),
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});
