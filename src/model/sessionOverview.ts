import { type Session } from './session';
import { WHOLE_SET_MODES } from './sessionModes';
import type { SetlistColor } from './setlist';

/** A session with its setlist and the aggregates of its entries. */
export interface SessionOverview extends Pick<
  Session,
  'id' | 'setlistId' | 'mode' | 'status' | 'sequence' | 'startedAt'
> {
  setlistName: string | null;
  setlistColor: SetlistColor | null;
  /** The songs that were scored or performed. */
  playedCount: number;
  skippedCount: number;
  /** The songs to which this session gave a weak score. */
  weakCount: number;
  averageScore: number | null;
  /** The time on screen. Null for a session that format version 1 recorded. */
  durationSeconds: number | null;
}

/** True when the session's average stands for its whole setlist: it finished, and scored most songs. */
export function isFullRun({
  mode,
  status,
  playedCount,
  skippedCount,
  averageScore,
}: SessionOverview): boolean {
  return (
    WHOLE_SET_MODES.includes(mode) &&
    status === 'finished' &&
    averageScore !== null &&
    playedCount > skippedCount
  );
}
