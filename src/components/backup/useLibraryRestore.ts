import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { sumSongCounts } from '../../model/setlist';
import { type Restore, useRestore } from './useRestore';
import { useSnapshotGuard } from './useSnapshotGuard';

/** Restores a backup over the open library, after saving a snapshot of it. */
export function useLibraryRestore(): Restore {
  const t = useTranslate();
  const store = useStore();
  const runWithSnapshot = useSnapshotGuard('restore');

  return useRestore({
    describeLoss() {
      const setlists = store.listSetlists();
      return t('backup.replacesLibrary', {
        setlists: t('common.setlistCount', { count: setlists.length }),
        songs: t('common.songCount', { count: sumSongCounts(setlists) }),
      });
    },
    replaceLibrary: library => runWithSnapshot(() => store.replaceLibrary(library)),
  });
}
