import type { FileDirectory } from '../files';
import type { AudioPlayer } from './audioPlayer';
import { getLoopStartMs } from './beatOffsets';
import type { Clicker, ClickPattern } from './clicker';
import type { ReadSampleFile } from './clickSamples';
import { createPlayback, type Playback } from './playback';
import { createTrackCache } from './trackCache';

/** Keeps a player that never finishes loading from blocking every later start. */
export const LOAD_TIMEOUT_MS = 3000;

/** Of a series of quick tempo changes, only the last is rendered. */
export const RESTART_DEBOUNCE_MS = 300;

export interface ClickerDependencies {
  /** A cache directory that holds nothing but click tracks. */
  trackDirectory: FileDirectory;
  readSampleFile: ReadSampleFile;
  /** Loads the file `trackName` of `trackDirectory`. */
  loadPlayer(trackName: string): Promise<AudioPlayer>;
}

function applyLoadTimeout(load: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The player did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    load.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/**
 * Returns a Clicker that renders each pattern to a WAV file and plays that file, so that the audio
 * clock times every beat. JavaScript timers are not steady enough for a metronome.
 */
export function createClicker({
  trackDirectory,
  readSampleFile,
  loadPlayer,
}: ClickerDependencies): Clicker {
  const trackCache = createTrackCache(trackDirectory, readSampleFile);
  let currentPlayback: Playback | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  // Starts run one at a time, so the previous player is always released before the cache changes
  // and before the next player loads.
  let startQueue = Promise.resolve();

  async function startPlayback(playback: Playback, pattern: ClickPattern): Promise<void> {
    if (playback.isStopped()) {
      return;
    }
    const trackName = await trackCache.prepareTrack(pattern);
    if (playback.isStopped()) {
      return;
    }
    const loopStartMs = getLoopStartMs(pattern);
    try {
      // The playback also receives a player that loads after the timeout, in order to release it.
      await applyLoadTimeout(
        loadPlayer(trackName).then(player => playback.start(player, loopStartMs)),
      );
    } catch (error) {
      // The file may be corrupt. Without it, the next start renders the track again.
      await trackDirectory.deleteFile(trackName);
      throw error;
    }
  }

  function enqueueStart(playback: Playback, pattern: ClickPattern): void {
    startQueue = startQueue.then(() => startPlayback(playback, pattern)).catch(playback.fail);
  }

  function stopClicks(): void {
    clearTimeout(restartTimer);
    currentPlayback?.stop();
    currentPlayback = null;
  }

  return {
    startClicks(pattern, volume, listener) {
      const isRestart = currentPlayback !== null && !currentPlayback.isStopped();
      stopClicks();
      const playback = createPlayback(volume, listener);
      currentPlayback = playback;
      if (isRestart) {
        restartTimer = setTimeout(() => enqueueStart(playback, pattern), RESTART_DEBOUNCE_MS);
      } else {
        enqueueStart(playback, pattern);
      }
    },
    setVolume: volume => currentPlayback?.setVolume(volume),
    stopClicks,
  };
}
