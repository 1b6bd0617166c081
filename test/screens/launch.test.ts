import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createBackupBytes } from '../../src/services/snapshots';
import { launchApp, renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons } from '../support/screenActions';
import { createTestStore } from '../support/storeFixtures';
import { createTestServices } from '../support/testServices';
import { createTestSqlDriver } from '../support/testSqlDriver';

async function createServices(fileBytes?: Uint8Array) {
  return createTestServices(await createTestSqlDriver(fileBytes));
}

async function launchWithDamagedDatabase() {
  const services = await createServices(new Uint8Array(4096).fill(7));
  await launchApp(services);
  return services;
}

test('the splash screen stays until the settings are read', async () => {
  const services = await createServices();
  services.settingsStorage.getItem.mockReturnValue(new Promise(() => {}));
  await launchApp(services);
  expect(services.device.hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByText('Setlists')).toBeNull();
});

test('the splash screen hides when the database fails to open', async () => {
  const services = await launchWithDamagedDatabase();
  expect(services.device.hideSplashScreen).toHaveBeenCalled();
});

test('the app starts in the device language', async () => {
  const services = await createServices();
  services.device.getLocaleTags.mockReturnValue(['de-AT']);
  await launchApp(services);
  expect(getControl('Einstellungen')).toBeOnTheScreen();
});

test.each([
  ['dark', 'light-content'],
  ['light', 'dark-content'],
] as const)('the status bar follows the %s theme', async (theme, expectedStyle) => {
  await renderApp([], { theme });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

test('the chosen theme applies to native views', async () => {
  const { services } = await renderApp([], { theme: 'dark' });
  expect(services.device.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('a database that fails to open can be tried again', async () => {
  const services = await createServices();
  services.sqlDriver.failStatements(() => true);
  await launchApp(services);
  expect(screen.getByText('Your library could not be opened')).toBeOnTheScreen();

  services.sqlDriver.clearFailures();
  await pressButtons('Try again');
  expect(screen.getByText('No setlists yet')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update and offers no restore', async () => {
  const services = await createServices();
  (await services.sqlDriver.openConnection()).execute('PRAGMA user_version = 99');
  await launchApp(services);
  expect(screen.getByText('Please update Setmark')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('restoring over a damaged database keeps the damaged file', async () => {
  const services = await launchWithDamagedDatabase();
  const bytes = createBackupBytes(await createTestStore([FRIDAY_GIG]), DEFAULT_SETTINGS);
  services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await pressButtons('Restore', 'Restore');
  expect(getControl(/^Friday Gig, 3 songs/)).toBeOnTheScreen();
  expect(services.sqlDriver.archivedDatabases).toHaveLength(1);
});

test('a read that fails after launch leads to the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { services } = await renderApp();
  services.sqlDriver.failStatements(sql => sql.startsWith('SELECT'));
  await pressButtons(/^Friday Gig/);
  expect(getControl('Restore')).toBeOnTheScreen();
});

test('an error in a screen shows a way back to the setlists', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { services } = await renderApp();
  services.device.setKeepAwake.mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await pressButtons(/^Friday Gig/, 'Start');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButtons('Back to setlists');
  expect(getControl('Resume')).toBeOnTheScreen();
});
