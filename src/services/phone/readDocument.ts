import { stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';

import { checkFileSize } from '../files';
import { readFileBytes } from './phoneFileDirectory';

// Fixed, because a provider's display name may be null or contain a path separator.
const LOCAL_COPY_NAME = 'import';

interface DocumentSource {
  uri: string;
  /** The MIME type to export an Android virtual file as. */
  convertVirtualFileToType?: string;
}

/** Reads through a temporary copy, because a provider's URI has no reliable size. */
export async function readDocument(
  source: DocumentSource,
  maxByteCount: number,
): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ ...source, fileName: LOCAL_COPY_NAME }],
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${source.uri}: ${copy.copyError}`);
  }
  // react-native-fs does not percent-decode URIs.
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    checkFileSize((await stat(path)).size, maxByteCount);
    return await readFileBytes(path);
  } finally {
    // The copy is the only file in a new directory.
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}
