import { useEffect, useState } from 'react';

/** Longer than a slow double tap. */
const DEFAULT_DURATION_MS = 400;

/**
 * Returns true for `durationMs` after mount and after each change of `contentKey`, so that the
 * second tap of a double tap does not act on the new content.
 */
export function useTapLock(contentKey: string, durationMs = DEFAULT_DURATION_MS): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(contentKey), durationMs);
    return () => clearTimeout(timer);
  }, [contentKey, durationMs]);

  return unlockedKey !== contentKey;
}
