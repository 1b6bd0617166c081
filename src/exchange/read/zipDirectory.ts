// fflate reports neither the checksum of an entry nor where its data is.
import { type UnzipFileInfo, unzipSync } from 'fflate';

import { SpreadsheetError } from '../errors';
import { MAX_UNPACKED_BYTE_COUNT } from '../limits';

export interface ZipEntry extends UnzipFileInfo {
  /** CRC-32, as a signed integer. */
  checksum: number;
  /** Still compressed. */
  data: Uint8Array;
}

const DIRECTORY_SIGNATURE = 0x02014b50;
/** Field offsets. The name follows the fixed fields. */
const DIRECTORY_RECORD = { checksum: 16, sizes: [20, 24], nameLength: 28, header: 42, name: 46 };
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, name: 30 };
/** A field with this value is stored in the record's ZIP64 block instead, in 8 bytes. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_BLOCK_ID = 1;

/** The directory records are at the end of the file. */
function findRecordOffsets(view: DataView, entryCount: number): number[] {
  const offsets: number[] = [];
  for (
    let offset = view.byteLength - DIRECTORY_RECORD.name;
    offsets.length < entryCount;
    offset--
  ) {
    if (view.getUint32(offset, true) === DIRECTORY_SIGNATURE) {
      offsets.push(offset);
    }
  }
  return offsets.reverse();
}

function readHeaderOffset(record: DataView): number {
  const isPlaceholder = (field: number): boolean =>
    record.getUint32(field, true) === ZIP64_PLACEHOLDER;
  if (!isPlaceholder(DIRECTORY_RECORD.header)) {
    return record.getUint32(DIRECTORY_RECORD.header, true);
  }
  // Each block after the name starts with its id and its length, of 2 bytes each.
  let blockOffset = DIRECTORY_RECORD.name + record.getUint16(DIRECTORY_RECORD.nameLength, true);
  while (record.getUint16(blockOffset, true) !== ZIP64_BLOCK_ID) {
    blockOffset += 4 + record.getUint16(blockOffset + 2, true);
  }
  const precedingFieldCount = DIRECTORY_RECORD.sizes.filter(isPlaceholder).length;
  return record.getUint32(blockOffset + 4 + 8 * precedingFieldCount, true);
}

function readDataOffset(view: DataView, headerOffset: number): number {
  const nameLength = view.getUint16(headerOffset + LOCAL_HEADER.nameLength, true);
  const extraLength = view.getUint16(headerOffset + LOCAL_HEADER.extraLength, true);
  return headerOffset + LOCAL_HEADER.name + nameLength + extraLength;
}

function listFiles(bytes: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  let packedByteCount = 0;
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter: file => {
      unpackedByteCount += file.originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
        throw new SpreadsheetError('unpackedTooLarge');
      }
      packedByteCount += DIRECTORY_RECORD.name + file.size;
      if (packedByteCount > bytes.length) {
        throw new Error(`The zip directory declares more data than fits ${bytes.length} bytes`);
      }
      files.push(file);
      return false;
    },
  });
  return files;
}

/** Returns the declared entries, without unpacking any. */
export function readZipDirectory(bytes: Uint8Array): ZipEntry[] {
  const files = listFiles(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return findRecordOffsets(view, files.length).map((offset, index) => {
    const file = files[index]!;
    const record = new DataView(bytes.buffer, bytes.byteOffset + offset, bytes.length - offset);
    const dataOffset = readDataOffset(view, readHeaderOffset(record));
    return {
      ...file,
      checksum: record.getInt32(DIRECTORY_RECORD.checksum, true),
      data: bytes.subarray(dataOffset, dataOffset + file.size),
    };
  });
}
