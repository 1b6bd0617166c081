/** Every sample and track is 16-bit mono PCM at this rate. One frame lasts 0.045 ms. */
export const SAMPLE_RATE_HZ = 22_050;
export const BYTES_PER_FRAME = 2;
export const WAV_HEADER_BYTE_COUNT = 44;

export function createWavHeader(dataByteCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);

  function setTag(offset: number, tag: string): void {
    const characterCodes = Array.from(tag, character => character.charCodeAt(0));
    header.set(characterCodes, offset);
  }

  setTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  setTag(8, 'WAVE');
  setTag(12, 'fmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Format: PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_FRAME * 8, true);
  setTag(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Returns the PCM data of `wavFile`. Throws unless its header is one from `createWavHeader`. */
export function readWavData(wavFile: Uint8Array): Uint8Array {
  const data = wavFile.subarray(WAV_HEADER_BYTE_COUNT);
  if (createWavHeader(data.length).some((byte, index) => byte !== wavFile[index])) {
    throw new Error(`wavFile is not a canonical 16-bit mono PCM WAV at ${SAMPLE_RATE_HZ} Hz`);
  }
  return data;
}
