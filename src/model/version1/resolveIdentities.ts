import { groupBy } from '../groupBy';
import type { Song } from '../song';
import { getComparisonKey, getSongIdentity } from '../songIdentity';
import type { Version1Entry } from './librarySchema';

/**
 * Returns the identity of each song id in `songs` or `entries`. A deleted copy is known only by the
 * title of its latest entry. It joins a song if exactly one has that title.
 */
export function resolveIdentities(
  songs: readonly Song[],
  entries: readonly Version1Entry[],
  getSequence: (entry: Version1Entry) => number,
): Map<string, string> {
  const identitiesBySongId = new Map(songs.map(song => [song.id, song.identity]));
  const latestTitlesByDeletedId = new Map(
    entries
      .filter(entry => !identitiesBySongId.has(entry.songId))
      .sort((a, b) => getSequence(a) - getSequence(b))
      .map(entry => [entry.songId, entry.title]),
  );
  const distinctSongs = [...new Map(songs.map(song => [song.identity, song])).values()];
  const songsByTitle = groupBy(distinctSongs, song => getComparisonKey(song.title));

  for (const [songId, title] of latestTitlesByDeletedId) {
    const candidates = songsByTitle.get(getComparisonKey(title));
    const identity =
      candidates?.length === 1 ? candidates[0]!.identity : getSongIdentity({ title, artist: '' });
    identitiesBySongId.set(songId, identity);
  }
  return identitiesBySongId;
}
