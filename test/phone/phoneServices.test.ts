import { fakeAsyncStorage, fakeFileSystem, fakeSound, fakeSqlite } from './nativeFakes';

import { NativeModules, Platform } from 'react-native';

import { createPhoneServices } from '../../src/services/phone/phoneServices';
import { createMockListener, createPattern } from '../clicker/clickerFixtures';

const { CachesDirectoryPath, DocumentDirectoryPath } = fakeFileSystem.constants;

afterEach(() => jest.useRealTimers());

test('opens no database or player until a service is used', () => {
  createPhoneServices();

  expect(fakeSqlite.getOpenHandleCount()).toBe(0);
  expect(fakeSound.listPlayers()).toEqual([]);
});

test('stores snapshots in the persistent directory', async () => {
  await createPhoneServices().snapshotDirectory.writeFile('a.json', [btoa('{}')]);

  expect(fakeFileSystem.listFilePaths()).toContain(`${DocumentDirectoryPath}/snapshots/a.json`);
});

test('plays a click track from the cache directory', async () => {
  jest.useFakeTimers();

  createPhoneServices().clicker.startClicks(createPattern(), 0.8, createMockListener());
  await jest.advanceTimersByTimeAsync(fakeSound.loadDurationMs);

  expect(fakeSound.listPlayers()).toMatchObject([
    { isPlaying: true, path: expect.stringContaining(CachesDirectoryPath) },
  ]);
});

test('accepts a pedal subscription in a build without the native module', () => {
  const { pedals } = createPhoneServices();

  expect(NativeModules.PedalKeys).toBeUndefined();
  expect(() => pedals.subscribe(() => {})()).not.toThrow();
});

test('reads a font from the app bundle', async () => {
  const path = Platform.select({
    android: 'fonts/Barlow-SemiBold.ttf',
    ios: 'Barlow_600SemiBold.ttf',
  });
  fakeFileSystem.addBundledFile(path, Uint8Array.of(0, 1, 255));

  expect([...(await createPhoneServices().readFontFile('semiBold'))]).toEqual([0, 1, 255]);
});

describe('settingsStorage', () => {
  test('returns null for a missing key', async () => {
    expect(await createPhoneServices().settingsStorage.getItem('theme')).toBeNull();
  });

  test('persists a value for the next launch', async () => {
    await createPhoneServices().settingsStorage.setItem('theme', 'dark');

    expect(await createPhoneServices().settingsStorage.getItem('theme')).toBe('dark');
  });

  test('rejects when the native write fails', async () => {
    const { settingsStorage } = createPhoneServices();
    jest.spyOn(fakeAsyncStorage.nativeModule, 'setValues').mockRejectedValueOnce(new Error('EIO'));

    await expect(settingsStorage.setItem('theme', 'dark')).rejects.toThrow('EIO');
  });
});
