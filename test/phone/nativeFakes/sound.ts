// The native half of react-native-sound: RNSound.mm and Sound.kt. Players follow Jest's fake clock.
import { Platform } from 'react-native';

import { parseWav } from '../../clicker/audioAnalysis';
import { fakeFileSystem } from './fileSystem';
import { registerNativeModule } from './registerNativeModule';

const IS_IOS = Platform.OS === 'ios';
const LOAD_DURATION_MS = 30;

class FakePlayer {
  volume = 1;
  isLooping = false;
  isPlaying = false;
  onCompletion?: (isSuccess: boolean) => void;
  path: string;
  durationMs: number;
  pausedPositionMs = 0;
  private resumedAtMs = 0;
  private endTimer?: ReturnType<typeof setTimeout>;

  constructor(path: string) {
    const { dataByteCount, bytesPerSecond } = parseWav(fakeFileSystem.readFile(path));
    this.path = path;
    this.durationMs = (dataByteCount * 1000) / bytesPerSecond;
  }

  getPositionMs() {
    const elapsedMs = this.isPlaying ? Date.now() - this.resumedAtMs : 0;
    return (this.pausedPositionMs + elapsedMs) % this.durationMs;
  }

  resume() {
    this.isPlaying = true;
    this.resumedAtMs = Date.now();
    if (!this.isLooping) {
      const remainingMs = this.durationMs - this.pausedPositionMs;
      this.endTimer = setTimeout(() => this.complete(true), remainingMs);
    }
  }

  pause() {
    this.pausedPositionMs = this.getPositionMs();
    this.isPlaying = false;
    clearTimeout(this.endTimer);
  }

  complete(isSuccess: boolean) {
    this.pause();
    this.onCompletion?.(isSuccess);
  }
}

const players = new Map<number, FakePlayer>();
let category: { name: string; mixWithOthers: boolean } | null;
let isOutputAvailable: boolean;

function canOpenFile(path: string) {
  // iOS passes the path to URLWithString without escaping it.
  const isValidPath = !IS_IOS || encodeURI(path) === path;
  return isValidPath && fakeFileSystem.listFilePaths().includes(path);
}

function updatePlayer(key: number, changes: Partial<FakePlayer>) {
  Object.assign(players.get(key) ?? {}, changes);
}

function failPlayer(player: FakePlayer) {
  // Android's error listener invokes the completion callback with true.
  player.complete(!IS_IOS);
}

const platformMethods = Platform.select<object>({
  ios: {
    getDirectories: () => ({ MainBundlePath: fakeFileSystem.constants.MainBundlePath }),
    setNumberOfLoops: (key: number, count: number) => updatePlayer(key, { isLooping: count < 0 }),
  },
  android: {
    setLooping: (key: number, isLooping: boolean) => updatePlayer(key, { isLooping }),
  },
});

const nativeModule = {
  ...platformMethods,
  addListener() {},
  removeListeners() {},
  setVolume: (key: number, volume: number) => updatePlayer(key, { volume }),
  setCurrentTime: (key: number, seconds: number) =>
    updatePlayer(key, { pausedPositionMs: seconds * 1000 }),

  setCategory(name: string, mixWithOthers: boolean) {
    category = { name, mixWithOthers };
  },

  prepare(path: string, key: number, _options: object, callback) {
    if (!canOpenFile(path)) {
      const error = IS_IOS
        ? { code: 'ENSOSSTATUSERRORDOMAIN2003334207', message: 'OSStatus error 2003334207' }
        : { code: -1, message: 'resource not found' };
      setTimeout(() => callback(error), LOAD_DURATION_MS);
      return;
    }
    const player = new FakePlayer(path);
    players.set(key, player);
    setTimeout(() => callback(null, { duration: player.durationMs / 1000 }), LOAD_DURATION_MS);
  },

  play(key: number, onCompletion) {
    const player = players.get(key)!;
    player.onCompletion = onCompletion;
    if (isOutputAvailable) {
      player.resume();
    } else if (!IS_IOS) {
      // iOS ignores the result of [AVAudioPlayer play] and never calls back.
      failPlayer(player);
    }
  },

  getCurrentTime(key: number, callback) {
    const player = players.get(key);
    const seconds = player ? player.getPositionMs() / 1000 : -1;
    callback(seconds, player?.isPlaying ?? false);
  },

  release(key: number) {
    players.get(key)?.pause();
    players.delete(key);
  },
};

export const fakeSound = {
  loadDurationMs: LOAD_DURATION_MS,

  getCategory: () => category,
  /** Returns the players that are not released. */
  listPlayers: () => [...players.values()],

  /** A call begins or headphones are unplugged: players pause without calling back. */
  beginInterruption: () => players.forEach(player => player.pause()),
  failPlayback: () => players.forEach(failPlayer),

  /** Makes every later `play` fail to start. */
  disableOutput() {
    isOutputAvailable = false;
  },
};

registerNativeModule('RNSound', nativeModule);
beforeEach(() => {
  players.clear();
  category = null;
  isOutputAvailable = true;
});
