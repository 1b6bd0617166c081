import type { TFunction } from 'i18next';

import { BACKUP_LIMITS, BackupError, MAX_BACKUP_MEGABYTES } from '../../model/backup';
import { FileTooLargeError } from '../../services/files';

/** Says why a file cannot be restored. */
export function describeReadError(t: TFunction, error: unknown): string {
  if (error instanceof FileTooLargeError) {
    return t('backup.refusals.fileTooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
  }
  return t(
    `backup.refusals.${error instanceof BackupError ? error.code : 'unreadable'}`,
    BACKUP_LIMITS,
  );
}

/** Says why no backup of the library can be written. */
export function describeWriteError(t: TFunction, { code }: BackupError): string {
  return code === 'tooLarge' ? t('backup.libraryTooLarge', BACKUP_LIMITS) : t('backup.checkFailed');
}
