import { listPracticeCandidates } from './candidateQueries';
import { countOverdueSongs, isSongExcluded, listSongProgress, setSongExcluded } from './dueQueries';
import {
  findPreviousFullRun,
  getSessionOverview,
  listPastSessions,
  listRecentSessions,
} from './historyQueries';
import { listDeletedSessionSongIds, listWeakSessionSongIds } from './summaryQueries';
import { getPracticeWeek } from './weekQueries';

export const PRACTICE_OPERATIONS = {
  reads: {
    listPracticeCandidates,
    countOverdueSongs,
    isSongExcluded,
    listSongProgress,
    getPracticeWeek,
    getSessionOverview,
    listPastSessions,
    listRecentSessions,
    findPreviousFullRun,
    listWeakSessionSongIds,
    listDeletedSessionSongIds,
  },
  writes: { setSongExcluded },
};
