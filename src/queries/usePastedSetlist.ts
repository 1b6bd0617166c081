import { useStore } from '../contexts/LibraryContext';
import { mergeWithUsualValues, type TextSet } from '../exchange/parse/text/buildTextSet';
import type { KnownSong } from '../exchange/parse/text/repertoireMatcher';
import { groupBy } from '../model/groupBy';
import { getRotationColor } from '../model/setlist';
import type { SongFields } from '../model/song';
import { getSongIdentity } from '../model/songIdentity';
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

/** The function resolves to the new setlist's id. Known songs take their usual values and score. */
export function usePastedSetlistCreator(): (set: TextSet) => Promise<string> {
  const store = useStore();

  return function createPastedSetlist({ name, date, songs, sections }) {
    const identities = songs.map(getSongIdentity);
    const groups = groupBy(store.listCopies([...new Set(identities)]), copy => copy.identity);
    const usualValues = new Map(
      [...groups].map(([identity, copies]) => [identity, getUsualValues(copies)]),
    );
    const completedSongs = songs.map((song, index) => {
      const values = usualValues.get(identities[index]!);
      return values ? mergeWithUsualValues(song, values) : song;
    });
    const color = getRotationColor(store.countSetlists());
    return store.createSetlistWithSongs({ name, date, color }, completedSongs, sections);
  };
}
