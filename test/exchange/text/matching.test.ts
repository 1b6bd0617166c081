import { mergeWithUsualValues } from '../../../src/exchange/parse/text/buildTextSet';
import { matchLine } from '../../../src/exchange/parse/text/matchLine';
import { parseTextList } from '../../../src/exchange/parse/text/parseTextList';
import { createRepertoireMatcher } from '../../../src/exchange/parse/text/repertoireMatcher';
import { EMPTY_SONG_FIELDS } from '../../../src/model/song';
import { getSongIdentity } from '../../../src/model/songIdentity';
import { TODAY } from './readList';

const matcher = createRepertoireMatcher(
  [
    ['Blue Road', 'Copper Lane'],
    ['Harbour Lights Out', ''],
    ['The Long Way Down', 'Fen'],
    ['Café & Moths', ''],
    ['Love - Hate', 'Fen'],
    ['Home', 'Fen'],
    ['Home', 'The Ferries'],
    ['Psalm 23', ''],
    ...Array.from({ length: 500 }, (_value, index) => [`Blue Study ${index}`, '']),
  ].map(([title, artist]) => ({ title, artist, identity: getSongIdentity({ title, artist }) })),
);

function matchText(text) {
  return matchLine(parseTextList(`1. ${text}`, TODAY).lines[0], matcher);
}

test.each([
  ['blue road', 'Blue Road'],
  ['BLUE ROAD - copper lane (A)', 'Blue Road'],
  ['Copper Lane - Blue Road', 'Blue Road'],
  ['cafe and moths', 'Café & Moths'],
  ['Love - Hate', 'Love - Hate'],
  ['Home - Fen', 'Home'],
])('"%s" is the known song %s', (text, title) => {
  expect(matchText(text).knownSong?.title).toBe(title);
});

test.each([
  ['Harbor lights', ['Harbour Lights Out']],
  ['Harbour', ['Harbour Lights Out']],
  ['Lights out', ['Harbour Lights Out']],
  ['Blue Raod', ['Blue Road']],
  ['Vlue Road', ['Blue Road']],
  ['Blue Road (acoustic)', ['Blue Road']],
  ['Blue Road - Ana', ['Blue Road']],
  ['long way down', ['The Long Way Down']],
  ['Home', ['Home', 'Home']],
  ['Blue Moon', []],
  ['Psalm 24', []],
  ['Tin Lantern', []],
])('"%s" is no known song, and may mean %j', (text, titles) => {
  const { knownSong, candidates } = matchText(text);
  expect([knownSong, candidates.map(song => song.title)]).toEqual([null, titles]);
});

test('a table row with a known title and another artist is a question', () => {
  const [line] = parseTextList('Title\tArtist\nBlue Road\tFen', TODAY).lines;
  expect(matchLine(line, matcher)).toMatchObject({
    knownSong: null,
    candidates: [{ artist: 'Copper Lane' }],
  });
});

test("a line's values win over the usual values, and its new notes are appended", () => {
  const usualValues = { ...EMPTY_SONG_FIELDS, title: 'A', key: 'G', bpm: 96, notes: 'Capo 2' };
  const song = { ...EMPTY_SONG_FIELDS, title: 'A', key: 'D', notes: 'capo 2\nSegue' };
  expect(mergeWithUsualValues(song, usualValues)).toEqual({
    ...usualValues,
    key: 'D',
    notes: 'Capo 2\nSegue',
  });
});
