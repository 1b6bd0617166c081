import type { Steps } from './steps';

/** Receives a fraction from 0 to 1. It is awaited, so that it can let a frame render. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const SLICE_DURATION_MS = 25;

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Calls `onProgress` after every step. Input events and frames run only if it waits for them. */
export async function runStepsWithProgress<Result>(
  steps: Steps<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let fraction = 0;
  let step = steps.next();
  while (!step.done) {
    fraction = step.value ?? fraction;
    await onProgress?.(fraction);
    step = steps.next();
  }
  return step.value;
}

function* stopOnAbort<Result>(steps: Steps<Result>, signal: AbortSignal): Steps<Result | null> {
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    yield step.value;
  }
  return null;
}

/** Runs `steps` between input events and frames. Resolves to null once `signal` is aborted. */
export function runStepsInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
  onProgress?: ProgressListener,
): Promise<Result | null> {
  let sliceStartMs = Date.now();
  return runStepsWithProgress(stopOnAbort(steps, signal), async fraction => {
    await onProgress?.(fraction);
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  });
}
