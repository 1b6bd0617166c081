import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

interface ScrollResetProps {
  ref: RefObject<ScrollView | null>;
  scrollEventThrottle: number;
  onScroll(): void;
}

/** Returns props that scroll a ScrollView to its top for each song. Cheaper than remounting it. */
export function useScrollReset(songId: string): ScrollResetProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  useLayoutEffect(() => {
    if (hasScrolledRef.current) {
      hasScrolledRef.current = false;
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [songId]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onScroll: () => {
      hasScrolledRef.current = true;
    },
  };
}
