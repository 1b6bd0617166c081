import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 2048;
const WESTERN_ENCODING = 'windows-1252';
const WESTERN_TEXT_PATTERN = /^[\s -~áàâãäçéèêëíîïñóôõöœúùûüß¿¡ªº°«»‘’“”„´–—…€£]*$/i;

export function decodeText(bytes: Uint8Array): string {
  // chardet is slow without a JIT, so it gets only the bytes around the first non-ASCII one.
  const offset = Math.max(bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTE_COUNT / 2, 0);
  // An even start keeps UTF-16 code units whole.
  const start = offset - (offset % 2);
  const sample = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
  const [match] = analyse(sample);
  // chardet can take a short Spanish list for Romanian or Estonian, which turns "ñ" into "ń".
  const isWestern =
    match?.lang && WESTERN_TEXT_PATTERN.test(legacyHookDecode(sample, WESTERN_ENCODING));
  return legacyHookDecode(bytes, isWestern ? WESTERN_ENCODING : match?.name);
}
