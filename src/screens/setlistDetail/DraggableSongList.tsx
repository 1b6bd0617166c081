import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { useTranslate } from '../../contexts/TranslationContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useScrollToAppended } from '../../hooks/useScrollToAppended';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { DragProps } from './DraggableRow';
import type { ListItem } from './listItems';
import { getItemHeight, INITIAL_ROW_COUNT } from './rowLayout';
import { useDragWindow } from './useDragWindow';

// The list reports a drop only after this animation, so it is skipped.
const DROP_ANIMATION = { reduceMotion: ReduceMotion.Always };

interface DraggableSongListProps {
  items: ListItem[];
  header: ReactNode;
  footer: ReactElement | null;
  renderRow(item: ListItem, drag: DragProps): ReactNode;
  onDragEnd(params: DragEndParams<ListItem>): void;
  onShift: DragProps['onShift'];
}

function listOffsets(heights: readonly number[]): number[] {
  const offsets = [0];
  heights.forEach((height, index) => offsets.push(offsets[index]! + height));
  return offsets;
}

export function DraggableSongList({
  items,
  header,
  footer,
  renderRow,
  onDragEnd,
  onShift,
}: DraggableSongListProps): ReactNode {
  const t = useTranslate();
  const listRef = useRef<FlatList<ListItem>>(null);
  const handleContentSizeChange = useScrollToAppended(listRef, items);
  const dragWindowProps = useDragWindow();
  const headerHeightRef = useRef(0);
  const fontScale = useFontScale();
  const heights = items.map(item => getItemHeight(item.type, fontScale));
  const offsets = listOffsets(heights);
  const moveActions = [
    { name: 'moveUp', label: t('setlistDetail.moveUp') },
    { name: 'moveDown', label: t('setlistDetail.moveDown') },
  ];

  function storeHeaderHeight(event: LayoutChangeEvent): void {
    headerHeightRef.current = event.nativeEvent.layout.height;
  }

  const renderItem: RenderItem<ListItem> = ({ item, drag, isActive }) =>
    renderRow(item, { isDragging: isActive, moveActions, onDragStart: drag, onShift });

  return (
    <DraggableFlatList
      {...LIST_BATCHING}
      {...dragWindowProps}
      initialNumToRender={INITIAL_ROW_COUNT}
      ref={listRef}
      onContentSizeChange={handleContentSizeChange}
      testID="song-list"
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      getItemLayout={(_data, index) => ({
        index,
        length: heights[index]!,
        offset: headerHeightRef.current + offsets[index]!,
      })}
      ListHeaderComponent={<View onLayout={storeHeaderHeight}>{header}</View>}
      ListFooterComponent={footer}
      onDragEnd={onDragEnd}
      // Only the handles start the pan gesture, and it activates before scrolling does.
      dragHitSlop={{ right: 0, width: MIN_TARGET_SIZE }}
      activationDistance={2}
      animationConfig={DROP_ANIMATION}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
