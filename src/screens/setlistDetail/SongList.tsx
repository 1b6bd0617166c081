import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { DragEndParams } from 'react-native-draggable-flatlist';
import useLatestCallback from 'use-latest-callback';

import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SongListItem } from '../../model/song';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { DraggableSongList } from './DraggableSongList';

/** A setlist's songs. Saves each change of their order. */
export function SongList({ setlistId }: { setlistId: string }): ReactNode {
  const t = useTranslate();
  const store = useStore();
  const runAction = useAction();
  const songs = useLiveQuery(library => library.listSongItems(setlistId), [setlistId]);
  // Holds a dropped row at its new index until the write settles.
  const [droppedOrder, setDroppedOrder] = useState<SongListItem[] | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  const reorderSong = useLatestCallback(async (song: SongListItem, targetIndex: number) => {
    const total = songs.length;
    if (targetIndex < 0 || targetIndex >= total) {
      return;
    }
    await runAction(async () => {
      await store.moveSetlistItem(setlistId, song.id, targetIndex).catch(error => {
        setFailureCount(count => count + 1);
        throw error;
      });
      AccessibilityInfo.announceForAccessibility(
        t('setlistDetail.moved', { title: song.title, current: targetIndex + 1, total }),
      );
    });
  });

  async function handleDragEnd({ data, from, to }: DragEndParams<SongListItem>): Promise<void> {
    const song = data[to];
    if (song && from !== to) {
      setDroppedOrder(data);
      await reorderSong(song, to);
      setDroppedOrder(null);
    }
  }

  return (
    <DraggableSongList
      // After a failed write only a remount returns the dragged rows to their positions.
      key={failureCount}
      songs={droppedOrder ?? songs}
      onDragEnd={handleDragEnd}
      onMove={reorderSong}
    />
  );
}
