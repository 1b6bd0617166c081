import uuid from 'react-native-uuid';

import { type Score, SCORES } from '../model/score';
import {
  appendNameSuffix,
  type Setlist,
  type SetlistFields,
  setlistFieldsSchema,
  type SetlistItem,
  type SetlistOverview,
} from '../model/setlist';
import { appendSongs, listSongs } from './songQueries';
import type { SqlConnection } from './sqlDriver';
import { getTimestamp, insertRows, requireRow, selectCount, updateRow } from './sqlHelpers';

type OverviewRow = SetlistItem & Record<'songCount' | `count${Score}`, number>;

// Each subquery counts one range of the covering index songsByScore.
const COUNT_SONGS = 'SELECT count(*) FROM songs WHERE setlistId = setlists.id';
const SCORE_COUNT_COLUMNS = SCORES.map(
  score => `(${COUNT_SONGS} AND lastScore = ${score}) AS count${score}`,
).join();
const SELECT_OVERVIEWS = `SELECT id, name, color, (${COUNT_SONGS}) AS songCount,
  ${SCORE_COUNT_COLUMNS} FROM setlists`;

function decodeOverview(row: OverviewRow): SetlistOverview {
  const { count1, count2, count3, count4, count5, ...setlist } = row;
  return { ...setlist, scoreCounts: { 1: count1, 2: count2, 3: count3, 4: count4, 5: count5 } };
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
  return selectCount(db, 'setlists');
}

function insertSetlist(db: SqlConnection, fields: SetlistFields, position: number): string {
  const id = uuid.v4();
  const now = getTimestamp();
  db.execute('UPDATE setlists SET position = position + 1 WHERE position >= ?', [position]);
  insertRows(db, 'setlists', [
    { ...setlistFieldsSchema.parse(fields), id, position, createdAt: now, updatedAt: now },
  ]);
  return id;
}

export function createSetlist(db: SqlConnection, fields: SetlistFields): string {
  return insertSetlist(db, fields, countSetlists(db));
}

export function saveSetlist(db: SqlConnection, setlistId: string, fields: SetlistFields): void {
  updateRow(db, 'setlists', setlistId, {
    ...setlistFieldsSchema.parse(fields),
    updatedAt: getTimestamp(),
  });
}

export function duplicateSetlist(db: SqlConnection, setlistId: string, nameSuffix: string): string {
  const { name, color, position } = requireRow(getSetlist(db, setlistId), 'setlists', setlistId);
  const copyFields = { name: appendNameSuffix(name, nameSuffix), color };
  const copyId = insertSetlist(db, copyFields, position + 1);
  appendSongs(db, copyId, listSongs(db, setlistId));
  return copyId;
}

export function resetScores(db: SqlConnection, setlistId: string): void {
  db.execute(
    'UPDATE songs SET lastScore = NULL, updatedAt = ? WHERE setlistId = ? AND lastScore NOT NULL',
    [getTimestamp(), setlistId],
  );
}

export function deleteSetlist(db: SqlConnection, setlistId: string): void {
  const { position } = requireRow(getSetlist(db, setlistId), 'setlists', setlistId);
  db.execute('DELETE FROM setlists WHERE id = ?', [setlistId]);
  db.execute('UPDATE setlists SET position = position - 1 WHERE position > ?', [position]);
}
