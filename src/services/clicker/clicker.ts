export interface ClickPattern {
  bpm: number;
  beatsPerBar: number;
  accentFirstBeat: boolean;
  /** The number of bars to play, or null to play until `stopClicks`. */
  barCount: number | null;
}

export interface ClickListener {
  /**
   * Reports the player's position, in milliseconds since a first beat of a bar. Called when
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
  /** Stops and releases the player, also while it loads. Its listener is not called again. */
  stopClicks(): void;
}
