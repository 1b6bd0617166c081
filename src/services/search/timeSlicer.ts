const SLICE_DURATION_MS = 10;

/** Resolves immediately while the slice has time left, and otherwise after pending events. */
export type YieldIfDue = () => Promise<void>;

/** Lets a long computation share the JavaScript thread with typing and rendering. */
export function createTimeSlicer(): YieldIfDue {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  };
}
