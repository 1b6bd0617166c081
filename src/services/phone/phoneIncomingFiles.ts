import { CachesDirectoryPath, copyFile } from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';

import type { NamedFile } from '../files';
import { createIncomingFileQueue, type IncomingFiles } from '../incomingFiles';
import { deleteIfExists, getFilePath, readFileWithinLimit } from './localFiles';

const IS_ANDROID = Platform.OS === 'android';

// Other URIs are ignored, because the file that was read is deleted. iOS copies it to an Inbox.
const INCOMING_URI_PATTERN = IS_ANDROID ? /^content:\/\// : /^file:\/\/.*Inbox\/[^/]+$/;

// The queue reads one file at a time.
const ANDROID_COPY_PATH = `${CachesDirectoryPath}/incoming-file`;

/** Returns '' for a URI that ends in an ID, as those of many Android providers do. */
function getFileName(uri: string): string {
  const lastSegment = getFilePath(uri.replace(/[?#].*/, ''))
    .split(/[/:]/)
    .at(-1)!;
  return /\.(xlsx|csv)$/i.test(lastSegment) ? lastSegment : '';
}

async function readIncomingFile(uri: string, maxByteCount: number): Promise<NamedFile> {
  const copyPath = IS_ANDROID ? ANDROID_COPY_PATH : getFilePath(uri);
  try {
    if (IS_ANDROID) {
      // `stat` cannot read the size of a content URI.
      await copyFile(uri, copyPath);
    }
    return { name: getFileName(uri), bytes: await readFileWithinLimit(copyPath, maxByteCount) };
  } finally {
    await deleteIfExists(copyPath);
  }
}

/** Call once per JavaScript runtime: `getInitialURL` returns the same URL on every call. */
export function createPhoneIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();
  let lastUri: string | null = null;

  function enqueueUri(uri: string): void {
    lastUri = uri;
    if (INCOMING_URI_PATTERN.test(uri)) {
      queue.enqueueFile(maxByteCount => readIncomingFile(uri, maxByteCount));
    }
  }

  async function enqueueInitialUri(): Promise<void> {
    const uri = await Linking.getInitialURL();
    // An Android intent that arrives during launch can be both an event and the initial URL.
    if (uri && uri !== lastUri) {
      enqueueUri(uri);
    }
  }

  Linking.addEventListener('url', ({ url }) => enqueueUri(url));
  enqueueInitialUri();
  return queue;
}
