import type { SongUpdate } from '../../model/setlistImport';
import { type Song, SONG_FIELDS } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import { mapInPhases, mapInSteps, scaleSteps, type Steps } from '../../model/steps';
import { getSongScore } from '../repertoire/practiceState';
import {
  addToActiveSession,
  removeFromActiveSession,
  reorderActiveSession,
} from '../sessions/activeSessionSync';
import { getActiveSession } from '../sessions/sessionQueries';
import { updateSong } from '../songs/songMutations';
import { listSongs } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, requireRow, updateRow } from '../sqlHelpers';
import { insertSongsInSteps } from './insertSongsInSteps';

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
function* readNewSongScores(
  db: SqlConnection,
  setlists: readonly SetlistUpdates[],
): Steps<SongScores> {
  const identities = setlists
    .flatMap(setlist => setlist.updates)
    .filter(update => update.songId === null)
    .map(update => getSongIdentity(update.fields));
  return new Map(
    yield* mapInSteps(
      [...new Set(identities)],
      identity => [identity, getSongScore(db, identity)] as const,
    ),
  );
}

function* writeSongs(
  db: SqlConnection,
  { setlistId, updates }: SetlistUpdates,
  scores: SongScores,
): Steps<string[]> {
  const newSongs = updates
    .filter(update => update.songId === null)
    .map(({ fields }) => ({ ...fields, ...scores.get(getSongIdentity(fields)) }));
  const addedSongs = (yield* scaleSteps(
    insertSongsInSteps(db, setlistId, newSongs),
    0,
    0.3,
  )).reverse();
  const identities = addedSongs.map(song => song.identity);
  const remainingSongs = new Map(listSongs(db, setlistId).map(song => [song.id, song]));

  function applyUpdate({ songId, fields }: SongUpdate): Song {
    const id = songId ?? addedSongs.pop()!.id;
    const song = requireRow(remainingSongs.get(id), 'songs', id);
    remainingSongs.delete(id);
    if (SONG_FIELDS.some(name => song[name] !== fields[name])) {
      identities.push(...updateSong(db, song, fields));
    }
    return song;
  }

  function writePosition(song: Song, position: number): void {
    if (song.position !== position) {
      updateRow(db, 'songs', song.id, { position });
    }
  }

  const listedSongs = yield* scaleSteps(mapInSteps(updates, applyUpdate), 0.3, 0.8);
  yield* scaleSteps(
    mapInSteps([...listedSongs, ...remainingSongs.values()], writePosition),
    0.8,
    1,
  );
  return identities;
}

/** Moves, adds, edits and reorders songs. Returns the identities of the songs that it wrote. */
export function* applySongUpdates(
  db: SqlConnection,
  setlists: readonly SetlistUpdates[],
): Steps<string[]> {
  const moveSteps = mapInSteps(setlists, setlist => moveSongsIn(db, setlist), 1);
  const movedSongs = (yield* scaleSteps(moveSteps, 0, 0.1)).flat();
  const scores = yield* scaleSteps(readNewSongScores(db, setlists), 0.1, 0.2);
  const writeSteps = mapInPhases(setlists, setlist => writeSongs(db, setlist, scores));
  const identities = (yield* scaleSteps(writeSteps, 0.2, 1)).flat();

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
