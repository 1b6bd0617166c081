import type { CompletionResult } from '../../model/runningOrder';
import type { Score } from '../../model/score';

/** Each command writes to the library and updates the session's PlayState. */
export interface SessionCommands {
  /** A null `score` is the Next button. */
  completeSong(score: Score | null): Promise<CompletionResult>;
  stepBack(): Promise<void>;
  jumpToSong(index: number): Promise<void>;
  requestSong(songId: string): Promise<void>;
  playIncompleteSongs(): Promise<void>;
  recordHintShown(): Promise<void>;
  finishSession(): Promise<void>;
  abandonSession(): Promise<{ hasSummary: boolean }>;
  pauseSession(): Promise<void>;
  /** Writes the play time, and anything else that is not yet saved. */
  flushChanges(): Promise<void>;
}
