import { readLibrary, replaceLibrary } from './libraryQueries';

export const LIBRARY_OPERATIONS = {
  reads: { readLibrary },
  writes: { replaceLibrary },
};
