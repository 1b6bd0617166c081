import { createMemoryDirectory } from '../../dev/standIns/memoryDirectory';
import type { ClickListener, ClickPattern } from '../../src/services/clicker/clicker';
import type { SqlDriver } from '../../src/database/sqlDriver';

/** Records the beat times that it is asked for: one bar of them when the pattern is endless. */
function createTestClicker() {
  const clicker = {
    playback: null as {
      pattern: ClickPattern;
      volume: number;
      listener: ClickListener;
      beatTimesMs: number[];
    } | null,
    startClicks(pattern: ClickPattern, volume: number, listener: ClickListener) {
      const length = pattern.beatsPerBar * (pattern.barCount ?? 1);
      const beatTimesMs = Array.from({ length }, (_value, index) => (index * 60_000) / pattern.bpm);
      clicker.playback = { pattern, volume, listener, beatTimesMs };
    },
    stopClicks() {
      clicker.playback = null;
    },
  };
  return clicker;
}

export function createTestServices<Driver extends SqlDriver>(sqlDriver: Driver) {
  const storedItems = new Map<string, string>();
  return {
    sqlDriver,
    clicker: createTestClicker(),
    snapshotDirectory: createMemoryDirectory(),
    settingsStorage: {
      getItem: jest.fn(async (key: string) => storedItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => {
        storedItems.set(key, value);
      }),
    },
    fileExchange: {
      pickFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    device: {
      getLocaleTags: jest.fn(() => ['en-GB']),
      getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
      getFontScale: jest.fn(() => 1),
      setKeepAwake: jest.fn(),
      setNativeTheme: jest.fn(),
      setAccessibilityFocus: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  };
}
