import { toBase64 } from '@exodus/bytes/base64.js';

import { listBeatOffsets } from './beatOffsets';
import type { ClickPattern } from './clicker';
import type { ClickSamples } from './clickSamples';
import { createWavHeader, WAV_HEADER_BYTE_COUNT } from './wav';

/** Part of every cached track's name. Increment it when `renderTrack` changes its output. */
export const TRACK_FORMAT_VERSION = 1;

/** In characters. Each chunk costs one native call, and is held in memory until it is written. */
const MAX_CHUNK_LENGTH = 4_000_000;

// Base64 encodes each group of 3 bytes independently, so whole groups can be concatenated.
const BYTES_PER_GROUP = 3;
const SILENT_GROUP = 'AAAA';

/** Encodes `sample` as whole groups, once for each byte of a group at which it can start. */
function encodeAtEachAlignment(sample: Uint8Array): string[] {
  return Array.from({ length: BYTES_PER_GROUP }, (_, alignment) => {
    const groupCount = Math.ceil((alignment + sample.length) / BYTES_PER_GROUP);
    const paddedSample = new Uint8Array(groupCount * BYTES_PER_GROUP);
    paddedSample.set(sample, alignment);
    return toBase64(paddedSample);
  });
}

/** Returns the base64 length of the whole groups in `byteCount` bytes. */
function getEncodedLength(byteCount: number): number {
  return Math.floor(byteCount / BYTES_PER_GROUP) * SILENT_GROUP.length;
}

/** Yields consecutive pieces of the base64 PCM data. Clicks and silence are encoded only once. */
function* encodeBeats(pattern: ClickPattern, samples: ClickSamples): Iterable<string> {
  const beatOffsets = listBeatOffsets(pattern);
  const encodedClicks = {
    plain: encodeAtEachAlignment(samples.plain),
    lightAccent: encodeAtEachAlignment(samples.lightAccent),
    accent: encodeAtEachAlignment(samples.accent),
  };
  // The tempo never falls, so no silence is longer than the first beat.
  const silentBeat = SILENT_GROUP.repeat(Math.ceil(beatOffsets[1]! / BYTES_PER_GROUP));

  for (let beatIndex = 0; beatIndex < beatOffsets.length - 1; beatIndex += 1) {
    const startOffset = beatOffsets[beatIndex]!;
    const endOffset = beatOffsets[beatIndex + 1]!;
    const beatLength = getEncodedLength(endOffset) - getEncodedLength(startOffset);
    const accent = pattern.accents[beatIndex % pattern.accents.length]!;
    const click = encodedClicks[accent][startOffset % BYTES_PER_GROUP]!;
    yield click;
    yield silentBeat.slice(0, beatLength - click.length);
  }
  const trailingByteCount = beatOffsets.at(-1)! % BYTES_PER_GROUP;
  yield toBase64(new Uint8Array(trailingByteCount));
}

function* joinIntoChunks(pieces: Iterable<string>): Iterable<string> {
  let chunkPieces: string[] = [];
  let chunkLength = 0;
  for (const piece of pieces) {
    if (chunkLength + piece.length > MAX_CHUNK_LENGTH) {
      yield chunkPieces.join('');
      chunkPieces = [];
      chunkLength = 0;
    }
    chunkPieces.push(piece);
    chunkLength += piece.length;
  }
  yield chunkPieces.join('');
}

/** Returns the size of the file that `renderTrack` yields. */
export function getTrackByteCount(pattern: ClickPattern): number {
  return WAV_HEADER_BYTE_COUNT + listBeatOffsets(pattern).at(-1)!;
}

/**
 * Yields a WAV file of whole bars as separately decodable base64 chunks. After the ramp, if any,
 * it holds `barCount` bars, or a loop of at least four minutes when `barCount` is null.
 */
export function* renderTrack(pattern: ClickPattern, samples: ClickSamples): Iterable<string> {
  yield toBase64(createWavHeader(getTrackByteCount(pattern) - WAV_HEADER_BYTE_COUNT));
  yield* joinIntoChunks(encodeBeats(pattern, samples));
}
