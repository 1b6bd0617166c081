import { createMemoryDirectory } from '../../dev/standIns/memoryDirectory';
import { readNodeFontFile } from '../../dev/standIns/readNodeFontFile';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { listBeatOffsets } from '../../src/services/clicker/beatOffsets';
import type { ClickListener, ClickPattern } from '../../src/services/clicker/clicker';
import { BYTES_PER_FRAME, SAMPLE_RATE_HZ } from '../../src/services/clicker/wav';
import { checkFileSize, type NamedFile } from '../../src/services/files';
import { createIncomingFileQueue } from '../../src/services/incomingFiles';
import type { PedalCommand } from '../../src/services/pedals';

/** The onsets that the real track has: those of its first bar when the pattern is endless. */
function getBeatTimesMs(pattern: ClickPattern) {
  return listBeatOffsets(pattern)
    .slice(0, pattern.accents.length * (pattern.barCount ?? 1))
    .map(byteOffset => (byteOffset / BYTES_PER_FRAME / SAMPLE_RATE_HZ) * 1000);
}

function createTestClicker() {
  const clicker = {
    playback: null as {
      pattern: ClickPattern;
      volume: number;
      listener: ClickListener;
      beatTimesMs: number[];
    } | null,
    startClicks(pattern: ClickPattern, volume: number, listener: ClickListener) {
      clicker.playback = { pattern, volume, listener, beatTimesMs: getBeatTimesMs(pattern) };
    },
    setVolume(volume: number) {
      if (clicker.playback) {
        clicker.playback.volume = volume;
      }
    },
    stopClicks() {
      clicker.playback = null;
    },
  };
  return clicker;
}

function createTestPedals() {
  const listeners = new Set<(command: PedalCommand) => void>();
  return {
    subscribe(listener: (command: PedalCommand) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    isCapturing: () => listeners.size > 0,
    /** Call inside `act`. */
    pressPedal: (command: PedalCommand) => [...listeners].forEach(listener => listener(command)),
  };
}

function createTestIncomingFiles() {
  const queue = createIncomingFileQueue();
  return {
    ...queue,
    /** Call inside an async `act`, or before rendering for a cold start. */
    openFile(file: NamedFile) {
      queue.enqueueFile(async maxByteCount => {
        checkFileSize(file.bytes.length, maxByteCount);
        return file;
      });
    },
  };
}

export function createTestServices<Driver extends SqlDriver>(sqlDriver: Driver) {
  const storedItems = new Map<string, string>();
  return {
    sqlDriver,
    clicker: createTestClicker(),
    pedals: createTestPedals(),
    incomingFiles: createTestIncomingFiles(),
    readFontFile: readNodeFontFile,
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
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    device: {
      getLocaleTags: jest.fn(() => ['en-GB']),
      getRegionCode: jest.fn(() => 'GB'),
      getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
      getFontScale: jest.fn(() => 1),
      setKeepAwake: jest.fn(),
      setNativeTheme: jest.fn(),
      setAccessibilityFocus: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
  };
}
