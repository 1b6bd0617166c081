import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import uuid from 'react-native-uuid';

export type Random = () => number;

/** Returns a reproducible replacement for Math.random. */
export function createSeededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function pickItem<Item>(items: ArrayLike<Item>, random: Random): Item {
  return items[Math.floor(random() * items.length)]!;
}

export function createId(random: Random): string {
  return uuid.v4({ random: Array.from({ length: 16 }, () => Math.floor(random() * 256)) });
}
