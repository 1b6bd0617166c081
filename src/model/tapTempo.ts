import { MAX_BPM, MIN_BPM } from './song';

const MS_PER_MINUTE = 60_000;

/** Eight intervals: two bars of 4/4. */
const MAX_TAP_COUNT = 9;

/** One beat at the slowest tempo, plus a tolerance for a late tap. */
const MAX_TAP_INTERVAL_MS = MS_PER_MINUTE / MIN_BPM + 250;

/** Returns the most recent tap times. A long pause or a clock set back starts a new sequence. */
export function addTap(tapTimesMs: readonly number[], nowMs: number): number[] {
  const lastTapMs = tapTimesMs.at(-1);
  if (lastTapMs === undefined || nowMs < lastTapMs || nowMs - lastTapMs > MAX_TAP_INTERVAL_MS) {
    return [nowMs];
  }
  return [...tapTimesMs, nowMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo, rounded and clamped to a valid BPM, or null before the second tap. */
export function estimateBpm(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) {
    return null;
  }
  const meanIntervalMs = (tapTimesMs[intervalCount]! - tapTimesMs[0]!) / intervalCount;
  return Math.min(MAX_BPM, Math.max(MIN_BPM, Math.round(MS_PER_MINUTE / meanIntervalMs)));
}
