import { isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { Zip, ZipDeflate } from 'fflate';

import type { Steps } from '../../../model/steps';
import { SpreadsheetError } from '../../errors';
import { MAX_FILE_BYTE_COUNT, MAX_UNPACKED_BYTE_COUNT } from '../../limits';
import type { WorkbookParts } from './writeRowBatch';

const CHUNK_BYTE_COUNT = 128_000;

function sumLengths(items: readonly { length: number }[]): number {
  return items.reduce((sum, item) => sum + item.length, 0);
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumLengths(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Throws SpreadsheetError for a file that would exceed a size limit of the import. SheetJS's own
 * `compression` writes a damaged file when non-Latin text does not compress.
 */
export function* zipWorkbook(parts: WorkbookParts): Steps<Uint8Array> {
  const totalByteCount = sumLengths([...parts.values()]);
  if (totalByteCount > MAX_UNPACKED_BYTE_COUNT) {
    throw new SpreadsheetError('unpackedTooLarge');
  }
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  let packedByteCount = 0;
  for (const [path, xml] of parts) {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    for (let start = 0; start < xml.length; start += CHUNK_BYTE_COUNT) {
      const bytes = isomorphicEncode(xml.slice(start, start + CHUNK_BYTE_COUNT));
      file.push(bytes, start + bytes.length === xml.length);
      packedByteCount += bytes.length;
      yield packedByteCount / totalByteCount;
    }
  }
  zip.end();
  if (sumLengths(chunks) > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  return concatenateChunks(chunks);
}
