import fc from 'fast-check';

import { createMemoryDirectory } from '../../dev/standIns/memoryDirectory';
import {
  createClicker,
  LOAD_TIMEOUT_MS,
  RESTART_DEBOUNCE_MS,
} from '../../src/services/clicker/createClicker';
import {
  POSITION_POLL_INTERVAL_MS,
  PREPARE_TIMEOUT_MS,
  START_TIMEOUT_MS,
} from '../../src/services/clicker/playback';
import { createMockListener, createPattern, readSampleFile } from './clickerFixtures';

const LOAD_DURATION_MS = 50;
const COUNT_IN = createPattern({ barCount: 1 });

function createMockPlayer() {
  const player = {
    status: { positionMs: 0, isPlaying: false },
    play: jest.fn(
      () =>
        new Promise((resolve, reject) => Object.assign(player, { finish: resolve, fail: reject })),
    ),
    getStatus: jest.fn(async () => player.status),
    setVolume: jest.fn(),
    release: jest.fn(),
  };
  return player;
}

function waitMs(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

let trackDirectory;
let players;
let loadPlayer;
let clicker;
let listener;

async function loadMockPlayer(durationMs) {
  const player = createMockPlayer();
  players.push(player);
  await waitMs(durationMs);
  return player;
}

function resetFixtures() {
  trackDirectory = createMemoryDirectory();
  players = [];
  loadPlayer = jest.fn(() => loadMockPlayer(LOAD_DURATION_MS));
  clicker = createClicker({ trackDirectory, readSampleFile, loadPlayer });
  listener = createMockListener();
}

/** Counts the players that are loading or playing. */
function countOpenPlayers() {
  return players.filter(player => player.release.mock.calls.length === 0).length;
}

async function startAndLoad(pattern = COUNT_IN, volume = 0.8) {
  clicker.startClicks(pattern, volume, listener);
  await jest.advanceTimersByTimeAsync(LOAD_DURATION_MS);
  return players.at(-1);
}

async function reportStatus(player, positionMs, isPlaying = true) {
  player.status = { positionMs, isPlaying };
  await jest.advanceTimersByTimeAsync(POSITION_POLL_INTERVAL_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFixtures();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('playing', () => {
  test('loops the track when barCount is null', async () => {
    const player = await startAndLoad(createPattern(), 0.5);

    expect(player.play.mock.calls).toEqual([[{ volume: 0.5, loopStartMs: 0 }]]);
  });

  test('plays a count-in once', async () => {
    const player = await startAndLoad(COUNT_IN, 0.5);

    expect(player.play.mock.calls).toEqual([[{ volume: 0.5, loopStartMs: null }]]);
  });

  test('repeats only the final tempo of a ramp', async () => {
    const player = await startAndLoad(createPattern({ bpm: 120, targetBpm: 124 }));

    expect(player.play.mock.lastCall[0].loopStartMs).toBeCloseTo(16 * 500);
  });

  test('changes the volume of the current player', async () => {
    const player = await startAndLoad();

    clicker.setVolume(0.2);

    expect(player.setVolume).toHaveBeenLastCalledWith(0.2);
  });

  test('starts at a volume that was set while the player loaded', async () => {
    clicker.startClicks(COUNT_IN, 1, listener);

    clicker.setVolume(0.2);
    await jest.advanceTimersByTimeAsync(LOAD_DURATION_MS);

    expect(players[0].play.mock.lastCall[0].volume).toBe(0.2);
  });

  test.each([0.8, 0])("reports the player's positions at volume %d", async volume => {
    const player = await startAndLoad(COUNT_IN, volume);

    await reportStatus(player, 12);
    await reportStatus(player, 263);

    expect(listener.onPosition.mock.calls).toEqual([[12], [263]]);
  });

  test('reports no position until the audio advances', async () => {
    const player = await startAndLoad();

    await reportStatus(player, 0);

    expect(listener.onPosition).not.toHaveBeenCalled();
  });

  test('continues when the position returns to 0 at the loop point', async () => {
    const player = await startAndLoad(createPattern());

    await reportStatus(player, 239_750);
    await reportStatus(player, 0);

    expect(listener.onPosition).toHaveBeenLastCalledWith(0);
  });
});

describe('ending', () => {
  test('does not end a count-in on a timer', async () => {
    const player = await startAndLoad();
    await reportStatus(player, 12);

    await jest.advanceTimersByTimeAsync(2 * PREPARE_TIMEOUT_MS);

    expect(player.release).not.toHaveBeenCalled();
  });

  test('releases the player and calls onEnd when the audio ends', async () => {
    const player = await startAndLoad();
    await reportStatus(player, 12);

    player.finish();
    await reportStatus(player, 0, false);

    expect(player.release).toHaveBeenCalledTimes(1);
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });

  test('releases the player and calls onEnd when the system pauses it', async () => {
    const player = await startAndLoad();
    await reportStatus(player, 12);

    await reportStatus(player, 100, false);

    expect(player.release).toHaveBeenCalledTimes(1);
    expect(listener.onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('stopping', () => {
  test('releases the player once', async () => {
    const player = await startAndLoad();

    clicker.stopClicks();
    clicker.stopClicks();

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer running, also when called from onPosition', async () => {
    listener.onPosition.mockImplementation(clicker.stopClicks);
    const player = await startAndLoad();

    await reportStatus(player, 12);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('ignores a status and a failure that arrive afterwards', async () => {
    const player = await startAndLoad();
    player.getStatus.mockImplementation(() => waitMs(1000).then(() => player.status));
    await reportStatus(player, 12);

    clicker.stopClicks();
    player.fail(new Error('Output lost'));
    await jest.runAllTimersAsync();

    expect(Object.values(listener).flatMap(callback => callback.mock.calls)).toEqual([]);
  });

  test('renders no track for a start that is cancelled at once', async () => {
    clicker.startClicks(COUNT_IN, 1, listener);

    clicker.stopClicks();
    await jest.runAllTimersAsync();

    expect(await trackDirectory.listFiles()).toEqual([]);
  });

  test('loads no player when stopped while the track is written', async () => {
    jest.spyOn(trackDirectory, 'writeFile').mockImplementation(async () => clicker.stopClicks());

    await startAndLoad();

    expect(loadPlayer).not.toHaveBeenCalled();
  });

  test('releases a player that was loading, without playing it', async () => {
    clicker.startClicks(COUNT_IN, 1, listener);
    await jest.advanceTimersByTimeAsync(LOAD_DURATION_MS / 2);

    clicker.stopClicks();
    await jest.runAllTimersAsync();

    expect(players[0].play).not.toHaveBeenCalled();
    expect(players[0].release).toHaveBeenCalledTimes(1);
  });
});

describe('fast toggling', () => {
  // A step starts its BPM, or stops when the BPM is null.
  const step = fc.record({
    bpm: fc.constantFrom(null, 280, 290, 300),
    delayMs: fc.oneof(fc.nat(2 * LOAD_DURATION_MS), fc.nat(2 * RESTART_DEBOUNCE_MS)),
  });

  async function runSteps(steps) {
    for (const { bpm, delayMs } of steps) {
      if (bpm === null) {
        clicker.stopClicks();
      } else {
        clicker.startClicks({ ...COUNT_IN, bpm }, 1, createMockListener());
      }
      await jest.advanceTimersByTimeAsync(delayMs);
    }
  }

  function checkRandomSteps(checkSteps) {
    const property = fc
      .asyncProperty(fc.array(step), checkSteps)
      .beforeEach(resetFixtures)
      .afterEach(() => jest.clearAllTimers());
    return fc.assert(property, { seed: 1, numRuns: 40 });
  }

  test('never has two players open', async () => {
    await checkRandomSteps(async steps => {
      for (const currentStep of steps) {
        await runSteps([currentStep]);

        expect(countOpenPlayers()).toBeLessThanOrEqual(1);
      }
    });
  });

  test('never accesses the cache while a player is open', async () => {
    await checkRandomSteps(async steps => {
      const openPlayerCounts = [];
      for (const [methodName, method] of Object.entries(trackDirectory)) {
        trackDirectory[methodName] = (...parameters) => {
          openPlayerCounts.push(countOpenPlayers());
          return method(...parameters);
        };
      }

      await runSteps(steps);

      expect(openPlayerCounts.filter(count => count > 0)).toEqual([]);
    });
  });

  test('renders only the last of several quick tempo changes', async () => {
    await startAndLoad();
    const writeFile = jest.spyOn(trackDirectory, 'writeFile');

    await runSteps([121, 122, 123].map(bpm => ({ bpm, delayMs: RESTART_DEBOUNCE_MS - 1 })));
    await jest.advanceTimersByTimeAsync(1);

    expect(writeFile.mock.calls.map(([name]) => name)).toEqual([expect.stringMatching(/^123bpm/)]);
  });

  test('plays the last pattern that was started', async () => {
    await checkRandomSteps(async steps => {
      await runSteps([...steps, { bpm: 200, delayMs: 2 * RESTART_DEBOUNCE_MS }]);

      expect(loadPlayer).toHaveBeenLastCalledWith(expect.stringContaining('200bpm'));
      expect(players.at(-1).play).toHaveBeenCalledTimes(1);
      expect(players.at(-1).release).not.toHaveBeenCalled();
    });
  });
});

describe('failing', () => {
  const error = new Error('Injected failure');

  function expectOnlyError(message) {
    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(listener.onError.mock.calls[0][0].message).toContain(message);
    expect(listener.onEnd).not.toHaveBeenCalled();
    expect(countOpenPlayers()).toBe(0);
  }

  test.each(['listFiles', 'writeFile'])('reports a failure of %s', async methodName => {
    jest.spyOn(trackDirectory, methodName).mockRejectedValue(error);

    await startAndLoad();

    expectOnlyError(error.message);
  });

  test('reports a write that never finishes', async () => {
    jest.spyOn(trackDirectory, 'writeFile').mockReturnValue(new Promise(() => {}));

    await startAndLoad();
    await jest.advanceTimersByTimeAsync(PREPARE_TIMEOUT_MS);

    expectOnlyError('not ready');
  });

  test('reports a failed load', async () => {
    loadPlayer.mockRejectedValue(error);

    await startAndLoad();

    expectOnlyError(error.message);
  });

  test('deletes a track that failed to load', async () => {
    loadPlayer.mockRejectedValue(error);

    await startAndLoad();

    expect(await trackDirectory.listFiles()).toEqual([]);
  });

  test('reports a load timeout, and releases the player when it arrives', async () => {
    loadPlayer.mockImplementation(() => loadMockPlayer(2 * LOAD_TIMEOUT_MS));

    await startAndLoad();
    await jest.runAllTimersAsync();

    expectOnlyError('did not load');
  });

  test('starts again after a load that never finishes', async () => {
    loadPlayer.mockReturnValueOnce(new Promise(() => {}));
    await startAndLoad();
    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);

    const player = await startAndLoad();

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test.each([false, true])('reports a player stuck at 0 with isPlaying %s', async isPlaying => {
    const player = await startAndLoad();

    await reportStatus(player, 0, isPlaying);
    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expectOnlyError('did not start');
  });

  test('reports a failure during playback', async () => {
    const player = await startAndLoad();
    await reportStatus(player, 12);

    player.fail(error);
    await reportStatus(player, 100, false);

    expectOnlyError(error.message);
  });

  test('reports a failed status request', async () => {
    const player = await startAndLoad();

    player.getStatus.mockRejectedValue(error);
    await jest.advanceTimersByTimeAsync(POSITION_POLL_INTERVAL_MS);

    expectOnlyError(error.message);
  });
});
