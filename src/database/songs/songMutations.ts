import uuid from 'react-native-uuid';

import { pickSongFields, type Song, type SongFields } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import { songFieldsSchema } from '../../model/songSchemas';
import { getSongScore } from '../repertoire/practiceState';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { addToActiveSession } from '../sessions/activeSessionSync';
import type { SqlConnection } from '../sqlDriver';
import { getNextSequence, getTimestamp, insertRows, selectCount, updateRow } from '../sqlHelpers';
import { countSongs } from './songQueries';

type NewSong = SongFields & Partial<Pick<Song, 'lastScore' | 'scoreSequence'>>;

/** Inserts validated `songs` at the end of the setlist. The caller must refresh the repertoire. */
export function insertSongs(
  db: SqlConnection,
  setlistId: string,
  songs: readonly NewSong[],
): Song[] {
  const firstPosition = countSongs(db, setlistId);
  const editSequence = getNextSequence(db);
  const updatedAt = getTimestamp();
  const rows = songs.map((song, index): Song => ({
    ...pickSongFields(song),
    id: uuid.v4(),
    setlistId,
    position: firstPosition + index,
    identity: getSongIdentity(song),
    lastScore: song.lastScore ?? null,
    scoreSequence: song.scoreSequence ?? 0,
    editSequence,
    updatedAt,
  }));
  insertRows(db, 'songs', rows);
  addToActiveSession(
    db,
    setlistId,
    rows.map(row => row.id),
  );
  return rows;
}

export function appendSongs(
  db: SqlConnection,
  setlistId: string,
  songs: readonly NewSong[],
): Song[] {
  const rows = insertSongs(db, setlistId, songs);
  refreshRepertoire(
    db,
    rows.map(row => row.identity),
  );
  return rows;
}

/** Validates and appends `songs`. Each takes the score that it has in the repertoire. */
export function appendSongsWithScores(
  db: SqlConnection,
  setlistId: string,
  songs: readonly SongFields[],
): Song[] {
  const scoredSongs = songs.map(song => {
    const fields = songFieldsSchema.parse(song);
    return { ...fields, ...getSongScore(db, getSongIdentity(fields)) };
  });
  return appendSongs(db, setlistId, scoredSongs);
}

/** Returns the new song's id. */
export function createSong(db: SqlConnection, setlistId: string, fields: SongFields): string {
  return appendSongsWithScores(db, setlistId, [fields])[0]!.id;
}

/** The last copy takes the song's whole history. Another takes only what was played on its row. */
function transferHistory(db: SqlConnection, { id, identity }: Song, newIdentity: string): void {
  if (selectCount(db, 'songs WHERE identity = ?', [identity]) > 0) {
    db.execute(
      `UPDATE sessionEntries SET identity = ? WHERE identity = ? AND songId = ?
      AND (SELECT setlistId FROM sessions WHERE id = sessionId) NOT NULL`,
      [newIdentity, identity, id],
    );
    return;
  }
  db.execute('UPDATE sessionEntries SET identity = ? WHERE identity = ?', [newIdentity, identity]);
  db.execute('UPDATE OR REPLACE excludedSongs SET identity = ? WHERE identity = ?', [
    newIdentity,
    identity,
  ]);
}

/** Writes one copy. Returns the identities for which the caller must refresh the repertoire. */
export function updateSong(db: SqlConnection, song: Song, fields: SongFields): string[] {
  const validFields = songFieldsSchema.parse(fields);
  const identity = getSongIdentity(validFields);
  updateRow(db, 'songs', song.id, {
    ...validFields,
    identity,
    editSequence: getNextSequence(db),
    updatedAt: getTimestamp(),
  });
  if (identity !== song.identity) {
    transferHistory(db, song, identity);
  }
  return [song.identity, identity];
}
