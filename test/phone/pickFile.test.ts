import { fakeDocumentPicker } from './nativeFakes/documentPicker';
import { fakeFileSystem } from './nativeFakes/fileSystem';

import { Platform } from 'react-native';

import { FileTooLargeError } from '../../src/services/files';
import { pickFile } from '../../src/services/phone/pickFile';

const MAX_BYTE_COUNT = 100;
const OVERSIZED_CONTENT = 'x'.repeat(MAX_BYTE_COUNT + 1);
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const { pick, keepLocalCopy } = fakeDocumentPicker.nativeModule;

async function pickSpreadsheet(overrides = {}) {
  fakeDocumentPicker.selectNextDocument({ name: 'gig.csv', content: 'Title', ...overrides });
  const { name, bytes } = await pickFile('spreadsheet', MAX_BYTE_COUNT);
  return { name, content: Buffer.from(bytes).toString() };
}

test.each(['gig.csv', 'Fête 100% #2 🎸.csv', 'AC/DC.csv'])('reads the file %p', async name => {
  expect(await pickSpreadsheet({ name, content: 'Canção' })).toEqual({ name, content: 'Canção' });
});

test('returns an empty name when the provider reports none', async () => {
  expect(await pickSpreadsheet({ name: null })).toEqual({ name: '', content: 'Title' });
});

test('passes the source URI to the native copy without decoding it', async () => {
  await pickSpreadsheet({ name: 'Pub night.csv' });

  expect(keepLocalCopy.mock.lastCall[0].files[0].uri).toMatch(
    Platform.select({ ios: /^file:.*\/Pub%20night/, android: /^content:.*%3APub%20night/ }),
  );
});

test('percent-decodes the URI of the local copy', async () => {
  fakeFileSystem.addFile('/Caché dir/1/import', 'decoded');
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///Cach%C3%A9%20dir/1/import' },
  ]);

  expect((await pickSpreadsheet()).content).toBe('decoded');
});

test.each([
  {
    kind: 'spreadsheet',
    ios: [
      'org.openxmlformats.spreadsheetml.sheet',
      'public.comma-separated-values-text',
      'public.plain-text',
      'public.json',
    ],
    android: [
      XLSX_MIME_TYPE,
      'text/csv',
      'text/comma-separated-values',
      'text/plain',
      'text/markdown',
      'application/json',
    ],
  },
  {
    kind: 'backup',
    ios: ['public.json'],
    android: ['application/json', 'application/octet-stream'],
  },
])("filters $kind files by the platform's type identifiers", async ({ kind, ...expectedTypes }) => {
  await pickFile(kind, MAX_BYTE_COUNT);

  expect(pick.mock.lastCall[0].type).toEqual(expect.arrayContaining(expectedTypes[Platform.OS]));
});

test('resolves to null when the user cancels', async () => {
  expect(await pickFile('spreadsheet', MAX_BYTE_COUNT)).toBeNull();
});

test('delivers the file once after a double tap', async () => {
  const results = await Promise.all([pickSpreadsheet(), pickFile('spreadsheet', MAX_BYTE_COUNT)]);

  expect(results).toEqual([{ name: 'gig.csv', content: 'Title' }, null]);
});

test('rejects when the picker cannot be presented', async () => {
  pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

  await expect(pickSpreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the copy resolves with an error status', async () => {
  await expect(pickSpreadsheet({ copyError: 'ENOSPC' })).rejects.toThrow('ENOSPC');
});

test('accepts a file of exactly maxByteCount', async () => {
  const content = 'x'.repeat(MAX_BYTE_COUNT);

  expect((await pickSpreadsheet({ content })).content).toBe(content);
});

test('rejects an oversized file without copying it', async () => {
  await expect(pickSpreadsheet({ content: OVERSIZED_CONTENT })).rejects.toThrow(FileTooLargeError);

  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test.each([null, 1])('does not read an oversized file whose reported size is %p', async size => {
  const readFile = jest.spyOn(fakeFileSystem.nativeModule, 'readFile').mockClear();

  await expect(pickSpreadsheet({ content: OVERSIZED_CONTENT, size })).rejects.toThrow(
    FileTooLargeError,
  );

  expect(readFile).not.toHaveBeenCalled();
});

test.each([
  ['an accepted', {}],
  ['a rejected', { content: OVERSIZED_CONTENT, size: null }],
])('deletes the copy of %s file and its directory', async (_, overrides) => {
  await Promise.allSettled([pickSpreadsheet(overrides)]);

  const { nativeModule, constants } = fakeFileSystem;
  expect(keepLocalCopy).toHaveBeenCalled();
  expect(await nativeModule.readDir(constants.CachesDirectoryPath)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('converts a Google Sheets document to .xlsx', async () => {
    const file = await pickSpreadsheet({ name: 'Gigs', virtualMimeType: XLSX_MIME_TYPE });

    expect(pick.mock.lastCall[0]).toMatchObject({ mode: 'open', allowVirtualFiles: true });
    expect(file).toEqual({ name: 'Gigs.xlsx', content: 'Title' });
  });

  test('rejects an empty file, which the native module cannot copy', async () => {
    await expect(pickSpreadsheet({ content: '' })).rejects.toThrow('No data was copied');
  });
}
