import { toBase64 } from '@exodus/bytes/base64.js';

import type { ClickPattern } from './clicker';
import type { ClickSamples } from './clickSamples';
import { BYTES_PER_FRAME, createWavHeader, SAMPLE_RATE_HZ, WAV_HEADER_BYTE_COUNT } from './wav';

/** Part of every cached track's name. Increment it when `renderTrack` changes its output. */
export const TRACK_FORMAT_VERSION = 1;

/** Android's player can leave a gap at the loop point, so loops are long. */
const MIN_LOOP_MINUTES = 4;
const FRAMES_PER_MINUTE = 60 * SAMPLE_RATE_HZ;

/** In characters. Each chunk costs one native call, and is held in memory until it is written. */
const MAX_CHUNK_LENGTH = 4_000_000;

// Base64 encodes each group of 3 bytes independently, so whole groups can be concatenated.
const BYTES_PER_GROUP = 3;
const SILENT_GROUP = 'AAAA';

/** Rounds each beat's absolute time, so that rounding errors do not accumulate. */
function getBeatByteOffset(beatIndex: number, bpm: number): number {
  return Math.round((beatIndex * FRAMES_PER_MINUTE) / bpm) * BYTES_PER_FRAME;
}

function countBeats({ bpm, beatsPerBar, barCount }: ClickPattern): number {
  if (barCount !== null) {
    return barCount * beatsPerBar;
  }
  // A loop that is not a whole number of frames would drift with every repetition. The search ends
  // at the latest on a multiple of `beatsPerBar` minutes.
  let beatCount = Math.ceil((MIN_LOOP_MINUTES * bpm) / beatsPerBar) * beatsPerBar;
  while ((beatCount * FRAMES_PER_MINUTE) % bpm !== 0) {
    beatCount += beatsPerBar;
  }
  return beatCount;
}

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
  const { bpm, beatsPerBar, accentFirstBeat } = pattern;
  const beatCount = countBeats(pattern);
  const plainClicks = encodeAtEachAlignment(samples.plain);
  const firstBeatClicks = accentFirstBeat ? encodeAtEachAlignment(samples.accent) : plainClicks;
  const silentBeat = SILENT_GROUP.repeat(Math.ceil(getBeatByteOffset(1, bpm) / BYTES_PER_GROUP));

  for (let beatIndex = 0; beatIndex < beatCount; beatIndex += 1) {
    const startOffset = getBeatByteOffset(beatIndex, bpm);
    const endOffset = getBeatByteOffset(beatIndex + 1, bpm);
    const beatLength = getEncodedLength(endOffset) - getEncodedLength(startOffset);
    const clicks = beatIndex % beatsPerBar === 0 ? firstBeatClicks : plainClicks;
    const click = clicks[startOffset % BYTES_PER_GROUP]!;
    yield click;
    yield silentBeat.slice(0, beatLength - click.length);
  }
  const trailingByteCount = getBeatByteOffset(beatCount, bpm) % BYTES_PER_GROUP;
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
  return WAV_HEADER_BYTE_COUNT + getBeatByteOffset(countBeats(pattern), pattern.bpm);
}

/**
 * Yields a WAV file of whole bars as separately decodable base64 chunks. It holds `barCount` bars,
 * or a loop of at least four minutes when `barCount` is null.
 */
export function* renderTrack(pattern: ClickPattern, samples: ClickSamples): Iterable<string> {
  yield toBase64(createWavHeader(getTrackByteCount(pattern) - WAV_HEADER_BYTE_COUNT));
  yield* joinIntoChunks(encodeBeats(pattern, samples));
}
