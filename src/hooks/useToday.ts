import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate, resetTimeZone } from '../model/localDate';
import { subscribeToTicks } from './subscribeToTicks';

const MS_PER_MINUTE = 60_000;

/** Fires on each full minute, which covers midnight in any time zone and a changed clock. */
function subscribeToClock(onChange: () => void): () => void {
  const unsubscribeFromTicks = subscribeToTicks(() => Date.now(), MS_PER_MINUTE, onChange);
  // In the background, timers are suspended and the time zone can change.
  const subscription = AppState.addEventListener('change', () => {
    resetTimeZone();
    onChange();
  });
  return () => {
    unsubscribeFromTicks();
    subscription.remove();
  };
}

/** Returns the local calendar day, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
