import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { MAX_FILE_BYTE_COUNT } from '../../src/exchange/limits';
import { renderApp } from '../support/renderApp';
import { SCORED_GIG } from '../support/sampleSetlists';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';

function createFile(name, ...lines) {
  return { name, bytes: strToU8(lines.join('\n')) };
}

const EDITED_FILE = createFile('Sunday.csv', 'Song,Key,Tempo', 'Cafe Lights,,92', 'Harbour,A,');

async function previewFile(file, specs = [SCORED_GIG]) {
  const app = await renderApp(specs);
  app.services.fileExchange.pickFile.mockResolvedValueOnce(file);
  await pressButtons('Import', 'Choose file');
  return app;
}

async function sendFile(services, file) {
  await act(async () => services.incomingFiles.openFile(file));
  await settleScreen();
  await settleScreen();
}

describe('the preview', () => {
  test('shows the first songs, the mapping and a name that exists', async () => {
    await previewFile(EDITED_FILE);

    expect(screen.getByText('Harbour')).toBeVisible();
    expect(screen.getByText('Song is Title, Tempo is BPM')).toBeVisible();
    expect(screen.getByText(/^This adds a second “Sunday”/)).toBeVisible();
  });

  test('rounds BPMs, adds a column to the notes and changes the length unit', async () => {
    const { listSongs } = await previewFile(
      createFile('Gig.csv', 'Song,BPM,Year,Length', 'Fog,96.5,1998,40'),
    );
    await pressControl(/^Round decimal BPMs/, 'checkbox');
    await pressButtons(
      'Year, Add to notes',
      'Lengths read as, Minutes',
      'Seconds',
      'Import 1 song',
    );

    expect(listSongs(1)).toMatchObject([{ bpm: 97, notes: 'Year: 1998', lengthSeconds: 40 }]);
  });

  test('takes a chosen header row and column', async () => {
    const { listSongs } = await previewFile(
      createFile('Gig.csv', 'Kevät,', 'Laulu,Muuta', 'Fog,Slow'),
    );
    await pressButtons('Change', /^Header row/, /^Row 2/, /^B · Muuta/, 'Hint', 'Import 1 song');

    expect(listSongs(1)).toMatchObject([{ title: 'Fog', artist: '', hint: 'Slow' }]);
  });

  test('stays when the picker of "Try another file" is cancelled', async () => {
    const { services } = await previewFile(EDITED_FILE);
    await pressButtons('Try another file');

    expect(services.fileExchange.pickFile).toHaveBeenCalledTimes(2);
    expect(getControl('Import 2 songs')).toBeEnabled();
  });

  test('asks which of two equally named setlists a merge means', async () => {
    const { listSongs } = await previewFile(EDITED_FILE, [SCORED_GIG, SCORED_GIG]);
    await pressControl(/^Merge/, 'radio');
    expect(getControl('Import 2 songs')).toBeDisabled();
    await pressControl(/Number 2 in your list/, 'radio');
    expect(screen.getByText(/^1 song is already there/)).toBeVisible();
    await pressButtons('Import 2 songs');

    expect(listSongs(1)).toHaveLength(5);
  });
});

test('a choice that takes long shows a dialog, and cancelling it keeps the previous choice', async () => {
  await previewFile(EDITED_FILE);
  // Each reading of the clock is 100 ms later.
  let nowMs = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  fireEvent.press(getControl(/^Update/, 'radio'));
  clock.mockRestore();
  fireEvent.press(getControl('Cancel'));
  await settleScreen();

  expect(getControl(/^Create/, 'radio')).toBeChecked();
});

describe('Update', () => {
  test('shows the changes and the omitted songs, and clears values on request', async () => {
    const { listSongs } = await previewFile(EDITED_FILE);
    await pressControl(/^Update/, 'radio');
    expect(screen.getByLabelText('BPM: 88 becomes 92')).toBeVisible();
    expect(screen.getByText('Paper Lanterns · Sunday')).toBeVisible();
    await pressControl(/^Empty cells clear/, 'checkbox');
    await pressButtons('Import 2 songs');

    expect(listSongs()[0]).toMatchObject({ title: 'Cafe Lights', key: '', bpm: 92, lastScore: 5 });
  });

  test('saves an automatic copy first', async () => {
    const { services } = await previewFile(EDITED_FILE);
    await pressControl(/^Update/, 'radio');
    await pressButtons('Import 2 songs');

    expect(await services.snapshotDirectory.listFiles()).toHaveLength(1);
  });

  test('renames the chosen setlist and a ticked song', async () => {
    const file = createFile(
      'Export.csv',
      'Setlist,Song',
      'Brunch,Café Lights',
      'Brunch,Secnd Sunrise',
    );
    const { store, listSongs } = await previewFile(file);
    await pressControl(/^Update/, 'radio');
    expect(screen.getByText(/^No setlist is called “Brunch”/)).toBeVisible();
    await pressControl(/^Sunday/, 'radio');
    expect(screen.getByText('Is it your “Second Sunrise”?')).toBeVisible();
    await pressControl(/^Rename it/, 'checkbox');
    await pressButtons('Import 2 songs');

    expect(store.listSetlists()).toMatchObject([{ name: 'Brunch', songCount: 3 }]);
    expect(listSongs()[1]).toMatchObject({ title: 'Secnd Sunrise', lastScore: 2 });
  });
});

test.each([
  ['This file could not be read', createFile('scan.xlsx', '%PDF-1.7')],
  [/^The limit is 10 MB/, { name: 'big.csv', bytes: new Uint8Array(MAX_FILE_BYTE_COUNT + 1) }],
  ['Nothing to import', createFile('Gig.csv', 'Setlist,Title')],
])('a file that gives no songs says %s', async (message, file) => {
  await previewFile(file);

  expect(screen.getByText(message)).toBeVisible();
});

test('a text file opens in "Paste a list"', async () => {
  await previewFile(createFile('Pub.txt', '1. Fog (G)'));

  expect(screen.getByDisplayValue('1. Fog (G)')).toBeVisible();
});

test('a backup leads to Restore, also above the size limit for spreadsheets', async () => {
  const { services, store } = await renderApp([SCORED_GIG]);
  const bytes = new Uint8Array(MAX_FILE_BYTE_COUNT + 1).fill(0x20);
  bytes.set(readFileSync(join(__dirname, '../fixtures/version1/backup.json')));
  services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
  await pressButtons('Import', 'Choose file');

  expect(services.fileExchange.pickFile.mock.calls[0][1]).toBeGreaterThan(bytes.length);
  expect(screen.getByText('Restore this backup?')).toBeVisible();
  expect(store.listSetlists()).toMatchObject([{ name: 'Sunday' }]);
});

describe('a file from another app', () => {
  test('opens at the preview', async () => {
    const { services } = await renderApp();
    await sendFile(services, { ...EDITED_FILE, name: '' });

    expect(getControl('Imported songs, 2 songs')).toBeVisible();
  });

  test('waits until Play is left', async () => {
    const { services } = await renderApp();
    await pressButtons(/^Friday Gig/, 'Start');
    await sendFile(services, EDITED_FILE);
    expect(screen.queryByText('Harbour')).toBeNull();
    await pressButtons('Exit', 'Exit');
    await settleScreen();

    expect(screen.getByText('Harbour')).toBeVisible();
  });

  test('leaves a draft open', async () => {
    const { services } = await renderApp();
    await pressButtons('New setlist');
    enterText('Name', 'Draft');
    await sendFile(services, EDITED_FILE);

    expect(screen.getByDisplayValue('Draft')).toBeVisible();
  });

  test('waits until a dialog is closed', async () => {
    const { services } = await renderApp();
    await pressButtons(/^Friday Gig/, 'Add section', /^2\. /);
    enterText('Name', 'Finale');
    await sendFile(services, EDITED_FILE);
    expect(screen.getByDisplayValue('Finale')).toBeVisible();
    await pressButtons('Save');
    await settleScreen();
    await settleScreen();

    expect(screen.getByText('Harbour')).toBeVisible();
  });

  test('replaces an open preview only on request', async () => {
    const { services } = await previewFile(EDITED_FILE);
    await sendFile(services, createFile('Gig.csv', 'Song', 'Fog'));
    expect(screen.getByText('Harbour')).toBeVisible();
    await pressButtons('Open the new file');

    expect(screen.getByText('Fog')).toBeVisible();
  });
});
