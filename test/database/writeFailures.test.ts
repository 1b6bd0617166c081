import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { SETLIST_COLORS } from '../../src/model/setlist';
import { openStore } from '../../src/database/openStore';
import { createSongFields, seedStore, type SeededStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

const setlistFields = { name: 'New', color: SETLIST_COLORS.blue };
const songFields = createSongFields();

type Fixture = SeededStore & { sessionId: string };

/** The arguments for each write method, given a session whose current song is B. */
const WRITE_ARGUMENTS: Record<string, (fixture: Fixture) => unknown[]> = {
  createSetlist: () => [setlistFields],
  saveSetlist: ({ fridayId }) => [fridayId, setlistFields],
  duplicateSetlist: ({ fridayId }) => [fridayId, '(copy)'],
  resetScores: ({ fridayId }) => [fridayId],
  deleteSetlist: ({ fridayId }) => [fridayId],
  createSong: ({ fridayId }) => [fridayId, songFields],
  saveSong: ({ songIds }) => [songIds.a, songFields],
  moveSong: ({ songIds, sundayId }) => [songIds.a, songFields, sundayId],
  reorderSong: ({ songIds }) => [songIds.a, 2],
  copySongs: ({ songIds, sundayId }) => [[songIds.a, songIds.b], sundayId],
  deleteSong: ({ songIds }) => [songIds.a],
  startSession: ({ songIds, sundayId }) => [sundayId, 'inOrder', [songIds.x]],
  recordScore: ({ sessionId, songIds }) => [sessionId, songIds.b, 5, true],
  recordHintShown: ({ sessionId, songIds }) => [sessionId, songIds.b],
  setCurrentIndex: ({ sessionId }) => [sessionId, 0],
  playIncompleteSongs: ({ sessionId }) => [sessionId],
  finishSession: ({ sessionId }) => [sessionId],
  abandonSession: ({ sessionId }) => [sessionId],
  importSetlists: ({ fridayId, sundayId, songIds }) => [
    [
      { kind: 'create', name: 'New', songs: [songFields] },
      { kind: 'append', setlistId: sundayId, songs: [songFields] },
      { kind: 'update', setlistId: fridayId, updates: [{ songId: songIds.c, fields: songFields }] },
    ],
  ],
  replaceLibrary: () => [createDemoLibrary()],
};

async function createFixture() {
  const driver = await createTestSqlDriver();
  const fixture = await seedStore(await openStore(driver));
  const sessionId = await fixture.playSession(3, 4);
  await fixture.store.setCurrentIndex(sessionId, 1);
  return { ...fixture, driver, sessionId };
}

test('every write method of the Store has a failure test', async () => {
  const { store } = await createFixture();
  const writeNames = Object.keys(store).filter(
    name => !/^(get|list|count|read|add|close)/.test(name),
  );
  expect(Object.keys(WRITE_ARGUMENTS)).toEqual(writeNames);
});

test.each(Object.keys(WRITE_ARGUMENTS))(
  '%s changes nothing when any one statement or the commit fails, and then succeeds',
  async methodName => {
    const fixture = await createFixture();
    const { store, driver } = fixture;
    const runWrite = () => store[methodName](...WRITE_ARGUMENTS[methodName](fixture));
    const libraryBefore = store.readLibrary();
    const listener = jest.fn();
    store.addChangeListener(listener);

    let failedStatement = '';
    for (let failingIndex = 0; failedStatement !== 'COMMIT'; failingIndex += 1) {
      const statements: string[] = [];
      driver.failStatements(sql => statements.push(sql) > failingIndex);
      await expect(runWrite()).rejects.toThrow('Injected failure');
      driver.clearFailures();
      expect(store.readLibrary()).toEqual(libraryBefore);
      failedStatement = statements[failingIndex];
    }
    expect(listener).not.toHaveBeenCalled();

    await runWrite();
    expect(store.readLibrary()).not.toEqual(libraryBefore);
  },
);
