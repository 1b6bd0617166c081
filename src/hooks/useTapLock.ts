import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 250;

/**
 * Returns true for a moment after mount and after each change of `contentKey`, so that the second
 * tap of a double tap does not act on the new content.
 */
export function useTapLock(contentKey: string): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(contentKey), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return unlockedKey !== contentKey;
}
