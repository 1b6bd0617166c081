import type { TFunction } from 'i18next';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { DragEndParams } from 'react-native-draggable-flatlist';
import useLatestCallback from 'use-latest-callback';

import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { joinLabels } from '../../locales/formatters';
import { useSetlistContent } from '../../queries/useSetlistContent';
import { useSetlistContentOperations } from '../../queries/useSetlistOperations';
import { createListItems, type ListItem } from './listItems';

interface ItemOrder {
  items: ListItem[];
  failureCount: number;
  /** The screen reader's alternative to dragging. */
  shiftItem(item: ListItem, offset: number): void;
  handleDragEnd(params: DragEndParams<ListItem>): void;
}

function countSongItems(items: readonly ListItem[]): number {
  return items.filter(item => item.type === 'song').length;
}

function describeMove(
  t: TFunction,
  items: readonly ListItem[],
  movedItem: ListItem,
  targetIndex: number,
): string {
  const itemsAbove = items.filter(item => item.id !== movedItem.id).slice(0, targetIndex);
  const count = countSongItems(itemsAbove);
  if (movedItem.type === 'section') {
    return t('sectionEditor.moved', { name: movedItem.section.name, count });
  }
  return joinLabels(
    t('setlistDetail.moved', {
      title: movedItem.song.title,
      current: count + 1,
      total: countSongItems(items),
    }),
    itemsAbove.filter(item => item.type === 'section').at(-1)?.section.name,
  );
}

/** Returns a setlist's songs and headings, and saves each change of their order. */
export function useItemOrder(setlistId: string): ItemOrder {
  const t = useTranslate();
  const runAction = useAction();
  const { moveSetlistItem } = useSetlistContentOperations();
  const items = createListItems(useSetlistContent(setlistId));
  // Holds a dropped row at its new index until the write settles.
  const [droppedOrder, setDroppedOrder] = useState<ListItem[] | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  function moveItem(item: ListItem, targetIndex: number): Promise<void> {
    return runAction(async () => {
      await moveSetlistItem(setlistId, item.id, targetIndex).catch(error => {
        setFailureCount(count => count + 1);
        throw error;
      });
      AccessibilityInfo.announceForAccessibility(describeMove(t, items, item, targetIndex));
    });
  }

  const shiftItem = useLatestCallback<ItemOrder['shiftItem']>(async (item, offset) => {
    const targetIndex = items.findIndex(({ id }) => id === item.id) + offset;
    if (items[targetIndex]) {
      await moveItem(item, targetIndex);
    }
  });

  const handleDragEnd = useLatestCallback<ItemOrder['handleDragEnd']>(
    async ({ data, from, to }) => {
      const item = data[to];
      if (item && from !== to) {
        setDroppedOrder(data);
        await moveItem(item, to);
        setDroppedOrder(null);
      }
    },
  );

  return { items: droppedOrder ?? items, failureCount, shiftItem, handleDragEnd };
}
