import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useSetFocusedField } from './FormScrollView';

/** Returns the ref for a view that the enclosing FormScrollView keeps in view while `isActive`. */
export function useScrollIntoView(isActive = true): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const setFocusedField = useSetFocusedField();

  useEffect(() => {
    if (isActive) {
      setFocusedField(viewRef.current);
      return () => setFocusedField(null);
    }
  }, [isActive, setFocusedField]);

  return viewRef;
}
