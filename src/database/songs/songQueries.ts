import type { Song, SongListItem } from '../../model/song';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, requireRow, selectCount } from '../sqlHelpers';

export function listSongs(db: SqlConnection, setlistId: string): Song[] {
  return db.execute('SELECT * FROM songs WHERE setlistId = ? ORDER BY position', [setlistId]);
}

const SONG_ITEM_COLUMNS =
  'id, setlistId, identity, title, artist, key, bpm, meter, lengthSeconds, lastScore';

export function listSongItems(db: SqlConnection, setlistId: string): SongListItem[] {
  return db.execute(
    `SELECT ${SONG_ITEM_COLUMNS} FROM songs WHERE setlistId = ? ORDER BY position`,
    [setlistId],
  );
}

export function listSongIds(db: SqlConnection, setlistId: string): string[] {
  return db
    .execute<{ id: string }>('SELECT id FROM songs WHERE setlistId = ? ORDER BY position', [
      setlistId,
    ])
    .map(row => row.id);
}

/** Returns the rows of these songs in every setlist. */
export function listCopies(db: SqlConnection, identities: readonly string[]): Song[] {
  return db.execute(`SELECT * FROM songs WHERE identity ${IN_JSON_ARRAY} ORDER BY id`, [
    JSON.stringify(identities),
  ]);
}

/** Returns one row of `songIds` for each song that has no copy outside `songIds`. */
export function listLastCopies(db: SqlConnection, songIds: readonly string[]): SongListItem[] {
  const idArray = JSON.stringify(songIds);
  return db.execute(
    `SELECT ${SONG_ITEM_COLUMNS} FROM songs WHERE id ${IN_JSON_ARRAY} AND NOT EXISTS (
      SELECT 1 FROM songs AS copy WHERE copy.identity = songs.identity AND copy.id NOT ${IN_JSON_ARRAY}
    ) GROUP BY identity ORDER BY min(position)`,
    [idArray, idArray],
  );
}

export function getSong(db: SqlConnection, songId: string): Song | null {
  return db.execute<Song>('SELECT * FROM songs WHERE id = ?', [songId])[0] ?? null;
}

export function requireSong(db: SqlConnection, songId: string): Song {
  return requireRow(getSong(db, songId), 'songs', songId);
}

export function countSongs(db: SqlConnection, setlistId: string): number {
  return selectCount(db, 'songs WHERE setlistId = ?', [setlistId]);
}

export function hasSongsInOtherSetlists(db: SqlConnection, setlistId: string): boolean {
  return db.execute('SELECT 1 FROM songs WHERE setlistId != ? LIMIT 1', [setlistId]).length > 0;
}
