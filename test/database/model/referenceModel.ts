// An independent statement of what the Store must hold. It imports no rule from src.

/** Titles with the same group are spellings of one song. */
export const TITLE_GROUPS = {
  'Blue Road': 'blue',
  'BLUE-ROAD!': 'blue',
  'Blue Road (slow)': 'slow',
  'Salt & Smoke': 'salt',
  'salt and smoke': 'salt',
  'Café Lights': 'cafe',
  'Cafe lights': 'cafe',
  'Low Tide': 'tide',
  'Kite Season': 'kite',
  '?!': 'symbols',
};

export interface ModelFields {
  title: string;
  key: string;
  bpm: number | null;
}

export interface ModelSong extends ModelFields {
  id: string;
  lastScore: number | null;
  scoreTick: number;
  editTick: number;
}

export interface ModelSetlist {
  id: string;
  name: string;
  date: string | null;
  /** Songs and section headings, as on screen. */
  items: (ModelSong | { heading: string })[];
}

export interface ModelEntry {
  songId: string;
  group: string;
  outcome: string;
  score: number | null;
  hintShown: boolean;
  tick: number;
}

export interface ModelSession {
  id: string;
  setlistId: string | null;
  mode: string;
  status: string;
  songOrder: string[];
  currentIndex: number;
  retraceCount: number;
  requestedSongIds: string[];
  entries: ModelEntry[];
  playedMs: number;
}

export interface Model {
  setlists: ModelSetlist[];
  sessions: ModelSession[];
  excludedGroups: Set<string>;
  /** A logical clock, which orders scores and edits. */
  tick: number;
}

export function listSongs({ items }: Pick<ModelSetlist, 'items'>) {
  return items.filter(item => 'title' in item);
}

export function listAllSongs(model: Model) {
  return model.setlists.flatMap(listSongs);
}

export function findSong(model: Model, songId: string) {
  return listAllSongs(model).find(song => song.id === songId);
}

export function getGroup({ title }: ModelFields): string {
  return TITLE_GROUPS[title];
}

export function listCopies(model: Model, group: string) {
  return listAllSongs(model).filter(song => getGroup(song) === group);
}

export function listSections({ items }: ModelSetlist) {
  return items.flatMap((item, index) =>
    'heading' in item
      ? { name: item.heading, startPosition: listSongs({ items: items.slice(0, index) }).length }
      : [],
  );
}

export function findActiveSession(model: Model) {
  return model.sessions.find(session => session.status === 'active');
}
