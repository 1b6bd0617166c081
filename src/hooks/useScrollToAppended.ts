import { type RefObject, useLayoutEffect, useRef } from 'react';

/**
 * Scrolls a list to its end when items are appended, so that the user sees what was added. Returns
 * the list's `onContentSizeChange` handler.
 */
export function useScrollToAppended(
  listRef: RefObject<{ scrollToEnd(options: { animated: boolean }): void } | null>,
  items: readonly { id: string }[],
): () => void {
  const previousItemsRef = useRef(items);
  const isScrollPendingRef = useRef(false);

  useLayoutEffect(() => {
    const previousItems = previousItemsRef.current;
    previousItemsRef.current = items;
    if (items.length > previousItems.length && items.at(-1)?.id !== previousItems.at(-1)?.id) {
      listRef.current?.scrollToEnd({ animated: false });
      // The new rows are not laid out yet, so the end will move once more.
      isScrollPendingRef.current = true;
    }
  }, [listRef, items]);

  return function handleContentSizeChange() {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      listRef.current?.scrollToEnd({ animated: false });
    }
  };
}
