import { useStore } from '../contexts/LibraryContext';
import type { Store } from '../database/store';

type SongWrite =
  | 'createSong'
  | 'saveSong'
  | 'saveAndMoveSong'
  | 'deleteSongs'
  | 'addRepertoireSongs'
  | 'applyUsualValues';
type SongRead = 'getUsualSongValues' | 'listSongCopies' | 'listLastCopies' | 'countSetlists';

/** The writes on songs, and the reads that an event handler needs to prepare one. */
export function useSongCommands(): Pick<Store, SongWrite | SongRead> {
  return useStore();
}
