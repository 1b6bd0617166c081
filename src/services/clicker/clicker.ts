import type { BeatAccent } from '../../model/meter';

export interface ClickPattern {
  bpm: number;
  /** The end of a ramp that starts at `bpm`, or null for a constant tempo. Greater than `bpm`. */
  targetBpm: number | null;
  /** One for each beat of a bar. */
  accents: readonly BeatAccent[];
  /** The number of bars to play at the final tempo, or null to play until `stopClicks`. */
  barCount: number | null;
}

export interface ClickListener {
  /**
   * Reports the player's position, in milliseconds since the start of the track. Called when
   * playback starts and periodically afterwards, so that an animation can follow the audio clock.
   */
  onPosition(positionMs: number): void;
  /** Playback ended without `stopClicks`: `barCount` bars elapsed, or the system interrupted it. */
  onEnd(): void;
  /** The audio output failed. Playback has stopped. */
  onError(error: unknown): void;
}

/** The metronome's audio output. At most one pattern plays at a time. */
export interface Clicker {
  /** Replaces the current playback. `volume` ranges from 0 to 1. */
  startClicks(pattern: ClickPattern, volume: number, listener: ClickListener): void;
  /** Applies to the current playback, also while it loads. */
  setVolume(volume: number): void;
  /** Stops and releases the player, also while it loads. Its listener is not called again. */
  stopClicks(): void;
}
