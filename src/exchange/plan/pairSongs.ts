import type { Steps } from '../../model/steps';
import type { ParsedSong } from '../parse/parseSong';
import { findRenames } from './findRenames';
import type { ImportTarget } from './importTargets';
import { matchSongs } from './matchSongs';
import type { StoredSong } from './storedLibrary';
import type { RenameOffer } from './updateSummary';

export interface SongPairing {
  renameOffers: RenameOffer[];
  /** Returns undefined for a new song. */
  getStoredSong(song: ParsedSong): StoredSong | undefined;
  /** Returns the setlist that holds the row's stored song, or undefined for a new song. */
  getSource(song: ParsedSong): ImportTarget | undefined;
  /** Returns the setlist in which the file lists the song, or undefined when it omits it. */
  getDestination(song: StoredSong): ImportTarget | undefined;
}

/** Matches rows with stored songs, and adds the accepted renames. */
export function* pairSongs(
  targets: readonly ImportTarget[],
  renamedSongIds: ReadonlySet<string>,
): Steps<SongPairing> {
  const matches = yield* matchSongs(targets);
  const matchedSongs = new Set(matches.values());
  const renameOffers: RenameOffer[] = [];
  const sources = new Map<StoredSong | undefined, ImportTarget>();
  const destinations = new Map<StoredSong | undefined, ImportTarget>();

  for (const target of targets) {
    const renames = yield* findRenames({
      songs: target.songs.filter(song => !matches.has(song)),
      storedSongs: target.storedSongs.filter(song => !matchedSongs.has(song)),
    });
    for (const [storedSong, song] of renames) {
      const { id: songId, title: oldTitle } = storedSong;
      renameOffers.push({ songId, oldTitle, title: song.fields.title, setlistName: target.name });
      if (renamedSongIds.has(songId)) {
        matches.set(song, storedSong);
      }
    }
    target.storedSongs.forEach(song => sources.set(song, target));
    target.songs.forEach(song => destinations.set(matches.get(song), target));
  }

  return {
    renameOffers,
    getStoredSong: song => matches.get(song),
    getSource: song => sources.get(matches.get(song)),
    getDestination: song => destinations.get(song),
  };
}
