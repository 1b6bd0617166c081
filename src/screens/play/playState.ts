import type { Session, SessionEntry } from '../../model/session';
import type { Setlist } from '../../model/setlist';
import type { Song } from '../../model/song';
import type { Store } from '../../services/store/store';

export interface PlayState {
  session: Session;
  setlist: Setlist;
  song: Song;
  entry: SessionEntry | null;
  /** Null after the last song, and in the modes whose order is meant to surprise. */
  nextSong: Song | null;
}

export function readPlayState(store: Store, sessionId: string): PlayState | null {
  const session = store.getSession(sessionId);
  if (!session) {
    return null;
  }
  const [songId, nextSongId] = session.songOrder.slice(session.currentIndex);
  const setlist = store.getSetlist(session.setlistId);
  const song = songId && store.getSong(songId);
  if (!setlist || !song) {
    return null;
  }
  const isInSetOrder = session.mode === 'inOrder' || session.mode === 'retry';
  return {
    session,
    setlist,
    song,
    entry: store.getSessionEntry(sessionId, song.id),
    nextSong: isInSetOrder && nextSongId ? store.getSong(nextSongId) : null,
  };
}
