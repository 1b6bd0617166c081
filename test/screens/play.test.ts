import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { expectCurrentSong, startSession } from '../support/playActions';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  advanceTime,
  enterText,
  getControl,
  pressButtons,
  pressControl,
  pressScores,
  settleScreen,
} from '../support/screenActions';

test('a song opens with all its details and its hint hidden', async () => {
  await startSession();
  for (const text of ['Song 1 / 3', 'Blue Road', 'Copper Lane', 'Am7', 'G', '120', 'Capo 2']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Starts on the bass riff')).toBeNull();
});

test('a song without a hint or BPM has neither button', async () => {
  await startSession();
  await pressButtons('Next');
  expect(screen.queryByRole('button', { name: /hint|Metronome/ })).toBeNull();
});

test('the hint is hidden again after Back', async () => {
  await startSession();
  await pressButtons('Show hint', 'Next', 'Back');
  expect(getControl('Show hint')).toBeOnTheScreen();
  expect(screen.queryByText('Starts on the bass riff')).toBeNull();
});

test('Back shows the score already given', async () => {
  await startSession();
  await pressScores(4);
  await pressButtons('Back');
  expect(getControl('4, Solid, your score')).toBeOnTheScreen();
});

test('the controls are disabled for 400 ms after the song changes', async () => {
  await startSession();
  fireEvent.press(getControl('Next'));
  await advanceTime(0);
  await advanceTime(390);
  // toBeDisabled also accepts a disabled ancestor, which screen readers do not announce.
  for (const name of ['Back', 'Next', '4, Solid']) {
    expect(getControl(name).props.accessibilityState.disabled).toBe(true);
  }
  await advanceTime(20);
  expect(getControl('4, Solid')).toBeEnabled();
});

test('two taps 300 ms apart score one song', async () => {
  const { listSongs } = await startSession();
  fireEvent.press(getControl('4, Solid'));
  await advanceTime(0);
  await advanceTime(300);
  await pressScores(4);
  expect(listSongs().map(song => song.lastScore)).toEqual([4, null, null]);
});

test('Up next names the song with its key and tempo', async () => {
  await startSession([
    { name: 'Friday Gig', songs: [{ title: 'A' }, { title: 'B', key: 'Bb', bpm: 138 }] },
  ]);
  expect(screen.getByLabelText('Up next: B, Bb, 138 BPM')).toHaveTextContent(/Bb · 138$/);
});

test('Up next adds the unit to the tempo of a song with no key', async () => {
  await startSession([{ name: 'Friday Gig', songs: [{ title: 'A' }, { title: 'B', bpm: 80 }] }]);
  expect(screen.getByText('80 BPM')).toBeOnTheScreen();
});

test('a tap on the position opens the running order', async () => {
  await startSession();
  fireEvent.press(screen.getByText('Song 1 / 3'));
  expect(getControl('Running order', 'heading')).toBeOnTheScreen();
});

describe('a hint whose write fails', () => {
  async function showUnsavedHint() {
    const app = await startSession();
    app.services.sqlDriver.failCommits();
    await pressButtons('Show hint');
    app.services.sqlDriver.clearFailures();
    return app;
  }

  test('is revealed anyway', async () => {
    await showUnsavedHint();
    expect(screen.getByText('Starts on the bass riff')).toBeOnTheScreen();
  });

  test('is recorded with the score', async () => {
    const { store } = await showUnsavedHint();
    await pressScores(4);
    expect(store.readLibrary().sessionEntries).toMatchObject([{ score: 4, hintShown: true }]);
  });
});

test('a hint tap while a score is being written shows no error', async () => {
  await startSession();
  fireEvent.press(getControl('4, Solid'));
  await pressButtons('Show hint');
  expectCurrentSong('Low Tide');
  expect(screen.queryByText(/^Could not save/)).toBeNull();
});

describe('after a jump to the last song and its score', () => {
  async function scoreLastSong() {
    const app = await startSession();
    await pressButtons('Running order', /^3\. Last Orders/, '5, Gig-ready');
    return app;
  }

  test('the songs passed over can be played', async () => {
    await scoreLastSong();
    await pressButtons('Play them');
    expectCurrentSong('Blue Road');
  });

  test('finishing counts the songs passed over as skipped', async () => {
    const { store } = await scoreLastSong();
    await pressButtons('Finish');
    const outcomes = store.readLibrary().sessionEntries.map(entry => entry.outcome);
    expect(outcomes.sort()).toEqual(['scored', 'skipped', 'skipped']);
  });
});

test('a request plays next and leaves the setlist unchanged', async () => {
  const { listSongs } = await startSession([FRIDAY_GIG, SCORED_GIG]);
  await pressButtons('Running order', 'Add a request');
  enterText('Search songs', 'cafe');
  await pressButtons(/^Café Lights/, 'Next');
  expectCurrentSong('Café Lights');
  expect(screen.getByText('Song 2 / 4')).toBeOnTheScreen();
  expect(listSongs()).toHaveLength(3);
});

test('a song change disables the step buttons when they have no labels', async () => {
  await startSession([FRIDAY_GIG], { playTextSize: 44 });
  expect(screen.queryByText('Next')).toBeNull();
  fireEvent.press(getControl('Next'));
  await advanceTime(0);
  for (const name of ['Back', 'Next', '4, Solid']) {
    expect(getControl(name)).toBeDisabled();
  }
});

test('an unlocked control reports disabled as false, which Android needs to re-enable it', async () => {
  await startSession();
  expect(getControl('Next').props.accessibilityState.disabled).toBe(false);
});

test('the running order lists songs that share a key', async () => {
  await startSession([{ name: 'Friday Gig', songs: Array(3).fill({ title: 'Blues', key: 'G' }) }]);
  await pressButtons('Running order');
  expect(screen.getAllByText(/^\d\. Blues/)).toHaveLength(3);
});

test('a dialog moves the screen reader to its title', async () => {
  const { services } = await startSession();
  await pressButtons('Exit');
  fireEvent(screen.getByText('Exit this session?'), 'layout');
  expect(services.device.setAccessibilityFocus).toHaveBeenCalledTimes(1);
});

test('a screen reader hears the song change', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await startSession();
  await pressButtons('Next');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Song 2 of 3, Low Tide, Key Em',
  );
});

test('the screen stays awake only during play', async () => {
  const { services } = await startSession();
  await pressScores(5, 5, 5);
  expect(services.device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('a cancelled exit continues the session', async () => {
  await startSession();
  await pressButtons('Exit', 'Cancel');
  expect(screen.getByText('Song 1 / 3')).toBeOnTheScreen();
});

test('a confirmed exit abandons the session', async () => {
  const { store } = await startSession();
  await pressButtons('Exit', 'Exit');
  expect(store.readLibrary().sessions).toMatchObject([{ status: 'abandoned' }]);
  expect(getControl('Start')).toBeOnTheScreen();
});

test('a double tap on Exit opens one confirmation', async () => {
  const { services } = await startSession();
  const exitButton = getControl('Exit');
  fireEvent.press(exitButton);
  const dialogTitle = screen.getByText('Exit this session?');
  fireEvent.press(exitButton);
  await settleScreen();
  // A second dialog would replace the first, whose cancellation would release the pedals.
  expect(dialogTitle).toBeOnTheScreen();
  expect(services.pedals.isCapturing()).toBe(false);
});

describe('Start while another session is active', () => {
  async function startSecondSession() {
    const app = await startSession();
    await pressButtons('Next', 'Exit', 'Pause', 'Start');
    return app;
  }

  test('can resume that session', async () => {
    await startSecondSession();
    await pressButtons('Resume');
    expect(screen.getByText('Song 2 / 3')).toBeOnTheScreen();
  });

  test('can abandon that session', async () => {
    const { store } = await startSecondSession();
    await pressButtons('Abandon it and start');
    expect(store.readLibrary().sessions.map(({ status }) => status)).toEqual([
      'abandoned',
      'active',
    ]);
  });
});

test('Shuffle does not reveal the next song', async () => {
  await renderApp();
  await pressButtons(/^Friday Gig/);
  await pressControl('Shuffle', 'radio');
  await pressButtons('Start');
  expect(screen.getByText('Song 1 / 3')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Up next/)).toBeNull();
});
