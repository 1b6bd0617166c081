import { fakeFileSystem } from './nativeFakes/fileSystem';

import { createPhoneFileDirectory } from '../../src/services/phone/phoneFileDirectory';

const DIRECTORY_PATH = `${fakeFileSystem.constants.CachesDirectoryPath}/tracks`;
const directory = createPhoneFileDirectory(DIRECTORY_PATH);

async function readText(name) {
  return Buffer.from(await directory.readFile(name)).toString();
}

function failNextAppend() {
  jest.spyOn(fakeFileSystem.nativeModule, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));
}

test('lists no files when the directory does not exist', async () => {
  expect(await directory.listFiles()).toEqual([]);
});

test('lists the name, size and modification time of regular files', async () => {
  fakeFileSystem.addFile(`${DIRECTORY_PATH}/a.wav`, 'abc', 1_700_000_000_000);
  fakeFileSystem.addFile(`${DIRECTORY_PATH}/nested/b.wav`, 'abc');

  expect(await directory.listFiles()).toEqual([
    { name: 'a.wav', byteCount: 3, modifiedAtMs: 1_700_000_000_000 },
  ]);
});

test('round-trips every byte value', async () => {
  const bytes = Array.from({ length: 256 }, (_, index) => index);

  await directory.writeFile('a.wav', [Buffer.from(bytes).toString('base64')]);

  expect([...(await directory.readFile('a.wav'))]).toEqual(bytes);
});

test('concatenates chunks that each have base64 padding', async () => {
  await directory.writeFile('a.wav', [btoa('a'), btoa('bc'), btoa('d')]);

  expect(await readText('a.wav')).toBe('abcd');
});

test('replaces an existing file', async () => {
  await directory.writeFile('a.wav', [btoa('old content')]);
  await directory.writeFile('a.wav', [btoa('new')]);

  expect(await readText('a.wav')).toBe('new');
});

test('does not interleave concurrent writes', async () => {
  await Promise.all([
    directory.writeFile('a.wav', [btoa('a1'), btoa('a2')]),
    directory.writeFile('b.wav', [btoa('b1'), btoa('b2')]),
  ]);

  expect([await readText('a.wav'), await readText('b.wav')]).toEqual(['a1a2', 'b1b2']);
});

test('a failed write leaves only the previous content', async () => {
  await directory.writeFile('a.wav', [btoa('old')]);
  failNextAppend();

  await expect(directory.writeFile('a.wav', [btoa('new')])).rejects.toThrow('ENOSPC');

  expect(await readText('a.wav')).toBe('old');
  expect(fakeFileSystem.listFilePaths()).toEqual([`${DIRECTORY_PATH}/a.wav`]);
});

test('a failed write does not block the next write', async () => {
  failNextAppend();

  const results = await Promise.allSettled([
    directory.writeFile('a.wav', [btoa('a')]),
    directory.writeFile('b.wav', [btoa('b')]),
  ]);

  expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

describe('after the process was killed during a write', () => {
  beforeEach(() => fakeFileSystem.addFile(`${DIRECTORY_PATH}/.partial`, 'truncated'));

  test('does not list the partial file', async () => {
    expect(await directory.listFiles()).toEqual([]);
  });

  test('does not append to the partial file', async () => {
    await directory.writeFile('a.wav', [btoa('new')]);

    expect(await readText('a.wav')).toBe('new');
  });
});

test('recreates a directory that the system purged', async () => {
  await directory.writeFile('a.wav', [btoa('a')]);
  await fakeFileSystem.nativeModule.unlink(DIRECTORY_PATH);

  await directory.writeFile('b.wav', [btoa('b')]);

  expect(await readText('b.wav')).toBe('b');
});

test('deleteFile is idempotent', async () => {
  await directory.writeFile('a.wav', [btoa('a')]);

  await directory.deleteFile('a.wav');
  await directory.deleteFile('a.wav');

  expect(await directory.listFiles()).toEqual([]);
});
