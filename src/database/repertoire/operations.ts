import {
  countRepertoireSongs,
  getRepertoireSong,
  listRepertoire,
  listRepertoireItems,
} from './repertoireQueries';
import { searchRepertoire, searchSongNames } from './searchRepertoire';

export const REPERTOIRE_OPERATIONS = {
  reads: {
    countRepertoireSongs,
    getRepertoireSong,
    listRepertoire,
    listRepertoireItems,
    searchRepertoire,
    searchSongNames,
  },
};
