import type { RunningOrder } from '../../model/runningOrder';
import type { SectionTime, Session, SessionEntry } from '../../model/session';
import { refreshPracticeStates } from '../repertoire/practiceState';
import type { SqlConnection } from '../sqlDriver';
import { saveEntry } from './entryQueries';
import { recordPlayTime } from './playTimeQueries';
import { endActiveSession, finishSession, saveRunningOrder } from './sessionMutations';
import { requireActiveSession } from './sessionQueries';

export interface PerformanceEntry extends Pick<
  SessionEntry,
  'songId' | 'identity' | 'hintShown' | 'sectionId' | 'sectionName'
> {
  outcome: 'pending' | 'performed';
}

export interface PerformanceChanges {
  order: RunningOrder;
  entries: readonly PerformanceEntry[];
  times: readonly SectionTime[];
  status: Session['status'];
}

/** Writes everything that has happened in a performance since its last successful write. */
export function savePerformance(
  db: SqlConnection,
  sessionId: string,
  { order, entries, times, status }: PerformanceChanges,
): void {
  requireActiveSession(db, sessionId);
  saveRunningOrder(db, sessionId, order);
  times.forEach(time => recordPlayTime(db, sessionId, time.durationMs, time.sectionId));
  if (entries.length > 0) {
    entries.forEach(entry => saveEntry(db, sessionId, entry.songId, entry));
    refreshPracticeStates(
      db,
      entries.map(entry => entry.identity),
    );
  }
  if (status === 'finished') {
    finishSession(db, sessionId);
  } else if (status === 'abandoned') {
    endActiveSession(db, status);
  }
}
