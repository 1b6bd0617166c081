import type { Song } from '../../model/song';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { addToActiveSession, removeFromActiveSession } from '../sessions/activeSessionSync';
import { getActiveSession } from '../sessions/sessionQueries';
import { appendSongs } from '../songs/songMutations';
import { countSongs, requireSong } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, updateRow } from '../sqlHelpers';

/** Shifts the songs and headings that followed `removedSongs` in their setlists. */
function closePositionGaps(db: SqlConnection, removedSongs: readonly Song[]): void {
  for (const { setlistId, position } of [...removedSongs].sort((a, b) => b.position - a.position)) {
    db.execute('UPDATE songs SET position = position - 1 WHERE setlistId = ? AND position > ?', [
      setlistId,
      position,
    ]);
    db.execute(
      'UPDATE sections SET startPosition = startPosition - 1 WHERE setlistId = ? AND startPosition > ?',
      [setlistId, position],
    );
  }
}

/** Appends copies of the songs, with their scores, in the order of `songIds`. */
export function copySongs(
  db: SqlConnection,
  songIds: readonly string[],
  targetSetlistId: string,
): void {
  appendSongs(
    db,
    targetSetlistId,
    songIds.map(songId => requireSong(db, songId)),
  );
}

/** Moves the songs to the end of another setlist, in the order of `songIds`. */
export function moveSongs(
  db: SqlConnection,
  songIds: readonly string[],
  targetSetlistId: string,
): void {
  const songs = songIds.map(songId => requireSong(db, songId));
  const firstPosition = countSongs(db, targetSetlistId);
  songs.forEach((song, index) => {
    if (song.setlistId === targetSetlistId) {
      throw new Error(`Song ${song.id} is already in targetSetlistId ${targetSetlistId}`);
    }
    updateRow(db, 'songs', song.id, {
      setlistId: targetSetlistId,
      position: firstPosition + index,
    });
  });
  closePositionGaps(db, songs);

  // A session keeps a moved song that it did not take from its own setlist.
  const activeSetlistId = getActiveSession(db)?.setlistId;
  removeFromActiveSession(
    db,
    songs.filter(song => song.setlistId === activeSetlistId).map(song => song.id),
  );
  addToActiveSession(db, targetSetlistId, songIds);
}

export function deleteSongs(db: SqlConnection, songIds: readonly string[]): void {
  const songs = songIds.map(songId => requireSong(db, songId));
  db.execute(`DELETE FROM songs WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(songIds)]);
  closePositionGaps(db, songs);
  removeFromActiveSession(db, songIds);
  refreshRepertoire(
    db,
    songs.map(song => song.identity),
  );
}
