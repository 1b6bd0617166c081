import { createMemoryDirectory } from '../../dev/standIns/memoryDirectory';
import { MAX_BACKUP_BYTES } from '../../src/model/backup';
import { FileTooLargeError } from '../../src/services/files';
import { listSnapshots, readSnapshot, runWithSnapshot } from '../../src/services/snapshots';

async function createDirectory(snapshotCount: number) {
  const directory = createMemoryDirectory();
  for (let value = 1; value <= snapshotCount; value += 1) {
    await runWithSnapshot(directory, 'restore', Uint8Array.of(value), async () => {});
  }
  return directory;
}

async function readFirstBytes(directory) {
  const snapshots = await listSnapshots(directory);
  const files = await Promise.all(snapshots.map(({ fileName }) => directory.readFile(fileName)));
  return files.map(bytes => bytes[0]);
}

afterEach(() => jest.restoreAllMocks());

test('the last five snapshots are kept, newest first', async () => {
  expect(await readFirstBytes(await createDirectory(12))).toEqual([12, 11, 10, 9, 8]);
});

test('a snapshot is the newest even if the clock moved backwards', async () => {
  const directory = await createDirectory(5);
  jest.spyOn(Date, 'now').mockReturnValue(0);
  await runWithSnapshot(directory, 'restore', Uint8Array.of(6), async () => {});
  expect(await readFirstBytes(directory)).toEqual([6, 5, 4, 3, 2]);
});

test('a snapshot of several chunks is stored whole', async () => {
  const directory = createMemoryDirectory();
  const bytes = new Uint8Array(2_000_001).map((_byte, index) => index % 251);
  await runWithSnapshot(directory, 'import', bytes, async () => {});
  const [{ fileName }] = await listSnapshots(directory);
  expect(Buffer.compare(await directory.readFile(fileName), bytes)).toBe(0);
});

test('a failed write evicts no snapshot', async () => {
  const directory = await createDirectory(5);
  const failWrite = () => Promise.reject(new Error('Write failed'));
  await expect(
    runWithSnapshot(directory, 'restore', Uint8Array.of(6), failWrite),
  ).rejects.toThrow();
  expect(await readFirstBytes(directory)).toEqual([5, 4, 3, 2, 1]);
});

test('data is not overwritten when the snapshot cannot be saved', async () => {
  const directory = await createDirectory(0);
  jest.spyOn(directory, 'writeFile').mockRejectedValue(new Error('Disk full'));
  const overwriteData = jest.fn();
  await expect(
    runWithSnapshot(directory, 'restore', Uint8Array.of(1), overwriteData),
  ).rejects.toThrow();
  expect(overwriteData).not.toHaveBeenCalled();
});

test('a snapshot over the size limit is refused without being read', async () => {
  const files = [{ name: 'large.json', byteCount: MAX_BACKUP_BYTES + 1 }];
  const directory = { listFiles: async () => files, readFile: jest.fn() };
  await expect(readSnapshot(directory, 'large.json')).rejects.toThrow(FileTooLargeError);
  expect(directory.readFile).not.toHaveBeenCalled();
});
