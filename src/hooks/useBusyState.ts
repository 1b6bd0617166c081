import { useState } from 'react';

import { waitForPaint } from './waitForPaint';

interface BusyState {
  isBusy: boolean;
  runWhileBusy<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Tracks a task that blocks the JavaScript thread, and starts it once `isBusy` is on screen. */
export function useBusyState(): BusyState {
  const [isBusy, setIsBusy] = useState(false);

  function runWhileBusy<Result>(task: () => Promise<Result>): Promise<Result> {
    setIsBusy(true);
    return waitForPaint()
      .then(task)
      .finally(() => setIsBusy(false));
  }

  return { isBusy, runWhileBusy };
}
