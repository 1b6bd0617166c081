import { toBase64 } from '@exodus/bytes/base64.js';

const CHUNK_BYTE_COUNT = 1_000_000;

/** For `writeFile`. Encoding a large file at once would hold a second, larger copy of it. */
export function* encodeBase64Chunks(bytes: Uint8Array): Generator<string> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    yield toBase64(bytes.subarray(start, start + CHUNK_BYTE_COUNT));
  }
}
