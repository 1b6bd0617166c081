import fc from 'fast-check';

const RESOLUTION = 2 ** 30;

/** Returns a `random` function that yields `values` in order and throws when they run out. */
export function createFixedRandom(values: readonly number[]) {
  let index = 0;
  return () => {
    if (index >= values.length) {
      throw new Error(`random was called more than ${values.length} times`);
    }
    return values[index++];
  };
}

/** Returns a reproducible, uniform `random` function that can be called `callCount` times. */
export function createSeededRandom(seed: number, callCount: number) {
  const uniformInteger = fc.noBias(fc.nat(RESOLUTION - 1));
  const integers = fc.sample(uniformInteger, { seed, numRuns: callCount });
  return createFixedRandom(integers.map(integer => integer / RESOLUTION));
}
