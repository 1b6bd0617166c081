import { readList, summarizeList } from './readList';

const BARE = 'Fog\nRain\nSnow\n';
const NUMBERED = '1. Fog\n2. Rain\n3. Snow\n';

test.each([
  ['bare titles', BARE],
  ['numbered titles', NUMBERED],
  ['a name and a date', `The Anchor\n16 January 2027\n\n${BARE}\n`],
  ['a labelled name', `Setlist: Anchor\n${BARE}\n`],
  ['a name above numbers', `The Anchor\n${NUMBERED}\n`],
  ['sections', `Set 1\n${BARE}Set 2\nHail\nEncore: Dew\n`],
  ['a break', `${BARE}Break\nHail\n`],
  ['a reprise', `${BARE}Encore\nFog\n\n`],
  ['notes', `${BARE}Capo 2\n`],
  ['a greeting', `Hi all\n${BARE}See you Saturday!\n`],
])('a list with %s is read once when it is pasted two or three times', (_, text) => {
  expect(readList(text.repeat(2))).toEqual(readList(text));
  expect(readList(text.repeat(3))).toEqual(readList(text));
});

test('a list that a reply quotes is read once', () => {
  expect(summarizeList(`${BARE}\n> Fog\n> Rain\n> Snow`)).toBe('Fog; Rain; Snow');
});

test('a section that is written twice is read once', () => {
  expect(summarizeList(`Set 1\nHail\nSet 2\n${BARE}Set 2\n${BARE}Encore\nDew`)).toBe(
    '#Set 1; Hail; #Set 2; Fog; Rain; Snow; #Encore; Dew',
  );
});

test('the songs take the values of a table that repeats them', () => {
  const table = '## At a glance\n| Song | Key |\n|-|-|\n| Fog | G |\n| Rain | A |\n| Snow | C |';

  expect(summarizeList(NUMBERED + table)).toBe('Fog|key G; Rain|key A; Snow|key C');
});

test('a song that follows the repeat is kept', () => {
  expect(summarizeList(`${BARE}${BARE}Hail`)).toBe('Fog; Rain; Snow; Hail');
});

test.each([
  ['have another heading', `Set 1\n${BARE}Set 2\n${BARE}`],
  ['continue the numbering', `${NUMBERED}4. Fog\n5. Rain\n6. Snow`],
  ['have another order', `${BARE}Fog\nSnow\nRain`],
  ['have another key', 'Fog (G)\nRain\nSnow\nFog (A)\nRain\nSnow'],
  ['are a reprise of two', `${BARE}Hail\nFog\nRain`],
  [
    'share only their artist, which comes first',
    [...'ABCDEF'].map(letter => `Fen - Tune ${letter}x`).join('\n'),
  ],
])('recurring songs are kept when they %s', (_, text) => {
  expect(readList(text).songs).toHaveLength(6);
});
