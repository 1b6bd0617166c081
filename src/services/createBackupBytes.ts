import type { Store } from '../database/store';
import { checkBackupSize } from '../model/backup';
import { serializeBackup } from '../model/backupFormat/serializeBackup';
import type { ProgressListener } from '../model/runSteps';
import type { Preferences } from '../model/settings';

/** Resolves to a backup that restores, or rejects with the BackupError that a restore would give. */
export async function createBackupBytes(
  store: Store,
  settings: Preferences,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  // A lower bound of the size, which refuses a huge library before it is loaded.
  checkBackupSize({ byteCount: store.countLongTextBytes(), rowCount: store.countLibraryRows() });
  const revision = store.getRevision();
  const bytes = await serializeBackup(store, settings, onProgress);
  if (store.getRevision() !== revision) {
    throw new Error(`A write followed revision ${revision} while the library was being read`);
  }
  return bytes;
}
