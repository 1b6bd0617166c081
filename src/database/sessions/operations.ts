import { getSessionEntry, listCompletedEntries } from './entryQueries';
import { listPlayTimes, recordPlayTime } from './playTimeQueries';
import { correctScore, recordHintShown, recordScore } from './scoreMutations';
import {
  abandonSession,
  finishSession,
  playIncompleteSongs,
  setCurrentIndex,
  startSession,
  stepBack,
} from './sessionMutations';
import { getActiveSession, getSession } from './sessionQueries';

export const SESSION_OPERATIONS = {
  reads: { getSession, getActiveSession, getSessionEntry, listCompletedEntries, listPlayTimes },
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
  },
};
