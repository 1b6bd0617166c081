import type { LocalDate } from '../../model/localDate';
import { type Score, SCORES } from '../../model/score';
import type { Setlist, SetlistItem, SetlistOverview } from '../../model/setlist';
import { estimateRunningTime } from '../../model/songLength';
import type { SqlConnection, SqlValue } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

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

function selectOverviews(
  db: SqlConnection,
  clauses: string,
  parameters?: SqlValue[],
): SetlistOverview[] {
  return db.execute<OverviewRow>(`${SELECT_OVERVIEWS} ${clauses}`, parameters).map(decodeOverview);
}

export function listSetlists(db: SqlConnection): SetlistOverview[] {
  return selectOverviews(db, 'ORDER BY position');
}

/** Returns the gigs from `today` on, soonest first, and then the undated setlists. */
export function listCurrentSetlists(
  db: SqlConnection,
  today: LocalDate,
  limit: number,
): SetlistOverview[] {
  const gigs = selectOverviews(db, 'WHERE date >= ? ORDER BY date, position LIMIT ?', [
    today,
    limit,
  ]);
  return gigs.concat(
    selectOverviews(db, 'WHERE date IS NULL ORDER BY position LIMIT ?', [limit - gigs.length]),
  );
}

/** Most recent first. */
export function listPastSetlists(
  db: SqlConnection,
  today: LocalDate,
  limit: number,
): SetlistOverview[] {
  return selectOverviews(db, 'WHERE date < ? ORDER BY date DESC, position DESC LIMIT ?', [
    today,
    limit,
  ]);
}

export function countPastSetlists(db: SqlConnection, today: LocalDate): number {
  return selectCount(db, 'setlists WHERE date < ?', [today]);
}

export function getSetlistOverview(db: SqlConnection, setlistId: string): SetlistOverview | null {
  return selectOverviews(db, 'WHERE id = ?', [setlistId])[0] ?? null;
}

/** Returns the setlist that was inserted last. */
export function getNewestSetlist(db: SqlConnection): Setlist | null {
  return db.execute<Setlist>('SELECT * FROM setlists ORDER BY rowid DESC LIMIT 1')[0] ?? null;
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

/** Returns whether any setlist has a song. */
export function hasSongs(db: SqlConnection): boolean {
  return db.execute('SELECT 1 FROM songs LIMIT 1').length > 0;
}
