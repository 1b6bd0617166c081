import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { buf as computeChecksum } from 'crc-32';
import { Inflate } from 'fflate';

import { scaleSteps, type Steps } from '../../model/steps';
import { readZipDirectory, type ZipEntry } from './zipDirectory';

/** The XML parts of an .xlsx file. Images and the parts of other zip formats are not unpacked. */
const XML_PART_PATTERN = /^(?:\[Content_Types\]|(?:xl|docProps|_rels)[/\\].*)\.(?:xml|rels)$/i;
/** SheetJS takes quadratic time in the number of parts. A sheet has one or a few. */
const MAX_PART_COUNT = 3000;
/** DEFLATE expands at most 1,032 times, so one chunk yields at most about 17 MB. */
const CHUNK_BYTE_COUNT = 16_384;
const NO_COMPRESSION = 0;

/** Stops at the first chunk beyond the declared size, so a false size cannot exhaust memory. */
function* unpackEntry({
  name,
  data,
  compression,
  originalSize,
  checksum,
}: ZipEntry): Steps<string> {
  const texts: string[] = [];
  let byteCount = 0;
  let computedChecksum = 0;

  function appendChunk(chunk: Uint8Array): void {
    byteCount += chunk.length;
    computedChecksum = computeChecksum(chunk, computedChecksum);
    texts.push(isomorphicDecode(chunk));
  }

  const decoder = compression === NO_COMPRESSION ? { push: appendChunk } : new Inflate(appendChunk);
  for (let start = 0; start < data.length && byteCount <= originalSize; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT, data.length);
    decoder.push(data.subarray(start, end), end === data.length);
    yield end / data.length;
  }
  if (byteCount !== originalSize) {
    throw new Error(`Part ${name} does not have its declared size ${originalSize}`);
  }
  if (computedChecksum !== checksum) {
    throw new Error(`Part ${name} does not have its declared checksum ${checksum}`);
  }
  return texts.join('');
}

/**
 * Returns the XML parts by path, with one character per byte. SheetJS's inflater has no size limit,
 * and can loop forever on damaged data. fflate's `Unzip` ends a streamed entry early when its
 * compressed data happens to contain a zip signature.
 */
export function* unzipWorkbook(bytes: Uint8Array): Steps<Map<string, string>> {
  const entries = readZipDirectory(bytes).filter(entry => XML_PART_PATTERN.test(entry.name));
  if (entries.length > MAX_PART_COUNT) {
    throw new Error(`Part count ${entries.length} exceeds ${MAX_PART_COUNT}`);
  }
  const xmlByPath = new Map<string, string>();
  let fraction = 0;
  for (const entry of entries) {
    if (xmlByPath.has(entry.name)) {
      throw new Error(`Part ${entry.name} has several entries in the zip directory`);
    }
    const start = fraction;
    fraction += entry.size / bytes.length;
    xmlByPath.set(entry.name, yield* scaleSteps(unpackEntry(entry), start, fraction));
  }
  return xmlByPath;
}
