import { findTempoStep, type TempoStep } from '../../services/clicker/tempoSteps';

export interface BeatClock {
  /** The epoch time of the track's position 0, according to the audio clock. */
  trackStartTimeMs: number;
  tempoSteps: TempoStep[];
  beatsPerBar: number;
}

/** Returns the fractional number of beats since the start of the bar, or -1 if `clock` is null. */
export function getBarPosition(clock: BeatClock | null, nowMs: number): number {
  'worklet';
  if (clock === null) {
    return -1;
  }
  const positionMs = nowMs - clock.trackStartTimeMs;
  const { bpm, startMs } = findTempoStep(clock.tempoSteps, positionMs);
  return (((positionMs - startMs) * bpm) / 60_000) % clock.beatsPerBar;
}
