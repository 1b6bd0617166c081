import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { getControl, pressButtons } from '../support/screenActions';

async function startMetronome(settings = {}) {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderApp([FRIDAY_GIG], settings);
  await pressButtons(/^Friday Gig/, 'Start', 'Metronome');
  return services.clicker;
}

test('at 120 BPM the beats are 500 ms apart', async () => {
  const clicker = await startMetronome();
  expect(clicker.playback?.beatTimesMs).toEqual([0, 500, 1000, 1500]);
});

test('it follows the metronome settings', async () => {
  const settings = { metronomeVolume: 0, accentFirstBeat: false, beatsPerBar: 3, countInBars: 2 };
  expect((await startMetronome(settings)).playback).toMatchObject({
    volume: 0,
    pattern: { accents: ['plain', 'plain', 'plain'], barCount: 2 },
  });
});

test.each([
  ['a second tap', ['Metronome, running']],
  ['a song change', ['Next']],
  ['exit', ['Exit', 'Exit']],
])('it stops on %s', async (_case, buttonNames) => {
  const clicker = await startMetronome();
  await pressButtons(...buttonNames);
  expect(clicker.playback).toBeNull();
});

test('it stops when the app goes to the background', async () => {
  const clicker = await startMetronome();
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  expect(clicker.playback).toBeNull();
  expect(getControl('Metronome')).toBeOnTheScreen();
});

test('an audio failure is reported and play goes on', async () => {
  const clicker = await startMetronome();
  act(() => clicker.playback?.listener.onError(new Error('No audio output')));
  expect(screen.getByText('Metronome unavailable')).toBeOnTheScreen();
  await pressButtons('Next');
  expect(screen.getByText('Song 2 / 3')).toBeOnTheScreen();
});

test('Settings plays one bar at the chosen volume', async () => {
  const { services } = await renderApp([], { metronomeVolume: 0.3 });
  await pressButtons('Settings', 'Listen');
  expect(services.clicker.playback).toMatchObject({ volume: 0.3, pattern: { barCount: 1 } });
});
