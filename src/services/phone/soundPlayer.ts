import Sound from 'react-native-sound';

import type { AudioPlayer, PlayerStatus } from '../clicker/audioPlayer';

const MS_PER_SECOND = 1000;
const INFINITE_LOOP_COUNT = -1;

/** A player may report completion while the end of the track is still in the output buffer. */
const EARLY_COMPLETION_TOLERANCE_MS = 500;

/** Longer than the pause between the end of a track and its restart by `repeatFrom`. */
export const RESTART_GRACE_MS = 500;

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

/** `expectedMs` is the time until the end of the track. */
async function playToEnd(sound: Sound, expectedMs: number): Promise<void> {
  const startedAtMs = Date.now();
  const isSuccess = await new Promise<boolean>(resolve => sound.play(resolve));
  // Android reports a playback error as success, so an early completion is a failure too.
  const elapsedMs = Date.now() - startedAtMs;
  if (!isSuccess || elapsedMs < expectedMs - EARLY_COMPLETION_TOLERANCE_MS) {
    throw new Error(`Playback failed after ${elapsedMs} ms of ${expectedMs} ms`);
  }
}

/** The native players can only loop a whole file, so a partial loop is restarted from here. */
async function repeatFrom(sound: Sound, loopStartMs: number, durationMs: number): Promise<never> {
  while (true) {
    sound.setCurrentTime(loopStartMs / MS_PER_SECOND);
    await playToEnd(sound, durationMs - loopStartMs);
  }
}

function readStatus(sound: Sound): Promise<PlayerStatus> {
  // `sound.isPlaying()` misses a failed start on iOS and a pause by the system.
  return new Promise(resolve => {
    sound.getCurrentTime((seconds, isPlaying) => {
      resolve({ positionMs: seconds * MS_PER_SECOND, isPlaying });
    });
  });
}

/** `path` is absolute. iOS parses it as a URL, so it must not contain spaces. */
export async function loadSoundPlayer(path: string): Promise<AudioPlayer> {
  // 'Playback' ignores the iPhone's silent switch. Mixing depends on this library's patch.
  Sound.setCategory('Playback', true);
  const sound = await loadSound(path);
  const durationMs = sound.getDuration() * MS_PER_SECOND;
  let hasPartialLoop = false;

  return {
    async play({ volume, loopStartMs }) {
      const hasNativeLoop = loopStartMs === 0;
      hasPartialLoop = loopStartMs !== null && !hasNativeLoop;
      sound.setVolume(volume);
      sound.setNumberOfLoops(hasNativeLoop ? INFINITE_LOOP_COUNT : 0);
      await playToEnd(sound, hasNativeLoop ? Infinity : durationMs);
      if (loopStartMs !== null) {
        await repeatFrom(sound, loopStartMs, durationMs);
      }
    },

    setVolume(volume) {
      sound.setVolume(volume);
    },

    async getStatus() {
      const status = await readStatus(sound);
      if (status.isPlaying || !hasPartialLoop) {
        return status;
      }
      await new Promise<void>(resolve => setTimeout(resolve, RESTART_GRACE_MS));
      return readStatus(sound);
    },

    release() {
      sound.release();
    },
  };
}
