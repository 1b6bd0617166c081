import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { BackupError } from '../../model/backup';
import { getToday } from '../../model/localDate';
import { useLibraryBackup } from '../../queries/useLibraryBackup';
import { describeWriteError } from './describeBackupError';
import { useProgressDialog } from './useProgressDialog';

interface BackupSharing {
  isBusy: boolean;
  /** Why the last attempt wrote no file, if the cause is the library itself. */
  refusal: string | null;
  shareBackup(): void;
}

/** Calls `onShared` with the backup's time unless sharing failed or was cancelled. */
export function useBackupSharing(onShared: (createdAt: string) => void): BackupSharing {
  const t = useTranslate();
  const { fileExchange } = useServices();
  const { createBackup } = useLibraryBackup();
  const { isBusy, runWhileBusy } = useBusyState();
  const runWithProgress = useProgressDialog();
  const runAction = useAction();
  const [backupError, setBackupError] = useState<BackupError | null>(null);

  async function createAndShareFile(): Promise<void> {
    const bytes = await runWithProgress(t('backup.progress.create'), createBackup);
    const createdAt = new Date().toISOString();
    setBackupError(null);
    const name = `setmark-backup-${getToday()}.json`;
    if ((await fileExchange.shareFile('backup', { name, bytes })) !== 'cancelled') {
      onShared(createdAt);
    }
  }

  function catchBackupError(error: unknown): void {
    if (!(error instanceof BackupError)) {
      throw error;
    }
    setBackupError(error);
  }

  return {
    isBusy,
    refusal: backupError && t('backup.notCreated', { reason: describeWriteError(t, backupError) }),
    shareBackup: () =>
      runAction(
        () => runWhileBusy(createAndShareFile).catch(catchBackupError),
        t('errors.shareFailed'),
      ),
  };
}
