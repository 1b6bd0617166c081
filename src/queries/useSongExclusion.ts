import { useStore } from '../contexts/LibraryContext';
import { useLiveQuery } from './useLiveQuery';

interface SongExclusion {
  /** True when Today never lists the song. */
  isExcluded: boolean;
  setExcluded(isExcluded: boolean): Promise<void>;
}

export function useSongExclusion(identity: string): SongExclusion {
  const { setSongExcluded } = useStore();
  return {
    isExcluded: useLiveQuery(store => store.isSongExcluded(identity), [identity]),
    setExcluded: isExcluded => setSongExcluded(identity, isExcluded),
  };
}
