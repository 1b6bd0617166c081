import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Library } from './library';
import type { Preferences } from './settings';

export const BACKUP_FORMAT = 'setmark-backup';
export const BACKUP_VERSION = 2;

// Measured: restoring a file at its limit over a library at BACKUP_LIMITS stays within 512 MB.

/** The limit of any file. Only version 1 reaches it, which takes ten times the bytes per entry. */
export const MAX_BACKUP_MEGABYTES = 40;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The limits of the current version. Its entries are so compact that size does not bound memory. */
export const BACKUP_LIMITS = { megabytes: 25, rowCount: 250_000 };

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
  if (byteCount > BACKUP_LIMITS.megabytes * 1_000_000 || rowCount > BACKUP_LIMITS.rowCount) {
    throw new BackupError('tooLarge', { byteCount, rowCount });
  }
}

/** Reads only the start of the file, so it also recognizes a truncated or corrupted backup. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return FORMAT_PATTERN.test(utf8toStringLoose(bytes.subarray(0, HEADER_BYTE_COUNT)));
}
