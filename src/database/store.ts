import type { Library } from '../model/library';
import type { SessionOverview, SongProgress } from '../model/progress';
import type { Score } from '../model/score';
import type { CompletedEntry, Session, SessionEntry, SessionMode } from '../model/session';
import type { Setlist, SetlistFields, SetlistOverview } from '../model/setlist';
import type { SetlistImport } from '../model/setlistImport';
import type { Song, SongFields, SongListItem } from '../model/song';

/** The database has a schema version that this release does not know. */
export class NewerDatabaseError extends Error {}

/** A read failed, which means that the database file is damaged or inaccessible. */
export class DatabaseReadError extends Error {}

export type ScoreResult =
  | { kind: 'advanced' | 'finished' }
  /** The last song is done, but jumps left songs unplayed. The session is still active. */
  | { kind: 'incomplete'; incompleteCount: number };

/**
 * The library. Reads are synchronous. Each write is one transaction: it resolves after the commit
 * and the listeners' notification, or it rejects and changes nothing.
 */
export interface Store {
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
  /** Returns a number that increases with every committed write. */
  getRevision(): number;
  closeConnection(): void;

  listSetlists(): SetlistOverview[];
  getSetlist(setlistId: string): Setlist | null;
  getSetlistOverview(setlistId: string): SetlistOverview | null;
  /** Resolves to the new setlist's id. */
  createSetlist(fields: SetlistFields): Promise<string>;
  saveSetlist(setlistId: string, fields: SetlistFields): Promise<void>;
  /** Resolves to the copy's id. `nameSuffix` is "(copy)" in the user's language. */
  duplicateSetlist(setlistId: string, nameSuffix: string): Promise<string>;
  resetScores(setlistId: string): Promise<void>;
  deleteSetlist(setlistId: string): Promise<void>;

  listSongs(setlistId: string): Song[];
  listSongItems(setlistId: string): SongListItem[];
  getSong(songId: string): Song | null;
  /** Appends a song to the setlist and resolves to its id. */
  createSong(setlistId: string, fields: SongFields): Promise<string>;
  saveSong(songId: string, fields: SongFields): Promise<void>;
  /** Saves `fields` and moves the song to the end of another setlist. */
  moveSong(songId: string, fields: SongFields, targetSetlistId: string): Promise<void>;
  reorderSong(songId: string, targetPosition: number): Promise<void>;
  /** Appends copies of the songs, with their scores, in the order of `songIds`. */
  copySongs(songIds: readonly string[], targetSetlistId: string): Promise<void>;
  deleteSong(songId: string): Promise<void>;

  getSession(sessionId: string): Session | null;
  getActiveSession(): Session | null;
  getSessionEntry(sessionId: string, songId: string): SessionEntry | null;
  /** Returns the scored and skipped entries, in the order of their creation. */
  listCompletedEntries(sessionId: string): CompletedEntry[];
  /** Abandons the active session, if any. Resolves to the new session's id. */
  startSession(setlistId: string, mode: SessionMode, songOrder: string[]): Promise<string>;
  /** Completes the current song and advances. A null `score` keeps an earlier score, or skips. */
  recordScore(
    sessionId: string,
    songId: string,
    score: Score | null,
    hintShown: boolean,
  ): Promise<ScoreResult>;
  recordHintShown(sessionId: string, songId: string): Promise<void>;
  /** Changes the current song without writing any entry. */
  setCurrentIndex(sessionId: string, index: number): Promise<void>;
  /** Continues with the songs that jumps left unplayed. */
  playIncompleteSongs(sessionId: string): Promise<void>;
  /** Records every unplayed song as skipped and finishes the session. */
  finishSession(sessionId: string): Promise<void>;
  abandonSession(sessionId: string): Promise<void>;

  /** Returns the ended sessions that have a completed entry, newest first. */
  listPastSessions(setlistId: string): SessionOverview[];
  listSongProgress(setlistId: string): SongProgress[];
  /** Returns the song's scored entries, newest first. */
  listRecentEntries(songId: string, maxCount: number): SessionEntry[];

  importSetlists(imports: readonly SetlistImport[]): Promise<void>;
  readLibrary(): Library;
  replaceLibrary(library: Library): Promise<void>;
}
