import type { Song } from '../../model/song';
import { processBatches, type Steps } from '../../model/steps';
import { insertSongs } from '../songs/songMutations';
import type { SqlConnection } from '../sqlDriver';

/** Like `insertSongs`, for a setlist that can hold a whole catalogue. */
export function* insertSongsInSteps(
  db: SqlConnection,
  setlistId: string,
  songs: Parameters<typeof insertSongs>[2],
): Steps<Song[]> {
  const rows: Song[] = [];
  yield* processBatches(songs, batch => rows.push(...insertSongs(db, setlistId, batch)));
  return rows;
}
