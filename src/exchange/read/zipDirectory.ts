import { unzipSync } from 'fflate';

import { SpreadsheetError } from '../errors';
import { MAX_UNPACKED_BYTE_COUNT } from '../limits';

export interface ZipEntry {
  byteCount: number;
  /** CRC-32, as a signed integer. */
  checksum: number;
}

const DIRECTORY_RECORD = { signature: 0x02014b50, size: 46, checksumOffset: 16 };

/** fflate does not report checksums. They are in the directory records at the end of the file. */
function readChecksums(bytes: Uint8Array, entryCount: number): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums: number[] = [];
  for (let offset = bytes.length - DIRECTORY_RECORD.size; checksums.length < entryCount; offset--) {
    if (view.getUint32(offset, true) === DIRECTORY_RECORD.signature) {
      checksums.push(view.getInt32(offset + DIRECTORY_RECORD.checksumOffset, true));
    }
  }
  return checksums.reverse();
}

/** Returns the declared entries by path, without unpacking any. */
export function readZipDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  const files: { name: string; byteCount: number }[] = [];
  let totalByteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      totalByteCount += originalSize;
      if (totalByteCount > MAX_UNPACKED_BYTE_COUNT) {
        throw new SpreadsheetError('unpackedTooLarge');
      }
      if (files.length * DIRECTORY_RECORD.size > bytes.length) {
        throw new Error(`The zip directory declares more entries than fit ${bytes.length} bytes`);
      }
      files.push({ name, byteCount: originalSize });
      return false;
    },
  });
  const checksums = readChecksums(bytes, files.length);
  return new Map(
    files.map(({ name, byteCount }, index) => [name, { byteCount, checksum: checksums[index]! }]),
  );
}
