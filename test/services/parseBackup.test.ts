import { isBackupFile, MAX_BACKUP_BYTES, BACKUP_LIMITS } from '../../src/model/backup';
import { parseBackup } from '../../src/model/backupFormat/parseBackup';
import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createBackupBytes } from '../../src/services/createBackupBytes';
import { createVersion1Backup, encodeText, parseJsonBytes } from '../database/version1Files';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { createTestStore } from '../support/storeFixtures';

let backupText: string;

beforeAll(async () => {
  const store = await createTestStore([{ ...FRIDAY_GIG, sessionCount: 2 }]);
  backupText = Buffer.from(await createBackupBytes(store, DEFAULT_SETTINGS)).toString();
});

function parseText(text: string) {
  return parseBackup(encodeText(text));
}

test('a backup that a text editor reformatted and gave a byte order mark is accepted', async () => {
  const reformatted = JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n');
  expect(await parseText(`\ufeff${reformatted}`)).toEqual(await parseText(backupText));
});

test('a backup with any one digit changed is refused', async () => {
  for (const { 0: digit, index } of backupText.matchAll(/\d/g)) {
    const changedDigit = (Number(digit) + 9) % 10;
    const changedText = backupText.slice(0, index) + changedDigit + backupText.slice(index + 1);
    await expect(parseText(changedText)).rejects.toThrow('"damaged"');
  }
  expect.hasAssertions();
});

test('a backup with a changed letter is damaged', async () => {
  await expect(parseText(backupText.replace('Capo', 'Cape'))).rejects.toThrow('"damaged"');
});

test('a truncated backup is damaged', async () => {
  await expect(parseText(backupText.slice(0, -10))).rejects.toThrow('"damaged"');
});

test.each(['', 'Title,Key', '{"name":"other"}', '[]', 'null'])(
  'the file %j is foreign',
  async text => {
    await expect(parseText(text)).rejects.toThrow('"foreign"');
  },
);

test('a list that only mentions the format name is not a backup', () => {
  expect(isBackupFile(encodeText('Title,Notes\nBlue Road,see setmark-backup.json'))).toBe(false);
});

test('a backup with a higher version is newer, whatever else it holds', async () => {
  await expect(parseText('{"format":"setmark-backup","version":3}')).rejects.toThrow('"newer"');
});

test('a file over the size limit is too large', async () => {
  await expect(parseBackup(new Uint8Array(MAX_BACKUP_BYTES + 1))).rejects.toThrow('"tooLarge"');
});

test('a file over the row limit is too large', async () => {
  const json = JSON.parse(backupText);
  json.library.sessionEntries[0] = Array(BACKUP_LIMITS.rowCount).fill([]);
  await expect(parseText(JSON.stringify(json))).rejects.toThrow('"tooLarge"');
});

// Version 1 has no checksum, so its content reaches the validation that both versions share.
describe('in a version 1 backup', () => {
  test('invalid and missing settings are reported, and the others are read', async () => {
    const { settings } = parseJsonBytes(createVersion1Backup({}));
    const changes = { theme: undefined, beatsPerBar: 13, playTextSize: 44 };

    const backup = await parseBackup(
      createVersion1Backup({ settings: { ...settings, ...changes } }),
    );

    expect(backup.invalidSettingKeys).toEqual(['theme', 'beatsPerBar']);
    expect(backup.settings).toEqual({ ...settings, ...changes, beatsPerBar: undefined });
  });

  test('invalid UTF-8 is damage', async () => {
    const bytes = createVersion1Backup({});
    bytes[Buffer.from(bytes).indexOf('é')] = 0xff;
    await expect(parseBackup(bytes)).rejects.toThrow('"damaged"');
  });

  test.each([
    ['a BPM out of range', ({ songs }) => Object.assign(songs[0], { bpm: 999 })],
    ['a repeated song id', ({ songs }) => Object.assign(songs[0], { id: songs[1].id })],
    ['a song without a setlist', ({ setlists }) => setlists.pop()],
    ['a gap in the song positions', ({ songs }) => songs.shift()],
    ['an entry without a session', ({ sessions }) => sessions.pop()],
    ['a missing table', library => delete library.sessionEntries],
    [
      'a second active session',
      ({ sessions }) => Object.assign(sessions[0], { status: 'active', endedAt: null }),
    ],
    [
      'an active session past its end',
      ({ sessions }) => Object.assign(sessions.at(-1), { currentIndex: 99 }),
    ],
  ])('%s is damage', async (_case, corruptLibrary) => {
    const { library } = parseJsonBytes(createVersion1Backup({}));
    corruptLibrary(library);
    await expect(parseBackup(createVersion1Backup({ library }))).rejects.toThrow('"damaged"');
  });
});
