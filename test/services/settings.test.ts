import { resolveLocale } from '../../src/locales/resolveLocale';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { loadSettings } from '../../src/services/settingsStorage';

function createStorage(getItem: () => Promise<string | null>) {
  return { getItem, setItem: jest.fn() };
}

test('a fresh install has the specified defaults', async () => {
  expect(await loadSettings(createStorage(async () => null))).toEqual({
    language: null,
    theme: 'system',
    metronomeVolume: 0.8,
    accentFirstBeat: true,
    beatsPerBar: 4,
    countInBars: null,
    playTextSize: 28,
    autoStartMetronome: false,
    songSort: 'title',
    practiceMinutes: 20,
    lastBackupAt: null,
  });
});

test('one unreadable setting falls back alone', async () => {
  const storage = createStorage(async () => '{"theme":"dark","beatsPerBar":13}');
  expect(await loadSettings(storage)).toMatchObject({ theme: 'dark', beatsPerBar: 4 });
});

test.each([
  { language: 'it' },
  { metronomeVolume: '0.5' },
  { metronomeVolume: 1.1 },
  { accentFirstBeat: 0 },
  { beatsPerBar: 2.5 },
  { countInBars: 3 },
  { lastBackupAt: '2026-02-30T12:00:00.000Z' },
  { unknownKey: true },
])('the invalid setting %j is ignored', async record => {
  const storage = createStorage(async () => JSON.stringify(record));
  expect(await loadSettings(storage)).toEqual(DEFAULT_SETTINGS);
});

test.each(['{', '[]', 'null'])('the record %j gives the defaults', async record => {
  expect(await loadSettings(createStorage(async () => record))).toEqual(DEFAULT_SETTINGS);
});

test('a failed read gives the defaults', async () => {
  const storage = createStorage(() => Promise.reject(new Error('Read failed')));
  expect(await loadSettings(storage)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  [['pt-BR'], 'pt'],
  [['de_AT', 'fr'], 'de'],
  [['ca-ES', 'es-419'], 'es'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('the device locales %j select %s', (localeTags, expectedLanguage) => {
  expect(resolveLocale(null, localeTags).language).toBe(expectedLanguage);
});
