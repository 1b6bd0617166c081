import type { SongFields } from '../../model/song';
import { moveSongs } from '../setlists/songPlacement';
import type { SqlConnection } from '../sqlDriver';
import { saveSong } from './songMutations';

export function saveAndMoveSong(
  db: SqlConnection,
  songId: string,
  fields: SongFields,
  targetSetlistId: string,
): void {
  saveSong(db, songId, fields);
  moveSongs(db, [songId], targetSetlistId);
}
