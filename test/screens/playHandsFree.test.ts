import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { expectCurrentSong, resumeSession } from '../support/playActions';
import { getControl, pressButtons, settleScreen } from '../support/screenActions';

async function openSession(mode = 'inOrder', spec?) {
  const { services } = await resumeSession(mode, spec);
  async function pressPedals(...commands) {
    for (const command of commands) {
      act(() => services.pedals.pressPedal(command));
      await settleScreen();
    }
  }
  return { ...services, pressPedals };
}

async function swipeBy(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('song-swipe'), [{ state: State.END, translationX }]),
  );
  await settleScreen();
}

/** Makes the notes one and a half pages long. */
function layOutLongNotes() {
  const notes = screen.getByTestId('song-notes');
  fireEvent(notes, 'layout', { nativeEvent: { layout: { height: 200 } } });
  fireEvent(notes, 'contentSizeChange', 300, 300);
}

describe.each(['inOrder', 'perform'])('in mode %s', mode => {
  test('pedals change the song, and back stops at the first', async () => {
    const { pressPedals } = await openSession(mode);
    await pressPedals('back', 'forward', 'forward', 'back');
    expectCurrentSong('Low Tide');
  });

  test('swipes change the song, unless they are short', async () => {
    await openSession(mode);
    for (const translationX of [-120, -120, 30, 120]) {
      await swipeBy(translationX);
    }
    expectCurrentSong('Low Tide');
  });
});

test('a pedal toggles the metronome', async () => {
  const { pressPedals } = await openSession();
  await pressPedals('toggleMetronome');
  expect(getControl('Metronome, running')).toBeOnTheScreen();
});

test('forward pages through long notes before it changes the song', async () => {
  const { pressPedals } = await openSession();
  layOutLongNotes();
  await pressPedals('forward');
  expectCurrentSong('Blue Road');
  await pressPedals('forward');
  expectCurrentSong('Low Tide');
});

test("the next song's notes start at the top", async () => {
  const songs = ['A', 'B', 'C'].map(title => ({ title, notes: `Notes of ${title}` }));
  const { pressPedals } = await openSession('inOrder', { name: 'Friday Gig', songs });
  layOutLongNotes();
  await pressPedals('forward', 'forward', 'forward');
  expectCurrentSong('B');
});

test.each([
  ['Exit', 'Cancel'],
  ['Running order', 'Close'],
  [/Practice tempo$/, 'Close'],
  ['Edit song', 'Back'],
])('keys are released between %s and %s', async (openingButton, closingButton) => {
  const { pedals } = await openSession();
  await pressButtons(openingButton);
  expect(pedals.isCapturing()).toBe(false);
  await pressButtons(closingButton);
  expect(pedals.isCapturing()).toBe(true);
});

test('a tap on long notes opens them under the title, with the click still running', async () => {
  const { clicker } = await openSession();
  layOutLongNotes();
  await pressButtons('Metronome', 'Capo 2');
  expectCurrentSong('Blue Road');
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  expect(clicker.playback).not.toBeNull();
});
