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
import { ignoreProgress, type ProgressListener, scaleProgress } from '../taskProgress';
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

async function readVersion1Tables(
  file: BackupFile,
  onProgress: ProgressListener,
): Promise<UnvalidatedTables> {
  return upgradeVersion1Library(
    await parseTables(version1LibrarySchema, file.library, scaleProgress(onProgress, 0, 0.3)),
    scaleProgress(onProgress, 0.3, 1),
  );
}

async function readVersion2Tables(
  file: BackupFile,
  onProgress: ProgressListener,
): Promise<UnvalidatedTables> {
  const library = encodedLibrarySchema.parse(file.library);
  checkBackupSize({ rowCount: countEncodedRows(library) });
  const checksum = await computeChecksum({ ...file, library }, scaleProgress(onProgress, 0, 0.4));
  if (checksum !== file.checksum) {
    throw new Error(`Computed checksum ${checksum} differs from stored checksum ${file.checksum}`);
  }
  return decodeLibrary(library, scaleProgress(onProgress, 0.4, 1));
}

/** Reads a backup of any released version, and validates all of it. Rejects with BackupError. */
export async function parseBackup(bytes: Uint8Array, onProgress = ignoreProgress): Promise<Backup> {
  try {
    const file = parseFile(bytes);
    const readTables = file.version === 1 ? readVersion1Tables : readVersion2Tables;
    const tables = await readTables(file, scaleProgress(onProgress, 0, 0.6));
    const library = await validateLibrary(tables, scaleProgress(onProgress, 0.6, 1));
    return { createdAt: file.createdAt, ...parseBackupSettings(file.settings), library };
  } catch (error) {
    throw error instanceof BackupError
      ? error
      : new BackupError(isBackupFile(bytes) ? 'damaged' : 'foreign', error);
  }
}
