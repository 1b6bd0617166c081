import type { FileDirectory } from '../files';
import type { AudioPlayer } from './audioPlayer';
import type { Clicker, ClickPattern } from './clicker';
import type { ReadSampleFile } from './clickSamples';
import { createPlayback, type Playback } from './playback';
import { createTrackCache } from './trackCache';

/** Keeps a player that never finishes loading from blocking every later start. */
export const LOAD_TIMEOUT_MS = 3000;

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
  // Starts run one at a time, so the previous player is always released before the cache changes
  // and before the next player loads.
  let startQueue = Promise.resolve();

  async function startPlayback(
    playback: Playback,
    pattern: ClickPattern,
    volume: number,
  ): Promise<void> {
    if (playback.isStopped()) {
      return;
    }
    const trackName = await trackCache.prepareTrack(pattern);
    if (playback.isStopped()) {
      return;
    }
    const options = { volume, isLooping: pattern.barCount === null };
    try {
      // The playback also receives a player that loads after the timeout, in order to release it.
      await applyLoadTimeout(loadPlayer(trackName).then(player => playback.start(player, options)));
    } catch (error) {
      // The file may be corrupt. Without it, the next start renders the track again.
      await trackDirectory.deleteFile(trackName);
      throw error;
    }
  }

  function stopClicks(): void {
    currentPlayback?.stop();
    currentPlayback = null;
  }

  return {
    startClicks(pattern, volume, listener) {
      stopClicks();
      const playback = createPlayback(listener);
      currentPlayback = playback;
      startQueue = startQueue
        .then(() => startPlayback(playback, pattern, volume))
        .catch(playback.fail);
    },
    stopClicks,
  };
}
