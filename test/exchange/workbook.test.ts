import { unzipSync, Zip, ZipDeflate } from 'fflate';
import { utils } from 'xlsx';

import {
  createSong,
  createWorkbook,
  editSheetXml,
  listSongs,
  listTitlesBySet,
  previewFile,
  readFixture,
} from './helpers';

const ONE_SONG = [['Song'], ['Low Tide']];

test('the file names the set when only one sheet has songs', () => {
  const preview = previewFile(createWorkbook({ Gear: [['Cable']], Sheet2: ONE_SONG }));

  expect(listTitlesBySet(preview)).toEqual([['Band', ['Low Tide']]]);
  expect(preview.sheets.map(sheet => sheet.ignoredReason)).toEqual(['noTitleColumn', null]);
});

test('a list of people beside a sheet of songs is left out', () => {
  const Members = [
    ['Name', 'Phone', 'Notes'],
    ['Ann', '555', 'Drums'],
  ];

  expect(listTitlesBySet(previewFile(createWorkbook({ Gig: ONE_SONG, Members })))).toEqual([
    ['Band', ['Low Tide']],
  ]);
});

test('a hidden sheet is left out and reported', () => {
  const bytes = createWorkbook({ Gig: ONE_SONG, Old: ONE_SONG }, workbook =>
    utils.book_set_sheet_visibility(workbook, 'Old', 1),
  );

  expect(previewFile(bytes).sheets.map(sheet => sheet.ignoredReason)).toEqual([null, 'hidden']);
});

test('a problem names its sheet when there are several', () => {
  const bytes = createWorkbook({
    Gig: ONE_SONG,
    Encore: [
      ['Song', 'Key'],
      [null, 'G'],
    ],
  });

  expect(previewFile(bytes).problems).toMatchObject([{ sheetName: 'Encore', rowNumber: 2 }]);
});

test.each([
  ['007', { t: 'n', v: 7, z: '000' }],
  ['TRUE', { t: 'b', v: true }],
  ['2024-03-04', { t: 'n', v: 45355, z: 'm/d/yy' }],
  ['2024-03-05', { t: 'n', v: 45356, z: 'dd.mm.yyyy' }],
])('a cell that is not text is read as "%s"', (title, cell) => {
  expect(listSongs(previewFile(createWorkbook({ Gig: [['Song'], [cell]] })))).toEqual([
    createSong(title),
  ]);
});

test('a formula error is left empty with a warning', () => {
  const preview = previewFile(
    createWorkbook({
      Gig: [
        ['Song', 'Key'],
        ['Low Tide', { t: 'e', v: 0x2a }],
      ],
    }),
  );

  expect(listSongs(preview)).toEqual([createSong('Low Tide')]);
  expect(preview.problems).toMatchObject([{ code: 'invalidCell', field: 'key', text: '#N/A' }]);
});

test('a cell merged over several rows applies to each', () => {
  const bytes = createWorkbook({ Gig: [['Song', 'Key'], ['A', 'G'], ['B'], ['C']] }, workbook => {
    workbook.Sheets.Gig['!merges'] = [utils.decode_range('B2:B3')];
  });

  expect(listSongs(previewFile(bytes)).map(song => song.key)).toEqual(['G', 'G', '']);
});

test('an emoji written as a character reference is read whole', () => {
  const bytes = editSheetXml(createWorkbook({ Gig: ONE_SONG }), xml =>
    xml.replace('t="str"><v>Low Tide</v>', 't="inlineStr"><is><t>&#127928; é &#x1F3B8;</t></is>'),
  );

  expect(listSongs(previewFile(bytes))).toEqual([createSong('🎸 é 🎸')]);
});

test.each([
  ['dimension', /<dimension [^>]*>/, '<dimension ref="A1:XFD1048576"/>'],
  ['hyperlink', '</sheetData>', '$&<hyperlinks><hyperlink ref="A1:XFD1048576"/></hyperlinks>'],
])('a %s that spans the whole sheet is ignored', (_, pattern, replacement) => {
  const bytes = editSheetXml(createWorkbook({ Gig: ONE_SONG }), xml =>
    xml.replace(pattern, replacement),
  );

  expect(listSongs(previewFile(bytes))).toEqual([createSong('Low Tide')]);
});

/** Returns a zip whose entry headers have no sizes. Level 0 keeps the content in the data as it is. */
function streamZip(bytes, level) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, content] of Object.entries(unzipSync(bytes))) {
    const file = new ZipDeflate(path, { level });
    zip.add(file);
    file.push(content, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

test('reads a streamed zip', () => {
  const bytes = streamZip(createWorkbook({ Gig: ONE_SONG }), 6);

  expect(listSongs(previewFile(bytes))).toEqual([createSong('Low Tide')]);
});

test('reads a streamed zip whose compressed data contains a zip signature', () => {
  const bytes = editSheetXml(createWorkbook({ Gig: ONE_SONG }), xml => `${xml}<!--PK\x07\x08-->`);

  expect(listSongs(previewFile(streamZip(bytes, 0)))).toEqual([createSong('Low Tide')]);
});

test('reads a zip whose sizes and offsets are in ZIP64 blocks', () => {
  expect(previewFile(readFixture('zip64.xlsx'))).toEqual(previewFile(readFixture('two-sets.xlsx')));
});

test('hidden rows are read and reported', () => {
  const rows = [['Song'], ['A'], ['B'], ['C']];
  const preview = previewFile(
    createWorkbook({ First: ONE_SONG, Second: rows }, workbook => {
      workbook.Sheets.Second['!rows'] = [{}, {}, { hidden: true }, { hidden: true }];
    }),
  );

  expect(preview.songCount).toBe(4);
  expect(preview.problems).toMatchObject([
    { code: 'hiddenRows', sheetName: 'Second', rowNumber: 3, count: 2 },
  ]);
});

const MINUTES_PER_DAY = 24 * 60;

test.each([
  ['3:40 shown as 3:40:00', 'Length', 220 / MINUTES_PER_DAY, 'h:mm:ss', { lengthSeconds: 220 }],
  ['3:40 shown as 40:00', 'Length', 220 / MINUTES_PER_DAY, 'mm:ss', { lengthSeconds: 220 }],
  ['3:40 shown as 3:40 AM', 'Time', 220 / MINUTES_PER_DAY, 'h:mm AM/PM', { lengthSeconds: 220 }],
  ['0:45', 'Length', 45 / MINUTES_PER_DAY, 'h:mm', { lengthSeconds: 45 }],
  ['0:03:40 shown as 0:03', 'Length', 220 / 60 / MINUTES_PER_DAY, 'h:mm', { lengthSeconds: 220 }],
  ['3/4 turned into 4 March', 'Meter', 45355, 'd-mmm', { meter: '3/4' }],
  ['3/4 turned into 3 April', 'Time', 45385, 'm/d/yy', { meter: '3/4' }],
  ['6/8 shown as Aug-24', 'Takt', 45510, 'mmm-yy', { meter: '6/8' }],
])('recovers a typed %s', (_, header, value, format, expected) => {
  const bytes = createWorkbook({
    Gig: [
      ['Song', header],
      ['A', { t: 'n', v: value, z: format }],
    ],
  });

  expect(listSongs(previewFile(bytes))).toEqual([createSong('A', expected)]);
});

test.each(['dd/mm/yyyy', 'mm/dd/yyyy', 'd-mmm'])(
  'a date cell shown as %s is read by its value',
  z => {
    const bytes = createWorkbook({
      Gig: [
        ['Song', 'Date'],
        ['A', { t: 'n', v: 45355, z }],
      ],
    });

    expect(previewFile(bytes).sets[0].date).toBe('2024-03-04');
  },
);

test('a row that is merged across the table starts a section', () => {
  const bytes = createWorkbook({ Gig: [['Song', 'Key'], ['Ballads'], ['A', 'G']] }, workbook => {
    workbook.Sheets.Gig['!merges'] = [utils.decode_range('A2:B2')];
  });

  expect(previewFile(bytes).sets[0].sections).toEqual([{ name: 'Ballads', startPosition: 0 }]);
});

test('a list of people is left out although the songs are also under "Name"', () => {
  const bytes = createWorkbook({
    Gig: [
      ['Name', 'Key'],
      ['Low Tide', 'G'],
    ],
    Members: [
      ['Name', 'Phone'],
      ['Ann', '555'],
    ],
  });

  expect(listTitlesBySet(previewFile(bytes))).toEqual([['Band', ['Low Tide']]]);
});
