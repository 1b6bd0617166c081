import { countOverdueSongs, getPracticeState, isSongExcluded, setSongExcluded } from './dueQueries';
import { listPastSessions, listRecentEntries, listSongProgress } from './progressQueries';

export const PRACTICE_OPERATIONS = {
  reads: {
    countOverdueSongs,
    getPracticeState,
    isSongExcluded,
    listPastSessions,
    listSongProgress,
    listRecentEntries,
  },
  writes: { setSongExcluded },
};
