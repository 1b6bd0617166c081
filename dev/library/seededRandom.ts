import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = () => number;

/** Returns a reproducible replacement for Math.random. */
export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function pickItem<Item>(items: ArrayLike<Item>, random: Random): Item {
  return items[Math.floor(random() * items.length)]!;
}
