import { openStore } from '../../src/database/openStore';
import { MigrationError } from '../../src/database/store';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { corruptTable, parseJsonBytes, readVersion1Fixture } from './version1Files';

const FILE_BYTES = readVersion1Fixture('shared-songs.sqlite');
const EXPECTED_LIBRARY = parseJsonBytes(readVersion1Fixture('shared-songs-backup.json')).library;

async function createDriver(setupStatement?: string) {
  const driver = await createTestSqlDriver(FILE_BYTES.slice());
  if (setupStatement) {
    (await driver.openConnection()).execute(setupStatement);
  }
  return driver;
}

function getOpenError(driver) {
  return openStore(driver).then(
    () => null,
    error => error,
  );
}

test('a failure at any statement leaves every byte of version 1, and a retry succeeds', async () => {
  const driver = await createDriver();

  let failedStatement = '';
  // The first two statements set the cache size and read the version.
  for (let failingIndex = 2; failedStatement !== 'COMMIT'; failingIndex += 1) {
    const statements: string[] = [];
    driver.failStatements(sql => statements.push(sql) > failingIndex);
    await expect(openStore(driver)).rejects.toThrow(MigrationError);
    expect(Buffer.compare(driver.exportFile(), FILE_BYTES)).toBe(0);
    failedStatement = statements[failingIndex];
  }

  driver.clearFailures();
  expect((await openStore(driver)).readLibrary()).toMatchObject(EXPECTED_LIBRARY);
});

test('a full disk leaves every byte of version 1, and is a MigrationError', async () => {
  // SQLite raises the limit to the current size.
  const driver = await createDriver('PRAGMA max_page_count = 1');

  const error = await getOpenError(driver);

  expect(error).toBeInstanceOf(MigrationError);
  expect(error.cause.message).toBe('database or disk is full');
  expect(Buffer.compare(driver.exportFile(), FILE_BYTES)).toBe(0);
});

test.each(['setlists', 'songs', 'sessions', 'sessionEntries'])(
  'a corrupt page of %s is not reported as a failed migration',
  async table => {
    const error = await getOpenError(
      await createTestSqlDriver(await corruptTable(FILE_BYTES, table)),
    );
    expect(error.message).toBe('database disk image is malformed');
  },
);

test.each([
  ["UPDATE sessions SET songOrder = '[\"a' WHERE status = 'finished'", /JSON/],
  ["UPDATE sessionEntries SET sessionId = 'missing' WHERE title = 'Kite Season'", /FOREIGN KEY/],
])(
  'corrupt content is not reported as a failed migration: %s',
  async (statement, expectedMessage) => {
    const error = await getOpenError(await createDriver(statement));
    expect(error.message).toMatch(expectedMessage);
  },
);

test('the progress of a migration increases to 1', async () => {
  const fractions: number[] = [];

  await openStore(await createDriver(), fraction => {
    fractions.push(fraction);
  });

  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
