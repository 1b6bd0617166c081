import { screen } from '@testing-library/react-native';

import {
  changeAppState,
  expectCurrentSong,
  resumeSession,
  startSession,
} from '../support/playActions';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import { advanceTime, enterText, getControl, pressButtons } from '../support/screenActions';

describe('the pencil', () => {
  test('returns to the same song with the change shown', async () => {
    await resumeSession('today');
    await pressButtons('Next', 'Edit song');
    enterText('Title', 'High Tide');
    enterText('Starting chord', 'F#m7');
    await pressButtons('Save');
    for (const text of ['Song 2 / 3', 'High Tide', 'F#m7']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['deleted', ['Delete', 'Delete']],
    ['moved', ['Move to another set', /^Sunday/]],
  ])('returns to the next song when the song was %s', async (_case, buttonNames) => {
    await startSession([FRIDAY_GIG, SCORED_GIG]);
    await pressButtons('Edit song', ...buttonNames);
    expectCurrentSong('Low Tide');
    expect(screen.getByText('Song 1 / 2')).toBeOnTheScreen();
  });

  test('leads to the summary when the last song was deleted', async () => {
    await startSession();
    await pressButtons('4, Solid', '4, Solid', 'Edit song', 'Delete', 'Delete');
    expect(getControl('Done')).toBeOnTheScreen();
  });

  test('leads back to the setlist when the only song was deleted', async () => {
    await startSession([{ name: 'Friday Gig', songs: [{ title: 'Blue Road' }] }]);
    await pressButtons('Edit song', 'Delete', 'Delete');
    expect(getControl('Friday Gig', 'heading')).toBeOnTheScreen();
  });
});

describe('play time', () => {
  async function playForOneMinute() {
    const { store, sessionId } = await resumeSession('today');
    await advanceTime(60_000);
    const sumTimesMs = () =>
      store.listPlayTimes(sessionId).reduce((sum, time) => sum + time.durationMs, 0);
    return () => Math.round(sumTimesMs() / 60_000);
  }

  test('is saved when the app goes to the background', async () => {
    const readSavedMinutes = await playForOneMinute();
    await changeAppState('background');
    expect(readSavedMinutes()).toBe(1);
  });

  test('is saved on exit', async () => {
    const readSavedMinutes = await playForOneMinute();
    await pressButtons('Exit', 'Exit');
    expect(readSavedMinutes()).toBe(1);
  });

  test.each([
    ['the background', () => changeAppState('background'), () => changeAppState('active')],
    ['the editor', () => pressButtons('Edit song'), () => pressButtons('Back')],
  ])('excludes time in %s', async (_case, leavePlay, returnToPlay) => {
    const readSavedMinutes = await playForOneMinute();
    await leavePlay();
    await advanceTime(300_000);
    await returnToPlay();
    await advanceTime(60_000);
    await pressButtons('Next');
    expect(readSavedMinutes()).toBe(2);
  });

  test("ignores a change of the device's clock", async () => {
    const readSavedMinutes = await playForOneMinute();
    jest.setSystemTime(Date.now() + 3_600_000);
    await pressButtons('Next');
    expect(readSavedMinutes()).toBe(1);
  });
});
