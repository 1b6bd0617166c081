import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  advanceTime,
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';

test('an empty setlist cannot be started', async () => {
  await renderApp([{ name: 'Empty', songs: [] }]);
  await pressButtons(/^Empty/);
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(getControl('Start')).toBeDisabled();
});

test('the only setlist does not offer songs from other sets while it is empty', async () => {
  await renderApp([{ name: 'Empty', songs: [] }]);
  await pressButtons(/^Empty/);
  expect(screen.queryByText('Add from other sets')).toBeNull();
});

test('unscored songs are not weak', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/);
  expect(getControl('Practice weak songs (0)')).toBeDisabled();
});

test('Practice weak songs starts with the first weak song', async () => {
  await renderApp([SCORED_GIG]);
  await pressButtons(/^Sunday/, 'Practice weak songs (2)');
  expect(screen.getByText('Song 1 / 2')).toBeOnTheScreen();
  expect(screen.getByText('Second Sunrise')).toBeOnTheScreen();
});

test.each([
  [/^Low Tide/, 'moveUp', ['Low Tide', 'Blue Road', 'Last Orders']],
  [/^Low Tide/, 'moveDown', ['Blue Road', 'Last Orders', 'Low Tide']],
  [/^Blue Road/, 'moveUp', ['Blue Road', 'Low Tide', 'Last Orders']],
])('a screen reader reorders %s with %s', async (rowName, actionName, expectedTitles) => {
  const { listSongs } = await renderApp();
  await pressButtons(/^Friday Gig/);
  fireEvent(getControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleScreen();
  expect(listSongs().map(({ title }) => title)).toEqual(expectedTitles);
});

test('deleting the setlist returns to the home screen', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Setlist menu', 'Delete', 'Delete');
  expect(screen.getByText('No setlists yet')).toBeOnTheScreen();
});

test.each(['Delete', 'Reset scores'])('cancelling %s changes nothing', async actionName => {
  const { store } = await renderApp([SCORED_GIG]);
  const libraryBefore = store.readLibrary();
  await pressButtons(/^Sunday/, 'Setlist menu', actionName, 'Cancel');
  expect(store.readLibrary()).toEqual(libraryBefore);
});

test.each(['Delete', 'Reset scores'])(
  'a double tap on %s in the menu does not confirm it',
  async actionName => {
    const { store } = await renderApp([SCORED_GIG]);
    const libraryBefore = store.readLibrary();
    await pressButtons(/^Sunday/, 'Setlist menu');

    fireEvent.press(getControl(actionName));
    await advanceTime(0);
    await advanceTime(200);
    // Jest has no hit testing. The blocker covers the whole screen, so it receives any tap.
    fireEvent.press(screen.queryByTestId('tap-blocker') ?? getControl(actionName));
    await settleScreen();

    expect(store.readLibrary()).toEqual(libraryBefore);
    expect(getControl('Cancel')).toBeOnTheScreen();
  },
);

test('the confirmation of Delete names the songs that no other setlist has', async () => {
  await renderApp([FRIDAY_GIG, { name: 'Other', songs: [{ title: 'Low Tide' }] }]);
  await pressButtons(/^Friday Gig/, 'Setlist menu', 'Delete');
  expect(screen.getByText(/^2 songs are in no other set/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^• /).map(({ props }) => props.children)).toEqual([
    '• Blue Road',
    '• Last Orders',
  ]);
});

test('Perform starts a performance in set order, whatever order is selected', async () => {
  const { store, listSongs } = await renderApp();
  await pressButtons(/^Friday Gig/);
  await pressControl('Shuffle', 'radio');
  await pressButtons('Perform');
  expect(store.getActiveSession()).toMatchObject({
    mode: 'perform',
    songOrder: listSongs().map(({ id }) => id),
  });
});

test("a paused session's banner names its order", async () => {
  await renderApp([FRIDAY_GIG]);
  await pressButtons(/^Friday Gig/);
  await pressControl('Hard', 'radio');
  await pressButtons('Start', 'Exit', 'Pause');
  expect(screen.getByTestId('song-list')).toHaveTextContent(/^HardSong 1 \/ 3/);
});

test('opening the editor dismisses the toast of the list', async () => {
  await renderApp([FRIDAY_GIG, SCORED_GIG]);
  await pressButtons(/^Friday Gig/, 'Add from other sets');
  await pressControl(/^Paper Lanterns/, 'checkbox');
  await pressButtons('Add 1 song');
  expect(screen.getByText('1 song added')).toBeOnTheScreen();
  await pressButtons('Add song');
  expect(screen.queryByText('1 song added')).toBeNull();
});

describe('sections', () => {
  const SECTIONED_GIG = {
    name: 'Gig',
    songs: [
      { title: 'Blue Road', lengthSeconds: 180 },
      { title: 'Low Tide' },
      { title: 'Last Orders', lengthSeconds: 300 },
    ],
    sections: [
      { name: 'Set 1', startPosition: 0 },
      { name: 'Encore', startPosition: 2 },
    ],
  };

  test('a new section starts at the chosen song, with the next set number', async () => {
    await renderApp([SECTIONED_GIG]);
    await pressButtons(/^Gig/, 'Add section', '2. Low Tide', 'Save');
    expect(getControl('Set 1, 1 song, 3 min')).toBeOnTheScreen();
    expect(getControl('Set 2, 1 song')).toBeOnTheScreen();
  });

  test('a song that starts a section cannot start another', async () => {
    await renderApp([SECTIONED_GIG]);
    await pressButtons(/^Gig/, 'Add section');
    expect(getControl('2. Low Tide')).toBeOnTheScreen();
    expect(screen.queryByText('1. Blue Road')).toBeNull();
  });

  test('a new section is named with the first unused number', async () => {
    await renderApp([SECTIONED_GIG]);
    await pressButtons(/^Gig/, 'Add section', 'After the last song');
    expect(screen.getByDisplayValue('Set 2')).toBeOnTheScreen();
  });

  test('renaming requires a name', async () => {
    await renderApp([SECTIONED_GIG]);
    await pressButtons(/^Gig/, /^Encore/, 'Rename section');
    enterText('Name', ' ');
    await pressButtons('Save');
    expect(screen.getByText('This field is required')).toBeOnTheScreen();
    enterText('Name', 'Finale');
    await pressButtons('Save');
    expect(getControl('Finale, 1 song, 5 min')).toBeOnTheScreen();
  });

  test("a deleted section's songs join the section above", async () => {
    await renderApp([SECTIONED_GIG]);
    await pressButtons(/^Gig/, /^Encore/, /^Delete section/);
    expect(getControl('Set 1, 3 songs, about 12 min')).toBeOnTheScreen();
  });

  test.each([
    [/^Low Tide/, 'moveDown', 'Low Tide is now song 2 of 3, Encore'],
    [/^Encore/, 'moveUp', 'Encore now starts after 1 song'],
  ])(
    'a screen reader moves %s across a section boundary',
    async (rowName, actionName, expectedAnnouncement) => {
      await renderApp([SECTIONED_GIG]);
      await pressButtons(/^Gig/);
      fireEvent(getControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
      await settleScreen();
      expect(getControl(/^Encore, 2 songs/)).toBeOnTheScreen();
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expectedAnnouncement,
      );
    },
  );
});

describe('selection', () => {
  test.each([
    [['Remove', 'Remove'], ['Low Tide'], []],
    [['Move', /^Other/], ['Low Tide'], ['Blue Road', 'Last Orders']],
    [
      ['Copy', /^Other/],
      ['Blue Road', 'Low Tide', 'Last Orders'],
      ['Blue Road', 'Last Orders'],
    ],
  ])(
    '%s acts on the selected songs in set order',
    async (buttonNames, expectedSource, expectedTarget) => {
      const { listSongs } = await renderApp([FRIDAY_GIG, { name: 'Other', songs: [] }]);
      await pressButtons(/^Friday Gig/, 'Select songs');
      await pressControl(/^Last Orders/, 'checkbox');
      await pressControl(/^Blue Road/, 'checkbox');
      await pressButtons(...buttonNames);

      expect(listSongs(0).map(({ title }) => title)).toEqual(expectedSource);
      expect(listSongs(1).map(({ title }) => title)).toEqual(expectedTarget);
      expect(getControl('Start')).toBeOnTheScreen();
    },
  );

  test('the confirmation of Remove names a last copy', async () => {
    await renderApp([FRIDAY_GIG, { name: 'Other', songs: FRIDAY_GIG.songs.slice(1) }]);
    await pressButtons(/^Friday Gig/);
    fireEvent(getControl(/^Low Tide/), 'longPress');
    await pressButtons('Select all', 'Remove');
    expect(screen.getByText('Remove 3 songs?')).toBeOnTheScreen();
    expect(screen.getByText(/^1 song is in no other set/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^• /).map(({ props }) => props.children)).toEqual(['• Blue Road']);
  });
});
