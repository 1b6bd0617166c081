import type { ProgressListener } from '../model/runSteps';
import { waitForPaint } from './waitForPaint';

/** A shorter task shows no dialog, which would only flicker. */
export const DIALOG_DELAY_MS = 150;

const UPDATE_INTERVAL_MS = 150;

/**
 * Returns a listener that calls `showProgress` once per interval, and then pauses the task for a
 * frame. A task that is shorter than the interval shows nothing and never pauses.
 */
export function throttleProgress(showProgress: (fraction: number) => void): ProgressListener {
  let lastUpdateMs = Date.now();
  return async fraction => {
    if (Date.now() - lastUpdateMs >= UPDATE_INTERVAL_MS) {
      showProgress(fraction);
      await waitForPaint();
      lastUpdateMs = Date.now();
    }
  };
}
