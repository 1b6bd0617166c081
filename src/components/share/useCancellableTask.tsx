import { createRef } from 'react';

import { throttleProgress } from '../../hooks/throttleProgress';
import { waitForPaint } from '../../hooks/waitForPaint';
import type { ProgressListener } from '../../model/runSteps';
import { useShowDialog } from '../dialogs/DialogProvider';
import { TaskDialog, type TaskDialogHandle } from './TaskDialog';

/** Resolves to the task's result, or to null when the user cancels. */
type RunCancellableTask = <Result>(
  title: string,
  task: (signal: AbortSignal, onProgress: ProgressListener) => Promise<Result | null>,
) => Promise<Result | null>;

/** Unlike `useProgressDialog`, shows its dialog before the task starts, so a step may block for long. */
export function useCancellableTask(): RunCancellableTask {
  const showDialog = useShowDialog();

  return async function runCancellableTask(title, task) {
    const controller = new AbortController();
    const dialogRef = createRef<TaskDialogHandle>();
    let closeDialog: ((value: null) => void) | undefined;
    showDialog(close => {
      closeDialog = close;
      return <TaskDialog ref={dialogRef} title={title} onCancel={() => close(null)} />;
    }).then(() => controller.abort());

    const showProgress = throttleProgress(fraction => dialogRef.current?.setFraction(fraction));

    return waitForPaint()
      .then(() => task(controller.signal, showProgress))
      .then(result => (controller.signal.aborted ? null : result))
      .finally(() => {
        // After a cancellation, the open dialog can be another one.
        if (!controller.signal.aborted) {
          closeDialog?.(null);
        }
      });
  };
}
