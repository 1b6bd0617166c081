import { BackupError } from '../backup';
import { type Library, libraryTablesSchema } from '../library';
import { findIntegrityViolations } from '../libraryIntegrity';
import type { Steps } from '../steps';
import { parseTables } from './parseTables';

export type UnvalidatedTables = Record<keyof Library, unknown[]>;

function* validateRows(tables: UnvalidatedTables): Steps<Library> {
  try {
    return yield* parseTables(libraryTablesSchema, tables);
  } catch (error) {
    throw new BackupError('damaged', error);
  }
}

/** Checks every row and the rules between rows. Throws BackupError. */
export function* validateLibrary(tables: UnvalidatedTables): Steps<Library> {
  const library = yield* validateRows(tables);
  const violations = findIntegrityViolations(library);
  if (violations.length > 0) {
    throw new BackupError('damaged', { violations });
  }
  return library;
}
