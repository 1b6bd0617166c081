import type { Library } from '../model/library';
import type { ProgressListener } from '../model/runSteps';
import { openStore } from './openStore';
import type { SqlDriver } from './sqlDriver';
import type { Store } from './store';

/** Opens a new database that holds `library`. The existing file stays until that is complete. */
export async function recreateStore(
  driver: SqlDriver,
  library: Library,
  onProgress?: ProgressListener,
): Promise<Store> {
  await driver.replaceDatabase(async connection => {
    const newStore = await openStore({ ...driver, openConnection: async () => connection });
    await newStore.replaceLibrary(library, onProgress);
  });
  return openStore(driver);
}
