import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createBackupBytes } from '../../src/services/createBackupBytes';

/** Restores a backup of the Store `source` to the Store `target`, and returns its library. */
export async function copyThroughBackup(source, target) {
  const { library } = await parseBackup(await createBackupBytes(source, DEFAULT_SETTINGS));
  await target.replaceLibrary(library);
  return target.readLibrary();
}
