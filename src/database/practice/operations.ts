import { listPastSessions, listRecentEntries, listSongProgress } from './progressQueries';

export const PRACTICE_OPERATIONS = {
  reads: { listPastSessions, listSongProgress, listRecentEntries },
  writes: {},
};
