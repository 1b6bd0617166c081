import uuid from 'react-native-uuid';

import { getCopyName, type SetlistFields, setlistFieldsSchema } from '../../model/setlist';
import { refreshPracticeStates } from '../repertoire/practiceState';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { removeFromActiveSession } from '../sessions/activeSessionSync';
import { appendSongs } from '../songs/songMutations';
import { listSongItems, listSongs } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { getTimestamp, insertRows, requireRow, updateRow } from '../sqlHelpers';
import { listSections, replaceSections } from './sectionQueries';
import { countSetlists, getSetlist } from './setlistQueries';

function insertSetlist(db: SqlConnection, fields: SetlistFields, position: number): string {
  const id = uuid.v4();
  const now = getTimestamp();
  insertRows(db, 'setlists', [
    { ...setlistFieldsSchema.parse(fields), id, position, createdAt: now, updatedAt: now },
  ]);
  return id;
}

/** Returns the new setlist's id. */
export function createSetlist(db: SqlConnection, fields: SetlistFields): string {
  return insertSetlist(db, fields, countSetlists(db));
}

export function saveSetlist(db: SqlConnection, setlistId: string, fields: SetlistFields): void {
  updateRow(db, 'setlists', setlistId, {
    ...setlistFieldsSchema.parse(fields),
    updatedAt: getTimestamp(),
  });
}

/** Returns the copy's id. `nameSuffix` is "(copy)" in the user's language. */
export function duplicateSetlist(db: SqlConnection, setlistId: string, nameSuffix: string): string {
  const { name, color, position } = requireRow(getSetlist(db, setlistId), 'setlists', setlistId);
  const names = db.execute<{ name: string }>('SELECT name FROM setlists').map(row => row.name);
  db.execute('UPDATE setlists SET position = position + 1 WHERE position > ?', [position]);
  const copyId = insertSetlist(
    db,
    { name: getCopyName(name, nameSuffix, names), color, date: null },
    position + 1,
  );
  appendSongs(db, copyId, listSongs(db, setlistId));
  replaceSections(
    db,
    copyId,
    listSections(db, setlistId).map(section => ({ ...section, id: uuid.v4() })),
  );
  return copyId;
}

export function resetScores(db: SqlConnection, setlistId: string): void {
  const songs = db.execute<{ identity: string }>(
    `UPDATE songs SET lastScore = NULL, updatedAt = ?
    WHERE setlistId = ? AND lastScore NOT NULL RETURNING identity`,
    [getTimestamp(), setlistId],
  );
  refreshPracticeStates(
    db,
    songs.map(song => song.identity),
  );
}

export function deleteSetlist(db: SqlConnection, setlistId: string): void {
  const { position } = requireRow(getSetlist(db, setlistId), 'setlists', setlistId);
  const songs = listSongItems(db, setlistId);
  // Its sessions can also hold the history of requested, moved and deleted songs.
  const playedSongs = db.execute<{ identity: string }>(
    'SELECT DISTINCT identity FROM sessions JOIN sessionEntries ON sessionId = id WHERE setlistId = ?',
    [setlistId],
  );
  db.execute('DELETE FROM setlists WHERE id = ?', [setlistId]);
  db.execute('UPDATE setlists SET position = position - 1 WHERE position > ?', [position]);
  removeFromActiveSession(
    db,
    songs.map(song => song.id),
  );
  refreshRepertoire(
    db,
    [...songs, ...playedSongs].map(song => song.identity),
  );
}
