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
// Without an icon, the browser requests one and logs the failure.
const BLANK_PAGE = '<link rel="icon" href="data:,">';

/** Replaces the page with an empty one that shares the preview's IndexedDB. */
async function openBlankPage(page: Page): Promise<void> {
  await page.route(
    '**/blank',
    route => route.fulfill({ contentType: 'text/html', body: BLANK_PAGE }),
    { times: 1 },
  );
  await page.goto('/blank');
}

export async function createDatabaseFile(library: Library): Promise<Buffer> {
  const database = new (await initSqlJs()).Database();
  const connection = createSqlJsConnection(database);
  await migrateDatabase(connection);
  await replaceLibrary(connection, library);
  return Buffer.from(database.export());
}

/** Closes the preview and sets the database that it opens on its next load. */
export async function writeBrowserDatabase(page: Page, fileBytes: Buffer): Promise<void> {
  await openBlankPage(page);
  await page.addScriptTag({ path: IDB_KEYVAL_PATH });
  await page.evaluate(bytes => idbKeyval.set('database', bytes), new Uint8Array(fileBytes));
}

export async function readBrowserLibrary(page: Page): Promise<Library> {
  if (page.url() === 'about:blank') {
    await openBlankPage(page);
  }
  await page.addScriptTag({ path: IDB_KEYVAL_PATH });
  const fileBytes = await page.evaluate(() => idbKeyval.get('database'));
  return readLibrary(createSqlJsConnection(new (await initSqlJs()).Database(fileBytes)));
}
