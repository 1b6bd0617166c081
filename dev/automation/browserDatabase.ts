import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { readLibrary } from '../../src/database/library/libraryQueries';
import { replaceLibrary } from '../../src/database/library/replaceLibrary';
import { migrateDatabase } from '../../src/database/migrations/migrateDatabase';
import type { Library } from '../../src/model/library';
import { createSqlJsConnection } from '../standIns/sqlJsConnection';

declare global {
  const idbKeyval: {
    get(key: string): Promise<Uint8Array>;
    set(key: string, value: Uint8Array): Promise<void>;
  };
}

const IDB_KEYVAL_PATH = 'node_modules/idb-keyval/dist/umd.js';

/** Runs `accessStorage` in a second, blank tab that shares the preview's IndexedDB. */
async function runInStorageTab<Result>(
  page: Page,
  accessStorage: (tab: Page) => Promise<Result>,
): Promise<Result> {
  const tab = await page.context().newPage();
  await tab.route('**/blank', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await tab.goto('/blank');
  await tab.addScriptTag({ path: IDB_KEYVAL_PATH });
  const result = await accessStorage(tab);
  await tab.close();
  return result;
}

export async function createDatabaseFile(library: Library): Promise<Buffer> {
  const database = new (await initSqlJs()).Database();
  const connection = createSqlJsConnection(database);
  await migrateDatabase(connection);
  await replaceLibrary(connection, library);
  return Buffer.from(database.export());
}

/** Sets the database that the preview opens on its next load. */
export function writeBrowserDatabase(page: Page, fileBytes: Buffer): Promise<void> {
  return runInStorageTab(page, async tab => {
    await tab.route('**/database', route => route.fulfill({ body: fileBytes }));
    await tab.evaluate(async () => {
      const response = await fetch('/database');
      await idbKeyval.set('database', new Uint8Array(await response.arrayBuffer()));
    });
  });
}

export async function readBrowserLibrary(page: Page): Promise<Library> {
  const fileBytes = await runInStorageTab(page, tab =>
    tab.evaluate(() => idbKeyval.get('database')),
  );
  return readLibrary(createSqlJsConnection(new (await initSqlJs()).Database(fileBytes)));
}
