import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';

import { LIST_BATCHING } from '../../components/listBatching';
import { useScrollToAppended } from '../../components/useScrollToAppended';
import { useStore } from '../../contexts/LibraryContext';
import { useAction } from '../../contexts/useAction';
import type { SongListItem } from '../../model/song';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import { SongRow } from './SongRow';
import { useDragWindow } from './useDragWindow';

// Dragging needs equal row heights: two lines of text at the system's font scale, plus padding.
const ROW_TEXT_HEIGHT = 48;
const ROW_PADDING = 22;

// The list reports a drop only after this animation, so it is skipped.
const DROP_ANIMATION = { reduceMotion: ReduceMotion.Always };

function getSongId(song: SongListItem): string {
  return song.id;
}

export function SongList({ songs }: { songs: SongListItem[] }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const runAction = useAction();
  // Holds a dropped row at its new index until the write settles.
  const [droppedOrder, setDroppedOrder] = useState<SongListItem[] | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const listRef = useRef<FlatList<SongListItem>>(null);
  const handleContentSizeChange = useScrollToAppended(listRef, songs);
  const dragWindowProps = useDragWindow();
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * useFontScale()) + ROW_PADDING;
  const songCount = songs.length;

  function reorderSong(song: SongListItem, targetIndex: number): Promise<void> {
    return runAction(async () => {
      await store.reorderSong(song.id, targetIndex).catch(error => {
        setFailureCount(count => count + 1);
        throw error;
      });
      AccessibilityInfo.announceForAccessibility(
        t('setlistDetail.moved', { title: song.title, current: targetIndex + 1, total: songCount }),
      );
    });
  }

  async function handleDragEnd({ data, from, to }: DragEndParams<SongListItem>): Promise<void> {
    const song = data[to];
    if (song && from !== to) {
      setDroppedOrder(data);
      await reorderSong(song, to);
      setDroppedOrder(null);
    }
  }

  const renderItem: RenderItem<SongListItem> = ({ item, drag, isActive, getIndex }) => (
    <SongRow
      song={item}
      minHeight={rowHeight}
      isDragging={isActive}
      onDragStart={drag}
      onMove={offset => {
        const targetIndex = (getIndex() ?? 0) + offset;
        if (targetIndex >= 0 && targetIndex < songCount) {
          reorderSong(item, targetIndex);
        }
      }}
    />
  );

  return (
    <DraggableFlatList
      // After a failed write only a remount returns the dragged rows to their positions.
      key={failureCount}
      {...LIST_BATCHING}
      {...dragWindowProps}
      initialNumToRender={8}
      ref={listRef}
      onContentSizeChange={handleContentSizeChange}
      testID="song-list"
      data={droppedOrder ?? songs}
      keyExtractor={getSongId}
      renderItem={renderItem}
      getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      onDragEnd={handleDragEnd}
      // Only the handles start the pan gesture, and it activates before scrolling does.
      dragHitSlop={{ right: 0, width: MIN_TARGET_SIZE }}
      activationDistance={2}
      animationConfig={DROP_ANIMATION}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
