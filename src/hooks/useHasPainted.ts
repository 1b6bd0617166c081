import { useEffect, useState } from 'react';

import { waitForPaint } from './waitForPaint';

/** Returns true once the component's first render is on screen. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    waitForPaint().then(() => setHasPainted(true));
  }, []);
  return hasPainted;
}
