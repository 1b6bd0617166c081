import { act, renderHook } from '@testing-library/react-native';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { LibraryProvider, useLibrary } from '../../src/contexts/LibraryContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { readVersion1Fixture } from '../database/version1Files';
import { createTestSqlDriver } from '../support/testSqlDriver';

// With the clock stopped, a migration never pauses to show its progress.
jest.useFakeTimers();

async function renderLibrary(sqlDriver) {
  const services = { sqlDriver };
  const { result } = renderHook(useLibrary, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <LibraryProvider>{children}</LibraryProvider>
      </ServicesContext>
    ),
  });
  await act(async () => {});
  return result;
}

test('a failed migration gives the status upgradeFailed', async () => {
  const driver = await createTestSqlDriver(readVersion1Fixture('library.sqlite'));
  driver.failCommits();

  expect((await renderLibrary(driver)).current.state.status).toBe('upgradeFailed');
});

test('a new database that cannot be written gives the status unreadable', async () => {
  const driver = await createTestSqlDriver();
  driver.failCommits();

  expect((await renderLibrary(driver)).current.state.status).toBe('unreadable');
});

test('a failed retry gives the status of the new failure', async () => {
  const driver = await createTestSqlDriver(readVersion1Fixture('library.sqlite'));
  driver.failCommits();
  const library = await renderLibrary(driver);

  driver.failStatements(() => true);
  await act(() => expect(library.current.retryOpen()).rejects.toThrow());

  expect(library.current.state.status).toBe('unreadable');
});

test('a retry after a failed recovery opens the original file', async () => {
  const driver = await createTestSqlDriver(new Uint8Array(4096).fill(7));
  const library = await renderLibrary(driver);
  driver.failCommits();
  await expect(library.current.recreateLibrary(buildLibrary([]))).rejects.toThrow();

  driver.clearFailures();

  await act(() => expect(library.current.retryOpen()).rejects.toThrow('not a database'));
});
