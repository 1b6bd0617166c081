import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getBarAccents } from '../../src/model/meter';
import { CLICK_SAMPLE_FILE_NAMES } from '../../src/services/clicker/clickSamples';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/sounds');

export async function readSampleFile(kind) {
  return new Uint8Array(readFileSync(path.join(SAMPLE_DIRECTORY, CLICK_SAMPLE_FILE_NAMES[kind])));
}

export function createPattern({
  meter = '',
  beatsPerBar = 4,
  accentFirstBeat = true,
  ...overrides
} = {}) {
  const accents = getBarAccents(meter, beatsPerBar, accentFirstBeat);
  return { bpm: 120, targetBpm: null, accents, barCount: null, ...overrides };
}

export function createMockListener() {
  return { onPosition: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
}
