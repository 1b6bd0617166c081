import { groupBy } from '../../model/groupBy';
import type { SetlistImport } from '../../model/setlistImport';
import type { SongFields } from '../../model/song';
import { getNameKey } from '../names';
import type { ParsedSong } from '../parse/parseSong';
import type { ParsedSet } from '../parse/preview';
import {
  matchSetlists,
  type SetlistChoices,
  type SetlistQuestion,
  type StoredSetlist,
} from './matchSetlists';
import { matchSongs, type StoredSong } from './matchSongs';
import { type ChangedSong, planUpdate } from './planUpdate';

export type ImportMode = 'create' | 'merge' | 'update';

export interface ImportRequest<T extends StoredSetlist> {
  sets: readonly ParsedSet[];
  mode: ImportMode;
  /** All stored setlists, in library order. */
  setlists: readonly T[];
  /** Returns a setlist's songs in set order. Called once for each setlist that the file matches. */
  listSongs(setlistId: string): readonly StoredSong[];
  choices: SetlistChoices;
  clearEmptyCells: boolean;
}

export interface ImportPlan<T extends StoredSetlist> {
  /** Lacks the sets with an unanswered question, so it must be written only when `isComplete`. */
  imports: SetlistImport[];
  questions: SetlistQuestion<T>[];
  isComplete: boolean;
  /** The stored setlist that each set goes to, by the set's name. */
  targetSetlists: Map<string, T>;
  /** Create: the sets whose name a stored setlist already has. */
  duplicateSetNames: string[];
  /** Songs that the import adds, in any mode. */
  newSongCount: number;
  /** Merge: the added songs whose title is already in their setlist. */
  duplicateSongCount: number;
  /** Update: the stored songs that change. */
  changedSongs: (ChangedSong & { setlistName: string })[];
  /** Update: the stored songs that match a row and do not change. */
  unchangedSongCount: number;
  /** Update: the stored songs that match no row. */
  omittedSongCount: number;
  /** Update: the rows that match no song in their stored setlist. */
  addedSongs: { title: string; setlistName: string }[];
  /** Update: the stored values under an empty cell. Independent of `clearEmptyCells`. */
  clearableValueCount: number;
  /** Update: the setlists whose stored songs change order. */
  reorderedSetlists: T[];
}

function listFields(songs: readonly ParsedSong[]): SongFields[] {
  return songs.map(song => song.fields);
}

function listDuplicateNames(
  sets: readonly ParsedSet[],
  setlists: readonly StoredSetlist[],
): string[] {
  const storedKeys = new Set(setlists.map(setlist => getNameKey(setlist.name)));
  return sets.map(set => set.name).filter(name => storedKeys.has(getNameKey(name)));
}

export function planImport<T extends StoredSetlist>(request: ImportRequest<T>): ImportPlan<T> {
  const { sets, mode, choices, clearEmptyCells } = request;
  const setlists = mode === 'create' ? [] : request.setlists;
  const { newSets, matchedSets, questions } = matchSetlists(sets, setlists, choices);
  const plan: ImportPlan<T> = {
    imports: newSets.map(({ name, songs }) => ({ kind: 'create', name, songs: listFields(songs) })),
    questions,
    isComplete: questions.every(question => question.choice !== undefined),
    targetSetlists: new Map(matchedSets.map(({ set, setlist }) => [set.name, setlist])),
    duplicateSetNames: mode === 'create' ? listDuplicateNames(sets, request.setlists) : [],
    newSongCount: newSets.reduce((sum, set) => sum + set.songs.length, 0),
    duplicateSongCount: 0,
    changedSongs: [],
    unchangedSongCount: 0,
    omittedSongCount: 0,
    addedSongs: [],
    clearableValueCount: 0,
    reorderedSetlists: [],
  };

  // The user may choose one setlist for several sets; it gets a single write with all their songs.
  for (const [setlistId, group] of groupBy(matchedSets, match => match.setlist.id)) {
    const { setlist } = group[0]!;
    const songs = group.flatMap(match => match.set.songs);
    const storedSongs = request.listSongs(setlistId);
    if (mode === 'merge') {
      plan.imports.push({ kind: 'append', setlistId, songs: listFields(songs) });
      plan.newSongCount += songs.length;
      plan.duplicateSongCount += matchSongs(songs, storedSongs).size;
      continue;
    }
    const update = planUpdate(songs, storedSongs, clearEmptyCells);
    plan.imports.push({ kind: 'update', setlistId, updates: update.updates });
    plan.newSongCount += songs.length - update.matchedSongCount;
    plan.unchangedSongCount += update.matchedSongCount - update.changedSongs.length;
    plan.clearableValueCount += update.clearableValueCount;
    for (const changedSong of update.changedSongs) {
      plan.changedSongs.push({ ...changedSong, setlistName: setlist.name });
    }
    plan.omittedSongCount += storedSongs.length - update.matchedSongCount;
    for (const { fields } of update.updates.filter(({ songId }) => songId === null)) {
      plan.addedSongs.push({ title: fields.title, setlistName: setlist.name });
    }
    if (update.isReordered) {
      plan.reorderedSetlists.push(setlist);
    }
  }
  return plan;
}
