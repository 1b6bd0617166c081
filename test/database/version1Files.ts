import { readFileSync } from 'node:fs';

import { migrateToVersion1 } from '../../src/database/migrations/version1';
import { insertRows } from '../../src/database/sqlHelpers';
import type { Version1Library } from '../../src/model/version1/librarySchema';
import { createTestSqlDriver } from '../support/testSqlDriver';

/** The fixtures are data as version 1.0.0 stored it. They must never be regenerated. */
export function readVersion1Fixture(name: string) {
  return Uint8Array.from(readFileSync(`test/fixtures/version1/${name}`));
}

export function parseJsonBytes(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

export function encodeText(text: string) {
  return Uint8Array.from(Buffer.from(text));
}

export function createVersion1Backup(changes: object) {
  const fixture = parseJsonBytes(readVersion1Fixture('shared-songs-backup.json'));
  return encodeText(JSON.stringify({ ...fixture, ...changes }));
}

export async function createVersion1Database(library: Version1Library) {
  const driver = await createTestSqlDriver();
  const db = await driver.openConnection();
  const sessions = library.sessions.map(row => ({
    ...row,
    songOrder: JSON.stringify(row.songOrder),
  }));
  const entries = library.sessionEntries.map(row => ({ ...row, hintShown: Number(row.hintShown) }));
  migrateToVersion1(db);
  insertRows(db, 'setlists', library.setlists);
  insertRows(db, 'songs', library.songs);
  insertRows(db, 'sessions', sessions);
  insertRows(db, 'sessionEntries', entries);
  db.execute('PRAGMA user_version = 1');
  return driver.exportFile();
}

/** Returns a copy of a database file in which the root page of `table` is overwritten. */
export async function corruptTable(fileBytes: Uint8Array, table: string) {
  const db = await (await createTestSqlDriver(fileBytes)).openConnection();
  const [{ rootpage, page_size: pageSize }] = db.execute(
    'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?',
    [table],
  );
  return fileBytes.slice().fill(7, (rootpage - 1) * pageSize, rootpage * pageSize);
}
