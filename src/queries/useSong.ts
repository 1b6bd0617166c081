import isEqual from 'fast-deep-equal/es6';
import { useState } from 'react';

import { useStore } from '../contexts/LibraryContext';
import { useToday } from '../hooks/useToday';
import type { SongCopy, SongHistory, SongReference } from '../model/repertoire';
import type { Song } from '../model/song';
import { useLiveQuery } from './useLiveQuery';

export const RECENT_SCORE_COUNT = 8;

/** Reads the row once, so that an editor's initial values never change. */
export function useSongSnapshot(songId: string | undefined): Song | null {
  const store = useStore();
  const [song] = useState(() => (songId === undefined ? null : store.getSong(songId)));
  return song;
}

/** Follows the song that `songId` is a copy of, through renames and the deletion of any copy. */
export function useTrackedSong(songId: string): { identity: string; isDeleted: boolean } {
  const [reference, setReference] = useState<SongReference>({ identity: '', songIds: [songId] });
  // Wrapped, because a null result would keep the previous one.
  const { resolved } = useLiveQuery(
    store => ({ resolved: store.resolveSongReference(reference) }),
    [reference],
  );
  if (resolved && !isEqual(resolved, reference)) {
    setReference(resolved);
  }
  return { identity: (resolved ?? reference).identity, isDeleted: resolved === null };
}

/** Never empty: the last copies remain after the song is deleted, while its screen closes. */
export function useSongCopies(identity: string): SongCopy[] {
  const today = useToday();
  return useLiveQuery(
    store => {
      const copies = store.listSongCopies(identity, today);
      return copies.length > 0 ? copies : null;
    },
    [identity, today],
  );
}

export function useSongHistory(identity: string): SongHistory {
  return useLiveQuery(store => store.getSongHistory(identity, RECENT_SCORE_COUNT), [identity]);
}
