import { strToU8 } from 'fflate';

import { detectLayouts } from '../../src/exchange/parse/layout';
import { createPreview } from '../../src/exchange/parse/preview';
import { readSpreadsheet } from '../../src/exchange/read/readSpreadsheet';
import { runSteps } from '../../src/model/runSteps';
import { listProblems, listSongs, previewCsv } from './helpers';

function previewColumn(header, values, layoutChanges = {}) {
  const text = [
    `Setlist\tSong\t${header}`,
    ...values.map((value, index) => `Gig\tLow Tide ${index + 1}\t${value}`),
  ].join('\n');
  const spreadsheet = runSteps(readSpreadsheet('Band.csv', strToU8(text)));
  const [layout] = runSteps(detectLayouts(spreadsheet.tables));
  return runSteps(createPreview(spreadsheet, [{ ...layout, ...layoutChanges }], ''));
}

describe('lengths', () => {
  test.each(
    `3:40|03:40|0:03:40|3:40:00|12:03:40 AM|3:39.8|3:40 min|~3:40|3'40"|3’40|3m40s|3 min 40 sec|220 s|PT3M40S|220|220000`.split(
      '|',
    ),
  )('%s is 220 seconds', text => {
    expect(listSongs(previewColumn('Length', [text]))[0].lengthSeconds).toBe(220);
  });

  test.each(['long', '0:00', '3:75', '3-4 min', '9:30 PM', '150:00'])(
    '%s is left empty with a warning',
    text => {
      expect(previewColumn('Length', [text]).problems).toMatchObject([
        { field: 'lengthSeconds', text },
      ]);
    },
  );

  test.each([
    ['Length', ['4', '3,5'], 'minutes', [240, 210]],
    ['Length', ['3.4', '4.05'], 'minutesAndSeconds', [220, 245]],
    ['Length', ['215', '30'], 'seconds', [215, 30]],
    ['Duración (s)', ['20'], 'seconds', [20]],
    ['Minutes', ['5'], 'minutes', [300]],
    ['duration_ms', ['220,400'], 'milliseconds', [220]],
    ['Duration (ms)', ['220 400', '185000 ms'], null, [220, 185]],
    ['Length', ['0:03:40', '1:30:00'], null, [220, 5400]],
  ])('"%s" over %j has the unit %s', (header, values, unit, expected) => {
    const preview = previewColumn(header, values);

    expect(preview.sheets[0].lengthUnit).toBe(unit);
    expect(listSongs(preview).map(song => song.lengthSeconds)).toEqual(expected);
  });

  test('a chosen unit replaces the detected one', () => {
    const preview = previewColumn('Length', ['40'], { lengthUnit: 'seconds' });

    expect(listSongs(preview)[0].lengthSeconds).toBe(40);
  });
});

describe('meters', () => {
  test.each([
    '3/4',
    '¾',
    '3',
    '3-4',
    "'3/4",
    '4-Mar',
    '03. Apr',
    '03-abr',
    '3/4/2026',
    '2026-04-03',
  ])('%s is 3/4', text => {
    expect(listSongs(previewColumn('Meter', [text]))[0].meter).toBe('3/4');
  });

  test.each(['1', 'swing', '17-May'])('%s is left empty with a warning', text => {
    expect(previewColumn('Meter', ['4/4', text]).problems).toMatchObject([
      { field: 'meter', text },
    ]);
  });
});

describe('dates', () => {
  test.each(
    '2027-05-03|46510|2027-05-03T20:00:00|3.5.27|3 May 2027|Mon, May 3rd, 2027|3. Mai 2027|3 de mayo de 2027|03-May-27'.split(
      '|',
    ),
  )('%s is 3 May 2027', text => {
    expect(previewColumn('Date', [text]).sets[0].date).toBe('2027-05-03');
  });

  test('a date whose day and month could be swapped is left empty with a warning', () => {
    const preview = previewColumn('Date', ['03/05/2027']);

    expect(preview.sets[0].date).toBeNull();
    expect(listProblems(preview)).toEqual([[2, 'ambiguousDate']]);
  });

  test.each([
    ['25/05/2027', '2027-05-03'],
    ['05/25/2027', '2027-03-05'],
  ])('%s in the column makes 03/05/2027 %s', (otherDate, expected) => {
    const { sets } = previewCsv(`Gig,Date,Song\nPub,03/05/2027,A\nFair,${otherDate},B`);

    expect(sets[0].date).toBe(expected);
  });

  test('a set takes its most common date and reports another', () => {
    const preview = previewColumn('Date', ['2027-05-04', '2027-05-03', '2027-05-03']);

    expect(preview.sets[0].date).toBe('2027-05-03');
    expect(listProblems(preview)).toEqual([[2, 'conflictingDate']]);
  });

  test('a labelled date above the header dates the set', () => {
    expect(previewCsv('Date:,3 May 2027\nSong,Key\nFog,G').sets[0].date).toBe('2027-05-03');
  });

  test('a log of gigs with no setlist column gives a set for each date', () => {
    expect(previewCsv('Date,Song\n3.5.27,A\n3.5.27,B\n9.5.27,A\n,C').sets).toMatchObject([
      { name: '3.5.27', date: '2027-05-03' },
      { name: '9.5.27', date: '2027-05-09' },
    ]);
  });

  test('the dates of single songs are left out', () => {
    expect(previewCsv('Song,Date\nA,2020-01-05\nB,2021-03-09').sets[0].date).toBeNull();
  });
});

test('rounding reads the decimal BPMs that it counts', () => {
  const preview = previewColumn('BPM', ['121.97', '96,5 bpm', '118.0', '400.5', 'fast'], {
    roundsBpm: true,
  });

  expect(listSongs(preview).map(song => song.bpm)).toEqual([122, 97, 118, null, null]);
  expect(preview.sheets[0].decimalBpmCount).toBe(2);
});

test('a cell is reported as trimmed when the cut falls in whitespace', () => {
  const preview = previewColumn('Hint', [`Slow${' '.repeat(5000)}start`]);

  expect(listProblems(preview)).toEqual([[2, 'truncated']]);
});

test.each(['~120', 'ca. 120'])('the approximate BPM %s is 120', text => {
  expect(listSongs(previewColumn('BPM', [text]))[0].bpm).toBe(120);
});

test('a dash is no artist and no key', () => {
  const preview = previewCsv('Song,Artist,Key,Original key\nFog,Fen,G,G\nHail,Fen,C,C\nRain,-,-,D');

  expect(listSongs(preview)[2]).toMatchObject({ artist: '', key: 'D' });
});

test('a quoted cell can follow a space', () => {
  const preview = previewCsv('Artist,Song\nFen, "Ready, Steady"\nFen,"Go, ""Now"", Ana"');

  expect(listSongs(preview).map(song => song.title)).toEqual(['Ready, Steady', 'Go, "Now", Ana']);
});

test.each([
  [
    ['12/8', '3/4'],
    ['12/8', '3/4'],
  ],
  [
    ['Waltz', 'Reel', '6/8'],
    ['', '', ''],
  ],
])('a Rhythm column of %j gives the meters %j', (values, expected) => {
  expect(listSongs(previewColumn('Rhythm', values)).map(song => song.meter)).toEqual(expected);
});
