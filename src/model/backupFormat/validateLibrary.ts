import { BackupError } from '../backup';
import { type Library, libraryTablesSchema } from '../library';
import { findIntegrityViolations } from '../libraryIntegrity';
import type { ProgressListener } from '../taskProgress';
import { parseTables } from './parseTables';

export type UnvalidatedTables = Record<keyof Library, unknown[]>;

/** Checks every row and the rules between rows. Rejects with BackupError. */
export async function validateLibrary(
  tables: UnvalidatedTables,
  onProgress: ProgressListener,
): Promise<Library> {
  const library = await parseTables(libraryTablesSchema, tables, onProgress).catch(error => {
    throw new BackupError('damaged', error);
  });
  const violations = findIntegrityViolations(library);
  if (violations.length > 0) {
    throw new BackupError('damaged', { violations });
  }
  return library;
}
