import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

/**
 * Mounts `children` in a second commit. A screen's transition starts only after its first commit,
 * so expensive content renders during the transition instead of delaying it.
 */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  // Not useDeferredValue: any other update would restart its render.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return isMounted && children;
}
