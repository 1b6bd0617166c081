import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { SCORED_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons, pressScores } from '../support/screenActions';

test('a session of skipped songs has no average', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Start', 'Next', 'Next', 'Next');
  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByText('No scores this time')).toBeOnTheScreen();
});

test('a run without weak songs is marked as ready and disables Retry', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Start');
  await pressScores(4, 5, 4);
  expect(getControl('Retry weak songs (0)')).toBeDisabled();
  expect(screen.getByText('Every song is ready')).toBeOnTheScreen();
});

test('each song shows how its score changed', async () => {
  await renderApp([SCORED_GIG]);
  await pressButtons(/^Sunday/, 'Start', /^3, /, /^4, /, 'Next');
  expect(screen.getByLabelText('Café Lights, confidence 3, down from 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Second Sunrise, confidence 4, up from 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paper Lanterns, skipped')).toBeOnTheScreen();
  await pressButtons('Retry weak songs (2)', 'Next', /^3, /);
  expect(screen.getByLabelText('Paper Lanterns, confidence 3, same as before')).toBeOnTheScreen();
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

test('a row of a summary that has just opened changes its score', async () => {
  const { listSongs } = await renderApp();
  await pressButtons(/^Friday Gig/, 'Start');
  await pressScores(5, 2, 1);
  await pressButtons(/^Last Orders, confidence 1/, 'Solid');
  expect(listSongs().map(song => song.lastScore)).toEqual([5, 2, 4]);
  expect(screen.getByText('3.7')).toBeOnTheScreen();
  expect(getControl('Retry weak songs (1)')).toBeEnabled();
});

test('the summary of an exited performance says that it ended early', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Perform', 'Next', 'Exit', 'Exit');
  expect(screen.getByText('Friday Gig · Perform · ended early')).toBeOnTheScreen();
});

describe('after two full runs', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons(/^Friday Gig/, 'Start');
    await pressScores(2, 2, 2);
    await pressButtons('Done', 'Start');
    await pressScores(4, 4, 3);
  });

  test('the summary compares the second with the first', () => {
    expect(screen.getByText('Up 1.7 from last time')).toBeOnTheScreen();
  });

  test('the first summary says that its Retry counts the current weak songs', async () => {
    await pressButtons('Done', 'Progress', /average 2\.0$/);
    expect(screen.getByText('The set has 1 weak song now.')).toBeOnTheScreen();
  });

  test('a session that is exited early stays out of the trend in Progress', async () => {
    await pressButtons('Done', 'Start', /^1, /, 'Exit', 'Exit', 'Progress');
    expect(screen.getByLabelText('From 2.0 to 3.7 in 2 full runs')).toBeOnTheScreen();
  });
});

test('Progress practises the songs that need work, in their setlist', async () => {
  const { store, listSongs } = await renderApp([SCORED_GIG]);
  await pressButtons(/^Sunday/, 'Progress', 'Practice 3 songs');
  const [first, second, third] = listSongs();
  expect(store.getActiveSession()).toMatchObject({
    setlistId: first.setlistId,
    mode: 'needsWork',
    songOrder: [second.id, third.id, first.id],
  });
});
