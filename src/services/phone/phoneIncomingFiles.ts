import { Linking } from 'react-native';

import { createIncomingFileQueue, type IncomingFiles } from '../incomingFiles';
import { readDocument } from './readDocument';

const FILE_URI_PATTERN = /^(content|file):\/\//;

/** An Android provider's URI often ends in an ID, which has no extension. */
function getFileName(uri: string): string {
  const [encodedPath = ''] = uri.split(/[?#]/);
  const lastSegment = decodeURIComponent(encodedPath).split(/[/:]/).at(-1)!;
  return /\.(xlsx|csv)$/i.test(lastSegment) ? lastSegment : '';
}

/** Call once per JavaScript runtime: `getInitialURL` returns the same URL on every call. */
export function createPhoneIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();

  function enqueueUri(uri: string | null | undefined): void {
    if (uri && FILE_URI_PATTERN.test(uri)) {
      // On iOS, readDocument moves the file, which also removes it from Documents/Inbox.
      queue.enqueueFile(async maxByteCount => ({
        name: getFileName(uri),
        bytes: await readDocument({ uri }, maxByteCount),
      }));
    }
  }

  Linking.addEventListener('url', ({ url }) => enqueueUri(url));
  Linking.getInitialURL().then(enqueueUri);
  return queue;
}
