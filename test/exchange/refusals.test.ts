import { strToU8, zipSync } from 'fflate';

import {
  MAX_FILE_BYTE_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../../src/exchange/limits';
import { catchRefusal, createWorkbook, editSheetXml, previewFile, readFixture } from './helpers';

const WORKBOOK = createWorkbook({ Gig: [['Song']] });
const DIRECTORY_NAME_OFFSET = 46;
const DIRECTORY_SIZE_OFFSET = 24;

function getRefusalCode(bytes, fileName) {
  return catchRefusal(() => previewFile(bytes, fileName))?.code;
}

function appendSheetData(xml) {
  return editSheetXml(WORKBOOK, sheetXml => sheetXml.replace('</sheetData>', `${xml}$&`));
}

function setDeclaredSheetSize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  const entryOffset = buffer.lastIndexOf('xl/worksheets/sheet1.xml') - DIRECTORY_NAME_OFFSET;
  buffer.writeUInt32LE(byteCount, entryOffset + DIRECTORY_SIZE_OFFSET);
  return buffer;
}

test.each([
  ['random bytes', 'Band.csv', readFixture('noise.xlsx')],
  ['a PDF', 'Band.csv', strToU8('%PDF-1.4\nTitle\nLow Tide')],
  ['JSON', 'Band.csv', strToU8('{\n"title":\n"Low Tide"}')],
  ['a web page', 'Band.csv', strToU8('<!DOCTYPE html>\n<title>\nSign in')],
  ['prose named as a workbook', 'Band.xlsx', strToU8('Not a spreadsheet')],
  ['a truncated workbook', 'Band.xlsx', WORKBOOK.subarray(0, 3000)],
  ['a zip with no workbook', 'Band.xlsx', zipSync({ 'notes.txt': strToU8('Low Tide') })],
  [
    'a sheet that refers to a missing string',
    'Band.xlsx',
    appendSheetData('<row><c t="s"><v>9</v></c></row>'),
  ],
])('%s is unreadable', (_, fileName, bytes) => {
  expect(getRefusalCode(bytes, fileName)).toBe('unreadable');
});

test('a file over the size limit is refused', () => {
  expect(getRefusalCode(new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).toBe('fileTooLarge');
});

test('a zip that unpacks beyond the limit is refused', () => {
  const bytes = zipSync(
    { 'xl/styles.xml': new Uint8Array(MAX_UNPACKED_BYTE_COUNT + 1) },
    { level: 1 },
  );

  expect(getRefusalCode(bytes)).toBe('unpackedTooLarge');
});

test.each([100, 300_000])('a zip that declares a false size of %i bytes is refused', byteCount => {
  const bytes = setDeclaredSheetSize(appendSheetData(' '.repeat(200_000)), byteCount);

  expect(catchRefusal(() => previewFile(bytes)).cause.message).toContain('declared size');
});

describe('the row limit', () => {
  test('refuses a CSV file with one song too many', () => {
    expect(getRefusalCode(strToU8(`Song\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`), 'Band.csv')).toBe(
      'tooManyRows',
    );
  });

  test('does not count the header, empty rows or line breaks in cells', () => {
    const bytes = strToU8(`Song,Notes\n${'A,"b\nc"\n,\n'.repeat(MAX_ROW_COUNT)}`);

    expect(previewFile(bytes, 'Band.csv').songCount).toBe(MAX_ROW_COUNT);
  });

  test('counts the rows of all sheets together', () => {
    const rows = [['Song'], ...Array(MAX_ROW_COUNT / 2 + 1).fill(['A'])];

    expect(getRefusalCode(createWorkbook({ Gig: rows, Encore: rows }))).toBe('tooManyRows');
  });

  test('does not count formatted blank rows, and reads a song below them', () => {
    const blankRows = '<row><c s="0"/></row>'.repeat(MAX_ROW_COUNT + 1);

    expect(
      previewFile(appendSheetData(`${blankRows}<row><c t="n"><v>1999</v></c></row>`)).songCount,
    ).toBe(1);
  });
});

test.each([
  ['a CSV file', () => strToU8(`Song,Key\n${`${'1,'.repeat(1000)}\n`.repeat(1000)}`)],
  [
    'a workbook',
    () => appendSheetData(`<row>${'<c><v>1</v></c>'.repeat(1000)}</row>`.repeat(1000)),
  ],
])('%s with too many filled cells is refused', (_, createBytes) => {
  expect(getRefusalCode(createBytes())).toBe('tooManyCells');
});
