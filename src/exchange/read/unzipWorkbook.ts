import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { SpreadsheetError } from '../errors';
import { MAX_UNPACKED_BYTE_COUNT } from '../limits';

/** The XML parts of an .xlsx file. Images and the parts of other zip formats are not unpacked. */
const XML_PART_PATTERN = /^(?:\[Content_Types\]|(?:xl|docProps|_rels)[/\\].*)\.(?:xml|rels)$/i;
/** SheetJS takes quadratic time in the number of parts. A sheet has one or a few. */
const MAX_PART_COUNT = 3000;
/** DEFLATE expands at most 1,032 times, so one chunk yields at most about 4 MB. */
const CHUNK_BYTE_COUNT = 4096;

/** Reads the declared sizes of the XML parts from the zip directory, without unpacking. */
function readPartSizes(bytes: Uint8Array): Map<string, number> {
  const partSizes = new Map<string, number>();
  let totalByteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      totalByteCount += originalSize;
      if (totalByteCount > MAX_UNPACKED_BYTE_COUNT) {
        throw new SpreadsheetError('unpackedTooLarge');
      }
      if (XML_PART_PATTERN.test(name)) {
        partSizes.set(name, originalSize);
      }
      return false;
    },
  });
  if (partSizes.size > MAX_PART_COUNT) {
    throw new Error(`Part count ${partSizes.size} exceeds ${MAX_PART_COUNT}`);
  }
  return partSizes;
}

/**
 * Returns the XML parts by path. Unpacks in chunks and stops at the first byte beyond a part's
 * declared size, so a false size can neither exhaust memory nor truncate a sheet.
 */
export function unzipWorkbook(bytes: Uint8Array): Map<string, Uint8Array> {
  const pendingSizes = readPartSizes(bytes);
  const partCount = pendingSizes.size;
  const parts = new Map<string, Uint8Array>();

  const unzip = new Unzip(file => {
    const declaredSize = pendingSizes.get(file.name);
    if (declaredSize === undefined) {
      return;
    }
    pendingSizes.delete(file.name);
    const content = new Uint8Array(declaredSize);
    let offset = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      const end = offset + chunk.length;
      if (end > declaredSize || (isFinal && end < declaredSize)) {
        throw new Error(`Part ${file.name} does not have its declared size ${declaredSize}`);
      }
      content.set(chunk, offset);
      offset = end;
      if (isFinal) {
        parts.set(file.name, content);
      }
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }

  if (parts.size !== partCount) {
    throw new Error(`Unpacked ${parts.size} of ${partCount} declared parts`);
  }
  return parts;
}
