import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { SCORED_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons, pressScores } from '../support/screenActions';

test('a session of skipped songs shows a dash as its average', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Start', 'Next', 'Next', 'Next');
  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('Retry is disabled when no song is weak', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Start');
  await pressScores(4, 5, 4);
  expect(getControl('Retry weak songs (0)')).toBeDisabled();
});

test('each song shows how its score changed', async () => {
  await renderApp([SCORED_GIG]);
  await pressButtons(/^Sunday/, 'Start', /^3, /, /^4, /, 'Next');
  expect(screen.getByLabelText('Café Lights, confidence 3, down from 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Second Sunrise, confidence 4, up from 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paper Lanterns, skipped')).toBeOnTheScreen();
});

test('a song shows that its hint was used', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Start', 'Show hint');
  await pressScores(4, 4, 4);
  expect(screen.getAllByLabelText(/hint used$/)).toHaveLength(1);
});

test('Retry includes weak songs that were skipped, in set order', async () => {
  const { store, listSongs } = await renderApp([SCORED_GIG]);
  await pressButtons(/^Sunday/, 'Start', /^1, /, /^5, /, 'Next', 'Retry weak songs (2)');
  const [first, , third] = listSongs();
  expect(store.getActiveSession()).toMatchObject({
    mode: 'retry',
    songOrder: [first.id, third.id],
  });
});
