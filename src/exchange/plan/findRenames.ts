import { groupBy } from '../../model/groupBy';
import { isEmptyValue, SONG_FIELDS, type SongFields } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import type { Steps } from '../../model/steps';
import type { ParsedSong } from '../parse/parseSong';
import { createRepertoireMatcher } from '../parse/text/repertoireMatcher';
import type { SongLists } from './matchSongs';
import type { StoredSong } from './storedLibrary';

const MIN_EQUAL_VALUE_COUNT = 2;

/** Returns '' for a song with too few details to be recognised by them. */
function getDetailsKey(song: SongFields): string {
  const values = SONG_FIELDS.filter(field => field !== 'title').map(field => song[field]);
  const filledCount = values.filter(value => !isEmptyValue(value)).length;
  return filledCount < MIN_EQUAL_VALUE_COUNT ? '' : JSON.stringify(values);
}

/** Pairs unmatched rows with unmatched stored songs that have a similar title or the same details. */
export function* findRenames({
  songs,
  storedSongs,
}: SongLists): Steps<Map<StoredSong, ParsedSong>> {
  const renames = new Map<StoredSong, ParsedSong>();
  if (songs.length === 0 || storedSongs.length === 0) {
    return renames;
  }
  const storedByIdentity = groupBy(storedSongs, getSongIdentity);
  const storedByDetails = groupBy(storedSongs, getDetailsKey);
  storedByDetails.delete('');
  const matcher = createRepertoireMatcher(
    [...storedByIdentity].map(([identity, [song]]) => ({ ...song!, identity })),
  );

  for (const song of songs) {
    const similarSongs = matcher
      .findBySimilarTitle(song.fields.title)
      .slice(0, 3)
      .map(({ identity }) => storedByIdentity.get(identity)![0]!);
    const twins = storedByDetails.get(getDetailsKey(song.fields)) ?? [];
    const storedSong = [...similarSongs, ...(twins.length === 1 ? twins : [])].find(
      candidate => !renames.has(candidate),
    );
    if (storedSong) {
      renames.set(storedSong, song);
    }
    yield;
  }
  return renames;
}
