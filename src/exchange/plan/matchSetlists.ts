import { groupBy } from '../../model/groupBy';
import { getComparisonKey } from '../../model/songIdentity';
import { mapInSteps, scaleSteps, type Steps } from '../../model/steps';
import { deduplicateNames, getNameKey } from '../names';
import type { ParsedSet } from '../parse/preview';
import type { StoredLibrary, StoredSetlist } from './storedLibrary';

/** The answers to `SetlistQuestion`s by `name`: a setlist's id, or null for a new setlist. */
export type SetlistChoices = ReadonlyMap<string, string | null>;

/** A set in the file whose name fits several stored setlists or, in an update, none. */
export interface SetlistQuestion<T extends StoredSetlist> {
  name: string;
  cause: 'ambiguous' | 'unmatched';
  /** For 'unmatched': the setlists that have most of the set's songs. */
  candidates: T[];
  /** Null for a new setlist, or undefined while unanswered. */
  choice: T | null | undefined;
}

export interface SetlistMatches<T extends StoredSetlist> {
  /** In file order, without the sets whose question is unanswered. Null means a new setlist. */
  targets: { set: ParsedSet; setlist: T | null }[];
  questions: SetlistQuestion<T>[];
  /** The setlists that the file does not name, any of which can answer an 'unmatched' question. */
  unnamedSetlists: T[];
}

const MAX_CANDIDATE_COUNT = 3;
/** Keeps the search linear when thousands of setlists have the same song. */
const MAX_SETLISTS_PER_TITLE = 30;

/** Indexes setlists by name, and also by the "Name (2)" under which a repeated name is exported. */
function indexByName<T extends StoredSetlist>(setlists: readonly T[]): Map<string, T[]> {
  const setlistsByKey = groupBy(setlists, setlist => getNameKey(setlist.name));
  deduplicateNames(setlists).forEach((exported, index) => {
    const namesakes = setlistsByKey.get(getNameKey(setlists[index]!.name))!;
    setlistsByKey.set(getNameKey(exported.name), namesakes);
  });
  return setlistsByKey;
}

function* createSimilarSetlistFinder<T extends StoredSetlist>({
  setlists,
  listSongs,
}: StoredLibrary<T>): Steps<(set: ParsedSet) => T[]> {
  const entryLists = yield* mapInSteps(setlists, setlist =>
    listSongs(setlist.id).map(song => ({ setlist, title: getComparisonKey(song.title) })),
  );
  const entriesByTitle = groupBy(entryLists.flat(), entry => entry.title);
  return ({ songs }) => {
    const hits = songs.flatMap(
      ({ fields }) =>
        entriesByTitle.get(getComparisonKey(fields.title))?.slice(-MAX_SETLISTS_PER_TITLE) ?? [],
    );
    return [...groupBy(hits, hit => hit.setlist.id).values()]
      .filter(group => group.length >= songs.length / 2)
      .sort((a, b) => b.length - a.length)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(group => group[0]!.setlist);
  };
}

export function* matchSetlists<T extends StoredSetlist>(
  sets: readonly ParsedSet[],
  library: StoredLibrary<T>,
  choices: SetlistChoices,
  asksWhenUnmatched: boolean,
): Steps<SetlistMatches<T>> {
  const setlistsByName = indexByName(library.setlists);
  const setlistsById = new Map(library.setlists.map(setlist => [setlist.id, setlist]));
  const namesakesBySet = sets.map(set => setlistsByName.get(getNameKey(set.name)) ?? []);
  const namedSetlists = new Set([...new Set(namesakesBySet)].flat());
  const unnamedSetlists = library.setlists.filter(setlist => !namedSetlists.has(setlist));
  const matches: SetlistMatches<T> = { targets: [], questions: [], unnamedSetlists };
  const needsCandidates =
    asksWhenUnmatched && namesakesBySet.some(namesakes => namesakes.length === 0);
  const finderSteps = createSimilarSetlistFinder({
    ...library,
    setlists: needsCandidates ? unnamedSetlists : [],
  });
  const findSimilarSetlists = yield* scaleSteps(finderSteps, 0, 0.7);

  function matchSet(set: ParsedSet, index: number): void {
    const { name } = set;
    const namesakes = namesakesBySet[index]!;
    const chosenId = choices.get(name);
    let choice = chosenId === null ? null : setlistsById.get(chosenId ?? '');
    if (namesakes.length > 1) {
      matches.questions.push({ name, cause: 'ambiguous', candidates: namesakes, choice });
    } else if (namesakes.length === 0 && asksWhenUnmatched) {
      const candidates = findSimilarSetlists(set);
      // A set that resembles no setlist needs no answer.
      choice ??= candidates.length === 0 ? null : choice;
      matches.questions.push({ name, cause: 'unmatched', candidates, choice });
    } else {
      choice = namesakes[0] ?? null;
    }
    if (choice !== undefined) {
      matches.targets.push({ set, setlist: choice });
    }
  }

  yield* scaleSteps(mapInSteps(sets, matchSet), 0.7, 1);
  return matches;
}
