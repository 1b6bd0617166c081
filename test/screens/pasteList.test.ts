import { screen } from '@testing-library/react-native';

import { MAX_ROW_COUNT } from '../../src/exchange/limits';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';

async function pasteList(text, specs = []) {
  const app = await renderApp(specs);
  await pressButtons(...(specs.length > 0 ? ['Import'] : []), 'Paste a list');
  enterText('Your list', text);
  await settleScreen();
  return app;
}

test('a 26-song message is playable after Import and Start', async () => {
  const lines = Array.from({ length: 26 }, (_value, index) => `${index + 1}. Tune ${index + 1}`);
  const { store } = await pasteList(['The Anchor', '2031-05-03', 'Set 1', ...lines].join('\n'));
  await pressButtons('Import 26 songs', /^Start/);

  expect(screen.getByText('Song 1 / 26')).toBeOnTheScreen();
  const [setlist] = store.listSetlists();
  expect(setlist).toMatchObject({ name: 'The Anchor', date: '2031-05-03' });
  expect(store.listSections(setlist.id)).toMatchObject([{ name: 'Set 1', startPosition: 0 }]);
});

test('known songs bring their values and score, and only an answered near match is one', async () => {
  const text = 'blue road (A)\nsecond sunrize\nPaper Lantern';
  const { listSongs } = await pasteList(text, [FRIDAY_GIG, SCORED_GIG]);
  await pressButtons('second sunrize, Is it your “Second Sunrise”?', 'Second Sunrise, Yours');
  await pressButtons('Import 3 songs');

  expect(listSongs(2)).toMatchObject([
    { ...FRIDAY_GIG.songs[0], key: 'A' },
    { title: 'Second Sunrise', lastScore: 2 },
    { title: 'Paper Lantern', lastScore: null },
  ]);
  expect(listSongs(0)[0].key).toBe('G');
});

test('corrections and the swap survive an edit of the text', async () => {
  const text = 'Opening\nFen - Tin Lantern\nBreak\nBring cables';
  const { store, listSongs } = await pasteList(text);
  await pressButtons(/^Opening/, 'Heading', /^Break/, 'New song', /^Bring cables/, 'Leave out');
  await pressControl('Swap title and artist', 'checkbox');
  enterText('Your list', `Moth Waltz\n${text}`);
  enterText('Name', 'Wedding');
  await settleScreen();
  await pressButtons('Import 3 songs');

  const [{ id, name }] = store.listSetlists();
  expect(name).toBe('Wedding');
  expect(listSongs().map(song => song.title)).toEqual(['Moth Waltz', 'Tin Lantern', 'Break']);
  expect(store.listSections(id)).toMatchObject([{ name: 'Opening', startPosition: 1 }]);
});

test('Back asks before it discards the text', async () => {
  await pasteList('Blue Road');
  await pressButtons('Back', 'Keep editing');
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Blue Road');
});

test('a list beyond the row limit is refused', async () => {
  await pasteList('Tune\n'.repeat(MAX_ROW_COUNT + 2));
  expect(screen.getByText(/^This list is too long/)).toBeOnTheScreen();
  expect(getControl('Import')).toBeDisabled();
});

test('a pasted table names the cells and columns that were not read', async () => {
  await pasteList('Title\tBPM\tFee\nBlue Road\tfast\t50');
  expect(screen.getByText(/^Columns left out: Fee\s+Row 2.*fast/)).toBeOnTheScreen();
});

test('a text file names the setlist, and Back from the new set leads home', async () => {
  const { services, store } = await renderApp();
  const bytes = new TextEncoder().encode('1. Tin Lantern\n2. Moth Waltz');
  services.fileExchange.pickFile.mockResolvedValue({ name: 'Wedding.txt', bytes });
  await pressButtons('Import', /^Choose/, 'Import 2 songs', 'Back');

  expect(store.listSetlists()[1].name).toBe('Wedding');
  expect(getControl(/^Friday Gig/)).toBeOnTheScreen();
});

test('one tap rounds the decimal BPMs of copied cells', async () => {
  const { listSongs } = await pasteList('Song\tBPM\nFog\t96.5');
  await pressControl(/^Round decimal BPMs/, 'checkbox');
  await settleScreen();
  await pressButtons('Import 1 song');

  expect(listSongs()).toMatchObject([{ title: 'Fog', bpm: 97 }]);
});

test('a list that is pasted twice is imported once, unless the user unticks that', async () => {
  await pasteList('Blue Road\nLow Tide\nMoth Waltz\n'.repeat(2));
  expect(getControl('Import 3 songs')).toBeEnabled();
  await pressControl(/^Import the list only once/, 'checkbox');

  expect(getControl('Import 6 songs')).toBeEnabled();
});

test('two versions of a list get a warning', async () => {
  await pasteList('Blue Road\nLow Tide\nMoth Waltz\n\nLow Tide\nBlue Road\nMoth Waltz');

  expect(screen.getByText(/^3 songs are listed more than once/)).toBeVisible();
});

test('a line that may be a remark is a question', async () => {
  await pasteList('Blue Road\nLow Tide\nMoth Waltz\nBring snacks');
  await pressButtons('Bring snacks, Is this a song?', 'Leave out');

  expect(getControl('Import 3 songs')).toBeEnabled();
});
