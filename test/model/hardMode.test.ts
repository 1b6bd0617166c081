import fc from 'fast-check';

import { createHardModeOrder } from '../../src/model/hardMode';
import { createFixedRandom, createSeededRandom } from './seededRandom';

const FIRST = 0;
const LAST = 0.99;

/** Orders songs that are written as "key bpm", such as "G 120" or "G". */
function orderLabels(labels, randomValues = labels.map(() => FIRST)) {
  const songs = labels.map(label => {
    const [key, bpm] = label.split(' ');
    return { label, key, bpm: bpm ? Number(bpm) : null };
  });
  return createHardModeOrder(songs, createFixedRandom(randomValues)).map(song => song.label);
}

function areTwins(left, right) {
  return left.key === right?.key && left.bpm === right?.bpm;
}

function hasAdjacentTwins(songs) {
  return songs.some((song, index) => areTwins(song, songs[index - 1]));
}

/** Brute force: the songs that can follow `previous` in an order without adjacent twins. */
function findTwinFreePicks(remaining, previous) {
  return remaining.filter(song => isTwinFreePick(song, remaining, previous));
}

function isTwinFreePick(song, remaining, previous) {
  if (areTwins(song, previous)) {
    return false;
  }
  const rest = remaining.filter(other => other !== song);
  return rest.length === 0 || rest.some(next => isTwinFreePick(next, rest, song));
}

function getDistance(left, right) {
  const bpmDifference = left.bpm && right.bpm ? Math.abs(left.bpm - right.bpm) : 0;
  return (left.key === right.key ? 0 : 2) + bpmDifference / 40;
}

/** Calls `checkOrder(songs, order)` on small random sets that are rich in twins. */
function checkRandomSets(checkOrder) {
  const song = fc.record({
    key: fc.constantFrom('G', 'Am'),
    bpm: fc.constantFrom(70, 110, 190, null),
  });
  const songsArbitrary = fc.array(song, { minLength: 1, maxLength: 8 });
  const property = fc.property(songsArbitrary, fc.integer(), (fields, seed) => {
    const songs = fields.map((songFields, id) => ({ ...songFields, id }));
    checkOrder(songs, createHardModeOrder(songs, createSeededRandom(seed, songs.length)));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
}

test('orders an empty set', () => {
  expect(orderLabels([])).toEqual([]);
});

test('starts from a random song', () => {
  expect(orderLabels(['C 60', 'D 70', 'E 80'], [0.5, FIRST, FIRST])[0]).toBe('D 70');
});

test('prefers a key change to a tempo change of 79 BPM', () => {
  expect(orderLabels(['C 60', 'C 139', 'G 60', 'C 70'])[1]).toBe('G 60');
});

test('prefers a tempo change of 81 BPM to a key change', () => {
  expect(orderLabels(['C 60', 'G 60', 'C 141', 'C 70'])[1]).toBe('C 141');
});

test('counts a missing BPM as no tempo difference', () => {
  expect(orderLabels(['C 200', 'C', 'C 190', 'C 195'])[1]).toBe('C 190');
});

test('counts enharmonic names as one key', () => {
  expect(orderLabels(['Bb 100', 'A# 140', 'B 100', 'B♭ 130'])[1]).toBe('B 100');
});

test('separates twins whose keys are spelled differently', () => {
  expect(orderLabels(['G 90', 'Bb 100', 'A# 100'])).toEqual(['Bb 100', 'G 90', 'A# 100']);
});

test.each([
  [FIRST, 'G 69'],
  [LAST, 'C 149'],
])('breaks a tie at random: %d picks %s', (randomValue, expected) => {
  const order = orderLabels(['C 60', 'G 69', 'C 149', 'C 70'], [FIRST, randomValue, FIRST, FIRST]);

  expect(order[1]).toBe(expected);
});

test.each([
  [FIRST, 'C 61'],
  [LAST, 'G 200'],
])('shuffles the last two songs regardless of distance: %d picks %s', (randomValue, expected) => {
  expect(orderLabels(['C 60', 'C 61', 'G 200'], [FIRST, randomValue, FIRST])[1]).toBe(expected);
});

test('separates twins that make up half of a set of 500 songs', () => {
  const twins = Array.from({ length: 250 }, () => ({ key: 'G', bpm: 120 }));
  const others = Array.from({ length: 250 }, (_, index) => ({ key: 'Am', bpm: 20 + index }));

  const order = createHardModeOrder([...twins, ...others], createSeededRandom(1, 500));

  expect(hasAdjacentTwins(order)).toBe(false);
});

test('returns a permutation', () => {
  checkRandomSets((songs, order) => {
    expect(order.sort((left, right) => left.id - right.id)).toEqual(songs);
  });
});

test('has adjacent twins only when a brute-force search finds no order without them', () => {
  checkRandomSets((songs, order) => {
    expect(hasAdjacentTwins(order)).toBe(findTwinFreePicks(songs, undefined).length === 0);
  });
});

test('picks the farthest eligible song while at least three remain', () => {
  checkRandomSets((_, order) => {
    for (let index = 1; index <= order.length - 3; index += 1) {
      const previous = order[index - 1];
      const remaining = order.slice(index);
      const twinFreePicks = findTwinFreePicks(remaining, previous);
      const eligible = twinFreePicks.length > 0 ? twinFreePicks : remaining;
      const maxDistance = Math.max(...eligible.map(song => getDistance(previous, song)));

      expect(getDistance(previous, order[index])).toBe(maxDistance);
    }
  });
});
