import { read, utils } from 'xlsx';

import { deduplicateNames } from '../../src/exchange/names';
import { writeSetlists, writeTemplate } from '../../src/exchange/write/writeSpreadsheet';
import { createSong } from './helpers';

const HEADER = ['Setlist', 'Title', 'Artist', 'StartChord', 'Key', 'BPM', 'Hint', 'Notes'];
const GIG = { name: 'Gig', songs: [createSong('=1+1', { bpm: 96 })] };
const EMPTY_SET = { name: 'Ideas', songs: [] };
const NOW = new Date(2026, 2, 4);

function readSheets(file) {
  return read(file.bytes, { cellStyles: true }).Sheets;
}

describe('an exported workbook', () => {
  const sheets = readSheets(writeSetlists([GIG], NOW));

  test('has one sheet, "Setlists", with the eight columns', () => {
    expect(Object.keys(sheets)).toEqual(['Setlists']);
    expect(utils.sheet_to_json(sheets.Setlists, { header: 1 })[0]).toEqual(HEADER);
  });

  test('stores a formula-like title as text', () => {
    expect(sheets.Setlists.B2).toMatchObject({ t: 's', v: '=1+1', z: '@' });
    expect(sheets.Setlists.B2.f).toBeUndefined();
  });

  test('stores BPM as a number', () => {
    expect(sheets.Setlists.F2).toMatchObject({ t: 'n', v: 96 });
  });

  test('makes the Title column wider than the Key column', () => {
    const widths = sheets.Setlists['!cols'].map(column => column.width);

    expect(widths[HEADER.indexOf('Title')]).toBeGreaterThan(widths[HEADER.indexOf('Key')]);
  });
});

test.each([0, 23])('the file name has the local date at hour %i', hour => {
  expect(writeSetlists([GIG], new Date(2026, 2, 4, hour, 30)).name).toBe(
    'setlists-2026-03-04.xlsx',
  );
});

test('an empty set is left out', () => {
  const sheets = readSheets(writeSetlists([EMPTY_SET, GIG], NOW));
  expect(utils.sheet_to_json(sheets.Setlists)).toMatchObject([{ Setlist: 'Gig' }]);
});

test('a repeated name takes the first free number', () => {
  const sets = ['Gig', 'gig', 'Gig (2)', 'Gig'].map(name => ({ name }));

  expect(deduplicateNames(sets).map(set => set.name)).toEqual([
    'Gig',
    'gig (3)',
    'Gig (2)',
    'Gig (4)',
  ]);
});

test('the template has only the header', () => {
  expect(utils.sheet_to_json(readSheets(writeTemplate()).Setlists, { header: 1 })).toEqual([
    HEADER,
  ]);
});
