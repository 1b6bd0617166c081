import { fakeFileSystem } from './nativeFakes/fileSystem';
import { fakeSqlite } from './nativeFakes/sqlite';

import { phoneSqlDriver } from '../../src/services/phone/phoneSqlDriver';

const { DocumentDirectoryPath } = fakeFileSystem.constants;
const DATABASE_NAME = 'setmark.sqlite';
const DATABASE_PATH = `${DocumentDirectoryPath}/${DATABASE_NAME}`;
const DAMAGED_CONTENT = 'not a database '.repeat(100);
const SYNCHRONOUS_FULL = 2;
const TEMP_STORE_MEMORY = 2;

async function openWithOneSong() {
  const connection = await phoneSqlDriver.openConnection();
  connection.execute('CREATE TABLE songs (title TEXT)');
  connection.execute("INSERT INTO songs VALUES ('Blue Road')");
  return connection;
}

function beginInsert(connection) {
  connection.execute('BEGIN IMMEDIATE');
  connection.execute("INSERT INTO songs VALUES ('Encore')");
}

function listTitles(connection) {
  return connection.execute('SELECT title FROM songs').map(row => row.title);
}

describe('execute', () => {
  test.each([null, 0, 96, 0.8, '', 'Canção 🎸', `'; "x"`])('round-trips %p', async value => {
    const connection = await phoneSqlDriver.openConnection();

    expect(connection.execute('SELECT ? AS value', [value])).toEqual([{ value }]);
  });

  test('stays usable after a statement throws', async () => {
    const connection = await openWithOneSong();

    expect(() => connection.execute('SELECT * FROM missing')).toThrow('no such table');
    expect(listTitles(connection)).toEqual(['Blue Road']);
  });
});

describe('commitTransaction', () => {
  test('persists the transaction for the next connection', async () => {
    const connection = await openWithOneSong();
    beginInsert(connection);

    await connection.commitTransaction();
    connection.close();

    expect(listTitles(await phoneSqlDriver.openConnection())).toEqual(['Blue Road', 'Encore']);
  });

  test('rejects when COMMIT fails and lets the caller roll back', async () => {
    const connection = await openWithOneSong();
    beginInsert(connection);
    fakeSqlite.failNextStatement(/^COMMIT/, 'database or disk is full');

    await expect(connection.commitTransaction()).rejects.toThrow('database or disk is full');
    connection.execute('ROLLBACK');

    expect(listTitles(connection)).toEqual(['Blue Road']);
  });
});

describe('openConnection', () => {
  test.each([
    ['locking_mode', 'exclusive'],
    ['journal_mode', 'wal'],
    ['synchronous', SYNCHRONOUS_FULL],
    ['fullfsync', 1],
    ['temp_store', TEMP_STORE_MEMORY],
  ])('sets PRAGMA %s to %p', async (name, expected) => {
    const connection = await phoneSqlDriver.openConnection();

    expect(connection.execute(`PRAGMA ${name}`)).toEqual([{ [name]: expected }]);
  });

  test('closes a native handle that a JavaScript reload left in a transaction', async () => {
    (await openWithOneSong()).close();
    fakeSqlite.nativeModule.open(DATABASE_NAME);
    beginInsert({ execute: sql => fakeSqlite.nativeModule.execute(DATABASE_NAME, sql) });

    expect(listTitles(await phoneSqlDriver.openConnection())).toEqual(['Blue Road']);
  });

  test('invalidates the previous connection', async () => {
    const previousConnection = await openWithOneSong();

    await phoneSqlDriver.openConnection();

    expect(() => listTitles(previousConnection)).toThrow('is closed');
  });

  test('returns a connection that a late close of the previous one does not affect', async () => {
    const previousConnection = await openWithOneSong();
    const connection = await phoneSqlDriver.openConnection();

    previousConnection.close();

    expect(listTitles(connection)).toEqual(['Blue Road']);
  });

  test('closes the handle when a PRAGMA fails', async () => {
    fakeSqlite.failNextStatement(/^PRAGMA fullfsync/);

    await expect(phoneSqlDriver.openConnection()).rejects.toThrow('disk I/O error');

    expect(fakeSqlite.getOpenHandleCount()).toBe(0);
  });

  test('succeeds on a retry after the native open failed', async () => {
    (await openWithOneSong()).close();
    jest.spyOn(fakeSqlite.nativeModule, 'open').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });

    await expect(phoneSqlDriver.openConnection()).rejects.toThrow('unable to open');

    expect(listTitles(await phoneSqlDriver.openConnection())).toEqual(['Blue Road']);
  });

  test('rejects a damaged file without modifying it', async () => {
    fakeFileSystem.addFile(DATABASE_PATH, DAMAGED_CONTENT);

    await expect(phoneSqlDriver.openConnection()).rejects.toThrow('file is not a database');

    expect(fakeFileSystem.readFile(DATABASE_PATH).toString()).toBe(DAMAGED_CONTENT);
  });

  test('does not write to a valid file, which a newer version may own', async () => {
    (await openWithOneSong()).close();
    const expectedBytes = fakeFileSystem.readFile(DATABASE_PATH);

    (await phoneSqlDriver.openConnection()).close();

    expect(fakeFileSystem.readFile(DATABASE_PATH)).toEqual(expectedBytes);
  });
});
