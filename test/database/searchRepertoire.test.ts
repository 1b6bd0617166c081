import type { Store } from '../../src/database/store';
import { createTestStore } from '../support/storeFixtures';

let store: Store;

beforeAll(async () => {
  store = await createTestStore([
    {
      name: 'Friday',
      songs: [
        { title: 'Blues for the Landlord' },
        { title: 'Blue Road', artist: 'The Night Ferries' },
        { title: 'Harbour Lights Out', artist: 'Copper Lane' },
        {
          title: 'Anchor',
          notes: 'Segue into\nLanterns. It’s in F#m',
          hint: 'Starts with a whistle',
        },
        { title: 'Paper Lanterns', artist: 'Queen of Ash' },
        { title: 'Salt & Smoke' },
        { title: 'Thorn', artist: "Pins N' Needles" },
        { title: 'Milk and Honey' },
        { title: 'Free Bird' },
        { title: 'Moonflower', artist: 'K.L.M.' },
        { title: 'Hallelujah' },
      ],
    },
    {
      name: 'Sunday',
      songs: [
        { title: 'blue road', artist: 'The Night Ferries', notes: 'Ukulele', editSequence: 0 },
        { title: 'Blue Road', artist: 'The Night Ferries' },
        { title: 'Coração de Vidro' },
        { title: 'Cœur léger' },
        { title: 'Straße' },
        { title: 'Don’t Wait' },
        { title: '?' },
        { title: '夜の港' },
      ],
    },
  ]);
});

test.each([
  ['a title prefix', 'harb', ['Harbour Lights Out']],
  ['an artist, and each song once', 'ferries', ['Blue Road']],
  ['a whole word before a prefix', 'BLUE', ['Blue Road', 'Blues for the Landlord']],
  ['words from title and artist in any order', 'copper lights', ['Harbour Lights Out']],
  [
    'a title and an artist around a dash',
    'Harbour Lights Out - Copper Lane',
    ['Harbour Lights Out'],
  ],
  ['missing accents', 'coracao', ['Coração de Vidro']],
  ['a ligature', 'coeur', ['Cœur léger']],
  ['a sharp s', 'strasse', ['Straße']],
  ['a typographic ligature', 'moonﬂower', ['Moonflower']],
  ['"&" from "and"', 'salt and smoke', ['Salt & Smoke']],
  ['"&" from "und"', 'salt und smoke', ['Salt & Smoke']],
  ['"N\'" from "and"', 'pins and needles', ['Thorn']],
  ['"and" from "&"', 'milk & honey', ['Milk and Honey']],
  ['"and" from "\'n\'"', "milk 'n' honey", ['Milk and Honey']],
  ['joined words', 'freebird', ['Free Bird']],
  ['joined words with "n"', 'pinsnneedles', ['Thorn']],
  ['joined words with "and"', 'pinsandneedles', ['Thorn']],
  ['a split word', 'moon flower', ['Moonflower']],
  ['initials', 'klm', ['Moonflower']],
  ['swapped letters', 'Qeuen', ['Paper Lanterns']],
  ['swapped letters in two words', 'bule raod', ['Blue Road']],
  ['swapped letters in joined words', 'freebrid', ['Free Bird']],
  ['a missing letter', 'harbor', ['Harbour Lights Out']],
  ['an extra letter', 'papper', ['Paper Lanterns']],
  ['a wrong letter', 'smoce', ['Salt & Smoke']],
  ['two typos in a long word', 'haleluya', ['Hallelujah']],
  ['another apostrophe', "don't", ['Don’t Wait']],
  ['only punctuation', '?', ['?']],
  ['text without spaces', '港', ['夜の港']],
  ['a word in a hint', 'whistle', ['Anchor']],
  ['a chord in notes', 'f#m', ['Anchor']],
  ['a word in the notes of one copy', 'ukulele', ['Blue Road']],
  ['a title before notes', 'lanterns', ['Paper Lanterns', 'Anchor']],
  ['nothing inside a word of the notes', 'histle', []],
  ['nothing for a GLOB wildcard', '*', []],
  ['nothing for unrelated text', 'xylophone', []],
  ['nothing for a blank query', '  ', []],
  ['nothing for the longest query', '한'.repeat(20).concat(' ').repeat(12), []],
])('search finds %s', (_case, query, expectedTitles) => {
  expect(store.searchRepertoire(query, 30).map(song => song.title)).toEqual(expectedTitles);
});

test('only a result that needs its notes is flagged', () => {
  expect(store.searchRepertoire('lanterns', 30).map(song => song.isNotesMatch)).toEqual([
    false,
    true,
  ]);
});

test('a search of names ignores notes', () => {
  expect(store.searchSongNames('lanterns', 30).map(song => song.title)).toEqual(['Paper Lanterns']);
});

test('a search of names ignores the middle of a word', () => {
  expect(store.searchSongNames('antern', 30)).toEqual([]);
});
