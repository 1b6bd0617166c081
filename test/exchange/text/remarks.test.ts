import { parseTextList } from '../../../src/exchange/parse/text/parseTextList';
import { summarizeList, TODAY } from './readList';

const LIST = 'Blue Road\nLow Tide\nMoth Waltz\n';
const SUMMARY = 'Blue Road; Low Tide; Moth Waltz';
const LOWER_CASE_LIST = LIST.toLowerCase();

function listDoubtfulTexts(text) {
  return parseTextList(text, TODAY)
    .lines.filter(line => line.isDoubtful)
    .map(line => line.text);
}

test.each([
  'Bring cables',
  'Don’t forget your capo!',
  'Arrive by 6',
  'We start at 8:30',
  'Rehearsal Tuesday 7pm',
  'Parking: behind the pub',
  'Fee: £300',
  'Sounds good to me',
  'TBC',
  'Page 1 of 2',
  'ana@example.org',
  'Cheers,\nAna',
  'Notenständer nicht vergessen!',
  'Probe um 19 Uhr',
  '¡No olvidéis los cables!',
  'Ensayo a las 7',
  'N’oubliez pas les pupitres',
  'RDV 18h30',
  'Tragam os cabos',
])('%j is left out', text => {
  expect(summarizeList(LIST + text)).toBe(SUMMARY);
});

test.each([
  'Bring Me the Morning',
  'Don’t Forget the Rain',
  'Remember the Ferry',
  'Meet Me at the Mill',
  'Meet Me at 4am',
  'Start Again',
  '3AM',
  'Maybe',
  'Slow Song',
])('%j is a song', title => {
  expect(summarizeList(`${LIST}${title}\nFog`)).toBe(`${SUMMARY}; ${title}; Fog`);
});

test('a numbered line is a song whatever it says', () => {
  expect(summarizeList('1. Bring cables\n2. New songs')).toBe('Bring cables; New songs');
});

test.each(['New songs', 'To learn', 'BALLADS', 'Neue Stücke', 'Músicas novas'])(
  '%j starts a section',
  label => {
    expect(summarizeList(`${LIST}${label}\nFog`)).toBe(`${SUMMARY}; #${label}; Fog`);
  },
);

test.each([
  [LIST, 'Wear something black'],
  [LIST, 'Mood: Quiet'],
  [LOWER_CASE_LIST, 'tom is driving.'],
  [`${LOWER_CASE_LIST}\n`, 'tom is driving'],
  ['1. blue road\n2. low tide\n3. moth waltz\n', 'swap guitars here'],
])('below %j, %j is doubtful', (list, text) => {
  expect(listDoubtfulTexts(list + text)).toEqual([text]);
});

test.each([
  [LOWER_CASE_LIST, 'stay with me'],
  [LIST, 'Stay with Me'],
  [LIST, 'Stay with me (G)'],
  [LIST, 'Stay with me - Fen'],
  [LIST, 'Are You There?'],
  [LIST, 'Fog (slow version)'],
  [`${LIST}\n`, 'Song of the Sea'],
  ['1. Blue Road\n2. Low Tide\n3. Moth Waltz\n', '4. Stay with me'],
  ['1. Blue Road\n2. Low Tide\n3. Moth Waltz\n', 'Encore: Song of the Sea'],
])('below %j, %j is not doubtful', (list, text) => {
  expect(listDoubtfulTexts(list + text)).toEqual([]);
});
