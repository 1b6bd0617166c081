import { utf8fromString } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';

import { LIBRARY_TABLES } from '../library';
import { processBatches, type Steps } from '../steps';
import type { EncodedLibrary } from './libraryCodec';

interface BackupContent {
  createdAt: string;
  settings: unknown;
  library: EncodedLibrary;
}

/**
 * Returns the CRC-32 of the concatenated JSON of `createdAt`, `settings` and each row. It covers
 * values instead of the file's bytes, so that it survives an editor's change of whitespace.
 */
export function* computeChecksum({ createdAt, settings, library }: BackupContent): Steps<number> {
  const values = [createdAt, settings, ...LIBRARY_TABLES.flatMap(table => library[table])];
  let checksum = 0;
  yield* processBatches(values, batch => {
    const text = batch.map(value => JSON.stringify(value)).join('');
    checksum = CRC32.buf(utf8fromString(text), checksum);
  });
  return checksum;
}
