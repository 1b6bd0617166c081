import { screen } from '@testing-library/react-native';

import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { loadSettings } from '../../src/services/settingsStorage';
import {
  createVersion1Backup,
  parseJsonBytes,
  readVersion1Fixture,
} from '../database/version1Files';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { advanceTime, getControl, pressButtons } from '../support/screenActions';

const BACKUP_BYTES = readVersion1Fixture('shared-songs-backup.json');
const BACKUP = parseJsonBytes(BACKUP_BYTES);
/** The database accepts this meter, but a restore does not. */
const INVALID_GIG = { name: 'Gig', songs: [{ title: 'Blue Road', meter: 'invalid' }] };

async function openSettings({ specs = [FRIDAY_GIG], settings = {}, bytes = BACKUP_BYTES } = {}) {
  const app = await renderApp(specs, settings);
  app.services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await pressButtons('Settings');
  return { ...app, readSettings: () => loadSettings(app.services.settingsStorage) };
}

test('a backup shares the whole library, and Settings shows when it was made', async () => {
  jest.setSystemTime(new Date(2027, 2, 5, 9, 30));
  const { services, store } = await openSettings();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();

  await pressButtons('Back up everything');

  const [, file] = services.fileExchange.shareFile.mock.lastCall;
  expect(file.name).toBe('setmark-backup-2027-03-05.json');
  expect((await parseBackup(file.bytes)).library).toEqual(store.readLibrary());
  expect(screen.getByText(/^5 Mar 2027, 0?9:30$/)).toBeOnTheScreen();
});

test('a failed share does not count as a backup', async () => {
  const { services } = await openSettings();
  services.fileExchange.shareFile.mockRejectedValue(new Error('Disk full'));
  await pressButtons('Back up everything');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a cancelled share does not count as a backup', async () => {
  const { services } = await openSettings();
  services.fileExchange.shareFile.mockResolvedValue('cancelled');
  await pressButtons('Back up everything');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a backup that would not restore is not shared, and Settings says why', async () => {
  const { services } = await openSettings({ specs: [INVALID_GIG] });
  await pressButtons('Back up everything');
  expect(screen.getByText(/^No backup was made.*could not read it back/)).toBeOnTheScreen();
  expect(services.fileExchange.shareFile).not.toHaveBeenCalled();
});

test('a corrupt page that only a backup reads leads to the recovery screen', async () => {
  const { services } = await openSettings();
  services.sqlDriver.failStatements(sql => sql.includes('sessionEntries'));
  await pressButtons('Back up everything');
  expect(screen.getByText('Your library could not be opened')).toBeOnTheScreen();
});

test('the snapshot from before a restore undoes it', async () => {
  const { store } = await openSettings();
  const libraryBefore = store.readLibrary();
  await pressButtons('Restore');
  expect(screen.getByText(/3 setlists, 5 songs, 4 sessions/)).toBeOnTheScreen();
  expect(screen.getByText(/replaces your 1 setlist, 3 songs/)).toBeOnTheScreen();
  await pressButtons('Restore');
  expect(store.readLibrary()).toMatchObject(BACKUP.library);

  await pressButtons(/^Before restore/, 'Restore');

  expect(store.readLibrary()).toEqual(libraryBefore);
});

test('a version 1 snapshot restores whole, and does not count as a backup', async () => {
  const { services, store } = await renderApp();
  const content = [Buffer.from(BACKUP_BYTES).toString('base64')];
  await services.snapshotDirectory.writeFile('snapshot-1-1796905380000-import.json', content);

  await pressButtons('Settings', /^Before import/, 'Restore');

  expect(store.readLibrary()).toMatchObject(BACKUP.library);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a restore on a fresh install shows no warning and saves no snapshot', async () => {
  const { services } = await openSettings({ specs: [] });
  await pressButtons('Restore');
  expect(screen.queryByText(/replaces/)).toBeNull();

  await pressButtons('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await services.snapshotDirectory.listFiles()).toEqual([]);
});

test('the toast after a restore is in the restored language', async () => {
  await openSettings({ bytes: readVersion1Fixture('backup.json') });
  await pressButtons('Restore', 'Restore');
  expect(screen.getByText('Backup wiederhergestellt')).toBeOnTheScreen();
});

test.each([
  [null, BACKUP.createdAt],
  ['2027-01-01T00:00:00.000Z', '2027-01-01T00:00:00.000Z'],
])('restoring a file changes a lastBackupAt of %s to %s', async (lastBackupAt, expected) => {
  const { readSettings } = await openSettings({ settings: { lastBackupAt } });
  await pressButtons('Restore', 'Restore');
  expect((await readSettings()).lastBackupAt).toBe(expected);
});

test('an invalid setting in a backup is named, and keeps its current value', async () => {
  const bytes = createVersion1Backup({ settings: { ...BACKUP.settings, beatsPerBar: 13 } });
  const { readSettings } = await openSettings({ bytes, settings: { beatsPerBar: 7 } });
  await pressButtons('Restore');
  expect(screen.getByText(/stay as they are now: Beats per bar\.$/)).toBeOnTheScreen();

  await pressButtons('Restore');

  expect((await readSettings()).beatsPerBar).toBe(7);
});

test('a damaged backup is refused before any question', async () => {
  await openSettings({ bytes: BACKUP_BYTES.subarray(0, 5000) });
  await pressButtons('Restore');
  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
  expect(screen.queryByText('Restore this backup?')).toBeNull();
});

test.each([
  ['Cancel', 1],
  ['Continue', 3],
])(
  'when a snapshot would not restore, %s leaves %i setlists and no snapshot',
  async (answer, expectedCount) => {
    const { services, store } = await openSettings({ specs: [INVALID_GIG] });
    await pressButtons('Restore', 'Restore');
    expect(screen.getByText('Continue without a copy?')).toBeOnTheScreen();

    await pressButtons(answer);

    expect(store.listSetlists()).toHaveLength(expectedCount);
    expect(await services.snapshotDirectory.listFiles()).toEqual([]);
  },
);

test('a slow restore blocks the screen with its progress until it ends', async () => {
  const { services } = await openSettings();
  jest
    .spyOn(services.snapshotDirectory, 'writeFile')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000)));

  await pressButtons('Restore', 'Restore');
  expect(getControl('Restoring…', 'progressbar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await advanceTime(2000);
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});
