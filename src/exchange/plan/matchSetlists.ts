import { groupBy } from '../../model/groupBy';
import { deduplicateNames, getNameKey } from '../names';
import type { ParsedSet } from '../parse/preview';

export interface StoredSetlist {
  id: string;
  name: string;
}

/** The answers to `SetlistQuestion`s by `name`: a candidate's id, or null for a new setlist. */
export type SetlistChoices = ReadonlyMap<string, string | null>;

/** A set in the file that could mean more than one stored setlist. */
export interface SetlistQuestion<T extends StoredSetlist> {
  name: string;
  candidates: T[];
  /** A candidate's id, null for a new setlist, or undefined while unanswered. */
  choice: string | null | undefined;
}

interface SetlistMatches<T extends StoredSetlist> {
  newSets: ParsedSet[];
  matchedSets: { set: ParsedSet; setlist: T }[];
  questions: SetlistQuestion<T>[];
}

/** Indexes setlists by name, and also by the "Name (2)" under which a repeated name is exported. */
function indexCandidates<T extends StoredSetlist>(setlists: readonly T[]): Map<string, T[]> {
  const candidatesByKey = groupBy(setlists, setlist => getNameKey(setlist.name));
  deduplicateNames(setlists).forEach((exported, index) => {
    const candidates = candidatesByKey.get(getNameKey(setlists[index]!.name))!;
    candidatesByKey.set(getNameKey(exported.name), candidates);
  });
  return candidatesByKey;
}

/** A set whose question is unanswered is in neither `newSets` nor `matchedSets`. */
export function matchSetlists<T extends StoredSetlist>(
  sets: readonly ParsedSet[],
  setlists: readonly T[],
  choices: SetlistChoices,
): SetlistMatches<T> {
  const candidatesByKey = indexCandidates(setlists);
  const matches: SetlistMatches<T> = { newSets: [], matchedSets: [], questions: [] };
  for (const set of sets) {
    const candidates = candidatesByKey.get(getNameKey(set.name)) ?? [];
    const isAmbiguous = candidates.length > 1;
    const setlistId = isAmbiguous ? choices.get(set.name) : (candidates[0]?.id ?? null);
    const setlist = candidates.find(candidate => candidate.id === setlistId);
    if (setlist) {
      matches.matchedSets.push({ set, setlist });
    } else if (setlistId === null) {
      matches.newSets.push(set);
    }
    if (isAmbiguous) {
      const choice = setlistId === null ? null : setlist?.id;
      matches.questions.push({ name: set.name, candidates, choice });
    }
  }
  return matches;
}
