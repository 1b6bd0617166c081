import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate, resetTimeZone } from '../model/localDate';

const MS_PER_MINUTE = 60_000;

/** Fires on each full minute, which covers midnight in any time zone and a changed clock. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
    );
  }
  scheduleTick();
  // In the background, timers are suspended and the time zone can change.
  const subscription = AppState.addEventListener('change', () => {
    resetTimeZone();
    onChange();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local calendar day, and renders again when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
