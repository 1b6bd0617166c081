import { utf8fromString, utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { timestampSchema } from './commonSchemas';
import { librarySchema } from './library';
import { settingsSchema } from './settings';
import { version1LibrarySchema } from './version1/librarySchema';
import { upgradeVersion1Library } from './version1/upgradeLibrary';

export const MAX_BACKUP_MEGABYTES = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_FORMAT = 'setmark-backup';
const BACKUP_VERSION = 2;
const HEADER_BYTE_COUNT = 256;
const FORMAT_PATTERN = /"format"\s*:\s*"setmark-backup"/;

const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

const backupSchema = z.object({
  createdAt: timestampSchema,
  settings: settingsSchema,
  library: librarySchema,
});

const version1BackupSchema = backupSchema.extend({
  library: version1LibrarySchema.transform(upgradeVersion1Library).pipe(librarySchema),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupErrorCode = 'foreign' | 'damaged' | 'newer';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, cause?: unknown) {
    super(`Backup rejected with code "${code}"`, { cause });
    this.code = code;
  }
}

export function serializeBackup(backup: Backup): Uint8Array {
  return utf8fromString(
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup }),
  );
}

/** Reads only the start of the file, so it also recognizes a truncated or corrupted backup. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return FORMAT_PATTERN.test(utf8toStringLoose(bytes.subarray(0, HEADER_BYTE_COUNT)));
}

function parseVersionedJson(bytes: Uint8Array): { version: number; json: unknown } {
  try {
    // trimStart removes the byte order mark that a text editor may add.
    const json: unknown = JSON.parse(utf8toString(bytes).trimStart());
    return { version: backupHeaderSchema.parse(json).version, json };
  } catch (error) {
    throw new BackupError(isBackupFile(bytes) ? 'damaged' : 'foreign', error);
  }
}

/** Validates the whole file. Throws BackupError. */
export function parseBackup(bytes: Uint8Array): Backup {
  const { version, json } = parseVersionedJson(bytes);
  if (version > BACKUP_VERSION) {
    throw new BackupError('newer');
  }
  const result = (version === 1 ? version1BackupSchema : backupSchema).safeParse(json);
  if (!result.success) {
    throw new BackupError('damaged', result.error);
  }
  return result.data;
}
