import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { SCORED_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons, settleScreen } from '../support/screenActions';

test('an empty setlist cannot be started', async () => {
  await renderApp([{ name: 'Empty', songs: [] }]);
  await pressButtons(/^Empty/);
  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
  expect(getControl('Start')).toBeDisabled();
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
