import { IMPORT_OPERATIONS } from './imports/operations';
import { LIBRARY_OPERATIONS } from './library/operations';
import { PRACTICE_OPERATIONS } from './practice/operations';
import { REPERTOIRE_OPERATIONS } from './repertoire/operations';
import { SESSION_OPERATIONS } from './sessions/operations';
import { SETLIST_OPERATIONS } from './setlists/operations';
import { SONG_OPERATIONS } from './songs/operations';

export const READ_OPERATIONS = {
  ...SETLIST_OPERATIONS.reads,
  ...SONG_OPERATIONS.reads,
  ...REPERTOIRE_OPERATIONS.reads,
  ...SESSION_OPERATIONS.reads,
  ...PRACTICE_OPERATIONS.reads,
  ...IMPORT_OPERATIONS.reads,
  ...LIBRARY_OPERATIONS.reads,
};

export const WRITE_OPERATIONS = {
  ...SETLIST_OPERATIONS.writes,
  ...SONG_OPERATIONS.writes,
  ...SESSION_OPERATIONS.writes,
  ...PRACTICE_OPERATIONS.writes,
  ...IMPORT_OPERATIONS.writes,
  ...LIBRARY_OPERATIONS.writes,
};
