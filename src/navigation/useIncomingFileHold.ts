import { createContext, type Dispatch, type SetStateAction, use, useEffect } from 'react';

export const SetHoldCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** While the calling component is mounted, a file from another app does not open Import. */
export function useIncomingFileHold(): void {
  const setHoldCount = use(SetHoldCountContext);
  useEffect(() => {
    setHoldCount(count => count + 1);
    return () => setHoldCount(count => count - 1);
  }, [setHoldCount]);
}
