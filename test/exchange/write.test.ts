import { read, utils } from 'xlsx';

import { MAX_ROW_COUNT } from '../../src/exchange/limits';
import { deduplicateNames } from '../../src/exchange/names';
import { runSteps } from '../../src/model/runSteps';
import { writeSetlists, writeTemplate } from '../../src/exchange/write/writeSpreadsheet';
import { catchRefusal, createSet, createSong } from './helpers';

const HEADER = ['Setlist', 'Title', 'Artist', 'StartChord', 'Key', 'BPM', 'Hint', 'Notes'];
const GIG = createSet('Gig', [createSong('=1+1', { bpm: 96 })]);
const EMPTY_SET = createSet('Ideas', []);
const NOW = new Date(2026, 2, 4);

function readSheets(file) {
  return read(file.bytes, { cellStyles: true }).Sheets;
}

describe('an exported workbook', () => {
  const sheets = readSheets(runSteps(writeSetlists([GIG], NOW)));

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
  expect(runSteps(writeSetlists([GIG], new Date(2026, 2, 4, hour, 30))).name).toBe(
    'setlists-2026-03-04.xlsx',
  );
});

test('an empty set is left out', () => {
  const sheets = readSheets(runSteps(writeSetlists([EMPTY_SET, GIG], NOW)));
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

test('long names that are truncated to the same name get different numbers', () => {
  const names = ['a', 'b', 'a', 'b', 'a'].map(letter => ({ name: letter.padStart(60, 'x') }));

  expect(deduplicateNames(names).map(set => set.name.slice(-3))).toEqual([
    'xxa',
    'xxb',
    '(2)',
    '(3)',
    '(4)',
  ]);
});

test.each([
  [{ Meter: '3/4' }, createSet('Gig', [createSong('A', { meter: '3/4' })])],
  [
    { Section: 'Set 1', Length: '3:40', Meter: '6/8 in 2', Date: '2027-05-03' },
    createSet('Gig', [createSong('A', { meter: '6/8 in 2', lengthSeconds: 220 })], {
      date: '2027-05-03',
      sections: [{ name: 'Set 1', startPosition: 0 }],
    }),
  ],
])('only the filled optional columns follow the eight: %j', (expected, set) => {
  const sheet = readSheets(runSteps(writeSetlists([set], NOW))).Setlists;

  expect(utils.sheet_to_json(sheet, { header: 1 }).map(row => row.slice(HEADER.length))).toEqual([
    Object.keys(expected),
    Object.values(expected),
  ]);
});

test('an export is refused when a heading row takes it over the row limit', () => {
  const set = createSet('Gig', Array(MAX_ROW_COUNT).fill(createSong('A')), {
    sections: [{ name: 'Encore', startPosition: MAX_ROW_COUNT }],
  });

  expect(catchRefusal(() => runSteps(writeSetlists([set], NOW))).code).toBe('tooManyRows');
});

test('the template has only the header', () => {
  expect(utils.sheet_to_json(readSheets(writeTemplate()).Setlists, { header: 1 })).toEqual([
    HEADER,
  ]);
});
