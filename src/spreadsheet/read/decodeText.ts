import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

const SAMPLE_BYTE_COUNT = 2048;

export function decodeText(bytes: Uint8Array): string {
  // chardet is slow without a JIT, so it gets only the bytes around the first non-ASCII one.
  const offset = Math.max(bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTE_COUNT / 2, 0);
  // An even start keeps UTF-16 code units whole.
  const start = offset - (offset % 2);
  const sample = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
  return legacyHookDecode(bytes, detect(sample) ?? undefined);
}
