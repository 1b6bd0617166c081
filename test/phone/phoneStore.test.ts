import './nativeFakes';

import { readFileSync } from 'node:fs';

import { phoneSqlDriver } from '../../src/services/phone/phoneSqlDriver';
import { openStore } from '../../src/database/openStore';
import { defineStoreTests } from '../database/contract';
import { fakeFileSystem } from './nativeFakes/fileSystem';

defineStoreTests(async () => phoneSqlDriver);

test('a version 1 database is whole after its conversion to WAL and a relaunch', async () => {
  const expected = JSON.parse(readFileSync('test/fixtures/version1/backup.json', 'utf8')).library;
  fakeFileSystem.addFile(
    `${fakeFileSystem.constants.DocumentDirectoryPath}/setmark.sqlite`,
    readFileSync('test/fixtures/version1/library.sqlite'),
  );
  (await openStore(phoneSqlDriver)).closeConnection();

  expect((await openStore(phoneSqlDriver)).readLibrary()).toMatchObject(expected);
});
