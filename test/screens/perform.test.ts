import { screen } from '@testing-library/react-native';

import { expectCurrentSong, resumeSession } from '../support/playActions';
import { advanceTime, getControl, pressButtons } from '../support/screenActions';

const GIG = {
  name: 'The Old Mill',
  sections: [
    { name: 'Set 1', startPosition: 0 },
    { name: 'Set 2', startPosition: 2 },
  ],
  songs: [
    { title: 'Blue Road', bpm: 96, lengthSeconds: 300 },
    { title: 'Low Tide', bpm: 124, lengthSeconds: 240 },
    { title: 'Last Orders', bpm: 168 },
  ],
};

const startPerformance = (settings?) => resumeSession('perform', GIG, settings);

test('Perform has no scores, editor or practice tempo', async () => {
  await startPerformance();
  expectCurrentSong('Blue Road');
  expect(screen.queryByRole('button', { name: /Lost|Edit song|Practice tempo/ })).toBeNull();
});

test('it shows the section, the time played in it and the time left', async () => {
  await startPerformance();
  await advanceTime(120_000);
  for (const text of ['Set 1', '2:00', '7 min left']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a break names the next section and its first song', async () => {
  await startPerformance();
  await pressButtons('Next', 'Next');
  for (const text of ['Break', 'Set 2', 'Last Orders']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a section without lengths counts the songs left', async () => {
  await startPerformance();
  await pressButtons('Next', 'Next', 'Next');
  expect(screen.getByText('1 song left')).toBeOnTheScreen();
});

test('the running order has sections and tempos', async () => {
  await startPerformance();
  await pressButtons('Running order');
  expect(getControl('Set 2', 'heading')).toBeOnTheScreen();
  expect(getControl('1. Blue Road, 96 BPM, current song')).toBeOnTheScreen();
});

test('autoStartMetronome starts each song, but not a break', async () => {
  const { clicker } = (await startPerformance({ autoStartMetronome: true })).services;
  const tempos = [];
  for (let step = 0; step < 4; step += 1) {
    tempos.push(clicker.playback?.pattern.bpm);
    await pressButtons('Next');
  }
  expect(tempos).toEqual([96, 124, undefined, 168]);
});

test('autoStartMetronome does not apply to Play', async () => {
  const { services } = await resumeSession('inOrder', GIG, { autoStartMetronome: true });
  expect(services.clicker.playback).toBeNull();
});

test('a failed write shows the error and the next song', async () => {
  const { services } = await startPerformance();
  services.sqlDriver.failCommits();
  await pressButtons('Next');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expectCurrentSong('Low Tide');
});

test('Exit after a performed song shows the summary', async () => {
  await startPerformance();
  await pressButtons('Next', 'Exit', 'Exit');
  expect(getControl('Done')).toBeOnTheScreen();
  expect(screen.getByText('Blue Road')).toBeOnTheScreen();
});

test.each(['Exit', 'Pause'])('%s leaves with an error when no write succeeds', async answer => {
  const { services } = await startPerformance();
  services.sqlDriver.failCommits();
  await pressButtons('Next', 'Next', 'Next', 'Next', 'Exit', answer);
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(getControl(/^Resume/)).toBeOnTheScreen();
});
