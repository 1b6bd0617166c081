/**
 * A long computation that yields between steps, so that its caller can run it synchronously, pause
 * it or cancel it. A step can yield the fraction of the work that is complete.
 */
export type Steps<Result> = Generator<number | void, Result, void>;

const ITEMS_PER_STEP = 25;
const BATCH_SIZE = 100;

/** Makes `steps` the phase of a longer computation between the fractions `start` and `end`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield typeof step.value === 'number' ? start + step.value * (end - start) : undefined;
    step = steps.next();
  }
  return step.value;
}

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
  itemsPerStep = ITEMS_PER_STEP,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % itemsPerStep === 0) {
      yield results.length / items.length;
    }
  }
  return results;
}

/** Like `mapInSteps`, for a `transform` that has steps of its own. Each item has an equal phase. */
export function* mapInPhases<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const end = (index + 1) / items.length;
    results.push(yield* scaleSteps(transform(item, index), index / items.length, end));
    yield end;
  }
  return results;
}

/** Each batch is a step. `start` is the index of the batch's first item. */
export function* processBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], start: number) => void,
): Steps<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    processBatch(batch, start);
    yield (start + batch.length) / items.length;
  }
}
