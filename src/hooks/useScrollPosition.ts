import { useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ScrollPosition {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

/** For the ScrollView or FlatList to observe. */
export type ScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
>;

interface ScrollObserver {
  scrollProps: ScrollProps;
  getPosition(): ScrollPosition;
  /** Records the `offset` of a programmatic scroll before its event arrives. */
  setOffset(offset: number): void;
}

export function getHeightBelow({ offset, viewportHeight, contentHeight }: ScrollPosition): number {
  return contentHeight - viewportHeight - offset;
}

/** Tracks a scroll view's position without rendering. */
export function useScrollPosition(onChange: (position: ScrollPosition) => void): ScrollObserver {
  const positionRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });

  function updatePosition(changes: Partial<ScrollPosition>): void {
    positionRef.current = { ...positionRef.current, ...changes };
    onChange(positionRef.current);
  }

  return {
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: event => updatePosition({ offset: event.nativeEvent.contentOffset.y }),
      onLayout: event => updatePosition({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updatePosition({ contentHeight }),
    },
    getPosition: () => positionRef.current,
    setOffset: offset => updatePosition({ offset }),
  };
}
