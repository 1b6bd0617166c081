import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  advanceTime,
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 13, 23, 58)));

test('the next gig shows its countdown and its ready songs', async () => {
  await renderApp([FRIDAY_GIG, { ...SCORED_GIG, date: '2027-01-16' }]);
  expect(getControl(/^Sunday, Next gig, in 3 days,/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 songs ready')).toBeOnTheScreen();
});

test("at midnight today's gig joins the collapsed past gigs", async () => {
  await renderApp([FRIDAY_GIG, { ...SCORED_GIG, date: '2027-01-13' }]);
  expect(getControl(/^Sunday, Next gig, today,/)).toBeOnTheScreen();

  await advanceTime(120_000);
  expect(screen.queryByText('Sunday')).not.toBeOnTheScreen();

  await pressButtons('Past gigs (1)');
  expect(screen.getByText('Sunday')).toBeOnTheScreen();
});

test('past gigs are expanded when there is no other setlist', async () => {
  await renderApp([{ ...SCORED_GIG, date: '2026-12-31' }]);
  expect(screen.getByText('Sunday')).toBeOnTheScreen();
});

test('a setlist counts its ready songs that are overdue', async () => {
  await renderApp([SCORED_GIG]);
  expect(screen.getByText('1 ready song overdue')).toBeOnTheScreen();
});

test('Resume is offered for a session with no setlist', async () => {
  const { services, store, listSongs } = await renderApp();
  screen.unmount();
  await store.startSession(null, 'today', [listSongs()[0].id]);
  await launchApp(services);
  expect(getControl('Resume')).toBeOnTheScreen();
});

test('launch reads one page of setlists, and scrolling reads the rest', async () => {
  await renderApp(Array(20).fill({ name: 'Empty', songs: [] }));
  expect(screen.getByTestId('setlist-list').props.data).toHaveLength(12);
  fireEvent(screen.getByTestId('setlist-list'), 'endReached');
  expect(screen.getByTestId('setlist-list').props.data).toHaveLength(20);
});

test('a new setlist of two songs takes six taps', async () => {
  const { listSongs } = await renderApp();
  await pressButtons('New setlist');
  enterText('Name', 'Wedding');
  await pressButtons('Save', 'Add songs');
  await pressControl(/^Low Tide/, 'checkbox');
  await pressControl(/^Blue Road/, 'checkbox');
  await pressButtons(/^Add 2 songs/);

  expect(listSongs(1).map(({ title }) => title)).toEqual(['Low Tide', 'Blue Road']);
  expect(getControl('Wedding', 'heading')).toBeOnTheScreen();
});

test('a new setlist with a past date expands the past gigs', async () => {
  const { store } = await renderApp();
  await pressButtons('New setlist');
  enterText('Name', 'New Year');
  await pressButtons(/^No date/, 'Previous month', '31 December 2026, Thursday', 'Save');

  expect(store.listSetlists()[1].date).toBe('2026-12-31');
  expect(screen.getByText('Saved under Past gigs')).toBeOnTheScreen();
  expect(getControl(/^New Year/)).toBeOnTheScreen();
});

test('the date can be cleared', async () => {
  const { store } = await renderApp([{ ...FRIDAY_GIG, date: '2027-01-16' }]);
  fireEvent(getControl(/^Friday Gig/), 'longPress');
  await settleScreen();
  await pressButtons('Edit', 'Clear date', 'Save');
  expect(store.listSetlists()[0].date).toBeNull();
});

test('the toast after Duplicate opens the copy in the editor', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/, 'Setlist menu', 'Duplicate', 'Edit copy');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Friday Gig (copy)');
});
