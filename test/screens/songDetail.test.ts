import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  pressScores,
} from '../support/screenActions';
import { SHARED_SONG_SETLISTS } from '../support/sharedSongSetlists';
import { createSetlistSpec } from '../support/storeFixtures';

async function openSong(title = /^Blue Road/, specs = SHARED_SONG_SETLISTS) {
  const app = await renderApp(specs);
  await pressControl('Songs', 'tab');
  await pressButtons(title);
  return app;
}

test('the hint is shown on demand', async () => {
  await openSong();
  expect(screen.queryByText('Bass riff')).toBeNull();
  await pressButtons('Show hint');
  expect(screen.getByText('Bass riff')).toBeOnTheScreen();
});

test('a setlist with its own key can take the usual values', async () => {
  const { listSongs } = await openSong();
  await pressButtons('Wedding, No date, Key Dm, confidence 4', 'Use the usual values');
  expect(listSongs(1)[0].key).toBe('Em');
  expect(getControl('Wedding, No date, confidence 4')).toBeOnTheScreen();
});

test('notes of a setlist are replaced only after confirmation', async () => {
  const ownNotes = { title: 'Blue Road', artist: 'Copper Lane', notes: 'No drums' };
  const { listSongs } = await openSong(/^Blue Road/, [
    { name: 'Duo', songs: [ownNotes] },
    ...SHARED_SONG_SETLISTS,
  ]);
  await pressButtons(/^Duo/, 'Use the usual values', 'Cancel');
  expect(listSongs()[0].notes).toBe('No drums');
});

test('Add to a setlist adds the usual values and the score', async () => {
  const { listSongs } = await openSong();
  await pressButtons('Add to a setlist', /^Empty/);
  expect(listSongs(3)).toMatchObject([{ key: 'Em', bpm: 124, lastScore: 2 }]);
});

test('Edit names the setlist that "Only this set" refers to', async () => {
  await openSong();
  await pressButtons('Edit');
  enterText('BPM', '100');
  await pressButtons('Save');
  expect(screen.getByText('In “Friday” you changed: BPM.')).toBeOnTheScreen();
});

test('two copies in one setlist show their positions', async () => {
  await openSong(/^A,/, [createSetlistSpec('Friday', 'A', 'B', 'A')]);
  expect(getControl('Friday, No date, song 3, not scored')).toBeOnTheScreen();
});

test('the page follows a rename in all sets', async () => {
  await openSong();
  await pressButtons('Edit');
  enterText('Title', 'Red Road');
  await pressButtons('Save', 'All sets (3)');
  expect(getControl('Red Road', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('In 3 setlists')).toBeOnTheScreen();
});

test('the page stays with the song when one copy is renamed', async () => {
  await openSong();
  await pressButtons('Edit');
  enterText('Title', 'Blue Road (slow)');
  await pressButtons('Save', 'Only this set');
  expect(getControl('Blue Road', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('In 2 setlists')).toBeOnTheScreen();
});

test('the page survives the deletion of the copy that it was opened with', async () => {
  await openSong();
  await pressButtons('Edit', 'Delete', 'Delete');
  expect(screen.getByText('In 2 setlists')).toBeOnTheScreen();
});

test('the page closes when the last copy is deleted', async () => {
  await openSong(/^Low Tide/);
  await pressButtons('Edit', 'Delete', 'Delete');
  expect(getControl('All 2', 'radio')).toBeOnTheScreen();
});

test('the page shows a reset of the scores', async () => {
  await openSong(/^Low Tide/);
  await pressButtons(/^Friday/, 'Open setlist', 'Setlist menu', 'Reset scores', /^Reset/, 'Back');
  expect(getControl('Friday, No date, not scored')).toBeOnTheScreen();
});

test('Practice this song scores every copy', async () => {
  const { listSongs } = await openSong();
  await pressButtons('Practice this song');
  await pressScores(5);
  expect([0, 1, 2].map(index => listSongs(index)[0].lastScore)).toEqual([5, 5, 5]);
});

test('Leave out of Today excludes the song', async () => {
  const { store, listSongs } = await openSong();
  await pressButtons('Song menu', 'Leave out of Today');
  expect(store.isSongExcluded(listSongs()[0].identity)).toBe(true);
});

test('performances in every setlist are counted', async () => {
  const gigs = ['2020-03-01', '2020-05-09'].map(date => ({
    name: 'Gig',
    date,
    isPerformed: true,
    songs: [{ title: 'Blue Road' }],
  }));
  await openSong(/^Blue Road/, gigs);
  expect(screen.getByText('Performed 2 times, last on 9 May 2020')).toBeOnTheScreen();
});
