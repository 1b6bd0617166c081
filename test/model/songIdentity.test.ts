import { getSongIdentity } from '../../src/model/songIdentity';

function getTitleIdentity(title: string) {
  return getSongIdentity({ title, artist: '' });
}

test.each([
  ['Blue Road', 'BLUE  road'],
  ['Free Bird', 'Freebird'],
  ['Café', 'Cafe\u0301'],
  ['Coração', 'coracao'],
  ['Cœur', 'Coeur'],
  ['Straße', 'STRASSE'],
  ['Don’t Wait!', 'dont wait'],
  ['Salt & Smoke', 'Salt and Smoke'],
  ['Prelude in C#', 'Prelude in C♯'],
])('%j and %j are one song', (first, second) => {
  expect(getTitleIdentity(first)).toBe(getTitleIdentity(second));
});

test.each([
  ['Blue Road', 'Blue Road (slow)'],
  ['Prelude in C', 'Prelude in C#'],
  ['?', '!'],
  ['🎸', '🎹'],
  ['かき', 'かぎ'],
])('%j and %j are two songs', (first, second) => {
  expect(getTitleIdentity(first)).not.toBe(getTitleIdentity(second));
});

test('a word does not move between the title and the artist', () => {
  expect(getSongIdentity({ title: 'Blue', artist: 'Road' })).not.toBe(
    getTitleIdentity('Blue Road'),
  );
});
