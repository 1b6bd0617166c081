import { useStore } from '../contexts/LibraryContext';
import type { Store } from '../database/store';
import { mergeWithUsualValues, type TextSet } from '../exchange/parse/text/buildTextSet';
import type { KnownSong } from '../exchange/parse/text/repertoireMatcher';
import { groupBy } from '../model/groupBy';
import { type ProgressListener, runStepsWithProgress } from '../model/runSteps';
import type { SongFields } from '../model/song';
import { getSongIdentity } from '../model/songIdentity';
import { songFieldsSchema } from '../model/songSchemas';
import { mapInSteps, processBatches, scaleSteps, type Steps } from '../model/steps';
import { getUsualValues } from '../model/usualValues';
import { useLiveQuery } from './useLiveQuery';

/** Returns a function, so that a large repertoire is not read while the screen opens. */
export function useKnownSongsReader(): () => KnownSong[] {
  return useStore().listRepertoire;
}

/** Returns null for a null `identity`. */
export function useUsualValues(identity: string | null): SongFields | null {
  const copies = useLiveQuery(store => (identity ? store.listCopies([identity]) : []), [identity]);
  return copies.length > 0 ? getUsualValues(copies) : null;
}

function* completeSongs(store: Store, songs: readonly SongFields[]): Steps<SongFields[]> {
  const identities = yield* scaleSteps(mapInSteps(songs, getSongIdentity), 0, 0.2);
  const usualValues = new Map<string, SongFields>();
  const readSteps = processBatches([...new Set(identities)], batch => {
    const groups = groupBy(store.listCopies(batch), copy => copy.identity);
    groups.forEach((copies, identity) => usualValues.set(identity, getUsualValues(copies)));
  });
  yield* scaleSteps(readSteps, 0.2, 0.7);
  const mergeSteps = mapInSteps(songs, (song, index) => {
    const values = usualValues.get(identities[index]!);
    return songFieldsSchema.parse(values ? mergeWithUsualValues(song, values) : song);
  });
  return yield* scaleSteps(mergeSteps, 0.7, 1);
}

/** The function resolves to the new setlist's id. Known songs take their usual values and score. */
export function usePastedSetlistCreator(): (
  set: TextSet,
  onProgress: ProgressListener,
) => Promise<string> {
  const store = useStore();

  return async function createPastedSetlist({ name, date, songs, sections }, onProgress) {
    const completedSongs = await runStepsWithProgress(completeSongs(store, songs), fraction =>
      onProgress(0.2 * fraction),
    );
    const updates = completedSongs.map(fields => ({ songId: null, fields }));
    const [setlistId] = await store.importSetlists(
      [{ kind: 'createFromUpdates', name, date, sections, updates }],
      fraction => onProgress(0.2 + 0.8 * fraction),
    );
    return setlistId!;
  };
}
