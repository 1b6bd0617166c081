import { saveAndMoveSong } from './saveAndMoveSong';
import { createSong, saveSong } from './songMutations';
import { getSong, listCopies, listSongItems, listSongs } from './songQueries';

export const SONG_OPERATIONS = {
  reads: { getSong, listSongs, listSongItems, listCopies },
  writes: { createSong, saveSong, saveAndMoveSong },
};
