import type { PracticeCalendar } from '../../model/dueDate';
import type { SongProgress } from '../../model/progress';
import { MAX_WEAK_SCORE } from '../../model/score';
import type { SqlConnection } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

/** Returns the SQL equivalent of `isDue`, which also matches new songs. ?2 must be tomorrow. */
export function createDueCondition(deadlineExpression: string): string {
  return `(dueDate IS NULL OR dueDate <= ${deadlineExpression} OR practiceDate > ?2 OR playDate > ?2)`;
}

/** Counts each setlist's songs that are due although their score there says that they are ready. */
export function countOverdueSongs(
  db: SqlConnection,
  setlistIds: readonly string[],
  { today, tomorrow }: PracticeCalendar,
): number[] {
  return db
    .execute<{ count: number }>(
      `SELECT (
        SELECT count(*) FROM songs CROSS JOIN repertoire USING (identity)
        WHERE setlistId = setlist.value AND songs.lastScore > ${MAX_WEAK_SCORE}
          AND ${createDueCondition('?1')}
      ) AS count FROM json_each(?3) AS setlist ORDER BY setlist.key`,
      [today, tomorrow, JSON.stringify(setlistIds)],
    )
    .map(row => row.count);
}

/** In set order. */
export function listSongProgress(db: SqlConnection, setlistId: string): SongProgress[] {
  return db.execute(
    `SELECT id AS songId, songs.title, songs.lastScore AS copyScore, repertoire.lastScore,
      practiceScore, practiceDate, neededHint, playDate, playSequence, dueDate
    FROM songs CROSS JOIN repertoire USING (identity) WHERE setlistId = ? ORDER BY position`,
    [setlistId],
  );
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
