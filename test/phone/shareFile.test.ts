import { fakeFileSystem } from './nativeFakes/fileSystem';
import { fakeShare } from './nativeFakes/share';

import { Platform } from 'react-native';

import { shareFile, shareText } from '../../src/services/phone/shareFile';

const EXPORT_DIRECTORY_PATH = `${fakeFileSystem.constants.CachesDirectoryPath}/exports`;
const HOUR_MS = 60 * 60 * 1000;
const FILE = { name: 'setlists-2026-03-14.xlsx', bytes: Uint8Array.of(0x50, 0x4b, 0x00, 0xff) };

test.each([
  ['spreadsheet', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['backup', 'application/json'],
  ['pdf', 'application/pdf'],
])('shares a %s with its name, bytes and MIME type', async (kind, mimeType) => {
  await shareFile(kind, FILE);

  expect(fakeShare.sharedFiles).toEqual([
    { name: FILE.name, mimeType, bytes: Buffer.from(FILE.bytes) },
  ]);
});

test('percent-encodes the file name in the URL', async () => {
  await shareFile('spreadsheet', { ...FILE, name: 'Fête 100% #2?.xlsx' });

  expect(fakeShare.sharedFiles[0].name).toBe('Fête 100% #2?.xlsx');
});

test('shares the new bytes when a name is exported twice', async () => {
  await shareFile('spreadsheet', FILE);
  await shareFile('spreadsheet', { ...FILE, bytes: Uint8Array.of(1) });

  expect([...fakeShare.sharedFiles[1].bytes]).toEqual([1]);
});

test('does not report a completed share as cancelled', async () => {
  expect(await shareFile('spreadsheet', FILE)).toBe('closed');
});

test('reports a cancellation only on iOS, where it is reliable', async () => {
  fakeShare.isCanceled = true;

  expect(await shareFile('spreadsheet', FILE)).toBe(Platform.OS === 'ios' ? 'cancelled' : 'closed');
});

test('rejects when the share sheet fails', async () => {
  jest.spyOn(fakeShare.nativeModule, 'open').mockRejectedValueOnce(new Error('not_available'));

  await expect(shareFile('spreadsheet', FILE)).rejects.toThrow('not_available');
});

test('shares nothing when the file cannot be written', async () => {
  jest.spyOn(fakeFileSystem.nativeModule, 'appendFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareFile('spreadsheet', FILE)).rejects.toThrow('ENOSPC');

  expect(fakeShare.sharedFiles).toEqual([]);
});

test('deletes only the exports that are older than a day', async () => {
  fakeFileSystem.addFile(`${EXPORT_DIRECTORY_PATH}/expired.xlsx`, 'a', Date.now() - 25 * HOUR_MS);
  fakeFileSystem.addFile(`${EXPORT_DIRECTORY_PATH}/recent.xlsx`, 'a', Date.now() - 23 * HOUR_MS);

  await shareFile('spreadsheet', FILE);

  expect(fakeFileSystem.listFilePaths()).toEqual([
    `${EXPORT_DIRECTORY_PATH}/recent.xlsx`,
    `${EXPORT_DIRECTORY_PATH}/${FILE.name}`,
  ]);
});

describe('shareText', () => {
  test('shares a message with no file', async () => {
    const open = jest
      .spyOn(fakeShare.nativeModule, 'open')
      .mockResolvedValueOnce({ success: true });

    await shareText('Friday Gig', '1. Blue Road');

    expect(open).toHaveBeenLastCalledWith({
      subject: 'Friday Gig',
      message: '1. Blue Road',
      failOnCancel: false,
    });
  });

  test('resolves when the user cancels', async () => {
    jest.spyOn(fakeShare.nativeModule, 'open').mockResolvedValueOnce({ success: false });

    await expect(shareText('Friday Gig', '1. Blue Road')).resolves.toBeUndefined();
  });
});
