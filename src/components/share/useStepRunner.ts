import { DIALOG_DELAY_MS } from '../../hooks/throttleProgress';
import { runStepsInSlices } from '../../model/runSteps';
import type { Steps } from '../../model/steps';
import { useCancellableTask } from './useCancellableTask';

/** Resolves to null when the user cancels. */
export type StepRunner = <Result>(steps: Steps<Result>) => Promise<Result | null>;

/** Starts without pausing, so that no tap intervenes, and continues behind a dialog with `title`. */
export function useStepRunner(title: string): StepRunner {
  const runCancellableTask = useCancellableTask();

  return async steps => {
    const startMs = Date.now();
    while (Date.now() - startMs < DIALOG_DELAY_MS) {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    }
    return runCancellableTask(title, (signal, onProgress) =>
      runStepsInSlices(steps, signal, onProgress),
    );
  };
}
