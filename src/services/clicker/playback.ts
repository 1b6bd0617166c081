import type { AudioPlayer, PlayerStatus } from './audioPlayer';
import type { ClickListener } from './clicker';

/** Covers rendering, writing and loading the track. */
export const PREPARE_TIMEOUT_MS = 10_000;
/** From `play` until the position advances. Allows for a Bluetooth output that is in standby. */
export const START_TIMEOUT_MS = 3000;

/** Short, so that the first position arrives early in the first beat. */
const START_POLL_INTERVAL_MS = 16;
export const POSITION_POLL_INTERVAL_MS = 250;

/** The lifetime of one `startClicks` call. After it stops, its listener is not called again. */
export interface Playback {
  isStopped(): boolean;
  /** Takes ownership of `player`: plays it, or releases it if the playback has already stopped. */
  start(player: AudioPlayer, loopStartMs: number | null): void;
  setVolume(volume: number): void;
  stop(): void;
  /** Stops and calls the listener's `onError`. */
  fail(error: unknown): void;
}

export function createPlayback(initialVolume: number, listener: ClickListener): Playback {
  let volume = initialVolume;
  let state: 'preparing' | 'starting' | 'playing' | 'stopped' = 'preparing';
  let activePlayer: AudioPlayer | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let failureTimer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    state = 'stopped';
    clearTimeout(pollTimer);
    clearTimeout(failureTimer);
    activePlayer?.release();
    activePlayer = null;
  }

  function end(): void {
    if (state !== 'stopped') {
      stop();
      listener.onEnd();
    }
  }

  function fail(error: unknown): void {
    if (state !== 'stopped') {
      stop();
      listener.onError(error);
    }
  }

  function setFailureTimeout(message: string, timeoutMs: number): void {
    clearTimeout(failureTimer);
    failureTimer = setTimeout(
      () => fail(new Error(`${message} within ${timeoutMs} ms`)),
      timeoutMs,
    );
  }

  // Native players report neither a failure to start nor every interruption, so they are polled.
  function schedulePoll(delayMs: number): void {
    pollTimer = setTimeout(() => activePlayer?.getStatus().then(handleStatus, fail), delayMs);
  }

  function handleStatus({ positionMs, isPlaying }: PlayerStatus): void {
    if (state === 'starting' && isPlaying && positionMs > 0) {
      state = 'playing';
      clearTimeout(failureTimer);
    }
    if (state === 'starting') {
      schedulePoll(START_POLL_INTERVAL_MS);
    } else if (state === 'playing' && isPlaying) {
      schedulePoll(POSITION_POLL_INTERVAL_MS);
      listener.onPosition(positionMs);
    } else {
      // An interrupted player that is not released resumes by itself after the interruption.
      end();
    }
  }

  function start(player: AudioPlayer, loopStartMs: number | null): void {
    if (state === 'stopped') {
      player.release();
      return;
    }
    state = 'starting';
    activePlayer = player;
    setFailureTimeout('The player did not start', START_TIMEOUT_MS);
    schedulePoll(START_POLL_INTERVAL_MS);
    player.play({ volume, loopStartMs }).then(end, fail);
  }

  function setVolume(newVolume: number): void {
    volume = newVolume;
    activePlayer?.setVolume(volume);
  }

  setFailureTimeout('The track was not ready', PREPARE_TIMEOUT_MS);
  return { isStopped: () => state === 'stopped', start, setVolume, stop, fail };
}
