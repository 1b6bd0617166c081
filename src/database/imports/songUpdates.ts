import type { SongUpdate } from '../../model/setlistImport';
import { SONG_FIELDS } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import { getSongScore } from '../repertoire/practiceState';
import {
  addToActiveSession,
  removeFromActiveSession,
  reorderActiveSession,
} from '../sessions/activeSessionSync';
import { getActiveSession } from '../sessions/sessionQueries';
import { insertSongs, updateSong } from '../songs/songMutations';
import { listSongs } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, requireRow, updateRow } from '../sqlHelpers';

export interface SetlistUpdates {
  setlistId: string;
  updates: readonly SongUpdate[];
}

interface MovedSong {
  id: string;
  oldSetlistId: string;
}

/** Leaves the positions for `writeSongs` to renumber. */
function moveSongsIn(db: SqlConnection, { setlistId, updates }: SetlistUpdates): MovedSong[] {
  const movedSongs = db.execute<MovedSong>(
    `SELECT id, setlistId AS oldSetlistId FROM songs WHERE id ${IN_JSON_ARRAY} AND setlistId != ?`,
    [JSON.stringify(updates.map(update => update.songId)), setlistId],
  );
  const songIds = movedSongs.map(song => song.id);
  songIds.forEach(songId => updateRow(db, 'songs', songId, { setlistId }));
  addToActiveSession(db, setlistId, songIds);
  return movedSongs;
}

type SongScores = Map<string, ReturnType<typeof getSongScore>>;

/** One query for each song, because each takes time in the number of the song's copies. */
function readNewSongScores(db: SqlConnection, setlists: readonly SetlistUpdates[]): SongScores {
  const identities = setlists
    .flatMap(setlist => setlist.updates)
    .filter(update => update.songId === null)
    .map(update => getSongIdentity(update.fields));
  return new Map([...new Set(identities)].map(identity => [identity, getSongScore(db, identity)]));
}

function writeSongs(
  db: SqlConnection,
  { setlistId, updates }: SetlistUpdates,
  scores: SongScores,
): string[] {
  const newSongs = updates
    .filter(update => update.songId === null)
    .map(({ fields }) => ({ ...fields, ...scores.get(getSongIdentity(fields)) }));
  const addedSongs = insertSongs(db, setlistId, newSongs).reverse();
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
  return identities;
}

/** Moves, adds, edits and reorders songs. Returns the identities of the songs that it wrote. */
export function applySongUpdates(db: SqlConnection, setlists: readonly SetlistUpdates[]): string[] {
  const movedSongs = setlists.flatMap(setlist => moveSongsIn(db, setlist));
  const scores = readNewSongScores(db, setlists);
  const identities = setlists.flatMap(setlist => writeSongs(db, setlist, scores));

  // Last, so that a session does not end for lack of songs before it has gained the new ones.
  const activeSetlistId = getActiveSession(db)?.setlistId;
  if (activeSetlistId && setlists.some(({ setlistId }) => setlistId === activeSetlistId)) {
    removeFromActiveSession(
      db,
      movedSongs.filter(song => song.oldSetlistId === activeSetlistId).map(song => song.id),
    );
    reorderActiveSession(db, activeSetlistId);
  }
  return identities;
}
