import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const OVERFLOW_TOLERANCE = 8;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface ScrollOverflow {
  hasMoreBelow: boolean;
  /** For the ScrollView or FlatList to observe. */
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
}

export function useScrollOverflow(): ScrollOverflow {
  const metricsRef = useRef<ScrollMetrics>({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasMoreBelow(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  }

  return {
    hasMoreBelow,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
      onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
