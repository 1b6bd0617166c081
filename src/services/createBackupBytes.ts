import type { Store } from '../database/store';
import { checkBackupSize } from '../model/backup';
import { parseBackup } from '../model/backupFormat/parseBackup';
import { serializeBackup } from '../model/backupFormat/serializeBackup';
import type { Preferences } from '../model/settings';
import { ignoreProgress, scaleProgress } from '../model/taskProgress';

/**
 * Serializes the library and parses the result, so that a returned backup is known to restore.
 * Otherwise it rejects with the BackupError that a restore would report.
 */
export async function createBackupBytes(
  store: Store,
  settings: Preferences,
  onProgress = ignoreProgress,
): Promise<Uint8Array> {
  // A lower bound of the size, which refuses a huge library before it is loaded.
  checkBackupSize({ byteCount: store.countLongTextBytes(), rowCount: store.countLibraryRows() });
  const revision = store.getRevision();
  const bytes = await serializeBackup(store, settings, scaleProgress(onProgress, 0, 0.5));
  if (store.getRevision() !== revision) {
    throw new Error(`A write followed revision ${revision} while the library was being read`);
  }
  await parseBackup(bytes, scaleProgress(onProgress, 0.5, 1));
  return bytes;
}
