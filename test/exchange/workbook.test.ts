import { unzipSync, Zip, ZipDeflate } from 'fflate';
import { utils } from 'xlsx';

import {
  createSong,
  createWorkbook,
  editSheetXml,
  listSongs,
  listTitlesBySet,
  previewFile,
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

test('reads a streamed zip, whose entry headers have no sizes', () => {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, content] of Object.entries(unzipSync(createWorkbook({ Gig: ONE_SONG })))) {
    const file = new ZipDeflate(path);
    zip.add(file);
    file.push(content, true);
  }
  zip.end();

  expect(listSongs(previewFile(Buffer.concat(chunks)))).toEqual([createSong('Low Tide')]);
});
