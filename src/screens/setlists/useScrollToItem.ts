import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Lets the list render and measure a batch of rows. */
const LAYOUT_DELAY_MS = 60;

/**
 * Centres an item in a list with rows of varying height, once for each `itemId`. Returns the list's
 * `onScrollToIndexFailed` handler.
 */
export function useScrollToItem<Item extends { id: string }>(
  listRef: RefObject<FlatList<Item> | null>,
  items: readonly Item[],
  itemId: string | null,
): FlatListProps<Item>['onScrollToIndexFailed'] {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToItem = useLatestCallback(() => {
    const index = items.findIndex(item => item.id === itemId);
    if (index >= 0) {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });

  useEffect(() => {
    timerRef.current = setTimeout(scrollToItem, LAYOUT_DELAY_MS);
    return () => clearTimeout(timerRef.current);
  }, [itemId, scrollToItem]);

  // The row is not measured yet. Scrolling towards it makes the list render it.
  return function retryScroll({ index, averageItemLength }) {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    timerRef.current = setTimeout(scrollToItem, LAYOUT_DELAY_MS);
  };
}
