import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 2048;
/** In a short Western European file, chardet can rank a Central European encoding first. */
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];

export function decodeText(bytes: Uint8Array): string {
  // chardet is slow without a JIT, so it gets only the bytes around the first non-ASCII one.
  const offset = Math.max(bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTE_COUNT / 2, 0);
  // An even start keeps UTF-16 code units whole.
  const start = offset - (offset % 2);
  const sample = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
  const encoding = analyse(sample).find(({ name }) => SUPPORTED_ENCODINGS.includes(name));
  return legacyHookDecode(bytes, encoding?.name);
}
