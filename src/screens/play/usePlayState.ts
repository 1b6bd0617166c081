import { useMemo } from 'react';

import { useStore } from '../../contexts/LibraryContext';
import type { Score } from '../../model/score';
import type { Session } from '../../model/session';
import type { Setlist } from '../../model/setlist';
import type { Song } from '../../model/song';
import { useLiveQuery } from '../../queries/useLiveQuery';

interface PlayState {
  session: Session;
  setlist: Setlist;
  song: Song;
  /** The score that `song` has already received in this session. */
  givenScore: Score | null;
  /** Null after the last song, and in the modes whose order is meant to surprise. */
  nextSong: Song | null;
}

export function usePlayState(sessionId: string): PlayState {
  const store = useStore();
  const { session, songId, givenScore } = useLiveQuery(
    library => {
      const stored = library.getSession(sessionId);
      const currentId = stored?.songOrder[stored.currentIndex];
      if (!stored || !currentId) {
        return null;
      }
      const entry = library.getSessionEntry(sessionId, currentId);
      return { session: stored, songId: currentId, givenScore: entry?.score ?? null };
    },
    [sessionId],
  );
  const { setlistId, mode } = session;
  const isInSetOrder = mode === 'inOrder' || mode === 'retry';
  const nextSongId = isInSetOrder ? session.songOrder[session.currentIndex + 1] : undefined;

  // Not live queries: nothing that Play shows of them can be edited while it is open.
  const setlist = useMemo(() => store.getSetlist(setlistId!)!, [store, setlistId]);
  const song = useMemo(() => store.getSong(songId)!, [store, songId]);
  const nextSong = useMemo(
    () => (nextSongId ? store.getSong(nextSongId) : null),
    [store, nextSongId],
  );

  return { session, setlist, song, givenScore, nextSong };
}
