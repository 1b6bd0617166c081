import type { Song } from '../song';

/** An index into the backup's songs, or the id of a deleted song. */
export type SongReference = number | string;

export interface SongResolver {
  getReference(songId: string): SongReference;
  /** Throws for an index that is out of range. */
  getSongId(reference: SongReference): string;
  findSong(reference: SongReference): Song | undefined;
}

export function createSongResolver(songs: readonly Song[]): SongResolver {
  const indexesById = new Map(songs.map((song, index) => [song.id, index]));
  return {
    getReference: songId => indexesById.get(songId) ?? songId,
    getSongId: reference => (typeof reference === 'number' ? songs[reference]!.id : reference),
    findSong: reference => (typeof reference === 'number' ? songs[reference] : undefined),
  };
}
