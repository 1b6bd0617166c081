import { useState } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';

export interface SongSelection {
  /** Null unless songs are being selected. */
  selectedIds: ReadonlySet<string> | null;
  selectSongs(songIds: readonly string[]): void;
  toggleSong(songId: string): void;
  endSelection(): void;
}

export function useSongSelection(): SongSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectSongs = (songIds: readonly string[]): void => setSelectedIds(new Set(songIds));
  const endSelection = (): void => setSelectedIds(null);
  useAndroidBack(endSelection, selectedIds !== null);

  function toggleSong(songId: string): void {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(songId)) {
        ids.add(songId);
      }
      return ids;
    });
  }

  return { selectedIds, selectSongs, toggleSong, endSelection };
}
