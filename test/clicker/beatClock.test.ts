import { getBarPosition } from '../../src/components/metronome/beatClock';
import { getTempoSteps } from '../../src/services/clicker/tempoSteps';
import { createPattern } from './clickerFixtures';

// Four bars at 96 BPM last 7,500 ms. A beat at 100 BPM lasts 600 ms.
const CLOCK = {
  trackStartTimeMs: 1_000_000,
  tempoSteps: getTempoSteps(createPattern({ bpm: 96, targetBpm: 100, meter: '3/4' })),
  beatsPerBar: 3,
};

test.each([
  [0, 0],
  [1250, 2],
  [7500, 0],
  [7500 + 900, 1.5],
  [7500 + 1001 * 600, 2],
])('%i ms into a ramp, the bar position is %d', (elapsedMs, expected) => {
  expect(getBarPosition(CLOCK, CLOCK.trackStartTimeMs + elapsedMs)).toBeCloseTo(expected);
});

test('the bar position is -1 without a clock', () => {
  expect(getBarPosition(null, 0)).toBe(-1);
});
