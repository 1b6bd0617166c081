import type { ClickPattern } from './clicker';

const RAMP_STEP_BPM = 4;
export const RAMP_STEP_BAR_COUNT = 4;

/** Whole bars at one tempo. */
export interface TempoStep {
  bpm: number;
  /** Since the start of the track. */
  startMs: number;
}

/** Returns at least one step. Each step but the last has RAMP_STEP_BAR_COUNT bars. */
export function getTempoSteps(pattern: ClickPattern): TempoStep[] {
  const finalBpm = pattern.targetBpm ?? pattern.bpm;
  const steps: TempoStep[] = [];
  let startMs = 0;
  for (let bpm = pattern.bpm; bpm < finalBpm; bpm += RAMP_STEP_BPM) {
    steps.push({ bpm, startMs });
    startMs += (RAMP_STEP_BAR_COUNT * pattern.accents.length * 60_000) / bpm;
  }
  return [...steps, { bpm: finalBpm, startMs }];
}

export function findTempoStep(steps: readonly TempoStep[], positionMs: number): TempoStep {
  'worklet';
  return steps.reduce((found, step) => (step.startMs <= positionMs ? step : found));
}
