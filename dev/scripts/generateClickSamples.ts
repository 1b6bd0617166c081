// Synthesizes the metronome's samples into assets/sounds. The output is deterministic.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BeatAccent } from '../../src/model/meter';
import { CLICK_SAMPLE_FILE_NAMES } from '../../src/services/clicker/clickSamples';
import { BYTES_PER_FRAME, createWavHeader, SAMPLE_RATE_HZ } from '../../src/services/clicker/wav';

interface ClickTone {
  kind: BeatAccent;
  frequencyHz: number;
  /** A fraction of full scale. Below 1, because resampling on the device overshoots. */
  peakLevel: number;
}

// Most of the energy lies between 1 and 5 kHz, where hearing and phone speakers respond best.
const CLICK_TONES: ClickTone[] = [
  { kind: 'plain', frequencyHz: 1600, peakLevel: 0.7 },
  { kind: 'lightAccent', frequencyHz: 2000, peakLevel: 0.8 },
  { kind: 'accent', frequencyHz: 2400, peakLevel: 0.9 },
];

// Inharmonic and quickly damped, like a wood block, so that the click clashes with no key.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.012 },
  { frequencyRatio: 1.58, amplitude: 0.5, decaySeconds: 0.007 },
  { frequencyRatio: 2.76, amplitude: 0.3, decaySeconds: 0.003 },
];

const DURATION_SECONDS = 0.04;
const FRAME_COUNT = Math.round(DURATION_SECONDS * SAMPLE_RATE_HZ);
const MAX_INT16 = 32_767;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

function synthesizeFrame(frameIndex: number, frequencyHz: number): number {
  // Skips the zero crossing at time 0, so that the first frame is the audible onset.
  const seconds = (frameIndex + 1) / SAMPLE_RATE_HZ;
  let level = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * seconds;
    level += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(phase);
  }
  const fadeOutGain = 1 - (seconds / DURATION_SECONDS) ** 4;
  // Soft clipping raises the loudness for the same peak level.
  return Math.tanh(level) * fadeOutGain;
}

function createClickFile({ frequencyHz, peakLevel }: ClickTone): Buffer {
  const levels = Array.from({ length: FRAME_COUNT }, (_, frameIndex) =>
    synthesizeFrame(frameIndex, frequencyHz),
  );
  const gain = (peakLevel * MAX_INT16) / Math.max(...levels.map(Math.abs));
  const data = Buffer.alloc(FRAME_COUNT * BYTES_PER_FRAME);
  levels.forEach((level, frameIndex) => {
    data.writeInt16LE(Math.round(level * gain), frameIndex * BYTES_PER_FRAME);
  });
  return Buffer.concat([createWavHeader(data.length), data]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const tone of CLICK_TONES) {
  const outputPath = path.join(OUTPUT_DIRECTORY, CLICK_SAMPLE_FILE_NAMES[tone.kind]);
  writeFileSync(outputPath, createClickFile(tone));
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
