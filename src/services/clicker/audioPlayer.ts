export interface PlayOptions {
  /** From 0 to 1. */
  volume: number;
  /** The position from which the track repeats after its end, or null to play it once. */
  loopStartMs: number | null;
}

export interface PlayerStatus {
  /** Since the start of the track. Returns to `loopStartMs` when the track loops. */
  positionMs: number;
  /** False before playback starts, after it ends, and while the system interrupts it. */
  isPlaying: boolean;
}

/** One loaded track, played at most once. Pending promises may never settle after `release`. */
export interface AudioPlayer {
  /** Resolves when the track has played to its end, and rejects when the audio output fails. */
  play(options: PlayOptions): Promise<void>;
  setVolume(volume: number): void;
  getStatus(): Promise<PlayerStatus>;
  /** Stops playback and closes the track's file. */
  release(): void;
}
