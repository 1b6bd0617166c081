import { getRotationColor } from '../../model/setlist';
import type { SetlistImport, SongUpdate } from '../../model/setlistImport';
import { SONG_FIELDS } from '../../model/song';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { reorderActiveSession } from '../sessions/activeSessionSync';
import { createSetlist } from '../setlists/setlistMutations';
import { countSetlists } from '../setlists/setlistQueries';
import { insertSongs, updateSong } from '../songs/songMutations';
import { listSongs } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { requireRow, updateRow } from '../sqlHelpers';

function updateSongs(
  db: SqlConnection,
  setlistId: string,
  updates: readonly SongUpdate[],
): string[] {
  const addedFields = updates.filter(update => update.songId === null).map(({ fields }) => fields);
  const addedSongs = insertSongs(db, setlistId, addedFields).reverse();
  const identities = addedSongs.map(song => song.identity);
  const remainingSongs = new Map(listSongs(db, setlistId).map(song => [song.id, song]));

  const listedSongs = updates.map(({ songId, fields }) => {
    const id = songId ?? addedSongs.pop()!.id;
    const song = requireRow(remainingSongs.get(id), 'songs', id);
    remainingSongs.delete(id);
    if (SONG_FIELDS.some(name => song[name] !== fields[name])) {
      identities.push(...updateSong(db, song, fields));
    }
    return song;
  });

  [...listedSongs, ...remainingSongs.values()].forEach((song, position) => {
    if (song.position !== position) {
      updateRow(db, 'songs', song.id, { position });
    }
  });
  reorderActiveSession(db, setlistId);
  return identities;
}

/** Returns the identities of the songs that it wrote. */
function applyImport(db: SqlConnection, setlistImport: SetlistImport): string[] {
  if (setlistImport.kind === 'update') {
    return updateSongs(db, setlistImport.setlistId, setlistImport.updates);
  }
  const setlistId =
    setlistImport.kind === 'append'
      ? setlistImport.setlistId
      : createSetlist(db, {
          name: setlistImport.name,
          color: getRotationColor(countSetlists(db)),
          date: null,
        });
  return insertSongs(db, setlistId, setlistImport.songs).map(song => song.identity);
}

export function importSetlists(db: SqlConnection, imports: readonly SetlistImport[]): void {
  // One refresh, because refreshing after each setlist is quadratic in a song's number of copies.
  refreshRepertoire(
    db,
    imports.flatMap(setlistImport => applyImport(db, setlistImport)),
  );
}
