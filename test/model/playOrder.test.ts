import fc from 'fast-check';

import { createPlayOrder } from '../../src/model/playOrder';
import { MAX_BPM, MIN_BPM } from '../../src/model/song';
import { createSeededRandom } from './seededRandom';

const SONGS = [
  { id: 'ballad', key: 'C', bpm: 60, lastScore: 3 },
  { id: 'waltz', key: 'C', bpm: 90, lastScore: 4 },
  { id: 'blues', key: 'C', bpm: 100, lastScore: null },
  { id: 'bebop', key: 'F', bpm: 240, lastScore: 1 },
];

const pickFirst = () => 0;

test('inOrder keeps the set order', () => {
  expect(createPlayOrder(SONGS, 'inOrder', pickFirst)).toEqual(SONGS.map(song => song.id));
});

test('retry keeps only the weak songs, in set order', () => {
  expect(createPlayOrder(SONGS, 'retry', pickFirst)).toEqual(['ballad', 'bebop']);
});

test('shuffle takes its order from random', () => {
  const order = createPlayOrder(SONGS, 'shuffle', pickFirst);

  expect(order).toEqual(['waltz', 'blues', 'bebop', 'ballad']);
});

test('hard follows a song with the farthest one', () => {
  expect(createPlayOrder(SONGS, 'hard', pickFirst)).toEqual(['ballad', 'bebop', 'waltz', 'blues']);
});

test.each(['inOrder', 'shuffle', 'hard'])('%s plays every song exactly once', mode => {
  const song = fc.record({
    id: fc.uuid(),
    key: fc.oneof(fc.constantFrom('', 'Bb', 'A#', 'Am'), fc.string()),
    bpm: fc.option(fc.integer({ min: MIN_BPM, max: MAX_BPM })),
  });
  const property = fc.property(fc.array(song), fc.integer(), (songs, seed) => {
    const order = createPlayOrder(songs, mode, createSeededRandom(seed, songs.length));

    expect(order.sort()).toEqual(songs.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 1 });
});
