import { openStore } from '../../../src/database/openStore';
import type { SqlDriver } from '../../../src/database/sqlDriver';
import { seedStore } from '../../support/storeFixtures';
import { defineHistoryTests } from './history';
import { defineImportTests } from './imports';
import { defineSessionTests } from './sessions';
import { defineSetlistTests } from './setlists';
import { defineSongTests } from './songs';

/** Defines the Store's tests, to run on each implementation of SqlDriver. */
export function defineStoreTests(createDriver: () => Promise<SqlDriver>) {
  const createSeededStore = async () => seedStore(await openStore(await createDriver()));

  describe('setlists', () => defineSetlistTests(createSeededStore));
  describe('songs', () => defineSongTests(createSeededStore));
  describe('sessions', () => defineSessionTests(createSeededStore));
  describe('history', () => defineHistoryTests(createSeededStore));
  describe('imports', () => defineImportTests(createSeededStore));

  test('the active session and its hint use survive a relaunch', async () => {
    const driver = await createDriver();
    const { store, playSession, songIds } = await seedStore(await openStore(driver));
    const sessionId = await playSession(4);
    await store.recordHintShown(sessionId, songIds.b);

    const relaunchedStore = await openStore(driver);

    expect(relaunchedStore.getActiveSession()).toMatchObject({ id: sessionId, currentIndex: 1 });
    expect(relaunchedStore.getSessionEntry(sessionId, songIds.b)?.hintShown).toBe(true);
  });
}
