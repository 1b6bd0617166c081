import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  checkBackupSize,
  isBackupFile,
  MAX_BACKUP_BYTES,
} from '../backup';
import { timestampSchema } from '../commonSchemas';
import { type ProgressListener, runStepsWithProgress } from '../runSteps';
import { scaleSteps, type Steps } from '../steps';
import { version1LibrarySchema } from '../version1/librarySchema';
import { upgradeVersion1Library } from '../version1/upgradeLibrary';
import { computeChecksum } from './computeChecksum';
import { countEncodedRows, decodeLibrary, encodedLibrarySchema } from './libraryCodec';
import { parseBackupSettings } from './parseBackupSettings';
import { parseTables } from './parseTables';
import { type UnvalidatedTables, validateLibrary } from './validateLibrary';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const fileSchema = headerSchema.extend({
  /** Version 1 has none. */
  checksum: z.int().optional(),
  createdAt: timestampSchema,
  settings: z.unknown(),
  library: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});

type BackupFile = z.infer<typeof fileSchema>;

function parseFile(bytes: Uint8Array): BackupFile {
  if (bytes.length > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }
  const json: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const { version } = headerSchema.parse(json);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer');
  }
  if (version > 1) {
    checkBackupSize({ byteCount: bytes.length });
  }
  return fileSchema.parse(json);
}

function* readVersion1Tables(file: BackupFile): Steps<UnvalidatedTables> {
  const library = yield* scaleSteps(parseTables(version1LibrarySchema, file.library), 0, 0.3);
  return yield* scaleSteps(upgradeVersion1Library(library), 0.3, 1);
}

function* readVersion2Tables(file: BackupFile): Steps<UnvalidatedTables> {
  const library = encodedLibrarySchema.parse(file.library);
  checkBackupSize({ rowCount: countEncodedRows(library) });
  const checksum = yield* scaleSteps(computeChecksum({ ...file, library }), 0, 0.4);
  if (checksum !== file.checksum) {
    throw new Error(`Computed checksum ${checksum} differs from stored checksum ${file.checksum}`);
  }
  return yield* scaleSteps(decodeLibrary(library), 0.4, 1);
}

function* readBackup(bytes: Uint8Array): Steps<Backup> {
  const file = parseFile(bytes);
  yield;
  const readTables = file.version === 1 ? readVersion1Tables : readVersion2Tables;
  const tables = yield* scaleSteps(readTables(file), 0, 0.6);
  const library = yield* scaleSteps(validateLibrary(tables), 0.6, 1);
  return { createdAt: file.createdAt, ...parseBackupSettings(file.settings), library };
}

/** Reads a backup of any released version, and validates all of it. Rejects with BackupError. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<Backup> {
  try {
    return await runStepsWithProgress(readBackup(bytes), onProgress);
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError(isBackupFile(bytes) ? 'damaged' : 'foreign', error);
  }
}
