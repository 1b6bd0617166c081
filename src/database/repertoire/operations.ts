import {
  countRepertoireSongs,
  getRepertoireSong,
  listRepertoire,
  listRepertoireItems,
} from './repertoireQueries';
import { searchRepertoire, searchSongNames } from './searchRepertoire';
import {
  getSongHistory,
  getUsualSongValues,
  listSongCopies,
  resolveSongReference,
} from './songDetailQueries';

export const REPERTOIRE_OPERATIONS = {
  reads: {
    countRepertoireSongs,
    getRepertoireSong,
    listRepertoire,
    listRepertoireItems,
    searchRepertoire,
    searchSongNames,
    resolveSongReference,
    getUsualSongValues,
    listSongCopies,
    getSongHistory,
  },
};
