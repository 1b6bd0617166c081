import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * State that returns to `initialValue` when `resetKey` changes, without a second render. The setter
 * keeps its identity.
 */
export function useSongState<Value>(
  resetKey: number | string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [stored, setStored] = useState({ resetKey, value: initialValue });
  const setValue = useLatestCallback((value: Value) => setStored({ resetKey, value }));
  return [stored.resetKey === resetKey ? stored.value : initialValue, setValue];
}
