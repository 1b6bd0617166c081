import { getSessionEntry, listCompletedEntries } from './entryQueries';
import { getPreferredCopyId, listOrderItems } from './orderItemQueries';
import { listPlayTimes, recordPlayTime } from './playTimeQueries';
import { savePerformance } from './savePerformance';
import { correctScore, recordHintShown, recordScore } from './scoreMutations';
import {
  abandonSession,
  finishSession,
  playIncompleteSongs,
  requestSong,
  setCurrentIndex,
  startSession,
  stepBack,
} from './sessionMutations';
import { getActiveSession, getSession } from './sessionQueries';

export const SESSION_OPERATIONS = {
  reads: {
    getSession,
    getActiveSession,
    getSessionEntry,
    listCompletedEntries,
    listPlayTimes,
    listOrderItems,
    getPreferredCopyId,
  },
  writes: {
    startSession,
    setCurrentIndex,
    stepBack,
    playIncompleteSongs,
    finishSession,
    abandonSession,
    recordScore,
    recordHintShown,
    correctScore,
    recordPlayTime,
    requestSong,
    savePerformance,
  },
};
