import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { useFontScale } from '../../hooks/useFontScale';
import { useScrollToAppended } from '../../hooks/useScrollToAppended';
import type { SongListItem } from '../../model/song';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { SongRow } from './SongRow';
import { useDragWindow } from './useDragWindow';

// Dragging needs equal row heights: two lines of text at the system's font scale, plus padding.
const ROW_TEXT_HEIGHT = 48;
const ROW_PADDING = 22;

// The list reports a drop only after this animation, so it is skipped.
const DROP_ANIMATION = { reduceMotion: ReduceMotion.Always };

interface DraggableSongListProps {
  songs: SongListItem[];
  onDragEnd(params: DragEndParams<SongListItem>): void;
  onMove(song: SongListItem, targetIndex: number): void;
}

function DraggableSongListBase({ songs, onDragEnd, onMove }: DraggableSongListProps): ReactNode {
  const listRef = useRef<FlatList<SongListItem>>(null);
  const handleContentSizeChange = useScrollToAppended(listRef, songs);
  const dragWindowProps = useDragWindow();
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * useFontScale()) + ROW_PADDING;

  const renderItem: RenderItem<SongListItem> = ({ item, drag, isActive, getIndex }) => (
    <SongRow
      song={item}
      minHeight={rowHeight}
      isDragging={isActive}
      getIndex={getIndex}
      onDragStart={drag}
      onMove={onMove}
    />
  );

  return (
    <DraggableFlatList
      {...LIST_BATCHING}
      {...dragWindowProps}
      initialNumToRender={8}
      ref={listRef}
      onContentSizeChange={handleContentSizeChange}
      testID="song-list"
      data={songs}
      keyExtractor={song => song.id}
      renderItem={renderItem}
      getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      onDragEnd={onDragEnd}
      // Only the handles start the pan gesture, and it activates before scrolling does.
      dragHitSlop={{ right: 0, width: MIN_TARGET_SIZE }}
      activationDistance={2}
      animationConfig={DROP_ANIMATION}
      containerStyle={styles.container}
    />
  );
}

// After a drop, the saved order equals the one on screen and needs no render.
export const DraggableSongList = memo(DraggableSongListBase, isEqual);

const styles = StyleSheet.create({ container: { flex: 1 } });
