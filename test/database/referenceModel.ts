import type { Library } from '../../src/model/library';
import type { Score } from '../../src/model/score';

export interface ModelSong {
  id: string;
  title: string;
  lastScore: Score | null;
}

export interface ModelSetlist {
  id: string;
  name: string;
  songs: ModelSong[];
}

interface ModelEntry {
  songId: string;
  outcome: string;
  score: Score | null;
  hintShown: boolean;
}

export interface ModelSession {
  id: string;
  setlistId: string;
  status: string;
  songOrder: string[];
  currentIndex: number;
  entries: ModelEntry[];
}

/** The library as nested arrays: an independent statement of what the Store must hold. */
export interface Model {
  setlists: ModelSetlist[];
  sessions: ModelSession[];
}

export function convertToModel({ setlists, songs, sessions, sessionEntries }: Library): Model {
  return {
    setlists: setlists.map(setlist => ({
      id: setlist.id,
      name: setlist.name,
      songs: songs
        .filter(song => song.setlistId === setlist.id)
        .map(({ id, title, lastScore }) => ({ id, title, lastScore })),
    })),
    sessions: sessions.map(({ id, setlistId, status, songOrder, currentIndex }) => {
      const entries = sessionEntries
        .filter(entry => entry.sessionId === id)
        .map(({ songId, outcome, score, hintShown }) => ({ songId, outcome, score, hintShown }));
      return { id, setlistId, status, songOrder, currentIndex, entries };
    }),
  };
}

export function findOrAddEntry(session: ModelSession, songId: string): ModelEntry {
  if (!session.entries.some(entry => entry.songId === songId)) {
    session.entries.push({ songId, outcome: 'pending', score: null, hintShown: false });
  }
  return session.entries.find(entry => entry.songId === songId)!;
}

export function listIncompleteIds({ songOrder, entries }: ModelSession): string[] {
  return songOrder.filter(
    songId => !entries.some(entry => entry.songId === songId && entry.outcome !== 'pending'),
  );
}

export function requeueOrFinish(session: ModelSession, songOrder: string[]) {
  const incompleteIds = listIncompleteIds({ ...session, songOrder });
  if (incompleteIds.length === 0) {
    session.status = 'finished';
    return;
  }
  session.songOrder = [...songOrder.filter(id => !incompleteIds.includes(id)), ...incompleteIds];
  session.currentIndex = session.songOrder.indexOf(incompleteIds[0]);
}

export function removeSong(setlist: ModelSetlist, song: ModelSong, session?: ModelSession) {
  setlist.songs.splice(setlist.songs.indexOf(song), 1);
  if (!session?.songOrder.includes(song.id)) {
    return;
  }
  const remainingOrder = session.songOrder.filter(id => id !== song.id);
  const resumeId = session.songOrder.slice(session.currentIndex).find(id => id !== song.id);
  if (resumeId) {
    session.songOrder = remainingOrder;
    session.currentIndex = remainingOrder.indexOf(resumeId);
  } else {
    requeueOrFinish(session, remainingOrder);
  }
}
