import { useTranslate } from '../../contexts/TranslationContext';
import { useLibraryBackup } from '../../queries/useLibraryBackup';
import { type Restore, useRestore } from './useRestore';
import { useSnapshotGuard } from './useSnapshotGuard';

/** Restores a backup over the open library, after saving a snapshot of it. */
export function useLibraryRestore(): Restore {
  const t = useTranslate();
  const { isLibraryEmpty, readTotals, replaceLibrary } = useLibraryBackup();
  const runWithSnapshot = useSnapshotGuard('restore');

  return useRestore({
    describeLoss() {
      if (isLibraryEmpty()) {
        return null;
      }
      const { setlistCount, songCount } = readTotals();
      return t('backup.replacesLibrary', {
        setlists: t('common.setlistCount', { count: setlistCount }),
        songs: t('common.songCount', { count: songCount }),
      });
    },
    replaceLibrary: library => runWithSnapshot(onProgress => replaceLibrary(library, onProgress)),
  });
}
