// Writes, and the reads that an action makes once instead of subscribing to them.
import { useStore } from '../contexts/LibraryContext';
import type { Store } from '../database/store';

type SetlistOperations = Pick<
  Store,
  | 'getSetlist'
  | 'countSetlists'
  | 'listCurrentSetlists'
  | 'listPastSetlists'
  | 'hasSongs'
  | 'createSetlist'
  | 'saveSetlist'
  | 'duplicateSetlist'
  | 'resetScores'
  | 'deleteSetlist'
>;

type ContentOperations = Pick<
  Store,
  | 'listSongItems'
  | 'listSections'
  | 'listLastCopies'
  | 'createSection'
  | 'renameSection'
  | 'deleteSection'
  | 'moveSetlistItem'
  | 'moveSongs'
  | 'copySongs'
  | 'deleteSongs'
>;

export function useSetlistOperations(): SetlistOperations {
  return useStore();
}

/** Operations on the songs and sections of a setlist. */
export function useSetlistContentOperations(): ContentOperations {
  return useStore();
}
