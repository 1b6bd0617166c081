import { fireEvent, screen, within } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';
import { SHARED_SONG_SETLISTS } from '../support/sharedSongSetlists';

function listTitles() {
  return within(screen.getByTestId('repertoire-list'))
    .queryAllByLabelText(/\d setlist/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function searchSongs(query: string) {
  enterText('Search songs', query);
  await settleScreen();
}

describe('the Songs tab', () => {
  async function openSongs() {
    const app = await renderApp(SHARED_SONG_SETLISTS);
    await pressControl('Songs', 'tab');
    return app;
  }

  test('lists each song once', async () => {
    await openSongs();
    expect(listTitles()).toEqual(['Anchor', 'Blue Road', 'Low Tide']);
  });

  test('a search is not limited by the filter', async () => {
    await openSongs();
    await pressControl('Weak 1', 'radio');
    expect(listTitles()).toEqual(['Blue Road']);
    await searchSongs('tide');
    expect(listTitles()).toEqual(['Low Tide']);
  });

  test('the sort survives a relaunch', async () => {
    const { services } = await openSongs();
    await pressButtons('Title, change sort order', 'Artist');
    screen.unmount();
    await launchApp(services);
    await pressControl('Songs', 'tab');
    expect(listTitles()).toEqual(['Low Tide', 'Blue Road', 'Anchor']);
  });
});

describe('Add from other sets', () => {
  async function openPicker(specs = SHARED_SONG_SETLISTS) {
    const app = await renderApp(specs);
    await pressButtons(/^Empty/, 'Add from other sets');
    return app;
  }

  test('adds the checked songs in the order of checking', async () => {
    const { listSongs } = await openPicker();
    await pressControl(/^Low Tide/, 'checkbox');
    await pressControl(/^Blue Road/, 'checkbox');
    expect(screen.getByText('Running time: about 7 min')).toBeOnTheScreen();
    await pressButtons('Add 2 songs');
    expect(listSongs(3).map(song => song.title)).toEqual(['Low Tide', 'Blue Road']);
  });

  test('checking a search result clears the query', async () => {
    await openPicker();
    await searchSongs('tide');
    await pressControl(/^Low Tide/, 'checkbox');
    expect(screen.getByLabelText('Search songs')).toHaveDisplayValue('');
    expect(getControl(/^Low Tide/, 'checkbox')).toBeChecked();
  });

  test('Back asks before it discards the checked songs', async () => {
    await openPicker();
    await pressControl(/^Low Tide/, 'checkbox');
    await pressButtons('Back', 'Keep editing');
    expect(getControl(/^Low Tide/, 'checkbox')).toBeChecked();
  });

  test('a match in the target setlist does not hide a similar title', async () => {
    await renderApp([
      { name: 'Friday', songs: [{ title: 'Harbor Lights' }] },
      { name: 'Sunday', songs: [{ title: 'Harbour Town' }] },
    ]);
    await pressButtons(/^Friday/, 'Add from other sets');
    await searchSongs('harbor');
    expect(listTitles()).toEqual(['Harbor Lights', 'Harbour Town']);
  });

  test('paging reaches the songs after a setlist of 230', async () => {
    const reels = Array.from({ length: 230 }, (_, index) => ({ title: `Reel ${index}` }));
    await openPicker([
      { name: 'Reels', songs: reels },
      { name: 'Waltzes', songs: [{ title: 'Waltz' }] },
      { name: 'Empty', songs: [] },
    ]);
    for (let pageIndex = 0; pageIndex < 4; pageIndex += 1) {
      fireEvent(screen.getByTestId('repertoire-list'), 'endReached');
      await settleScreen();
    }
    expect(screen.getByTestId('repertoire-list').props.data.at(-1).title).toBe('Waltz');
  });
});
