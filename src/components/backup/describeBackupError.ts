import type { TFunction } from 'i18next';

import { BackupError, MAX_BACKUP_MEGABYTES, MAX_BACKUP_ROW_COUNT } from '../../model/backup';
import { FileTooLargeError } from '../../services/files';

const LIMITS = { megabytes: MAX_BACKUP_MEGABYTES, rowCount: MAX_BACKUP_ROW_COUNT };

/** Says why a file cannot be restored. */
export function describeReadError(t: TFunction, error: unknown): string {
  if (error instanceof FileTooLargeError) {
    return t('backup.refusals.tooLarge', LIMITS);
  }
  return t(`backup.refusals.${error instanceof BackupError ? error.code : 'unreadable'}`, LIMITS);
}

/** Says why no backup of the library can be written. */
export function describeWriteError(t: TFunction, { code }: BackupError): string {
  return code === 'tooLarge' ? t('backup.libraryTooLarge', LIMITS) : t('backup.checkFailed');
}
