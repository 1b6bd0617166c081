import { createSong, listProblems, listSongs, listTitlesBySet, previewCsv } from './helpers';

const TICK_PAIRS = ['TRUE FALSE', 'WAHR FALSCH', 'VRAI FAUX', 'VERDADERO FALSO', 'Sim Não', 'J N']
  .concat('yes no', '✓ ✗', '✔️ ❌', '☑ ☐', '1 0', 'x x', '[x] []')
  .map(pair => pair.split(' '));

describe.each(TICK_PAIRS)('the tick marks %s and %s', (yes, no) => {
  test.each(['Song', 'Title', 'Set', 'Summer set', 'Gig'])('under "%s" are left out', header => {
    const preview = previewCsv(`Name,${header}\nBlue Road,${yes}\nLow Tide,${no}`);

    expect(listTitlesBySet(preview)).toEqual([['Band', ['Blue Road', 'Low Tide']]]);
    expect(preview.sets[0].sections).toEqual([]);
  });
});

test('tick marks that start far down the column name no setlist', () => {
  expect(previewCsv(`Song,Gig\n${'Low Tide,\n'.repeat(50)}A,x\nB,x`).sets).toHaveLength(1);
});

test.each([
  ['Original key,Our key', 'Eb,C', { key: 'C' }],
  ['Key,Live key', 'Eb,C', { key: 'C' }],
  ['Key (orig.),Key (Ann)', 'Eb,C', { key: 'C' }],
  ['Originaltonart,Unsere Tonart', 'Es,C', { key: 'C' }],
  ['Tom original,Nosso tom', 'Eb,C', { key: 'C' }],
  ['Original key', 'Eb', { key: 'Eb' }],
  ['Key,Our key', 'Eb,', { key: 'Eb' }],
  ['Key player', 'Ann', {}],
  ['Original BPM,Live BPM', '90,96', { bpm: 96 }],
  ['Singer,Composer', 'Ann,Fen', { artist: 'Fen', notes: 'Singer: Ann' }],
  ['Singer', 'Ann', { notes: 'Singer: Ann' }],
  ['Cantor', 'Rita Maré', { artist: 'Rita Maré' }],
  ['Kapo,Stimmung,Notizen', '3,-,Leise', { notes: 'Leise\nKapo: 3' }],
  ['key,mode', '1,1', { key: 'Db' }],
  ['key,mode', '1.0,0.0', { key: 'C#m' }],
  ['Key,Mode', 'F#/Gb,Minor', { key: 'F#m' }],
  ['Key,Mode', 'Em,minor', { key: 'Em' }],
  ['Key,Mode', 'D,Dorian', { key: 'D Dorian' }],
  ['Key,Mode', 'D,acoustic', { key: 'D' }],
  ['Key', 'G (capo 2: A shape)', { key: 'G (capo 2: A', notes: 'Key: G (capo 2: A shape)' }],
  ['Time', '6/8', { meter: '6/8' }],
  ['Tiempo', '96', { bpm: 96 }],
  ['Tiempo', '3:40', { lengthSeconds: 220 }],
  ['Time,Length', '20:30,3:40', { lengthSeconds: 220 }],
  ['Notes', '"   G  C\nDown the road"', { notes: '   G  C\nDown the road' }],
  [' Notes', ' Slow', { notes: 'Slow' }],
])('%j over %j gives %j', (headers, cells, expected) => {
  expect(listSongs(previewCsv(`Title,${headers}\nLow Tide,${cells}`))).toEqual([
    createSong('Low Tide', expected),
  ]);
});

test('a song with no played key takes its original key', () => {
  const preview = previewCsv('Title,Original key,Our key\nLow Tide,Eb,C\nBlue Road,G,');

  expect(listSongs(preview).map(song => song.key)).toEqual(['C', 'G']);
});

test.each([
  ['Key', '9'],
  ['Key,Mode', '-1,1'],
])('the pitch class in %j over %j is left empty with a warning', (headers, cells) => {
  const preview = previewCsv(`Title,${headers}\nLow Tide,${cells}`);

  expect(listSongs(preview)).toEqual([createSong('Low Tide')]);
  expect(listProblems(preview)).toEqual([[2, 'invalidCell']]);
});

test('start times are not lengths', () => {
  const preview = previewCsv('Time,Song\n8:00,A\n8:04,B\n8:09,C');

  expect(preview.sheets[0].ignoredColumns).toMatchObject([{ headerText: 'Time' }]);
});

describe('a table whose header names no title', () => {
  const BODY = '1,Blue Road,Fen,G,96,3:40\n2,Low Tide,Fen,Em,120,4:10';
  const expected = [
    createSong('Blue Road', { artist: 'Fen', key: 'G', bpm: 96, lengthSeconds: 220 }),
    createSong('Low Tide', { artist: 'Fen', key: 'Em', bpm: 120, lengthSeconds: 250 }),
  ];

  test.each([
    ['no header', BODY],
    ['the artist first', 'Fen;Blue Road;96;G;3:40\nFen;Low Tide;120;Em;4:10'],
    ['a title line and an empty row', `Spring tour\n\n${BODY}`],
    ['a title line above numbered songs', `Spring tour\n${BODY}`],
    ['an unknown header', `Nro,Laulu,Esittäjä,Sävellaji,Nopeus,Kesto\n${BODY}`],
    [
      'a title line above an unknown header',
      `Kevät\nNro,Laulu,Esittäjä,Sävellaji,Nopeus,Kesto\n${BODY}`,
    ],
    ['a partly known header', `Nro,Laulu,Esittäjä,Key,BPM,Kesto\n${BODY}`],
  ])('is mapped by its values, with a warning: %s', (_, text) => {
    const preview = previewCsv(text);

    expect(listSongs(preview)).toEqual(expected);
    expect(preview.problems).toMatchObject([{ code: 'inferredColumns' }]);
  });

  test.each(['Time', 'Name', 'Song'])('keeps a first song called "%s"', title => {
    expect(previewCsv(`${title},Fen,F#m\nLow Tide,Marlow,G`).songCount).toBe(2);
  });
});
