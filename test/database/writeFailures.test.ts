import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import { WRITE_OPERATIONS } from '../../src/database/operations';
import { SETLIST_COLORS } from '../../src/model/setlist';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { createSongFields, seedStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

const setlistFields = { name: 'New', color: SETLIST_COLORS.blue, date: '2027-01-16' };
const fields = createSongFields();
const sections = [{ name: 'Encore', startPosition: 1 }];

/** "Friday" has a section and an active session at B. A is scored, and has a copy in "Sunday". */
async function createFixture() {
  const driver = await createTestSqlDriver();
  const { store, fridayId, sundayId, songIds, playSession } = await seedStore(
    await openStore(driver),
  );
  await store.createSection(fridayId, { name: 'Set 2', startPosition: 2 });
  const sessionId = await playSession(3, 4);
  await store.setCurrentIndex(sessionId, 1);
  await store.createSong(sundayId, createSongFields({ title: 'A', key: 'G' }));
  const [{ id: sectionId }] = store.listSections(fridayId);
  const { identity } = store.getSong(songIds.a)!;
  return { driver, store, fridayId, sundayId, sessionId, sectionId, identity, ...songIds };
}

const WRITE_ARGUMENTS: Record<
  string,
  (fixture: Awaited<ReturnType<typeof createFixture>>) => unknown[]
> = {
  createSetlist: () => [setlistFields],
  saveSetlist: ({ fridayId }) => [fridayId, setlistFields],
  duplicateSetlist: ({ fridayId }) => [fridayId, '(copy)'],
  resetScores: ({ fridayId }) => [fridayId],
  deleteSetlist: ({ fridayId }) => [fridayId],
  createSection: ({ fridayId }) => [fridayId, sections[0]],
  renameSection: ({ sectionId }) => [sectionId, 'Encore'],
  deleteSection: ({ fridayId, sectionId }) => [fridayId, sectionId],
  moveSetlistItem: ({ fridayId, d }) => [fridayId, d, 0],
  moveSongs: ({ a, b, sundayId }) => [[a, b], sundayId],
  copySongs: ({ a, x, fridayId }) => [[a, x], fridayId],
  deleteSongs: ({ a, b }) => [[a, b]],
  createSong: ({ fridayId }) => [fridayId, fields],
  saveSong: ({ a }) => [a, fields, 'allSetlists'],
  saveAndMoveSong: ({ a, sundayId }) => [a, fields, sundayId, 'allSetlists'],
  applyUsualValues: ({ a }) => [a],
  addRepertoireSongs: ({ identity, fridayId }) => [[identity], fridayId],
  setSongExcluded: ({ identity }) => [identity, true],
  startSession: ({ a, x }) => [null, 'today', [a, x]],
  setCurrentIndex: ({ sessionId }) => [sessionId, 3],
  stepBack: ({ sessionId }) => [sessionId],
  requestSong: ({ sessionId, x }) => [sessionId, x],
  playIncompleteSongs: ({ sessionId }) => [sessionId],
  finishSession: ({ sessionId }) => [sessionId],
  abandonSession: ({ sessionId }) => [sessionId],
  recordScore: ({ sessionId, b }) => [sessionId, b, 5, true, 1000],
  recordHintShown: ({ sessionId, b }) => [sessionId, b],
  correctScore: ({ sessionId, a }) => [sessionId, a, 1],
  recordPlayTime: ({ sessionId }) => [sessionId, 1000],
  savePerformance: ({ store, sessionId, sectionId, c }) => [
    sessionId,
    {
      order: { ...store.getActiveSession(), currentIndex: 3 },
      entries: [
        { songId: c, identity: store.getSong(c)!.identity, outcome: 'performed', sectionId },
      ],
      times: [{ sectionId, durationMs: 1000 }],
      status: 'finished',
    },
  ],
  importSetlists: ({ fridayId, sundayId, c, x }) => [
    [
      { kind: 'create', name: 'New', songs: [fields], sections },
      { kind: 'append', setlistId: fridayId, songs: [fields] },
      {
        kind: 'update',
        setlistId: fridayId,
        updates: [c, x, null].map(songId => ({ songId, fields })),
        sections,
      },
      { kind: 'update', setlistId: sundayId, name: 'Monday', updates: [] },
    ],
  ],
  replaceLibrary: () => [buildLibrary([{ ...FRIDAY_GIG, sections, sessionCount: 2 }])],
};

/** Includes the derived tables, which `readLibrary` omits. */
function readAllTables(connection) {
  return connection
    .execute("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => connection.execute(`SELECT * FROM ${name}`));
}

test.each(Object.keys(WRITE_OPERATIONS))(
  '%s changes nothing when any one statement or the commit fails, and then succeeds',
  async methodName => {
    expect(WRITE_ARGUMENTS).toHaveProperty(methodName);
    const fixture = await createFixture();
    const { store, driver } = fixture;
    const writeArguments = WRITE_ARGUMENTS[methodName](fixture);
    const connection = await driver.openConnection();
    const tablesBefore = readAllTables(connection);
    const libraryBefore = store.readLibrary();
    const listener = jest.fn();
    store.addChangeListener(listener);

    let failedStatement = '';
    for (let failingIndex = 0; failedStatement !== 'COMMIT'; failingIndex += 1) {
      const statements: string[] = [];
      // Later statements succeed, so that a write which ignores the failure would commit.
      driver.failStatements(sql => statements.push(sql) === failingIndex + 1);
      await expect(store[methodName](...writeArguments)).rejects.toThrow('Injected failure');
      driver.clearFailures();
      expect(readAllTables(connection)).toEqual(tablesBefore);
      failedStatement = statements[failingIndex];
    }
    expect(listener).not.toHaveBeenCalled();

    await store[methodName](...writeArguments);
    expect(store.readLibrary()).not.toEqual(libraryBefore);
  },
);
