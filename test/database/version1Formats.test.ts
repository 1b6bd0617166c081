import { openStore } from '../../src/database/openStore';
import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { getSongIdentity } from '../../src/model/songIdentity';
import { loadSettings } from '../../src/services/settingsStorage';
import { createTestStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { copyThroughBackup } from './backupRoundTrip';
import { generateVersion1Library } from './generateVersion1Library';
import {
  createVersion1Backup,
  createVersion1Database,
  parseJsonBytes,
  readVersion1Fixture,
} from './version1Files';

const SEEDS = Array.from({ length: 12 }, (_value, index) => index + 1);

async function openDatabase(fileBytes: Uint8Array) {
  return openStore(await createTestSqlDriver(fileBytes));
}

async function restoreBackup(bytes: Uint8Array) {
  const store = await createTestStore();
  await store.replaceLibrary((await parseBackup(bytes)).library);
  return store;
}

// A database holds the same data as its backup.
describe.each([
  ['library.sqlite', 'backup.json'],
  ['shared-songs.sqlite', 'shared-songs-backup.json'],
])('the fixtures %s and %s', (databaseName, backupName) => {
  const expected = parseJsonBytes(readVersion1Fixture(backupName));

  test('the database opens whole', async () => {
    const store = await openDatabase(readVersion1Fixture(databaseName));
    expect(store.readLibrary()).toMatchObject(expected.library);
  });

  test('the backup restores to the same library as the database', async () => {
    const migratedStore = await openDatabase(readVersion1Fixture(databaseName));
    const restoredStore = await restoreBackup(readVersion1Fixture(backupName));
    expect(restoredStore.readLibrary()).toEqual(migratedStore.readLibrary());
  });

  test("the backup's settings are read whole", async () => {
    const { settings, invalidSettingKeys } = await parseBackup(readVersion1Fixture(backupName));
    expect(settings).toEqual(expected.settings);
    expect(invalidSettingKeys).toEqual([]);
  });
});

test('a settings record opens whole, with defaults for newer settings', async () => {
  const storedItems = parseJsonBytes(readVersion1Fixture('async-storage.json'));
  const { settings } = parseJsonBytes(readVersion1Fixture('backup.json'));
  const storage = { getItem: async key => storedItems[key], setItem: jest.fn() };
  expect(await loadSettings(storage)).toEqual({ ...DEFAULT_SETTINGS, ...settings });
});

describe('the upgraded library with shared songs', () => {
  let store;
  beforeEach(async () => {
    store = await openDatabase(readVersion1Fixture('shared-songs.sqlite'));
  });

  const getSong = (title, artist) => store.getRepertoireSong(getSongIdentity({ title, artist }));

  test('lists copies as one song, and a renamed copy as another', () => {
    expect(store.listRepertoire().map(song => song.title)).toEqual([
      'Blue Road',
      'Café Lights',
      'Café Lights (slow)',
      'Low Tide',
      'Salt & Smoke',
    ]);
  });

  test('takes the usual values from the majority of copies', () => {
    expect(getSong('Blue Road', 'Copper Lane')).toMatchObject({ key: 'G', bpm: 96 });
  });

  test('prefers a given score to an older one that was copied', () => {
    expect(getSong('Salt & Smoke', 'Fen').lastScore).toBe(4);
  });

  test("keeps a deleted copy's score in the song's history", () => {
    expect(getSong('Low Tide', 'The Ferries')).toMatchObject({ lastScore: 1, practiceScore: 4 });
  });

  test('orders a new score after every upgraded one', async () => {
    const { id, songOrder, currentIndex } = store.getActiveSession();
    await store.recordScore(id, songOrder[currentIndex], 2, false);
    expect(getSong('Café Lights', 'Marlow')).toMatchObject({
      lastScore: 2,
      practiceScore: 2,
      neededHint: 1,
    });
  });

  test('enforces foreign keys', async () => {
    for (const { id } of store.listSetlists()) {
      await store.deleteSetlist(id);
    }
    expect(store.countLibraryRows()).toBe(0);
  });
});

test('a score that was given while the clock was ahead is not the latest', async () => {
  const { library } = parseJsonBytes(readVersion1Fixture('shared-songs-backup.json'));
  const entry = library.sessionEntries.find(row => row.title === 'Blue Road' && row.score === 2);
  entry.at = '2099-01-01T12:00:00.000Z';
  library.songs.find(song => song.id === entry.songId).updatedAt = entry.at;

  const store = await openDatabase(await createVersion1Database(library));

  const song = store.getRepertoireSong(store.getSong(entry.songId).identity);
  expect(song).toMatchObject({ lastScore: 4, practiceScore: 4 });
});

describe.each(SEEDS)('the generated library with seed %i', seed => {
  const library = generateVersion1Library(seed);
  let store;
  beforeEach(async () => {
    store = await openDatabase(await createVersion1Database(library));
  });

  test('opens whole, as a database and as a backup', async () => {
    const restoredStore = await restoreBackup(createVersion1Backup({ library }));
    expect(store.readLibrary()).toMatchObject(library);
    expect(restoredStore.readLibrary()).toEqual(store.readLibrary());
  });

  test('can be backed up after the upgrade', async () => {
    expect(await copyThroughBackup(store, await createTestStore())).toEqual(store.readLibrary());
  });
});
