import { exists, readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

import { checkFileSize } from '../files';

/** react-native-fs does not percent-decode URIs. */
export function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function readFileBytes(path: string): Promise<Uint8Array> {
  return fromBase64(await readFile(path, 'base64'));
}

export async function readFileWithinLimit(path: string, maxByteCount: number): Promise<Uint8Array> {
  checkFileSize((await stat(path)).size, maxByteCount);
  return readFileBytes(path);
}
