import { fakeFileSystem } from './nativeFakes/fileSystem';

import { Linking, Platform } from 'react-native';

import { FileTooLargeError } from '../../src/services/files';
import { createPhoneIncomingFiles } from '../../src/services/phone/phoneIncomingFiles';

const MAX_BYTE_COUNT = 10;
const OVERSIZED_CONTENT = 'x'.repeat(MAX_BYTE_COUNT + 1);
const { DocumentDirectoryPath } = fakeFileSystem.constants;

let incomingFiles;
let deliveries;

beforeEach(() => {
  incomingFiles = createPhoneIncomingFiles();
  deliveries = [];
});

/** Returns the URI that the system passes to the app. */
function addDocument(name, content = 'Title') {
  if (Platform.OS === 'ios') {
    fakeFileSystem.addFile(`${DocumentDirectoryPath}/Inbox/${name}`, content);
    return `file://${DocumentDirectoryPath}/Inbox/${encodeURIComponent(name)}`;
  }
  const uri = `content://documents/${encodeURIComponent(`primary:Download/${name}`)}`;
  fakeFileSystem.addContentUri(uri, content);
  return uri;
}

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

function launchWithUrl(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  incomingFiles = createPhoneIncomingFiles();
}

function subscribeToFiles() {
  return incomingFiles.subscribe(MAX_BYTE_COUNT, {
    onFile: ({ name, bytes }) => deliveries.push({ name, content: Buffer.from(bytes).toString() }),
    onError: error => deliveries.push(error),
  });
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function receiveFiles() {
  const unsubscribe = subscribeToFiles();
  await flushPromises();
  unsubscribe();
}

test('delivers a file that is opened while the app runs', async () => {
  subscribeToFiles();

  emitUrl(addDocument('Fête 100% #2.csv', 'Canção'));
  await flushPromises();

  expect(deliveries).toEqual([{ name: 'Fête 100% #2.csv', content: 'Canção' }]);
});

test('delivers the launch file to the first subscriber only', async () => {
  launchWithUrl(addDocument('gig.csv'));

  await receiveFiles();
  await receiveFiles();

  expect(deliveries).toMatchObject([{ name: 'gig.csv' }]);
});

test('delivers a file once when it is both an event and the initial URL', async () => {
  const uri = addDocument('gig.csv');
  launchWithUrl(uri);
  emitUrl(uri);

  await receiveFiles();

  expect(deliveries).toMatchObject([{ name: 'gig.csv' }]);
});

test('delivers a file again when the user opens it again', async () => {
  emitUrl(addDocument('gig.csv'));
  await receiveFiles();

  emitUrl(addDocument('gig.csv'));
  await receiveFiles();

  expect(deliveries).toMatchObject([{ name: 'gig.csv' }, { name: 'gig.csv' }]);
});

test('delivers queued files in order, each with its own content', async () => {
  emitUrl(addDocument('a.csv', 'A'));
  emitUrl(addDocument('b.csv', 'B'));

  await receiveFiles();

  expect(deliveries).toMatchObject([{ content: 'A' }, { content: 'B' }]);
});

test('keeps a file for the next subscriber when one leaves during the read', async () => {
  emitUrl(addDocument('gig.csv'));
  subscribeToFiles()();
  await flushPromises();
  expect(deliveries).toEqual([]);

  await receiveFiles();

  expect(deliveries).toMatchObject([{ name: 'gig.csv' }]);
});

test('gives no name to a file whose URI ends in an ID', async () => {
  emitUrl(addDocument('4711'));

  await receiveFiles();

  expect(deliveries).toEqual([{ name: '', content: 'Title' }]);
});

test('reports an oversized file and continues with the next', async () => {
  emitUrl(addDocument('large.csv', OVERSIZED_CONTENT));
  emitUrl(addDocument('gig.csv'));

  await receiveFiles();

  expect(deliveries).toMatchObject([expect.any(FileTooLargeError), { name: 'gig.csv' }]);
});

test('reports a file that cannot be read', async () => {
  jest.spyOn(fakeFileSystem.nativeModule, 'readFile').mockRejectedValueOnce(new Error('EACCES'));
  emitUrl(addDocument('gig.csv'));

  await receiveFiles();

  expect(deliveries).toEqual([new Error('EACCES')]);
});

test.each(['Title', OVERSIZED_CONTENT])('deletes its copy of the file %p', async content => {
  emitUrl(addDocument('gig.csv', content));

  await receiveFiles();

  expect(fakeFileSystem.listFilePaths()).toEqual([]);
});

test("ignores the URI of one of the app's own files", async () => {
  const path = `${DocumentDirectoryPath}/setmark.sqlite`;
  fakeFileSystem.addFile(path, 'SQLite');
  emitUrl(`file://${path}`);

  await receiveFiles();

  expect(deliveries).toEqual([]);
  expect(fakeFileSystem.listFilePaths()).toEqual([path]);
});
