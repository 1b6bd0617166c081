import { COUNT_IN_BAR_COUNTS, MAX_BEATS_PER_BAR } from '../../src/model/settings';
import { MAX_BPM, MIN_BPM } from '../../src/model/song';
import { getLoopStartMs } from '../../src/services/clicker/beatOffsets';
import { loadClickSamples } from '../../src/services/clicker/clickSamples';
import { getTrackByteCount, renderTrack } from '../../src/services/clicker/clickTrack';
import { analyzeTrack, parseWav } from './audioAnalysis';
import { createPattern, readSampleFile } from './clickerFixtures';

const MAX_ONSET_ERROR_MS = 0.1;

// Reused, because allocating hundreds of tracks takes longer than analyzing them.
const fileBuffer = Buffer.alloc(50_000_000);

let samples;
let bundledClicks;

beforeAll(async () => {
  samples = await loadClickSamples(readSampleFile);
  bundledClicks = {
    plain: analyzeTrack(Buffer.from(await readSampleFile('plain'))).clicks[0],
    lightAccent: analyzeTrack(Buffer.from(await readSampleFile('lightAccent'))).clicks[0],
    accent: analyzeTrack(Buffer.from(await readSampleFile('accent'))).clicks[0],
  };
});

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The result is valid until the next call. */
function renderFile(pattern) {
  let byteCount = 0;
  for (const chunk of renderTrack(pattern, samples)) {
    byteCount += fileBuffer.write(chunk, byteCount, 'base64');
  }
  return fileBuffer.subarray(0, byteCount);
}

/** Names each click by the bundled sample that it equals byte for byte. */
function listClickKinds(pattern) {
  return analyzeTrack(renderFile(pattern)).clicks.map(click =>
    Object.keys(bundledClicks).find(kind => click.equals(bundledClicks[kind])),
  );
}

/** Returns the largest distance of onset n from n × 60000 / bpm in one hour of looping. */
function measureMaxOnsetErrorMs(pattern) {
  const { onsetsMs, durationMs } = analyzeTrack(renderFile(pattern));
  const errorsMs = [];
  for (let loopStartMs = 0; loopStartMs < 3_600_000; loopStartMs += durationMs) {
    for (const onsetMs of onsetsMs) {
      const beatIndex = errorsMs.length;
      errorsMs.push(loopStartMs + onsetMs - (beatIndex * 60_000) / pattern.bpm);
    }
  }
  expect(errorsMs.length).toBeGreaterThanOrEqual(60 * pattern.bpm);
  return Math.max(...errorsMs.map(Math.abs));
}

describe('a looping track', () => {
  test('keeps every onset within 0.1 ms across loop points, at every BPM', () => {
    const failingBpms = createRange(MIN_BPM, MAX_BPM).filter(
      bpm => measureMaxOnsetErrorMs(createPattern({ bpm })) > MAX_ONSET_ERROR_MS,
    );

    expect(failingBpms).toEqual([]);
  });

  test('keeps every onset within 0.1 ms in every meter, at a prime BPM', () => {
    const failingMeters = createRange(1, MAX_BEATS_PER_BAR).filter(
      beatsPerBar =>
        measureMaxOnsetErrorMs(createPattern({ bpm: 97, beatsPerBar })) > MAX_ONSET_ERROR_MS,
    );

    expect(failingMeters).toEqual([]);
  });

  test.each([1, 3, 7, 12])('lasts at least four minutes with %i beats per bar', beatsPerBar => {
    const { durationMs } = analyzeTrack(renderFile(createPattern({ bpm: 100, beatsPerBar })));

    expect(durationMs).toBeGreaterThanOrEqual(240_000);
  });

  test('holds whole bars, each with an accent on its first beat', () => {
    const clickKinds = listClickKinds(createPattern({ bpm: 97, beatsPerBar: 3 }));

    expect(`${clickKinds.join(' ')} `).toMatch(/^(accent plain plain )+$/);
  });

  test('has only plain clicks when accentFirstBeat is off', () => {
    const clickKinds = listClickKinds(createPattern({ accentFirstBeat: false }));

    expect(new Set(clickKinds)).toEqual(new Set(['plain']));
  });

  test('is written in a few large chunks', () => {
    expect([...renderTrack(createPattern(), samples)].length).toBeLessThanOrEqual(5);
  });
});

describe.each(COUNT_IN_BAR_COUNTS)('a count-in of %i bars', barCount => {
  const pattern = createPattern({ bpm: 97, beatsPerBar: 3, barCount });

  test('has exactly the clicks of those bars', () => {
    const expected = Array(barCount).fill(['accent', 'plain', 'plain']).flat();

    expect(listClickKinds(pattern)).toEqual(expected);
  });

  test('ends where the next bar would begin', () => {
    const { durationMs } = analyzeTrack(renderFile(pattern));

    expect(durationMs).toBeCloseTo((barCount * 3 * 60_000) / 97, 1);
  });
});

test('a count-in of 6/8 has a lighter accent on its second group', () => {
  expect(listClickKinds(createPattern({ meter: '6/8', barCount: 1 })).join(' ')).toBe(
    'accent plain plain lightAccent plain plain',
  );
});

describe.each([
  { bpm: 74, targetBpm: 124, meter: '4/4' },
  { bpm: 96, targetBpm: 97, meter: '3/4' },
  { bpm: 179, targetBpm: 300, meter: '7/8' },
])('a ramp from $bpm to $targetBpm in $meter', ({ bpm, targetBpm, meter }) => {
  const pattern = createPattern({ bpm, targetBpm, meter });
  const beatsPerBar = pattern.accents.length;

  /** Returns the onsets of the whole track and of ten repetitions of its loop. */
  function listPlayedOnsetsMs() {
    const { onsetsMs, durationMs } = analyzeTrack(renderFile(pattern));
    const loopStartMs = getLoopStartMs(pattern);
    const loopOnsetsMs = onsetsMs.filter(onsetMs => onsetMs > loopStartMs - MAX_ONSET_ERROR_MS);
    const repeatedOnsetsMs = createRange(1, 10).flatMap(repetition =>
      loopOnsetsMs.map(onsetMs => onsetMs + repetition * (durationMs - loopStartMs)),
    );
    return [...onsetsMs, ...repeatedOnsetsMs];
  }

  test('gains 4 BPM every four bars and then holds, within 0.1 ms', () => {
    let expectedMs = 0;
    let maxErrorMs = 0;
    listPlayedOnsetsMs().forEach((onsetMs, beatIndex) => {
      maxErrorMs = Math.max(maxErrorMs, Math.abs(onsetMs - expectedMs));
      const stepIndex = Math.floor(beatIndex / (4 * beatsPerBar));
      expectedMs += 60_000 / Math.min(bpm + 4 * stepIndex, targetBpm);
    });

    expect(expectedMs).toBeGreaterThan(40 * 60_000);
    expect(maxErrorMs).toBeLessThan(MAX_ONSET_ERROR_MS);
  });

  test('holds whole bars with their accents', () => {
    const expectedBar = `${pattern.accents.join(' ')} `;

    expect(`${listClickKinds(pattern).join(' ')} `).toMatch(new RegExp(`^(${expectedBar})+$`));
  });
});

// These tempos give PCM data of every length modulo 3, the size of a base64 group.
describe.each([60, 97, 101, 103])('the file of one bar at %i BPM', bpm => {
  const pattern = createPattern({ bpm, barCount: 1 });

  test('has a 16-bit mono PCM header that matches its size', () => {
    const file = renderFile(pattern);

    expect(parseWav(file)).toEqual({
      tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
      riffByteCount: file.length - 8,
      formatByteCount: 16,
      formatCode: 1,
      channelCount: 1,
      sampleRateHz: 22_050,
      bytesPerSecond: 44_100,
      bytesPerFrame: 2,
      bitsPerSample: 16,
      dataByteCount: file.length - 44,
    });
  });

  test('has the size that getTrackByteCount predicts', () => {
    expect(renderFile(pattern).length).toBe(getTrackByteCount(pattern));
  });
});

test('loadClickSamples rejects a sample with another sample rate', async () => {
  const file = Buffer.from(await readSampleFile('plain'));
  file.writeUInt32LE(44_100, 24);

  await expect(loadClickSamples(async () => file)).rejects.toThrow('22050 Hz');
});
