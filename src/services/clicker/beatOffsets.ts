import type { ClickPattern } from './clicker';
import { getTempoSteps, RAMP_STEP_BAR_COUNT, type TempoStep } from './tempoSteps';
import { BYTES_PER_FRAME, SAMPLE_RATE_HZ } from './wav';

/** A native player can leave a gap at the loop point, so loops are long. */
const MIN_LOOP_MINUTES = 4;
const FRAMES_PER_MINUTE = 60 * SAMPLE_RATE_HZ;
const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;

function countLoopBeats(bpm: number, beatsPerBar: number): number {
  // A loop that is not a whole number of frames would drift with every repetition. The search ends
  // at the latest on a multiple of `beatsPerBar` minutes.
  let beatCount = Math.ceil((MIN_LOOP_MINUTES * bpm) / beatsPerBar) * beatsPerBar;
  while ((beatCount * FRAMES_PER_MINUTE) % bpm !== 0) {
    beatCount += beatsPerBar;
  }
  return beatCount;
}

function getStartFrame(step: TempoStep): number {
  return Math.round(step.startMs * FRAMES_PER_MS);
}

/** Rounds each beat's time since the start of `step`, so that rounding errors do not accumulate. */
function listStepOffsets(step: TempoStep, offsetCount: number): number[] {
  const startFrame = getStartFrame(step);
  return Array.from(
    { length: offsetCount },
    (_value, beatIndex) =>
      (startFrame + Math.round((beatIndex * FRAMES_PER_MINUTE) / step.bpm)) * BYTES_PER_FRAME,
  );
}

/** Returns the byte offset of each beat in the track's PCM data, followed by the data's length. */
export function listBeatOffsets(pattern: ClickPattern): number[] {
  const beatsPerBar = pattern.accents.length;
  const steps = getTempoSteps(pattern);
  const finalStep = steps.at(-1)!;
  const finalBeatCount =
    pattern.barCount === null
      ? countLoopBeats(finalStep.bpm, beatsPerBar)
      : pattern.barCount * beatsPerBar;
  return [
    ...steps.slice(0, -1).flatMap(step => listStepOffsets(step, RAMP_STEP_BAR_COUNT * beatsPerBar)),
    ...listStepOffsets(finalStep, finalBeatCount + 1),
  ];
}

/** Only the final tempo repeats. Returns null when the track does not loop. */
export function getLoopStartMs(pattern: ClickPattern): number | null {
  const finalStep = getTempoSteps(pattern).at(-1)!;
  return pattern.barCount === null ? getStartFrame(finalStep) / FRAMES_PER_MS : null;
}
