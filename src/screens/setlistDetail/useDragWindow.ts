import { useRef, useState } from 'react';

import { LIST_BATCHING } from '../../components/layout/listBatching';

const MIN_ROWS_PER_SCREEN = 4;

interface DragWindowProps {
  windowSize: number;
  onDragBegin(index: number): void;
  onPlaceholderIndexChange(index: number): void;
}

/**
 * Returns list props that mount few rows, because every drag and drop re-renders all of them. The
 * window grows during a long drag: the dragged row would disappear if its origin left the window.
 */
export function useDragWindow(): DragWindowProps {
  const originIndexRef = useRef(0);
  const [extraScreenCount, setExtraScreenCount] = useState(0);

  return {
    windowSize: LIST_BATCHING.windowSize + 2 * extraScreenCount,
    onDragBegin(index) {
      originIndexRef.current = index;
      setExtraScreenCount(0);
    },
    onPlaceholderIndexChange(index) {
      const rowCount = Math.abs(index - originIndexRef.current);
      setExtraScreenCount(Math.floor(rowCount / MIN_ROWS_PER_SCREEN));
    },
  };
}
