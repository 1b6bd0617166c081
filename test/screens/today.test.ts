import { screen } from '@testing-library/react-native';

import { setLocalTime } from '../practice/practiceFixtures';
import { launchApp, renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import {
  advanceTime,
  getControl,
  pressButtons,
  pressControl,
  pressScores,
} from '../support/screenActions';
import { createSetlistSpec } from '../support/storeFixtures';

test('Retry after a Today session takes its weak songs, without a setlist', async () => {
  const { store, listSongs } = await renderApp([createSetlistSpec('Friday', 'A', 'B', 'C')]);
  await pressControl('Today', 'tab');
  await pressButtons('Practice 3 songs');
  await pressScores(2, 5, 3);
  await pressButtons('Retry weak songs (2)');
  const [first, , third] = listSongs();
  expect(store.getActiveSession()).toMatchObject({
    setlistId: null,
    mode: 'retry',
    songOrder: [first.id, third.id],
  });
});

test('the chosen minutes survive a relaunch', async () => {
  const { services } = await renderApp([createSetlistSpec('Friday', ...'ABCDEFG')]);
  await pressControl('Today', 'tab');
  expect(getControl('Practice 5 songs')).toBeOnTheScreen();
  await pressControl(/^10/, 'radio');
  screen.unmount();
  await launchApp(services);
  await pressControl('Today', 'tab');
  expect(getControl('Practice 3 songs')).toBeOnTheScreen();
});

test('the next song is listed at midnight, while the tab is open', async () => {
  setLocalTime('2027-01-01', '23:59');
  await renderApp([createSetlistSpec('Friday', 'A')]);
  await pressControl('Today', 'tab');
  await pressButtons('Practice 1 song', /^2, /, 'Done');
  expect(screen.getByText('Next: “A”, tomorrow')).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(getControl('A, Scored 2 yesterday, confidence 2')).toBeOnTheScreen();
});

test('a recent performance opens a summary by section, with no average and no Retry', async () => {
  await renderApp([{ ...FRIDAY_GIG, sections: [{ name: 'Set 1', startPosition: 0 }] }]);
  await pressButtons(/^Friday Gig/, 'Perform');
  await advanceTime(120_000);
  await pressButtons('Next', 'Next', 'Next', 'Done', 'Back');
  await pressControl('Today', 'tab');
  await pressButtons(/^Friday Gig, Perform, Today, 3 played/);
  expect(screen.getByText(/^3 songs · 2\smin$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(average|Retry)/)).toBeNull();
});
