import fc from 'fast-check';

import { shuffleItems } from '../../src/model/shuffle';
import { createFixedRandom, createSeededRandom } from './seededRandom';

test('swaps each index, from the last, with a random index at or before it', () => {
  const shuffled = shuffleItems(['a', 'b', 'c', 'd'], createFixedRandom([0, 0.5, 0.99]));

  expect(shuffled).toEqual(['d', 'c', 'b', 'a']);
});

test('does not mutate its input', () => {
  const items = ['a', 'b', 'c'];

  shuffleItems(items, () => 0);

  expect(items).toEqual(['a', 'b', 'c']);
});

test('returns a permutation', () => {
  const property = fc.property(fc.array(fc.nat(9)), fc.integer(), (items, seed) => {
    const shuffled = shuffleItems(items, createSeededRandom(seed, items.length));

    expect(shuffled.sort()).toEqual([...items].sort());
  });
  fc.assert(property, { seed: 1 });
});

test('gives all 24 orders of four items the same probability', () => {
  const orderCount = 24;
  const expectedCount = 1000;
  const runCount = orderCount * expectedCount;
  // The 99.9th percentile of the chi-squared distribution with 23 degrees of freedom.
  const maxChiSquared = 49.73;
  const random = createSeededRandom(1, runCount * 3);

  const countByOrder = new Map();
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    const order = shuffleItems(['a', 'b', 'c', 'd'], random).join('');
    countByOrder.set(order, (countByOrder.get(order) ?? 0) + 1);
  }

  const chiSquared = [...countByOrder.values()].reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  expect(countByOrder.size).toBe(orderCount);
  expect(chiSquared).toBeLessThan(maxChiSquared);
});
