import type { PracticeCalendar } from '../../model/dueDate';
import type { PracticeState } from '../../model/repertoire';
import { MAX_WEAK_SCORE } from '../../model/score';
import type { SqlConnection } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

// SQL equivalents of the predicates in model/dueDate.ts. ?1 is today and ?2 is tomorrow.
export const HAS_FUTURE_HISTORY = '(practiceDate > ?2 OR playDate > ?2)';

export function createDueCondition(deadlineExpression: string): string {
  return `(dueDate IS NULL OR dueDate <= ${deadlineExpression} OR ${HAS_FUTURE_HISTORY})`;
}

/** Counts the songs that are due although their score in the setlist says that they are ready. */
export function countOverdueSongs(
  db: SqlConnection,
  setlistId: string,
  { today, tomorrow }: PracticeCalendar,
): number {
  return selectCount(
    db,
    `songs CROSS JOIN repertoire USING (identity)
    WHERE setlistId = ?3 AND songs.lastScore > ${MAX_WEAK_SCORE} AND ${createDueCondition('?1')}`,
    [today, tomorrow, setlistId],
  );
}

export function getPracticeState(db: SqlConnection, identity: string): PracticeState | null {
  const [state] = db.execute<PracticeState>('SELECT * FROM repertoire WHERE identity = ?', [
    identity,
  ]);
  return state ?? null;
}

export function isSongExcluded(db: SqlConnection, identity: string): boolean {
  return selectCount(db, 'excludedSongs WHERE identity = ?', [identity]) > 0;
}

/** An excluded song is never in today's list. Ignores an `identity` that no song has. */
export function setSongExcluded(db: SqlConnection, identity: string, isExcluded: boolean): void {
  db.execute(
    isExcluded
      ? 'INSERT OR IGNORE INTO excludedSongs SELECT identity FROM repertoire WHERE identity = ?'
      : 'DELETE FROM excludedSongs WHERE identity = ?',
    [identity],
  );
}
