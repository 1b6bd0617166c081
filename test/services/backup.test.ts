import fc from 'fast-check';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { parseBackup } from '../../src/model/backup';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { normalizeText } from '../../src/model/text';
import { createBackupBytes } from '../../src/services/snapshots';
import { createTestStore } from '../support/storeFixtures';

const text = fc.string({ unit: 'binary', maxLength: 12 }).map(normalizeText);
const requiredText = text.filter(value => value !== '');
const song = fc.record({
  title: requiredText,
  artist: text,
  startChord: text,
  key: text,
  bpm: fc.option(fc.integer({ min: 20, max: 300 })),
  hint: text,
  notes: text,
});
const setlistSpec = fc.record({
  name: requiredText,
  songs: fc.array(song, { minLength: 1, maxLength: 6 }),
  sessionCount: fc.nat(4),
});

async function createDemoBackupText() {
  const store = await createTestStore();
  await store.replaceLibrary(createDemoLibrary());
  return Buffer.from(createBackupBytes(store, DEFAULT_SETTINGS)).toString();
}

function parseText(backupText: string) {
  return parseBackup(Uint8Array.from(Buffer.from(backupText)));
}

test('restoring a backup gives back the same library and settings', async () => {
  const [source, target] = [await createTestStore(), await createTestStore()];
  const settings = { ...DEFAULT_SETTINGS, language: 'de', beatsPerBar: 3 } as const;

  await fc.assert(
    fc.asyncProperty(fc.array(setlistSpec, { minLength: 1, maxLength: 4 }), async specs => {
      const library = buildLibrary(specs);
      const [{ id: songId, setlistId }] = library.songs;
      await source.replaceLibrary(library);
      await source.recordHintShown(await source.startSession(setlistId, 'retry', [songId]), songId);

      const backup = parseBackup(createBackupBytes(source, settings));
      await target.replaceLibrary(backup.library);

      expect(target.readLibrary()).toEqual(source.readLibrary());
      expect(target.readLibrary().songs).toEqual(expect.arrayContaining(library.songs));
      expect(backup.settings).toEqual(settings);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a backup that a text editor reformatted and gave a byte order mark is accepted', async () => {
  const reformatted = JSON.stringify(JSON.parse(await createDemoBackupText()), null, 2);
  expect(parseText(`\ufeff${reformatted}`).library.setlists).toHaveLength(4);
});

test.each(['', 'Title,Key', '{"name":"other"}', '[]', 'null'])(
  'the file %j is foreign',
  content => {
    expect(() => parseText(content)).toThrow('"foreign"');
  },
);

test('a truncated backup is damaged', async () => {
  const backupText = await createDemoBackupText();
  expect(() => parseText(backupText.slice(0, -10))).toThrow('"damaged"');
});

test('a backup with a higher version is newer, whatever else it holds', () => {
  expect(() => parseText('{"format":"setmark-backup","version":2}')).toThrow('"newer"');
});

test.each([
  ['a BPM out of range', ({ songs }) => Object.assign(songs[0], { bpm: 999 })],
  ['a repeated song id', ({ songs }) => Object.assign(songs[0], { id: songs[1].id })],
  ['a song without a setlist', ({ setlists }) => setlists.pop()],
  ['a gap in the song positions', ({ songs }) => songs.shift()],
  ['an entry without a session', ({ sessions }) => sessions.pop()],
  [
    'two active sessions',
    ({ sessions }) =>
      sessions.forEach(row => Object.assign(row, { status: 'active', endedAt: null })),
  ],
  [
    'an active session past its end',
    ({ sessions }) =>
      Object.assign(sessions[0], { status: 'active', endedAt: null, currentIndex: 99 }),
  ],
])('a backup with %s is damaged', async (_case, corruptLibrary) => {
  const json = JSON.parse(await createDemoBackupText());
  corruptLibrary(json.library);
  expect(() => parseText(JSON.stringify(json))).toThrow('"damaged"');
});
