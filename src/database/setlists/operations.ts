import { moveSetlistItem } from './moveSetlistItem';
import { createSection, deleteSection, listSections, renameSection } from './sectionQueries';
import {
  createSetlist,
  deleteSetlist,
  duplicateSetlist,
  resetScores,
  saveSetlist,
} from './setlistMutations';
import {
  countPastSetlists,
  countSetlists,
  getNewestSetlist,
  getSetlist,
  getSetlistOverview,
  hasSongs,
  listCurrentSetlists,
  listPastSetlists,
  listSetlists,
} from './setlistQueries';
import { copySongs, deleteSongs, moveSongs } from './songPlacement';

export const SETLIST_OPERATIONS = {
  reads: {
    countPastSetlists,
    countSetlists,
    getNewestSetlist,
    getSetlist,
    getSetlistOverview,
    hasSongs,
    listCurrentSetlists,
    listPastSetlists,
    listSetlists,
    listSections,
  },
  writes: {
    createSetlist,
    saveSetlist,
    duplicateSetlist,
    resetScores,
    deleteSetlist,
    createSection,
    renameSection,
    deleteSection,
    moveSetlistItem,
    moveSongs,
    copySongs,
    deleteSongs,
  },
};
