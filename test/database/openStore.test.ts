import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import { recreateStore } from '../../src/database/recreateStore';
import { NewerDatabaseError } from '../../src/database/store';
import { createSetlistSpec, seedStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

const DAMAGED_BYTES = new Uint8Array(4096).fill(7);

test('a database from a newer version is refused and left unchanged', async () => {
  const driver = await createTestSqlDriver();
  (await driver.openConnection()).execute('PRAGMA user_version = 99');
  const fileBytes = driver.exportFile();

  await expect(openStore(driver)).rejects.toThrow(NewerDatabaseError);
  expect(driver.exportFile()).toEqual(fileBytes);
});

test('a damaged database is refused and not replaced', async () => {
  const driver = await createTestSqlDriver(DAMAGED_BYTES);

  await expect(openStore(driver)).rejects.toThrow('not a database');
  expect(driver.archivedDatabases).toEqual([]);
});

test('recreating the store archives the damaged database', async () => {
  const driver = await createTestSqlDriver(DAMAGED_BYTES);

  const store = await recreateStore(driver, buildLibrary([createSetlistSpec('Friday', 'A')]));

  expect(store.listSetlists()).toMatchObject([{ name: 'Friday', songCount: 1 }]);
  expect(driver.archivedDatabases).toHaveLength(1);
});

test('an interrupted migration is repeated on the next launch', async () => {
  const driver = await createTestSqlDriver();
  driver.failStatements(sql => sql.startsWith('CREATE TABLE sessions'));
  await expect(openStore(driver)).rejects.toThrow();

  driver.clearFailures();

  expect((await openStore(driver)).listSetlists()).toEqual([]);
});

test.each([
  'UPDATE songs SET bpm = 301',
  'UPDATE songs SET lastScore = 0',
  "UPDATE songs SET title = ''",
  "UPDATE songs SET setlistId = 'missing'",
  "UPDATE sessions SET status = 'active', endedAt = NULL",
  'UPDATE sessions SET currentIndex = 4',
  "UPDATE sessionEntries SET outcome = 'skipped'",
])('the schema rejects: %s', async statement => {
  const driver = await createTestSqlDriver();
  const { playSession } = await seedStore(await openStore(driver));
  await playSession(3);
  await playSession(4);
  const connection = await driver.openConnection();

  expect(() => connection.execute(statement)).toThrow('constraint failed');
});

test('a write during a paused restore rejects, and the restore completes', async () => {
  const { store, fridayId } = await seedStore(await openStore(await createTestSqlDriver()));
  const attemptWrite = () => expect(store.resetScores(fridayId)).rejects.toThrow('transaction');

  await store.replaceLibrary(buildLibrary([createSetlistSpec('Monday', 'A')]), attemptWrite);

  expect(store.listSetlists()).toMatchObject([{ name: 'Monday', songCount: 1 }]);
});
