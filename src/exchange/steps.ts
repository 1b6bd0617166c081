import { ignoreProgress, type ProgressListener } from '../model/taskProgress';

/**
 * A long computation that yields between steps, so that its caller can run it synchronously, pause
 * it or cancel it. A step can yield the fraction of the work that is complete.
 */
export type Steps<Result> = Generator<number | void, Result, void>;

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
  onProgress: ProgressListener = ignoreProgress,
): Promise<Result | null> {
  let sliceStartMs = Date.now();
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (typeof step.value === 'number') {
      await onProgress(step.value);
    } else if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return null;
}
