import {
  MAX_SETLIST_COLOR_COUNT,
  type RepertoireListItem,
  type RepertoireSong,
  type SongFilter,
} from '../../model/repertoire';
import { MAX_WEAK_SCORE } from '../../model/score';
import type { SongSort } from '../../model/settings';
import type { SqlConnection, SqlValue } from '../sqlDriver';
import { selectCount } from '../sqlHelpers';

/** The columns of a RepertoireSong. `SELECT *` would also read the long search text. */
export const REPERTOIRE_COLUMNS = `repertoire.identity, songId, repertoire.title, repertoire.artist,
  repertoire.key, repertoire.bpm, repertoire.lengthSeconds, repertoire.lastScore, practiceScore,
  practiceDate, neededHint, playDate, playSequence, dueDate`;

const FROM_COPIES = 'FROM songs WHERE identity = repertoire.identity';
const LIST_ITEM_COLUMNS = `${REPERTOIRE_COLUMNS},
  (SELECT count(DISTINCT setlistId) ${FROM_COPIES}) AS setlistCount,
  (SELECT json_group_array(color ORDER BY position) FROM setlists WHERE id IN (
    SELECT DISTINCT setlistId ${FROM_COPIES}
    ORDER BY scoreSequence DESC, editSequence DESC LIMIT ${MAX_SETLIST_COLOR_COUNT}
  )) AS setlistColors`;

const FILTER_CONDITIONS: Record<SongFilter, string> = {
  all: 'TRUE',
  weak: `lastScore <= ${MAX_WEAK_SCORE}`,
  new: 'lastScore IS NULL',
};

/** Each is the order of an index. */
const SORT_ORDERS: Record<SongSort, string> = {
  title: 'titleOrder',
  artist: 'artistOrder NULLS LAST, titleOrder',
  key: 'keyOrder NULLS LAST, titleOrder',
  bpm: 'bpm NULLS LAST, titleOrder',
  score: 'lastScore NULLS LAST, titleOrder',
  lastPlayed: 'playSequence DESC, titleOrder',
};

/** `source` is the SQL after FROM, and must include the repertoire table. */
export function selectListItems(
  db: SqlConnection,
  source: string,
  parameters: SqlValue[],
): RepertoireListItem[] {
  return db
    .execute<Omit<RepertoireListItem, 'setlistColors'> & { setlistColors: string }>(
      `SELECT ${LIST_ITEM_COLUMNS} FROM ${source}`,
      parameters,
    )
    .map(row => ({ ...row, setlistColors: JSON.parse(row.setlistColors) }));
}

export function listRepertoireItems(
  db: SqlConnection,
  filter: SongFilter,
  sort: SongSort,
  limit: number,
): RepertoireListItem[] {
  const order = `ORDER BY ${SORT_ORDERS[sort]}`;
  // The subquery limits the rows before their setlists are looked up.
  const rowIds = `SELECT rowid FROM repertoire WHERE ${FILTER_CONDITIONS[filter]} ${order} LIMIT ?`;
  return selectListItems(db, `repertoire WHERE rowid IN (${rowIds}) ${order}`, [limit]);
}

export function countRepertoireSongs(db: SqlConnection): Record<SongFilter, number> {
  return {
    all: selectCount(db, 'repertoire'),
    weak: selectCount(db, `repertoire WHERE ${FILTER_CONDITIONS.weak}`),
    new: selectCount(db, `repertoire WHERE ${FILTER_CONDITIONS.new}`),
  };
}

export function listRepertoire(
  db: SqlConnection,
): Pick<RepertoireSong, 'identity' | 'title' | 'artist'>[] {
  return db.execute('SELECT identity, title, artist FROM repertoire ORDER BY titleOrder');
}

export function getRepertoireSong(db: SqlConnection, identity: string): RepertoireSong | null {
  const [song] = db.execute<RepertoireSong>(
    `SELECT ${REPERTOIRE_COLUMNS} FROM repertoire WHERE identity = ?`,
    [identity],
  );
  return song ?? null;
}
