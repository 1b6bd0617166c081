import uuid from 'react-native-uuid';

import { type Song, type SongFields, songFieldsSchema, type SongListItem } from '../model/song';
import { removeFromActiveSession } from './sessionQueries';
import type { SqlConnection } from './sqlDriver';
import { getTimestamp, insertRows, requireRow, selectCount, updateRow } from './sqlHelpers';

export function listSongs(db: SqlConnection, setlistId: string): Song[] {
  return db.execute('SELECT * FROM songs WHERE setlistId = ? ORDER BY position', [setlistId]);
}

export function listSongItems(db: SqlConnection, setlistId: string): SongListItem[] {
  return db.execute(
    `SELECT id, setlistId, title, artist, key, bpm, lastScore
     FROM songs WHERE setlistId = ? ORDER BY position`,
    [setlistId],
  );
}

export function getSong(db: SqlConnection, songId: string): Song | null {
  return db.execute<Song>('SELECT * FROM songs WHERE id = ?', [songId])[0] ?? null;
}

function requireSong(db: SqlConnection, songId: string): Song {
  return requireRow(getSong(db, songId), 'songs', songId);
}

function countSongs(db: SqlConnection, setlistId: string): number {
  return selectCount(db, 'songs WHERE setlistId = ?', [setlistId]);
}

/** Inserts validated `songs` under new ids at the end of the setlist, and returns the ids. */
export function appendSongs(
  db: SqlConnection,
  setlistId: string,
  songs: readonly (SongFields & Partial<Song>)[],
): string[] {
  const firstPosition = countSongs(db, setlistId);
  const updatedAt = getTimestamp();
  const rows = songs.map(
    ({ title, artist, startChord, key, bpm, hint, notes, lastScore = null }, index): Song => ({
      id: uuid.v4(),
      setlistId,
      position: firstPosition + index,
      title,
      artist,
      startChord,
      key,
      bpm,
      hint,
      notes,
      lastScore,
      updatedAt,
    }),
  );
  insertRows(db, 'songs', rows);
  return rows.map(row => row.id);
}

export function createSong(db: SqlConnection, setlistId: string, fields: SongFields): string {
  return appendSongs(db, setlistId, [songFieldsSchema.parse(fields)])[0]!;
}

export function saveSong(db: SqlConnection, songId: string, fields: SongFields): void {
  updateRow(db, 'songs', songId, { ...songFieldsSchema.parse(fields), updatedAt: getTimestamp() });
}

export function copySongs(
  db: SqlConnection,
  songIds: readonly string[],
  targetSetlistId: string,
): void {
  const songs = songIds.map(songId => requireSong(db, songId));
  appendSongs(db, targetSetlistId, songs);
}

/** Prepares a delete or a move: closes the gap in positions and updates the active session. */
function detachSong(db: SqlConnection, song: Song): void {
  db.execute('UPDATE songs SET position = position - 1 WHERE setlistId = ? AND position > ?', [
    song.setlistId,
    song.position,
  ]);
  removeFromActiveSession(db, song.id);
}

export function moveSong(
  db: SqlConnection,
  songId: string,
  fields: SongFields,
  targetSetlistId: string,
): void {
  const song = requireSong(db, songId);
  if (song.setlistId === targetSetlistId) {
    throw new Error(`Song ${songId} is already in targetSetlistId ${targetSetlistId}`);
  }
  saveSong(db, songId, fields);
  detachSong(db, song);
  updateRow(db, 'songs', songId, {
    setlistId: targetSetlistId,
    position: countSongs(db, targetSetlistId),
  });
}

export function deleteSong(db: SqlConnection, songId: string): void {
  detachSong(db, requireSong(db, songId));
  db.execute('DELETE FROM songs WHERE id = ?', [songId]);
}

export function reorderSong(db: SqlConnection, songId: string, targetPosition: number): void {
  const { setlistId, position } = requireSong(db, songId);
  const songCount = countSongs(db, setlistId);
  if (targetPosition < 0 || targetPosition >= songCount) {
    throw new RangeError(`targetPosition ${targetPosition} is outside 0 to ${songCount - 1}`);
  }
  const shiftSongs =
    'UPDATE songs SET position = position + ? WHERE setlistId = ? AND position BETWEEN ? AND ?';
  if (targetPosition < position) {
    db.execute(shiftSongs, [1, setlistId, targetPosition, position - 1]);
  } else {
    db.execute(shiftSongs, [-1, setlistId, position + 1, targetPosition]);
  }
  updateRow(db, 'songs', songId, { position: targetPosition });
}
