// The fixtures are data as version 1.1.0 stores it, with a row in every table.
import { readFileSync } from 'node:fs';

import { openStore } from '../../src/database/openStore';
import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { loadSettings } from '../../src/services/settingsStorage';
import { createTestStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

function readFixture(name: string) {
  return readFileSync(`test/fixtures/version2/${name}`);
}

const expected = JSON.parse(readFixture('expected.json').toString());

test('a version 2 database opens whole', async () => {
  const store = await openStore(await createTestSqlDriver(readFixture('library.sqlite')));
  expect(store.readLibrary()).toMatchObject(expected.library);
});

test('a version 2 backup restores whole', async () => {
  const { library } = await parseBackup(Uint8Array.from(readFixture('backup.json')));
  const store = await createTestStore();
  await store.replaceLibrary(library);
  expect(store.readLibrary()).toMatchObject(expected.library);
});

test('a version 2 settings record opens whole', async () => {
  const storage = { getItem: async () => JSON.stringify(expected.settings) };
  expect(await loadSettings(storage)).toMatchObject(expected.settings);
});
