import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  getControl,
  pressButtons,
  pressControl,
  pressScores,
} from '../support/screenActions';

async function startSession(...options: Parameters<typeof renderApp>) {
  const app = await renderApp(...options);
  await pressButtons(/^Friday Gig/, 'Start');
  return app;
}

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

test('the controls are disabled for 250 ms after the song changes', async () => {
  await startSession();
  fireEvent.press(getControl('Next'));
  await advanceTime(0);
  await advanceTime(240);
  expect(getControl('Next')).toBeDisabled();
  expect(getControl('4, Solid')).toBeDisabled();
  await advanceTime(20);
  expect(getControl('4, Solid')).toBeEnabled();
});

test('an unlocked control reports disabled as false, which Android needs to re-enable it', async () => {
  await startSession();
  expect(getControl('Next').props.accessibilityState.disabled).toBe(false);
});

test('the running order lists songs that share a key', async () => {
  await startSession([{ name: 'Friday Gig', songs: Array(3).fill({ title: 'Blues', key: 'G' }) }]);
  await pressButtons(/Running order$/);
  expect(screen.getAllByText(/^\d\. Blues/)).toHaveLength(3);
});

test('a dialog moves the screen reader to its title', async () => {
  const { services } = await startSession();
  await pressButtons('Exit');
  fireEvent(screen.getByText('Exit this session?'), 'layout');
  expect(services.device.setAccessibilityFocus).toHaveBeenCalledTimes(1);
});

test('a screen reader hears the song change', async () => {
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
  expect(screen.queryByText(/Up next/)).toBeNull();
});
