import { useMemo } from 'react';

import { useStore } from '../contexts/LibraryContext';
import type { StoredLibrary } from '../exchange/plan/storedLibrary';
import type { ProgressListener } from '../model/runSteps';
import type { SetlistOverview } from '../model/setlist';
import type { SetlistImport } from '../model/setlistImport';
import { useSetlists } from './useSetlists';

/** `position` distinguishes setlists that have the same name. */
export interface PositionedSetlist extends SetlistOverview {
  position: number;
}

export function useImportLibrary(): StoredLibrary<PositionedSetlist> {
  const { listSongs, listSections } = useStore();
  const setlists = useSetlists();
  return useMemo(
    () => ({
      setlists: setlists.map((setlist, position) => ({ ...setlist, position })),
      listSongs,
      listSections,
    }),
    [setlists, listSongs, listSections],
  );
}

export function useImportWriter(): (
  imports: readonly SetlistImport[],
  onProgress: ProgressListener,
) => Promise<unknown> {
  return useStore().importSetlists;
}
