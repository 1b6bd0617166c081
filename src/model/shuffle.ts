/** `random` returns a number in [0, 1), like `Math.random`. */
export function pickRandomIndex(length: number, random: () => number): number {
  return Math.floor(random() * length);
}

/** Returns a uniformly random permutation of `items` (Fisher–Yates). */
export function shuffleItems<Item>(items: readonly Item[], random: () => number): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = pickRandomIndex(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex]!, shuffled[index]!];
  }
  return shuffled;
}
