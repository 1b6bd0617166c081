import { formatOutline, listProblems, listSets, listTitlesBySet, previewCsv } from './helpers';

function readOutlines(text) {
  const preview = previewCsv(text);
  expect(preview.problems.filter(problem => problem.code !== 'inferredColumns')).toEqual([]);
  return listSets(preview).map(formatOutline);
}

test.each([
  ['heading rows', 'Song,Key\nSet 1,\nFog,G\nSet 2,\nRain,C'],
  ['headings in the number column', '#,Song\nSet 1,\n1,Fog\nSet 2,\n1,Rain'],
  ['headings with their running time', 'Song,Length\nSet 1,45:00\nFog,3:00\nSet 2,4:00\nRain,4:00'],
  [
    'headings beside tick boxes',
    'Song,Key,Ready\nSet 1,,FALSE\nFog,G,TRUE\nSet 2,,FALSE\nRain,C,TRUE',
  ],
  ['headings in a first column of artists', 'Artist,Song\nSet 1,\nFen,Fog\nSet 2,\nFen,Rain'],
  ['headings above repeated headers', 'Set 1,\nSong,Key\nFog,G\n\nSet 2,\nSong,Key\nRain,C'],
  ['headings in the header rows', 'Set 1,Key,BPM\nFog,G,90\nSet 2,Key,BPM\nRain,C,80'],
  ['headings with no header', 'Set 1,\nFog,G\nSet 2,\nRain,C'],
  ['a break', 'Song,Length\nFog,3:00\nPause,20:00\nRain,4:00'],
  ['set numbers', 'Set,Song\n1,Fog\n2,Rain'],
  ['set numbers beside a gig', 'Gig,Set #,Song\nPub,1,Fog\nPub,2,Rain'],
  ['set numbers above a total', 'Set,Song,Length\n1,Fog,3:00\n2,Rain,4:00\nTotal,,7:00'],
  ['set names on rows of their own', 'Set,Song\nSet 1,\n,Fog\nSet 2,\n,Rain'],
  ['a Section column', 'Titel;Abschnitt\nFog;Set 1\nRain;Set 2'],
  ['tables side by side', 'Song,Key,,Song,Key\nFog,G,,Rain,C'],
  [
    'labelled tables side by side',
    'Set 1,,,Set 2,,\n#,Song,Key,#,Song,Key\n1,Fog,G,1,Rain,C\n2,,,2,,',
  ],
  ['headings beside their length', 'Song,Artist\nSet 1,45 mins\nFog,Fen\nBREAK,20 min\nRain,Fen'],
  ['set and song numbers', 'Set,Song\n1.1,Fog\n2.1,Rain'],
  ['sets with unnamed key columns', 'Set 1,,Set 2,\nFog,G,Rain,C'],
  ['a column for each set', 'Set 1,Set 2\nFog,Rain'],
  ['a column for each set, with keys', 'Set 1,Key,Set 2,Key\nFog,G,Rain,C'],
])('two sets are read from %s', (_, text) => {
  expect(readOutlines(text)).toEqual(['Set 1: Fog | Set 2: Rain']);
});

test.each([
  ['Song\n1. Set\nFog\nZugabe:\nRain', '1. Set: Fog | Zugabe: Rain'],
  ['Song\n== Ballads ==\nFog', 'Ballads: Fog'],
  ['Song,Key\nAcoustic:,\nFog,G', 'Acoustic: Fog'],
  ['Song,Set\nA1,1\nB1,3\nC1,2\nD1,5\nE1,4', 'A1 B1 C1 D1 E1'],
  ['Set,Song\nA01,Fog\nA02,Hail\nA03,Rain\nB01,Snow\nB02,Mist', 'Fog Hail Rain Snow Mist'],
  ['Song,Key\nFOG,G\nTHUNDER,\nRAIN,C', 'FOG THUNDER RAIN'],
  ['Set,Song\nI,Fog\n,Hail\nE,Rain', 'Set I: Fog Hail | Encore: Rain'],
  ['Song,Set\nFog,2\nHail,1\nRain,2', 'Set 1: Hail | Set 2: Fog Rain'],
  ['Gig,Set,Song\nPub,Dinner,Fog\nPub,Party,Rain', 'Dinner: Fog | Party: Rain'],
  [
    'Song,Length\nSet Me Free 2,\nEncore,3:40\nTotal Eclipse,',
    'Set Me Free 2 Encore Total Eclipse',
  ],
  ['Song,Artist\nSum,Fen\nIntermission,Fen', 'Sum Intermission'],
  ['Song,BPM\nSoma,120\nBreak,96', 'Soma Break'],
])('%j is "%s"', (text, expected) => {
  expect(readOutlines(text)).toEqual([expected]);
});

test.each([
  ['BALLADS,', 'Fog Hail | BALLADS: Rain', [[4, 'assumedHeading']]],
  ['\nROCK,', 'Fog Hail | ROCK: Rain', [[5, 'assumedHeading']]],
  ['SOS,', 'Fog Hail SOS Rain', [[4, 'possibleHeading']]],
  ['\nBallads,', 'Fog Hail Ballads Rain', [[5, 'possibleHeading']]],
  ['Snow,', 'Fog Hail Snow Rain', []],
])(
  'the lone cell %j among songs with keys gives "%s"',
  (row, expectedOutline, expectedProblems) => {
    const preview = previewCsv(`Song,Key\nFog,G\nHail,D\n${row}\nRain,C`);

    expect(listSets(preview).map(formatOutline)).toEqual([expectedOutline]);
    expect(listProblems(preview)).toEqual(expectedProblems);
  },
);

test('numbers under Setlist name setlists', () => {
  expect(previewCsv('Setlist,Song\n1,Fog\n2,Rain').sets.map(set => set.name)).toEqual(['1', '2']);
});

test('a heading with no setlist cell belongs to the set below it', () => {
  expect(readOutlines('Gig,Song\nPub,Fog\n,Set 1\nFair,Rain')).toEqual(['Fog', 'Set 1: Rain']);
});

test('other labels above tables side by side name setlists', () => {
  const preview = previewCsv('Friday,,Sunday,\nSong,Key,Song,Key\nFog,G,Rain,C\n,,Hail,D');

  expect(listTitlesBySet(preview)).toEqual([
    ['Friday', ['Fog']],
    ['Sunday', ['Rain', 'Hail']],
  ]);
});

test.each([
  'Total,,7:00',
  'TOTAL TIME:,,7:00',
  'Gesamtdauer,,7:00',
  'Durée totale,,7:00',
  'Total de canciones: 2,,',
  '2 songs,,7:00',
  ',Total,7:00',
  ',,47:00',
])('the totals row %j is no song', row => {
  expect(readOutlines(`Song,Artist,Length\nFog,Fen,3:00\nRain,Fen,4:00\n${row}`)).toEqual([
    'Fog Rain',
  ]);
});

test('unused rows with only a number or a tick box are no errors', () => {
  expect(readOutlines('#,Song,Ready\n1,Fog,TRUE\n2,,FALSE\n3,,')).toEqual(['Fog']);
});
