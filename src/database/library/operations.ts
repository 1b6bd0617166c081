import {
  countLibraryRows,
  countLongTextBytes,
  readLibrary,
  readLibraryWithoutEntries,
  readSessionEntries,
} from './libraryQueries';
import { replaceLibrary } from './replaceLibrary';

export const LIBRARY_OPERATIONS = {
  reads: {
    countLibraryRows,
    countLongTextBytes,
    readLibrary,
    readLibraryWithoutEntries,
    readSessionEntries,
  },
  writes: { replaceLibrary },
};
