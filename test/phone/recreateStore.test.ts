import { fakeFileSystem } from './nativeFakes/fileSystem';
import { fakeSqlite } from './nativeFakes/sqlite';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import { recreateStore } from '../../src/database/recreateStore';
import { phoneSqlDriver } from '../../src/services/phone/phoneSqlDriver';

const { DocumentDirectoryPath } = fakeFileSystem.constants;
const DATABASE_PATH = `${DocumentDirectoryPath}/setmark.sqlite`;
const ARCHIVE_PATH = `${DocumentDirectoryPath}/setmark-damaged-2026-03-14T20-05-09-250Z.sqlite`;
const DAMAGED_CONTENT = 'not a database '.repeat(100);
const LIBRARY = buildLibrary([{ name: 'Friday', songs: [{ title: 'Blue Road' }] }]);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-14T20:05:09.250Z') });
  fakeFileSystem.addFile(DATABASE_PATH, DAMAGED_CONTENT);
  fakeFileSystem.addFile(`${DATABASE_PATH}-wal`, 'pages');
});

afterEach(() => jest.useRealTimers());

/** Runs a recovery in which only the first `moveCount` renames succeed. */
async function interruptRecovery(moveCount) {
  const { moveFile } = fakeFileSystem.nativeModule;
  const spy = jest.spyOn(fakeFileSystem.nativeModule, 'moveFile');
  spy.mockImplementation((...paths) =>
    spy.mock.calls.length > moveCount ? Promise.reject(new Error('EIO')) : moveFile(...paths),
  );
  await expect(recreateStore(phoneSqlDriver, LIBRARY)).rejects.toThrow('EIO');
  spy.mockRestore();
}

function expectOriginalFilesOnly() {
  expect(fakeFileSystem.listFilePaths()).toEqual([DATABASE_PATH, `${DATABASE_PATH}-wal`]);
  expect(fakeFileSystem.readFile(DATABASE_PATH).toString()).toBe(DAMAGED_CONTENT);
}

function expectCompleteRecovery(store) {
  expect(store.listSetlists()).toMatchObject([{ name: 'Friday', songCount: 1 }]);
  expect(fakeFileSystem.listFilePaths()).toEqual([
    ARCHIVE_PATH,
    `${ARCHIVE_PATH}-wal`,
    DATABASE_PATH,
  ]);
  expect(fakeFileSystem.readFile(ARCHIVE_PATH).toString()).toBe(DAMAGED_CONTENT);
}

test('opens the restored library and keeps the damaged files under a dated name', async () => {
  expectCompleteRecovery(await recreateStore(phoneSqlDriver, LIBRARY));
});

test.each([/^PRAGMA/, /CREATE TABLE/, /^COMMIT/, /INSERT INTO setlists .* VALUES/])(
  'leaves the original files in place when %p fails',
  async sqlPattern => {
    fakeSqlite.failNextStatement(sqlPattern, 'database or disk is full');

    await expect(recreateStore(phoneSqlDriver, LIBRARY)).rejects.toThrow();

    expectOriginalFilesOnly();
  },
);

test('leaves the original files in place when the first rename fails', async () => {
  await interruptRecovery(0);

  expectOriginalFilesOnly();
});

test.each([1, 2, 3])(
  'the next launch completes a recovery that stopped after %i renames',
  async moveCount => {
    await interruptRecovery(moveCount);
    jest.advanceTimersByTime(60_000);

    expectCompleteRecovery(await openStore(phoneSqlDriver));
  },
);

describe('after a kill while the new database was being written', () => {
  beforeEach(() => {
    fakeFileSystem.addFile(
      `${DocumentDirectoryPath}/setmark-staging.sqlite`,
      'partial '.repeat(100),
    );
  });

  test('the next launch opens the original file', async () => {
    await expect(openStore(phoneSqlDriver)).rejects.toThrow('not a database');

    expect(fakeFileSystem.readFile(DATABASE_PATH).toString()).toBe(DAMAGED_CONTENT);
  });

  test('another recovery succeeds', async () => {
    expectCompleteRecovery(await recreateStore(phoneSqlDriver, LIBRARY));
  });
});
