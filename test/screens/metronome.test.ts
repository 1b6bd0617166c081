import { act, screen } from '@testing-library/react-native';

import { listBeatOffsets } from '../../src/services/clicker/beatOffsets';
import { BYTES_PER_FRAME, SAMPLE_RATE_HZ } from '../../src/services/clicker/wav';
import { changeAppState, startSession } from '../support/playActions';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { enterText, getControl, pressButtons, pressControl } from '../support/screenActions';

async function startMetronome(settings = {}) {
  const { services } = await startSession([FRIDAY_GIG], settings);
  await pressButtons('Metronome');
  return services.clicker;
}

test('at 120 BPM the track has a click every 500 ms', async () => {
  const { pattern } = (await startMetronome()).playback;
  const onsetsMs = listBeatOffsets(pattern).map(
    offset => (offset / BYTES_PER_FRAME / SAMPLE_RATE_HZ) * 1000,
  );
  expect(onsetsMs.slice(0, 6)).toEqual([0, 500, 1000, 1500, 2000, 2500]);
});

test("the count-in and the beat bar follow the song's meter", async () => {
  const songs = [{ title: 'Moth Waltz', bpm: 84, meter: '3/4' }];
  const { services } = await startSession([{ name: 'Friday Gig', songs }], { countInBars: 1 });
  await pressButtons('Metronome');
  expect(services.clicker.playback.pattern).toMatchObject({
    accents: ['accent', 'plain', 'plain'],
    barCount: 1,
  });
  expect(screen.getAllByTestId('beat-pulse')).toHaveLength(3);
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
  await changeAppState('background');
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

test('it stops behind the dialog about songs passed over', async () => {
  const { services } = await startSession();
  await pressButtons('Running order', /^3\. /, 'Metronome', 'Next');
  expect(getControl('Play them')).toBeOnTheScreen();
  expect(services.clicker.playback).toBeNull();
});

test('"Metronome unavailable" disappears when it starts again', async () => {
  const clicker = await startMetronome();
  act(() => clicker.playback?.listener.onError(new Error('No audio output')));
  await pressButtons('Metronome');
  expect(screen.queryByText('Metronome unavailable')).toBeNull();
});

describe('a practice tempo of 80%', () => {
  async function setPracticeTempo() {
    const app = await startSession();
    await pressButtons('Metronome', /Practice tempo$/);
    await pressControl('80%', 'radio');
    return app;
  }

  test("changes the running metronome, but not the song's BPM", async () => {
    const { services, listSongs } = await setPracticeTempo();
    await pressButtons('Faster', 'Faster', 'Slower');
    expect(services.clicker.playback.pattern.bpm).toBe(97);
    expect(listSongs()[0].bpm).toBe(120);
  });

  test('shows the audible tempo while it speeds up', async () => {
    const { clicker } = (await setPracticeTempo()).services;
    await pressControl('Speed up to 120', 'checkbox');
    await pressButtons('Close');
    // Four bars at 96 BPM take 10 s.
    act(() => clicker.playback.listener.onPosition(10_100));
    expect(getControl('BPM 100, Practice tempo')).toBeOnTheScreen();
  });

  test("ends when the song's BPM is edited", async () => {
    await setPracticeTempo();
    await pressButtons('Close', 'Edit song');
    enterText('BPM', '140');
    await pressButtons('Save');
    expect(getControl('BPM 140, Practice tempo')).toBeOnTheScreen();
  });

  test('ends with the song', async () => {
    const { clicker } = (await setPracticeTempo()).services;
    await pressButtons('Close', 'Next', 'Back', 'Metronome');
    expect(clicker.playback.pattern.bpm).toBe(120);
  });
});

test('Settings plays four bars at the chosen volume', async () => {
  const { services } = await renderApp([], { metronomeVolume: 0.3 });
  await pressButtons('Settings', 'Listen');
  expect(services.clicker.playback).toMatchObject({ volume: 0.3, pattern: { barCount: 4 } });
});
