import { groupBy } from '../../model/groupBy';
import type { SongFields } from '../../model/song';
import { foldText } from '../../model/text';
import { getNameKey } from '../names';
import type { ParsedSong } from '../parse/parseSong';

export type StoredSong = SongFields & { id: string };

interface MatchPass {
  needsArtist: boolean;
  getKey(song: SongFields): string;
}

// From the strictest to the loosest. Stored text has no NUL, which makes it a safe separator.
const MATCH_PASSES: readonly MatchPass[] = [
  { needsArtist: true, getKey: song => `${song.title}\0${song.artist}` },
  { needsArtist: true, getKey: song => getNameKey(`${song.title}\0${song.artist}`) },
  { needsArtist: false, getKey: song => getNameKey(song.title) },
  { needsArtist: false, getKey: song => foldText(song.title).replaceAll('’', "'") },
];

/** Pairs parsed and stored songs one to one by title. The artist, then the order, breaks ties. */
export function matchSongs(
  parsedSongs: readonly ParsedSong[],
  storedSongs: readonly StoredSong[],
): Map<ParsedSong, StoredSong> {
  const matches = new Map<ParsedSong, StoredSong>();
  const unmatchedSongs = new Set(storedSongs);
  for (const { needsArtist, getKey } of MATCH_PASSES) {
    // Reversed, so that `pop` takes the earliest song in constant time.
    const candidatesByKey = groupBy([...unmatchedSongs].reverse(), getKey);
    for (const parsedSong of parsedSongs) {
      if (matches.has(parsedSong) || (needsArtist && parsedSong.missingFields.includes('artist'))) {
        continue;
      }
      const storedSong = candidatesByKey.get(getKey(parsedSong.fields))?.pop();
      if (storedSong) {
        matches.set(parsedSong, storedSong);
        unmatchedSongs.delete(storedSong);
      }
    }
  }
  return matches;
}
