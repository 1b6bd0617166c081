import {
  type EditScope,
  hasChanges,
  listChangedFields,
  planCopyEdits,
} from '../../model/sharedEdit';
import { type SongFields } from '../../model/song';
import { songFieldsSchema } from '../../model/songSchemas';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { getUsualSongValues } from '../repertoire/songDetailQueries';
import { moveSongs } from '../setlists/songPlacement';
import type { SqlConnection } from '../sqlDriver';
import { requireRow } from '../sqlHelpers';
import { appendSongsWithScores, updateSong } from './songMutations';
import { listCopies, requireSong } from './songQueries';

export function saveSong(
  db: SqlConnection,
  songId: string,
  fields: SongFields,
  scope: EditScope = 'thisSetlist',
): void {
  const song = requireSong(db, songId);
  const validFields = songFieldsSchema.parse(fields);
  // An unchanged copy must not become the latest edit, which decides ties between usual values.
  if (listChangedFields(song, validFields).length === 0) {
    return;
  }
  const copies = scope === 'allSetlists' ? listCopies(db, [song.identity]) : [];
  const edits = planCopyEdits(song, validFields, copies).filter(hasChanges);
  for (const { copy, changes } of edits) {
    updateSong(db, copy, { ...copy, ...changes });
  }
  refreshRepertoire(db, updateSong(db, song, fields));
}

export function saveAndMoveSong(
  db: SqlConnection,
  songId: string,
  fields: SongFields,
  targetSetlistId: string,
  scope?: EditScope,
): void {
  saveSong(db, songId, fields, scope);
  moveSongs(db, [songId], targetSetlistId);
}

function requireUsualValues(db: SqlConnection, identity: string): SongFields {
  return requireRow(getUsualSongValues(db, identity), 'repertoire', identity);
}

export function applyUsualValues(db: SqlConnection, songId: string): void {
  saveSong(db, songId, requireUsualValues(db, requireSong(db, songId).identity));
}

/** Appends each song with its usual values and its score, in the order of `identities`. */
export function addRepertoireSongs(
  db: SqlConnection,
  identities: readonly string[],
  setlistId: string,
): void {
  appendSongsWithScores(
    db,
    setlistId,
    identities.map(identity => requireUsualValues(db, identity)),
  );
}
