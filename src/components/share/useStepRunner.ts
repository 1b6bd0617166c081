import { runSteps, runStepsInSlices } from '../../model/runSteps';
import type { Steps } from '../../model/steps';
import { useCancellableTask } from './useCancellableTask';

/** Resolves to null when the user cancels. */
export type StepRunner = <Result>(steps: Steps<Result>, isLong: boolean) => Promise<Result | null>;

/** Long work runs behind a dialog with `title`. For short work, the dialog would only flicker. */
export function useStepRunner(title: string): StepRunner {
  const runCancellableTask = useCancellableTask();

  return async (steps, isLong) =>
    isLong
      ? runCancellableTask(title, (signal, onProgress) =>
          runStepsInSlices(steps, signal, onProgress),
        )
      : runSteps(steps);
}
