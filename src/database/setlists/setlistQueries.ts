import { type Score, SCORES } from '../../model/score';
import type { Setlist, SetlistItem, SetlistOverview } from '../../model/setlist';
import { estimateRunningTime } from '../../model/songLength';
import type { SqlConnection } from '../sqlDriver';

type OverviewRow = SetlistItem &
  Record<'songCount' | 'timedCount' | 'timedSeconds' | `count${Score}`, number>;

// Each subquery reads one range of the covering index songsByScore.
const FROM_SONGS = 'FROM songs WHERE setlistId = setlists.id';
const SCORE_COUNT_COLUMNS = SCORES.map(
  score => `(SELECT count(*) ${FROM_SONGS} AND lastScore = ${score}) AS count${score}`,
).join();
const SELECT_OVERVIEWS = `SELECT id, name, color, date, ${SCORE_COUNT_COLUMNS},
  (SELECT count(*) ${FROM_SONGS}) AS songCount,
  (SELECT count(lengthSeconds) ${FROM_SONGS}) AS timedCount,
  (SELECT total(lengthSeconds) ${FROM_SONGS}) AS timedSeconds
  FROM setlists`;

function decodeOverview(row: OverviewRow): SetlistOverview {
  const { id, name, color, date, songCount } = row;
  return {
    id,
    name,
    color,
    date,
    songCount,
    runningTime: estimateRunningTime(songCount, row.timedCount, row.timedSeconds),
    scoreCounts: { 1: row.count1, 2: row.count2, 3: row.count3, 4: row.count4, 5: row.count5 },
  };
}

export function listSetlists(db: SqlConnection): SetlistOverview[] {
  return db.execute<OverviewRow>(`${SELECT_OVERVIEWS} ORDER BY position`).map(decodeOverview);
}

export function getSetlistOverview(db: SqlConnection, setlistId: string): SetlistOverview | null {
  const [row] = db.execute<OverviewRow>(`${SELECT_OVERVIEWS} WHERE id = ?`, [setlistId]);
  return row ? decodeOverview(row) : null;
}

export function getSetlist(db: SqlConnection, setlistId: string): Setlist | null {
  return db.execute<Setlist>('SELECT * FROM setlists WHERE id = ?', [setlistId])[0] ?? null;
}

export function countSetlists(db: SqlConnection): number {
  // Positions are dense. Unlike count(*), max does not scan the index.
  return db.execute<{ count: number }>(
    'SELECT coalesce(max(position) + 1, 0) AS count FROM setlists',
  )[0]!.count;
}
