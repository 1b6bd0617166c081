import { fakeFileSystem } from './nativeFakes/fileSystem';
import { fakeSound } from './nativeFakes/sound';

import { CLICK_SAMPLE_FILE_NAMES } from '../../src/services/clicker/clickSamples';
import { RESTART_DEBOUNCE_MS } from '../../src/services/clicker/createClicker';
import { POSITION_POLL_INTERVAL_MS, START_TIMEOUT_MS } from '../../src/services/clicker/playback';
import { createPhoneClicker } from '../../src/services/phone/phoneClicker';
import { createPhoneFileDirectory } from '../../src/services/phone/phoneFileDirectory';
import { analyzeTrack } from '../clicker/audioAnalysis';
import { createMockListener, createPattern, readSampleFile } from '../clicker/clickerFixtures';

const TRACK_DIRECTORY_PATH = `${fakeFileSystem.constants.CachesDirectoryPath}/click-tracks`;

let clicker;
let listener;

beforeEach(async () => {
  jest.useFakeTimers();
  for (const [kind, fileName] of Object.entries(CLICK_SAMPLE_FILE_NAMES)) {
    fakeFileSystem.addBundledFile(fileName, await readSampleFile(kind));
  }
  const trackDirectory = createPhoneFileDirectory(TRACK_DIRECTORY_PATH);
  clicker = createPhoneClicker(trackDirectory, TRACK_DIRECTORY_PATH);
  listener = createMockListener();
});

afterEach(() => {
  jest.useRealTimers();
});

async function startAndLoad(pattern = createPattern(), volume = 0.8) {
  clicker.startClicks(pattern, volume, listener);
  await jest.advanceTimersByTimeAsync(fakeSound.loadDurationMs);
}

test('loops a track with a click every 500 ms at 120 BPM', async () => {
  await startAndLoad(createPattern({ bpm: 120 }));

  const [player] = fakeSound.listPlayers();
  const { onsetsMs } = analyzeTrack(fakeFileSystem.readFile(player.path));
  expect(player).toMatchObject({ isPlaying: true, isLooping: true });
  expect(onsetsMs).toEqual(Array.from({ length: 480 }, (_, beatIndex) => beatIndex * 500));
});

test("reports the native player's position at volume 0", async () => {
  await startAndLoad(createPattern(), 0);

  await jest.advanceTimersToNextTimerAsync();

  const [player] = fakeSound.listPlayers();
  expect(listener.onPosition.mock.calls).toEqual([[player.getPositionMs()]]);
});

test('ends a two-bar count-in at 120 BPM after four seconds', async () => {
  await startAndLoad(createPattern({ bpm: 120, barCount: 2 }));

  await jest.advanceTimersByTimeAsync(3999);
  expect(listener.onEnd).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(listener.onEnd).toHaveBeenCalledTimes(1);
  expect(fakeSound.listPlayers()).toEqual([]);
});

test('holds the final tempo of a ramp after its track ends', async () => {
  const rampDurationMs = 8000;
  await startAndLoad(createPattern({ bpm: 120, targetBpm: 124 }));
  await jest.advanceTimersByTimeAsync(rampDurationMs);
  listener.onPosition.mockClear();

  await jest.advanceTimersByTimeAsync(9 * 60_000);

  expect(fakeSound.listPlayers()).toMatchObject([{ isPlaying: true }]);
  expect(Math.min(...listener.onPosition.mock.calls.flat())).toBeGreaterThanOrEqual(rampDurationMs);
});

test('releases a sound that loads after stopClicks', async () => {
  clicker.startClicks(createPattern(), 1, listener);
  await jest.advanceTimersByTimeAsync(fakeSound.loadDurationMs / 2);
  expect(fakeSound.listPlayers()).toHaveLength(1);

  clicker.stopClicks();
  await jest.runAllTimersAsync();

  expect(fakeSound.listPlayers()).toEqual([]);
});

test('keeps only the new player when the pattern changes', async () => {
  await startAndLoad(createPattern({ bpm: 120 }));

  await startAndLoad(createPattern({ bpm: 90 }));
  await jest.advanceTimersByTimeAsync(RESTART_DEBOUNCE_MS);

  expect(fakeSound.listPlayers()).toMatchObject([
    { path: expect.stringContaining('90bpm'), isPlaying: true },
  ]);
});

test('ends and releases the player when the system pauses it', async () => {
  await startAndLoad();
  await jest.advanceTimersByTimeAsync(POSITION_POLL_INTERVAL_MS);

  fakeSound.beginInterruption();
  await jest.advanceTimersByTimeAsync(POSITION_POLL_INTERVAL_MS);

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
  expect(fakeSound.listPlayers()).toEqual([]);
});

test('plays after the system deletes the track directory', async () => {
  await startAndLoad();
  clicker.stopClicks();
  await fakeFileSystem.nativeModule.unlink(TRACK_DIRECTORY_PATH);

  await startAndLoad();

  expect(fakeSound.listPlayers()).toMatchObject([{ isPlaying: true }]);
});

test('reports an audio output that does not open', async () => {
  fakeSound.disableOutput();

  await startAndLoad();
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  expect(listener.onError).toHaveBeenCalledTimes(1);
  expect(fakeSound.listPlayers()).toEqual([]);
});

test('reports samples that are missing from the app bundle', async () => {
  fakeFileSystem.reset();

  await startAndLoad();

  expect(listener.onError.mock.calls).toEqual([[expect.objectContaining({ code: 'ENOENT' })]]);
});
