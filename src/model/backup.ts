import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Library } from './library';
import type { Preferences } from './settings';

export const BACKUP_FORMAT = 'setmark-backup';
export const BACKUP_VERSION = 2;

// Measured: restoring a file at both limits over a library of the same size stays within 512 MB.
export const MAX_BACKUP_MEGABYTES = 40;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
/** Over all tables. An entry takes about 25 bytes in a file, so its size does not bound memory. */
export const MAX_BACKUP_ROW_COUNT = 300_000;

const HEADER_BYTE_COUNT = 256;
const FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

export interface Backup {
  createdAt: string;
  /** Omits the settings that are invalid, or that the file's version did not have. */
  settings: Partial<Preferences>;
  invalidSettingKeys: (keyof Preferences)[];
  library: Library;
}

export type BackupErrorCode = 'foreign' | 'damaged' | 'newer' | 'tooLarge';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, cause?: unknown) {
    super(`Backup rejected with code "${code}"`, { cause });
    this.code = code;
  }
}

export function checkBackupSize({ byteCount = 0, rowCount = 0 }): void {
  if (byteCount > MAX_BACKUP_BYTES || rowCount > MAX_BACKUP_ROW_COUNT) {
    throw new BackupError('tooLarge', { byteCount, rowCount });
  }
}

/** Reads only the start of the file, so it also recognizes a truncated or corrupted backup. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return FORMAT_PATTERN.test(utf8toStringLoose(bytes.subarray(0, HEADER_BYTE_COUNT)));
}
