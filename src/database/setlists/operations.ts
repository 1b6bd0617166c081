import { moveSetlistItem } from './moveSetlistItem';
import { createSection, deleteSection, listSections, renameSection } from './sectionQueries';
import {
  createSetlist,
  createSetlistWithSongs,
  deleteSetlist,
  duplicateSetlist,
  resetScores,
  saveSetlist,
} from './setlistMutations';
import { countSetlists, getSetlist, getSetlistOverview, listSetlists } from './setlistQueries';
import { copySongs, deleteSongs, moveSongs } from './songPlacement';

export const SETLIST_OPERATIONS = {
  reads: { countSetlists, getSetlist, getSetlistOverview, listSetlists, listSections },
  writes: {
    createSetlist,
    createSetlistWithSongs,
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
