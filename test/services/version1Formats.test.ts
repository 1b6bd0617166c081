// The fixtures are data as version 1.0.0 stored it. They must never be regenerated.
import { readFileSync } from 'node:fs';

import { parseBackup } from '../../src/model/backup';
import { loadSettings } from '../../src/services/settingsStorage';
import { openStore } from '../../src/database/openStore';
import { createTestStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

function readFixture(name: string) {
  return readFileSync(`test/fixtures/version1/${name}`);
}

// All three fixtures hold the same data.
const expected = JSON.parse(readFixture('backup.json').toString());

test('a version 1 database opens whole', async () => {
  const store = await openStore(await createTestSqlDriver(readFixture('library.sqlite')));
  expect(store.readLibrary()).toMatchObject(expected.library);
});

test('a version 1 settings record opens whole', async () => {
  const storedItems = JSON.parse(readFixture('async-storage.json').toString());
  const storage = { getItem: async key => storedItems[key], setItem: jest.fn() };
  expect(await loadSettings(storage)).toMatchObject(expected.settings);
});

test('a version 1 backup restores whole', async () => {
  const { library, settings } = parseBackup(Uint8Array.from(readFixture('backup.json')));
  const store = await createTestStore();
  await store.replaceLibrary(library);
  expect(store.readLibrary()).toMatchObject(expected.library);
  expect(settings).toMatchObject(expected.settings);
});
