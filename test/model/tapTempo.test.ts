import { MAX_BPM, MIN_BPM } from '../../src/model/song';
import { addTap, estimateBpm } from '../../src/model/tapTempo';

function addTaps(tapTimesMs) {
  return tapTimesMs.reduce(addTap, []);
}

function createSteadyTaps(bpm, tapCount, startMs = 0) {
  return Array.from({ length: tapCount }, (_, index) => startMs + (index * 60_000) / bpm);
}

test('has no estimate before the second tap', () => {
  expect([estimateBpm([]), estimateBpm([1000])]).toEqual([null, null]);
});

test.each([MIN_BPM, 96, 133, MAX_BPM])('finds %i BPM from steady taps', bpm => {
  expect(estimateBpm(addTaps(createSteadyTaps(bpm, 4)))).toBe(bpm);
});

test('averages uneven taps to a whole BPM', () => {
  expect(estimateBpm(addTaps([0, 470, 1020, 1480, 2003]))).toBe(120);
});

test.each([
  [0, MAX_BPM],
  [100, MAX_BPM],
  [3200, MIN_BPM],
])('clamps taps %i ms apart to %i BPM', (intervalMs, expected) => {
  expect(estimateBpm(addTaps([0, intervalMs]))).toBe(expected);
});

test('follows a tempo change within two bars', () => {
  const slowTaps = createSteadyTaps(60, 12);
  const fastTaps = createSteadyTaps(120, 8, slowTaps.at(-1) + 500);

  expect(estimateBpm(addTaps([...slowTaps, ...fastTaps]))).toBe(120);
});

test('restarts after a long pause', () => {
  expect(addTaps([0, 500, 1000, 5000])).toEqual([5000]);
});

test('restarts when the clock is set back', () => {
  expect(addTaps([5000, 5500, 1000])).toEqual([1000]);
});
