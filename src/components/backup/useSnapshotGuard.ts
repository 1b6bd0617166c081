import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { BackupError } from '../../model/backup';
import type { ProgressListener } from '../../model/runSteps';
import { useLibraryBackup } from '../../queries/useLibraryBackup';
import { runWithSnapshot, type SnapshotCause } from '../../services/snapshots';
import { useDialogs } from '../dialogs/useDialogs';
import { describeWriteError } from './describeBackupError';
import { useProgressDialog } from './useProgressDialog';

type OverwriteData = (onProgress: ProgressListener) => Promise<unknown>;

/**
 * Returns a function that saves a snapshot of a non-empty library and then calls `overwriteData`.
 * If the snapshot would not restore, it asks to continue without one, and resolves to false when the
 * user declines.
 */
export function useSnapshotGuard(
  cause: SnapshotCause,
): (overwriteData: OverwriteData) => Promise<boolean> {
  const t = useTranslate();
  const { snapshotDirectory } = useServices();
  const { isLibraryEmpty, createBackup } = useLibraryBackup();
  const { confirmAction } = useDialogs();
  const runWithProgress = useProgressDialog();
  const title = t(`backup.progress.${cause}`);

  async function overwriteWithoutSnapshot(overwriteData: OverwriteData): Promise<true> {
    await runWithProgress(title, overwriteData);
    return true;
  }

  async function overwriteAfterSnapshot(overwriteData: OverwriteData): Promise<true> {
    await runWithProgress(title, async onProgress => {
      const bytes = await createBackup(fraction => onProgress(fraction / 2));
      await runWithSnapshot(snapshotDirectory, cause, bytes, () =>
        overwriteData(fraction => onProgress(0.5 + fraction / 2)),
      );
    });
    return true;
  }

  return async overwriteData => {
    if (isLibraryEmpty()) {
      return overwriteWithoutSnapshot(overwriteData);
    }
    return overwriteAfterSnapshot(overwriteData).catch(async error => {
      if (!(error instanceof BackupError)) {
        throw error;
      }
      const isConfirmed = await confirmAction({
        title: t('backup.noSnapshotTitle'),
        message: t('backup.noSnapshotMessage', { reason: describeWriteError(t, error) }),
        confirmLabel: t('backup.continue'),
      });
      return isConfirmed && overwriteWithoutSnapshot(overwriteData);
    });
  };
}
