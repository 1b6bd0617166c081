import { useCallback, useState } from 'react';

interface BusyState {
  isBusy: boolean;
  runWhileBusy<Result>(task: () => Promise<Result>): Promise<Result>;
}

function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Tracks a task that blocks the JavaScript thread, and starts it once `isBusy` is on screen. */
export function useBusyState(): BusyState {
  const [isBusy, setIsBusy] = useState(false);

  const runWhileBusy = useCallback(async <Result>(task: () => Promise<Result>) => {
    setIsBusy(true);
    try {
      await waitForPaint();
      return await task();
    } finally {
      setIsBusy(false);
    }
  }, []);

  return { isBusy, runWhileBusy };
}
