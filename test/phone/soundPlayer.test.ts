import { fakeFileSystem } from './nativeFakes/fileSystem';
import { fakeSound } from './nativeFakes/sound';

import { BYTES_PER_FRAME, createWavHeader, SAMPLE_RATE_HZ } from '../../src/services/clicker/wav';
import { loadSoundPlayer, RESTART_GRACE_MS } from '../../src/services/phone/soundPlayer';

const TRACK_PATH = `${fakeFileSystem.constants.CachesDirectoryPath}/track.wav`;
const TRACK_DURATION_MS = 2000;

beforeEach(() => {
  jest.useFakeTimers();
  const data = Buffer.alloc((TRACK_DURATION_MS / 1000) * SAMPLE_RATE_HZ * BYTES_PER_FRAME);
  fakeFileSystem.addFile(TRACK_PATH, Buffer.concat([createWavHeader(data.length), data]));
});

afterEach(() => {
  jest.useRealTimers();
});

function loadPlayer(path = TRACK_PATH) {
  const load = loadSoundPlayer(path);
  jest.advanceTimersByTime(fakeSound.loadDurationMs);
  return load;
}

test('loads the file at the given path', async () => {
  await loadPlayer();

  expect(fakeSound.listPlayers()).toMatchObject([{ path: TRACK_PATH, isPlaying: false }]);
});

test('ignores the silent switch and mixes with other apps', async () => {
  await loadPlayer();

  expect(fakeSound.getCategory()).toEqual({ name: 'Playback', mixWithOthers: true });
});

test('rejects when the file is missing', async () => {
  await expect(loadPlayer('/missing.wav')).rejects.toThrow('/missing.wav');
});

test.each([0, 0.35, 1])('plays at volume %d', async volume => {
  const player = await loadPlayer();

  player.play({ volume, loopStartMs: 0 });

  expect(fakeSound.listPlayers()).toMatchObject([{ volume, isPlaying: true }]);
});

test('reports the position within a looping track', async () => {
  const player = await loadPlayer();

  player.play({ volume: 1, loopStartMs: 0 });
  jest.advanceTimersByTime(3 * TRACK_DURATION_MS + 250);

  expect(await player.getStatus()).toEqual({ positionMs: 250, isPlaying: true });
});

test('reports an interrupted player as not playing', async () => {
  const player = await loadPlayer();
  player.play({ volume: 1, loopStartMs: 0 });

  fakeSound.beginInterruption();

  expect(await player.getStatus()).toMatchObject({ isPlaying: false });
});

test('changes the volume during playback', async () => {
  const player = await loadPlayer();
  player.play({ volume: 1, loopStartMs: 0 });

  player.setVolume(0.25);

  expect(fakeSound.listPlayers()).toMatchObject([{ volume: 0.25, isPlaying: true }]);
});

describe('a loop that starts within the track', () => {
  let player;

  beforeEach(async () => {
    player = await loadPlayer();
    player.play({ volume: 1, loopStartMs: 500 });
  });

  test('repeats from loopStartMs', async () => {
    await jest.advanceTimersByTimeAsync(TRACK_DURATION_MS + 100);

    expect(await player.getStatus()).toEqual({ positionMs: 600, isPlaying: true });
  });

  test('is reported as playing between its end and its restart', async () => {
    fakeSound.beginInterruption();
    const status = player.getStatus();
    jest.advanceTimersByTime(TRACK_DURATION_MS);
    fakeSound.listPlayers()[0].complete(true);
    await jest.advanceTimersByTimeAsync(RESTART_GRACE_MS);

    expect(await status).toMatchObject({ isPlaying: true });
  });

  test('is reported as not playing when the system pauses it', async () => {
    fakeSound.beginInterruption();
    const status = player.getStatus();
    await jest.advanceTimersByTimeAsync(RESTART_GRACE_MS);

    expect(await status).toMatchObject({ isPlaying: false });
  });
});

test('play resolves at the end of a track that does not loop', async () => {
  const player = await loadPlayer();

  const completion = player.play({ volume: 1, loopStartMs: null });
  jest.advanceTimersByTime(TRACK_DURATION_MS);

  await expect(completion).resolves.toBeUndefined();
});

test.each([
  { loopStartMs: null, failAfterMs: TRACK_DURATION_MS / 2 },
  { loopStartMs: 0, failAfterMs: TRACK_DURATION_MS * 2 },
])('play rejects on a playback error: %j', async ({ loopStartMs, failAfterMs }) => {
  const player = await loadPlayer();
  const completion = player.play({ volume: 1, loopStartMs });
  jest.advanceTimersByTime(failAfterMs);

  fakeSound.failPlayback();

  await expect(completion).rejects.toThrow(`failed after ${failAfterMs} ms`);
});

test('release frees the native player', async () => {
  const player = await loadPlayer();
  player.play({ volume: 1, loopStartMs: 0 });

  player.release();

  expect(fakeSound.listPlayers()).toEqual([]);
});
