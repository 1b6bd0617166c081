// Reads WAV files without any of the code that writes them.

const SILENT_BLOCK = Buffer.alloc(1024);
/** Longer than any run of zeros inside a click. */
const MIN_GAP_FRAME_COUNT = 200;

export function parseWav(file: Buffer) {
  return {
    tags: [0, 8, 12, 36].map(offset => file.toString('ascii', offset, offset + 4)),
    riffByteCount: file.readUInt32LE(4),
    formatByteCount: file.readUInt32LE(16),
    formatCode: file.readUInt16LE(20),
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bytesPerFrame: file.readUInt16LE(32),
    bitsPerSample: file.readUInt16LE(34),
    dataByteCount: file.readUInt32LE(40),
  };
}

/** Returns the frame range of each sound in 16-bit mono `data`. */
function findSoundRanges(data: Buffer) {
  const frames = new Int16Array(data.buffer, data.byteOffset, data.length / 2);
  const ranges = [];
  let range = { start: 0, end: -Infinity };
  for (let offset = 0; offset < data.length; offset += SILENT_BLOCK.length) {
    const endOffset = Math.min(offset + SILENT_BLOCK.length, data.length);
    // A native comparison skips silence much faster than the loop below.
    if (SILENT_BLOCK.compare(data, offset, endOffset) === 0) {
      continue;
    }
    for (let frameIndex = offset / 2; frameIndex < endOffset / 2; frameIndex += 1) {
      if (frames[frameIndex] === 0) {
        continue;
      }
      if (frameIndex - range.end >= MIN_GAP_FRAME_COUNT) {
        range = { start: frameIndex, end: frameIndex };
        ranges.push(range);
      }
      range.end = frameIndex + 1;
    }
  }
  return ranges;
}

/** Finds the onset and the PCM data of every click in a WAV file. */
export function analyzeTrack(file: Buffer) {
  const { sampleRateHz, bytesPerSecond } = parseWav(file);
  const data = file.subarray(44);
  const ranges = findSoundRanges(data);
  return {
    durationMs: (data.length * 1000) / bytesPerSecond,
    onsetsMs: ranges.map(({ start }) => (start * 1000) / sampleRateHz),
    clicks: ranges.map(({ start, end }) => data.subarray(start * 2, end * 2)),
  };
}
