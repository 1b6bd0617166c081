// Render counts do not depend on the machine, so they can guard speed in CI.
import { fireEvent, screen } from '@testing-library/react-native';

import * as screenModule from '../../src/components/layout/Screen';
import * as badgeModule from '../../src/components/setlist/SetlistBadge';
import * as songLinesModule from '../../src/components/song/SongLines';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';

afterEach(() => jest.restoreAllMocks());

test('saving a song renders only its row', async () => {
  const songLines = jest.spyOn(songLinesModule, 'SongLines');
  await renderApp();
  await pressButtons(/^Friday Gig/, /^Low Tide/);
  enterText('Title', 'High Tide');
  songLines.mockClear();

  await pressButtons('Save');

  expect(songLines.mock.calls.map(([{ song }]) => song.title)).toEqual(['High Tide']);
});

test('duplicating a setlist renders only the new row', async () => {
  const badge = jest.spyOn(badgeModule, 'SetlistBadge');
  await renderApp([FRIDAY_GIG, SCORED_GIG]);
  fireEvent(getControl(/^Friday Gig/), 'longPress');
  await settleScreen();
  badge.mockClear();

  await pressButtons('Duplicate');

  expect(badge.mock.calls.map(([{ setlist }]) => setlist.name)).toEqual(['Friday Gig (copy)']);
});

test.each([
  ['Notes', 'Notes', () => pressButtons(/^Friday Gig/, /^Low Tide/)],
  ['Songs', 'Search songs', () => pressControl('Songs', 'tab')],
  ['Add from other sets', 'Search songs', () => pressButtons(/^Sunday/, 'Add from other sets')],
])("a keystroke in %s does not render the screen's frame", async (_name, label, openScreen) => {
  const frame = jest.spyOn(screenModule, 'Screen');
  await renderApp([FRIDAY_GIG, SCORED_GIG]);
  await openScreen();
  enterText(label, 'l');
  const expectedRenderCount = frame.mock.calls.length;

  enterText(label, 'lo');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('lo');
  expect(expectedRenderCount).toBeGreaterThan(0);
  expect(frame).toHaveBeenCalledTimes(expectedRenderCount);
});
