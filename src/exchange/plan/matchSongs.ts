import { groupBy } from '../../model/groupBy';
import { isEmptyValue, SONG_FIELDS, type SongFields } from '../../model/song';
import { getComparisonKey, getSongIdentity } from '../../model/songIdentity';
import type { Steps } from '../../model/steps';
import type { ParsedSong } from '../parse/parseSong';
import type { StoredSong } from './storedLibrary';

/** One setlist's rows in the file and in the library. */
export interface SongLists {
  songs: readonly ParsedSong[];
  storedSongs: readonly StoredSong[];
}

/** Beyond this many pairs of rows with one title, only identical rows and then the order count. */
const MAX_COMPARED_PAIR_COUNT = 400;

function getTitleKey(song: SongFields): string {
  return getComparisonKey(song.title);
}

function getContentKey(song: SongFields): string {
  return JSON.stringify(SONG_FIELDS.map(field => song[field]));
}

/** An equal value counts for more than an equally empty field. */
function scoreSimilarity({ fields, missingFields }: ParsedSong, storedSong: StoredSong): number {
  return SONG_FIELDS.filter(
    field => fields[field] === storedSong[field] && !missingFields.includes(field),
  ).reduce((score, field) => score + (isEmptyValue(fields[field]) ? 1 : 2), 0);
}

/** Lists the possible pairs among rows with one title, the most similar first. */
function rankPairs(lists: SongLists): (readonly [ParsedSong, StoredSong | undefined])[] {
  const { songs, storedSongs } = lists;
  const pairCount = songs.length * storedSongs.length;
  if (pairCount <= 1) {
    return [[songs[0]!, storedSongs[0]]];
  }
  if (pairCount > MAX_COMPARED_PAIR_COUNT) {
    const storedByContent = groupBy([...storedSongs].reverse(), getContentKey);
    const twins = songs.map(song => storedByContent.get(getContentKey(song.fields))?.pop());
    const takenSongs = new Set(twins);
    const otherSongs = storedSongs.filter(song => !takenSongs.has(song)).reverse();
    return songs.map((song, index) => [song, twins[index] ?? otherSongs.pop()]);
  }
  return songs
    .flatMap(song =>
      storedSongs.map(stored => ({ song, stored, score: scoreSimilarity(song, stored) })),
    )
    .sort((a, b) => b.score - a.score)
    .map(({ song, stored }) => [song, stored]);
}

/** A file that lacks most of a setlist says nothing by lacking one more song, so none moves out. */
function* listMovableSongs(setlists: readonly SongLists[]): Steps<StoredSong[]> {
  const titleKeys = new Set(
    setlists.flatMap(({ songs }) => songs.map(song => getTitleKey(song.fields))),
  );
  yield;
  return setlists.flatMap(({ storedSongs }) => {
    const listedCount = storedSongs.filter(song => titleKeys.has(getTitleKey(song))).length;
    return listedCount >= storedSongs.length / 2 ? storedSongs : [];
  });
}

/**
 * Pairs rows and stored songs one to one: first the same song in the same setlist, then a song that
 * another of `setlists` no longer lists, then the same title with another artist.
 */
export function* matchSongs(setlists: readonly SongLists[]): Steps<Map<ParsedSong, StoredSong>> {
  const matches = new Map<ParsedSong, StoredSong>();
  const matchedSongs = new Set<StoredSong>();

  function* matchByKey(lists: SongLists, getKey: (song: SongFields) => string): Steps<void> {
    const songs = lists.songs.filter(song => !matches.has(song));
    const storedByKey = groupBy(
      lists.storedSongs.filter(song => !matchedSongs.has(song)),
      getKey,
    );
    yield;
    for (const [key, group] of groupBy(songs, song => getKey(song.fields))) {
      const storedSongs = storedByKey.get(key) ?? [];
      for (const [song, storedSong] of rankPairs({ songs: group, storedSongs })) {
        if (storedSong && !matches.has(song) && !matchedSongs.has(storedSong)) {
          matches.set(song, storedSong);
          matchedSongs.add(storedSong);
        }
      }
    }
  }

  const songs = setlists.flatMap(lists => lists.songs);
  const storedSongs = yield* listMovableSongs(setlists);
  for (const lists of setlists) {
    const songsWithArtistCell = lists.songs.filter(song => !song.missingFields.includes('artist'));
    yield* matchByKey({ ...lists, songs: songsWithArtistCell }, getSongIdentity);
  }
  yield* matchByKey(
    { songs: songs.filter(song => song.fields.artist !== ''), storedSongs },
    getSongIdentity,
  );
  for (const lists of setlists) {
    yield* matchByKey(lists, getTitleKey);
  }
  yield* matchByKey(
    { songs: songs.filter(song => song.fields.artist === ''), storedSongs },
    getTitleKey,
  );
  return matches;
}
