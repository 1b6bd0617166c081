import { buildSearchIndex } from '../../src/services/search/searchIndex';
import { searchSongs } from '../../src/services/search/searchSongs';
import { createTestStore } from '../support/storeFixtures';

async function searchTitles(query: string, signal = new AbortController().signal) {
  const store = await createTestStore([
    {
      name: 'Friday',
      songs: [
        { title: 'Blues for the Landlord' },
        { title: 'Blue Road', artist: 'The Night Ferries' },
        { title: 'Harbour Lights Out', artist: 'Copper Lane' },
      ],
    },
    {
      name: 'Sunday',
      songs: [
        { title: 'Coração de Vidro' },
        { title: 'Don’t Wait' },
        { title: '?' },
        { title: '夜の港' },
      ],
    },
  ]);
  const results = await searchSongs(await buildSearchIndex(store), query, signal);
  return results.map(({ song }) => song.title);
}

test.each([
  ['a title prefix', 'harb', ['Harbour Lights Out']],
  ['an artist', 'ferries', ['Blue Road']],
  ['a whole word before a prefix', 'BLUE', ['Blue Road', 'Blues for the Landlord']],
  ['words from title and artist in any order', 'copper lights', ['Harbour Lights Out']],
  ['missing accents', 'coracao', ['Coração de Vidro']],
  ['a missing letter', 'harbor', ['Harbour Lights Out']],
  ['another apostrophe', "don't", ['Don’t Wait']],
  ['only punctuation', '?', ['?']],
  ['text without spaces', '港', ['夜の港']],
  ['nothing for unrelated text', 'xylophone', []],
  ['nothing for a blank query', '  ', []],
])('search finds %s', async (_case, query, expectedTitles) => {
  expect(await searchTitles(query)).toEqual(expectedTitles);
});

test('the intended song ranks first when letters are swapped', async () => {
  expect((await searchTitles('blue raod'))[0]).toBe('Blue Road');
});

test('an aborted search returns no results', async () => {
  expect(await searchTitles('blue', AbortSignal.abort())).toEqual([]);
});
