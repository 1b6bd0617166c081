import { buf as computeChecksum } from 'crc-32';
import { Unzip, UnzipInflate } from 'fflate';

import { readZipDirectory } from './zipDirectory';

/** The XML parts of an .xlsx file. Images and the parts of other zip formats are not unpacked. */
const XML_PART_PATTERN = /^(?:\[Content_Types\]|(?:xl|docProps|_rels)[/\\].*)\.(?:xml|rels)$/i;
/** SheetJS takes quadratic time in the number of parts. A sheet has one or a few. */
const MAX_PART_COUNT = 3000;
/** DEFLATE expands at most 1,032 times, so one chunk yields at most about 4 MB. */
const CHUNK_BYTE_COUNT = 4096;

/**
 * Returns the XML parts by path, with verified checksums. Unpacks in chunks and stops at the first
 * byte beyond a part's declared size, so a false size cannot exhaust memory.
 */
export function unzipWorkbook(bytes: Uint8Array): Map<string, Uint8Array> {
  const pendingEntries = readZipDirectory(bytes);
  const partCount = [...pendingEntries.keys()].filter(path => XML_PART_PATTERN.test(path)).length;
  if (partCount > MAX_PART_COUNT) {
    throw new Error(`Part count ${partCount} exceeds ${MAX_PART_COUNT}`);
  }
  const parts = new Map<string, Uint8Array>();

  const unzip = new Unzip(file => {
    if (!XML_PART_PATTERN.test(file.name)) {
      return;
    }
    const entry = pendingEntries.get(file.name);
    if (!entry) {
      throw new Error(`Part ${file.name} has no entry of its own in the zip directory`);
    }
    pendingEntries.delete(file.name);
    const content = new Uint8Array(entry.byteCount);
    let offset = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      const end = offset + chunk.length;
      if (end > entry.byteCount || (isFinal && end < entry.byteCount)) {
        throw new Error(`Part ${file.name} does not have its declared size ${entry.byteCount}`);
      }
      content.set(chunk, offset);
      offset = end;
      if (isFinal) {
        if (computeChecksum(content) !== entry.checksum) {
          throw new Error(`Part ${file.name} does not have its declared checksum`);
        }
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
