import Sound from 'react-native-sound';

import type { AudioPlayer } from '../clicker/audioPlayer';

const MS_PER_SECOND = 1000;
const INFINITE_LOOP_COUNT = -1;

/** A player may report completion while the end of the track is still in the output buffer. */
const EARLY_COMPLETION_TOLERANCE_MS = 500;

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    // The base path must be '': the library would prepend a callback in that position to `path`.
    const sound = new Sound(path, '', (error: unknown) => {
      if (error) {
        reject(new Error(`Could not load the sound at ${path}`, { cause: error }));
      } else {
        resolve(sound);
      }
    });
  });
}

/** `path` is absolute. iOS parses it as a URL, so it must not contain spaces. */
export async function loadSoundPlayer(path: string): Promise<AudioPlayer> {
  // 'Playback' ignores the iPhone's silent switch. With mixWithOthers, iOS rejects the category.
  Sound.setCategory('Playback', false);
  const sound = await loadSound(path);

  return {
    async play({ volume, isLooping }) {
      sound.setVolume(volume);
      sound.setNumberOfLoops(isLooping ? INFINITE_LOOP_COUNT : 0);
      const startedAtMs = Date.now();
      const isSuccess = await new Promise<boolean>(resolve => sound.play(resolve));

      // Android reports a playback error as success, so an early completion is a failure too.
      const elapsedMs = Date.now() - startedAtMs;
      const expectedMs = isLooping ? Infinity : sound.getDuration() * MS_PER_SECOND;
      if (!isSuccess || elapsedMs < expectedMs - EARLY_COMPLETION_TOLERANCE_MS) {
        throw new Error(`Playback of ${path} failed after ${elapsedMs} ms`);
      }
    },

    getStatus() {
      // `sound.isPlaying()` misses a failed start on iOS and a loss of audio focus on Android.
      return new Promise(resolve => {
        sound.getCurrentTime((seconds, isPlaying) => {
          resolve({ positionMs: seconds * MS_PER_SECOND, isPlaying });
        });
      });
    },

    release() {
      sound.release();
    },
  };
}
