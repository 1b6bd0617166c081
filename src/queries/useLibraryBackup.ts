import { useLibrary, useStore } from '../contexts/LibraryContext';
import { useSettings } from '../contexts/SettingsContext';
import { DatabaseReadError, type Store } from '../database/store';
import type { ProgressListener } from '../model/runSteps';
import { createBackupBytes } from '../services/createBackupBytes';

interface LibraryBackup extends Pick<Store, 'replaceLibrary'> {
  isLibraryEmpty(): boolean;
  readTotals(): { setlistCount: number; songCount: number };
  /** Rejects with BackupError if a restore would refuse the result. */
  createBackup(onProgress: ProgressListener): Promise<Uint8Array>;
}

export function useLibraryBackup(): LibraryBackup {
  const store = useStore();
  const { markUnreadable } = useLibrary();
  const { settings } = useSettings();

  return {
    replaceLibrary: store.replaceLibrary,
    isLibraryEmpty: () => store.countLibraryRows() === 0,
    readTotals: () => ({
      setlistCount: store.countSetlists(),
      songCount: store.countRepertoireSongs().all,
    }),
    createBackup: onProgress =>
      createBackupBytes(store, settings, onProgress).catch(error => {
        // A backup reads pages that no screen does. Only the recovery screen can replace the file.
        if (error instanceof DatabaseReadError) {
          markUnreadable();
        }
        throw error;
      }),
  };
}
