/** Receives a fraction from 0 to 1. The task awaits it, so that the listener can let a frame render. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

export const ignoreProgress: ProgressListener = () => {};

const BATCH_SIZE = 100;

/** Returns a listener for the phase of a task that lies between the fractions `start` and `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}

/** Returns a function that adds `count` completed items and reports their share of `totalCount`. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (count: number) => Promise<void> | void {
  let completedCount = 0;
  return count => {
    completedCount += count;
    return onProgress(completedCount / totalCount);
  };
}

export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    results.push(...batch.map(item => mapItem(item)));
    await onProgress(results.length / items.length);
  }
  return results;
}
