import fc from 'fast-check';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { BACKUP_LIMITS } from '../../src/model/backup';
import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { normalizeMultilineText, normalizeText } from '../../src/model/text';
import { createBackupBytes } from '../../src/services/createBackupBytes';
import { copyThroughBackup } from '../database/backupRoundTrip';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { createSetlistSpec, createTestStore } from '../support/storeFixtures';

const rawText = fc.string({ unit: 'binary', maxLength: 12 });
const text = rawText.map(normalizeText);
const requiredText = text.filter(value => value !== '');
const song = fc.record({
  title: requiredText,
  artist: text,
  startChord: text,
  key: text,
  bpm: fc.option(fc.integer({ min: 20, max: 300 })),
  hint: text,
  notes: rawText.map(value => normalizeMultilineText(`  ${value}`)),
});
const setlistSpec = fc.record({
  name: requiredText,
  songs: fc.array(song, { minLength: 1, maxLength: 6 }),
  sessionCount: fc.nat(4),
});

afterEach(() => jest.restoreAllMocks());

test('a backup holds any text unchanged', async () => {
  const [store, target] = [await createTestStore(), await createTestStore()];
  await fc.assert(
    fc.asyncProperty(fc.array(setlistSpec, { maxLength: 4 }), async specs => {
      const expected = buildLibrary(specs);
      await store.replaceLibrary(expected);

      const library = await copyThroughBackup(store, target);

      expect(library).toEqual(store.readLibrary());
      expect(library.songs).toEqual(expect.arrayContaining(expected.songs));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a backup holds dates, sections, performances and play times', async () => {
  const store = await createTestStore();
  await store.replaceLibrary(createDemoLibrary());
  expect(await copyThroughBackup(store, await createTestStore())).toEqual(store.readLibrary());
});

test('a backup holds every setting except the time of the last backup', async () => {
  const settings = { ...DEFAULT_SETTINGS, language: 'de', autoStartMetronome: true } as const;
  const backup = await parseBackup(await createBackupBytes(await createTestStore(), settings));
  expect(backup.settings).toEqual({ ...settings, lastBackupAt: undefined });
});

test('a session of 30 songs takes under 1,500 bytes', async () => {
  const titles = Array.from({ length: 30 }, (_value, index) => `Song number ${index}`);
  const store = await createTestStore([
    { ...createSetlistSpec('Gig', ...titles), sessionCount: 50 },
  ]);
  expect((await createBackupBytes(store, DEFAULT_SETTINGS)).length / 50).toBeLessThan(1500);
});

test.each([
  ['countLibraryRows', BACKUP_LIMITS.rowCount],
  ['countLongTextBytes', BACKUP_LIMITS.megabytes * 1_000_000],
])('no backup is created, and nothing is loaded, when %s exceeds %i', async (method, limit) => {
  const store = await createTestStore();
  jest.spyOn(store, method).mockReturnValue(limit + 1);
  jest.spyOn(store, 'readLibraryWithoutEntries');

  await expect(createBackupBytes(store, DEFAULT_SETTINGS)).rejects.toThrow('"tooLarge"');
  expect(store.readLibraryWithoutEntries).not.toHaveBeenCalled();
});

test('no backup is created when only the finished file exceeds the size limit', async () => {
  const store = await createTestStore([FRIDAY_GIG]);
  jest.replaceProperty(BACKUP_LIMITS, 'megabytes', 0.001);

  await expect(createBackupBytes(store, DEFAULT_SETTINGS)).rejects.toThrow('"tooLarge"');
});

test('no backup is created of rows that a restore would refuse', async () => {
  const store = await createTestStore();
  const library = buildLibrary([FRIDAY_GIG]);
  library.songs[0].position = 7;
  await store.replaceLibrary(library);

  await expect(createBackupBytes(store, DEFAULT_SETTINGS)).rejects.toThrow('"damaged"');
});

test('no backup is created when a write occurs between its reads', async () => {
  const store = await createTestStore([{ ...FRIDAY_GIG, sessionCount: 2 }]);
  const resetScores = () => store.resetScores(store.listSetlists()[0].id);

  await expect(createBackupBytes(store, DEFAULT_SETTINGS, resetScores)).rejects.toThrow('revision');
});
