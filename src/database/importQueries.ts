import { getRotationColor } from '../model/setlist';
import type { SetlistImport, SongUpdate } from '../model/setlistImport';
import { SONG_FIELDS } from '../model/song';
import { countSetlists, createSetlist } from './setlistQueries';
import { appendSongs, listSongs, saveSong } from './songQueries';
import type { SqlConnection } from './sqlDriver';
import { requireRow, updateRow } from './sqlHelpers';

function updateSongs(db: SqlConnection, setlistId: string, updates: readonly SongUpdate[]): void {
  const addedSongs = updates.filter(update => update.songId === null).map(({ fields }) => fields);
  const addedSongIds = appendSongs(db, setlistId, addedSongs).reverse();
  const remainingSongs = new Map(listSongs(db, setlistId).map(song => [song.id, song]));

  const listedSongs = updates.map(({ songId, fields }) => {
    const id = songId ?? addedSongIds.pop()!;
    const song = requireRow(remainingSongs.get(id), 'songs', id);
    remainingSongs.delete(id);
    if (SONG_FIELDS.some(name => song[name] !== fields[name])) {
      saveSong(db, id, fields);
    }
    return song;
  });

  [...listedSongs, ...remainingSongs.values()].forEach((song, position) => {
    if (song.position !== position) {
      updateRow(db, 'songs', song.id, { position });
    }
  });
}

export function importSetlists(db: SqlConnection, imports: readonly SetlistImport[]): void {
  for (const setlistImport of imports) {
    switch (setlistImport.kind) {
      case 'create': {
        const color = getRotationColor(countSetlists(db));
        const setlistId = createSetlist(db, { name: setlistImport.name, color });
        appendSongs(db, setlistId, setlistImport.songs);
        break;
      }
      case 'append':
        appendSongs(db, setlistImport.setlistId, setlistImport.songs);
        break;
      case 'update':
        updateSongs(db, setlistImport.setlistId, setlistImport.updates);
        break;
    }
  }
}
