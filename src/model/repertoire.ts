import type { LocalDate } from './localDate';
import type { Score } from './score';
import type { SetlistColor, SetlistItem } from './setlist';
import type { Song, SongFields } from './song';

/** What a song's scores and performances in every setlist amount to. */
export interface PracticeState {
  /** The most recently given `lastScore` among the copies. Null for a new song. */
  lastScore: Score | null;
  /** The latest score in the history. Differs from `lastScore` after a reset or a deletion. */
  practiceScore: Score | null;
  practiceDate: LocalDate | null;
  /** 1 if the hint was shown for that score or for a later skip. */
  neededHint: 0 | 1;
  /** The day and the sequence of the latest score or performance. */
  playDate: LocalDate | null;
  playSequence: number | null;
  /** Null for a new song, and for a scored song with no history, which is due. */
  dueDate: LocalDate | null;
}

/** One song across all setlists, with the usual values that lists show. */
export interface RepertoireSong
  extends PracticeState, Pick<SongFields, 'title' | 'artist' | 'key' | 'bpm' | 'lengthSeconds'> {
  identity: string;
  /** The representative copy. */
  songId: string;
}

export const SONG_FILTERS = ['all', 'weak', 'new'] as const;
export type SongFilter = (typeof SONG_FILTERS)[number];

/** The most setlist colours that a list row shows. */
export const MAX_SETLIST_COLOR_COUNT = 4;

export interface RepertoireListItem extends RepertoireSong {
  setlistCount: number;
  setlistColors: SetlistColor[];
  /** In search results: the song matches only with its notes or its hint. */
  isNotesMatch?: boolean;
}

export interface SongCopy extends Song {
  setlist: SetlistItem;
}

/** A song's scores and performances in every setlist. */
export interface SongHistory {
  /** The song's current score. */
  lastScore: Score | null;
  /** Oldest first. */
  recentScores: { score: Score; date: LocalDate }[];
  performanceCount: number;
  lastPerformanceDate: LocalDate | null;
}

/** Finds a song again after a rename, which changes its identity, or the deletion of a copy. */
export interface SongReference {
  identity: string;
  songIds: string[];
}
