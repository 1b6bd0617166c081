import { saveAndMoveSong } from './saveAndMoveSong';
import { createSong, saveSong } from './songMutations';
import { getSong, listCopies, listLastCopies, listSongItems, listSongs } from './songQueries';

export const SONG_OPERATIONS = {
  reads: { getSong, listSongs, listSongItems, listCopies, listLastCopies },
  writes: { createSong, saveSong, saveAndMoveSong },
};
