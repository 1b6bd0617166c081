/** A long computation that yields between short steps, so that its caller can pause or cancel it. */
export type Steps<Result> = Generator<void, Result, void>;

const ITEMS_PER_STEP = 25;
const SLICE_DURATION_MS = 25;

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % ITEMS_PER_STEP === 0) {
      yield;
    }
  }
  return results;
}

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` between input events and frames. Resolves to null once `signal` is aborted. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
): Promise<Result | null> {
  let sliceStartMs = Date.now();
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return null;
}
