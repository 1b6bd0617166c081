import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createBackupBytes } from '../../src/services/createBackupBytes';
import { corruptTable, readVersion1Fixture } from '../database/version1Files';
import { launchApp, renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons, settleScreen } from '../support/screenActions';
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
  ['dark', 'light'],
  ['light', 'dark'],
] as const)('the status bar follows the %s theme', async (theme, expectedStyle) => {
  await renderApp([], { theme });
  expect(screen.UNSAFE_getAllByType('RNSScreen')[0].props.statusBarStyle).toBe(expectedStyle);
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
  const bytes = await createBackupBytes(await createTestStore([FRIDAY_GIG]), DEFAULT_SETTINGS);
  services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await pressButtons('Restore', 'Restore');
  expect(getControl(/^Friday Gig, 3 songs/)).toBeOnTheScreen();
  expect(services.sqlDriver.archivedDatabases).toHaveLength(1);
});

test('a slow upgrade shows its progress, and then the library', async () => {
  const services = await createServices(readVersion1Fixture('shared-songs.sqlite'));
  // Each statement takes a second, and none fails.
  services.sqlDriver.failStatements(() => jest.setSystemTime(Date.now() + 1000));
  const requestFrame = jest.spyOn(global, 'requestAnimationFrame').mockReturnValueOnce(0);
  await launchApp(services);
  expect(getControl('Updating your library', 'progressbar')).toBeOnTheScreen();

  const [resumeUpgrade] = requestFrame.mock.calls[0];
  requestFrame.mockRestore();
  resumeUpgrade();
  await settleScreen();

  expect(getControl(/^Pub night, 4 songs/)).toBeOnTheScreen();
});

async function launchWithFailingUpgrade() {
  const services = await createServices(readVersion1Fixture('shared-songs.sqlite'));
  services.sqlDriver.failCommits();
  await launchApp(services);
  return services;
}

test('a failed upgrade offers only a retry, which resumes the paused session', async () => {
  const services = await launchWithFailingUpgrade();
  expect(screen.getByText('Your library is not updated yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();

  services.sqlDriver.clearFailures();
  await pressButtons('Try again', 'Resume');
  expect(screen.getByText('Song 3 / 4')).toBeOnTheScreen();
});

test('an upgrade that fails twice also offers a restore', async () => {
  await launchWithFailingUpgrade();
  await pressButtons('Try again');
  expect(getControl('Restore')).toBeOnTheScreen();
});

test('a backup can be restored over a corrupt version 1 database', async () => {
  const fileBytes = await corruptTable(readVersion1Fixture('shared-songs.sqlite'), 'songs');
  const services = await createServices(fileBytes);
  const bytes = readVersion1Fixture('shared-songs-backup.json');
  services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await launchApp(services);

  await pressButtons('Restore', 'Restore');

  expect(getControl(/^Pub night, 4 songs/)).toBeOnTheScreen();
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
