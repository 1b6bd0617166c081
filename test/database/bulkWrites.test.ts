import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { openStore } from '../../src/database/openStore';
import { createSongFields } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

const SELECT_SCHEMA = 'SELECT type, name, tbl_name, sql FROM sqlite_schema ORDER BY name';

describe.each([
  ['replaceLibrary', createDemoLibrary()],
  ['importSetlists', [{ kind: 'create', name: 'Gig', songs: [createSongFields()] }]],
])('%s', (methodName, argument) => {
  async function createFixture() {
    const driver = await createTestSqlDriver();
    const store = await openStore(driver);
    const connection = await driver.openConnection();
    return { driver, store, readSchema: () => connection.execute(SELECT_SCHEMA) };
  }

  test('leaves the schema unchanged', async () => {
    const { store, readSchema } = await createFixture();
    const expected = readSchema();

    await store[methodName](argument);

    expect(readSchema()).toEqual(expected);
  });

  test('leaves the schema unchanged when building an index fails', async () => {
    const { driver, store, readSchema } = await createFixture();
    const expected = readSchema();
    driver.failStatements(sql => sql.startsWith('CREATE INDEX repertoireByKey'));

    await expect(store[methodName](argument)).rejects.toThrow('Injected failure');

    expect(readSchema()).toEqual(expected);
  });

  test('reports fractions that ascend to 1', async () => {
    const { store } = await createFixture();
    const fractions = [];

    await store[methodName](argument, fraction => fractions.push(fraction));

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

test('creating a database reports no migration progress', async () => {
  const onProgress = jest.fn();

  await openStore(await createTestSqlDriver(), onProgress);

  expect(onProgress).not.toHaveBeenCalled();
});

test('an import keeps the order and sections of a setlist that takes several batches', async () => {
  const store = await openStore(await createTestSqlDriver());
  const songs = Array.from({ length: 250 }, (_, index) => createSongFields({ title: `${index}` }));
  const sections = [{ name: 'Encore', startPosition: 240 }];

  await store.importSetlists([{ kind: 'create', name: 'Gig', songs, sections }]);

  const [{ id }] = store.listSetlists();
  expect(store.listSongs(id)).toMatchObject(songs.map((song, position) => ({ ...song, position })));
  expect(store.listSections(id)).toMatchObject(sections);
});
