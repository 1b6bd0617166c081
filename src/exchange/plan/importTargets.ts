import { groupBy } from '../../model/groupBy';
import type { SectionFields } from '../../model/section';
import { mapInSteps, type Steps } from '../../model/steps';
import type { SetContents } from '../parse/buildSet';
import type { SetlistMatches } from './matchSetlists';
import type { StoredLibrary, StoredSetlist, StoredSong } from './storedLibrary';

/** A setlist's contents in the file and in the library. */
export interface ImportTarget extends SetContents {
  /** The name after the update. */
  name: string;
  /** Null for a new setlist. */
  setlist: StoredSetlist | null;
  storedSongs: readonly StoredSong[];
  storedSections: readonly SectionFields[];
  storedSectionNames: ReadonlySet<string>;
}

function concatenateSets(sets: readonly SetContents[]): SetContents {
  let offset = 0;
  const sections = sets.flatMap(set => {
    const start = offset;
    offset += set.songs.length;
    return set.sections.map(({ name, startPosition }) => ({
      name,
      startPosition: start + startPosition,
    }));
  });
  return { songs: sets.flatMap(set => set.songs), sections };
}

export function* listImportTargets(
  { targets, questions }: SetlistMatches<StoredSetlist>,
  library: StoredLibrary,
): Steps<ImportTarget[]> {
  const unmatchedNames = new Set(
    questions.filter(question => question.cause === 'unmatched').map(question => question.name),
  );
  // The user may choose one setlist for several sets; it gets a single write with all their songs.
  const groups = groupBy(targets, ({ set, setlist }) => setlist?.id ?? `\0${set.name}`);
  return yield* mapInSteps([...groups.values()], group => {
    const { set, setlist } = group[0]!;
    const isRenamed = group.length === 1 && set.isNamedByCell && unmatchedNames.has(set.name);
    const storedSections = setlist ? library.listSections(setlist.id) : [];
    return {
      ...concatenateSets(group.map(target => target.set)),
      name: setlist && !isRenamed ? setlist.name : set.name,
      setlist,
      storedSongs: setlist ? library.listSongs(setlist.id) : [],
      storedSections,
      storedSectionNames: new Set(storedSections.map(section => section.name)),
    };
  });
}
