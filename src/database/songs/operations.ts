import { addRepertoireSongs, applyUsualValues, saveAndMoveSong, saveSong } from './songEdits';
import { createSong } from './songMutations';
import {
  getSong,
  hasSongsInOtherSetlists,
  listCopies,
  listLastCopies,
  listSongItems,
  listSongs,
} from './songQueries';

export const SONG_OPERATIONS = {
  reads: { getSong, hasSongsInOtherSetlists, listSongs, listSongItems, listCopies, listLastCopies },
  writes: { createSong, saveSong, saveAndMoveSong, applyUsualValues, addRepertoireSongs },
};
