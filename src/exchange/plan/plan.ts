import type { SetlistImport } from '../../model/setlistImport';
import { mapInPhases, scaleSteps, type Steps } from '../../model/steps';
import { getNameKey } from '../names';
import { findCommonDate } from '../parse/buildSet';
import type { ParsedSet } from '../parse/preview';
import { type ImportTarget, listImportTargets } from './importTargets';
import { matchSetlists, type SetlistChoices, type SetlistQuestion } from './matchSetlists';
import { matchSongs } from './matchSongs';
import { planUpdate, type UpdateOptions } from './planUpdate';
import type { StoredLibrary, StoredSetlist } from './storedLibrary';
import type { UpdateSummary } from './updateSummary';

export type ImportMode = 'create' | 'merge' | 'update';

export interface ImportOptions extends UpdateOptions {
  mode: ImportMode;
  choices: SetlistChoices;
}

export interface ImportPlan<T extends StoredSetlist> {
  /** Lacks the sets with an unanswered question, so it must be written only when `isComplete`. */
  imports: SetlistImport[];
  questions: SetlistQuestion<T>[];
  isComplete: boolean;
  /** The stored setlists that the file does not name. */
  unnamedSetlists: T[];
  /** The stored setlist that each set goes to, by the set's name. */
  targetSetlists: Map<string, T>;
  /** Create: the sets whose name a stored setlist already has. */
  duplicateSetNames: string[];
  /** Merge: the added songs whose title is already in their setlist. */
  duplicateSongCount: number;
  /** Null in the other modes. */
  update: UpdateSummary | null;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  mode: 'create',
  choices: new Map(),
  clearEmptyCells: false,
  renamedSongIds: new Set(),
};

function listDuplicateNames(sets: readonly ParsedSet[], { setlists }: StoredLibrary): string[] {
  const storedKeys = new Set(setlists.map(setlist => getNameKey(setlist.name)));
  return sets.map(set => set.name).filter(name => storedKeys.has(getNameKey(name)));
}

function* countDuplicateSongs(targets: readonly ImportTarget[]): Steps<number> {
  const storedTargets = targets.filter(target => target.setlist);
  const matchMaps = yield* mapInPhases(storedTargets, target => matchSongs([target]));
  return matchMaps.reduce((sum, matches) => sum + matches.size, 0);
}

/** A merge keeps a stored date, and continues the last section when the file starts with it. */
function planAddition({
  name,
  setlist,
  sections,
  storedSections,
  ...target
}: ImportTarget): SetlistImport {
  const songs = target.songs.map(song => song.fields);
  const date = findCommonDate(target.songs);
  if (!setlist) {
    return { kind: 'create', name, date, sections, songs };
  }
  const isContinued =
    sections[0]?.startPosition === 0 &&
    getNameKey(sections[0].name) === getNameKey(storedSections.at(-1)?.name ?? '');
  return {
    kind: 'append',
    setlistId: setlist.id,
    date: setlist.date ? null : date,
    sections: sections.slice(Number(isContinued)),
    songs,
  };
}

export function* planImport<T extends StoredSetlist>(
  sets: readonly ParsedSet[],
  library: StoredLibrary<T>,
  options: ImportOptions,
): Steps<ImportPlan<T>> {
  const { mode, choices } = options;
  const setlists = mode === 'create' ? [] : library.setlists;
  const matchSteps = matchSetlists(sets, { ...library, setlists }, choices, mode === 'update');
  const matches = yield* scaleSteps(matchSteps, 0, 0.2);
  const targets = yield* scaleSteps(listImportTargets(matches, library), 0.2, 0.6);
  return {
    ...(mode === 'update'
      ? yield* scaleSteps(planUpdate(targets, options), 0.6, 1)
      : { imports: targets.map(planAddition), update: null }),
    questions: matches.questions,
    isComplete: matches.questions.every(question => question.choice !== undefined),
    unnamedSetlists: matches.unnamedSetlists,
    targetSetlists: new Map(
      matches.targets.flatMap(({ set, setlist }) => (setlist ? [[set.name, setlist]] : [])),
    ),
    duplicateSetNames: mode === 'create' ? listDuplicateNames(sets, library) : [],
    duplicateSongCount:
      mode === 'merge' ? yield* scaleSteps(countDuplicateSongs(targets), 0.6, 1) : 0,
  };
}
