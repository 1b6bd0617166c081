import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { type Backup, MAX_BACKUP_BYTES } from '../../model/backup';
import { parseBackup } from '../../model/backupFormat/parseBackup';
import type { Library } from '../../model/library';
import { readSnapshot, type Snapshot } from '../../services/snapshots';
import { describeReadError } from './describeBackupError';
import { useProgressDialog } from './useProgressDialog';
import { useRestoreConfirmation } from './useRestoreConfirmation';
import { type BackupOrigin, useSettingsRestore } from './useSettingsRestore';

/** What a restore overwrites. */
interface RestoreTarget {
  /** Returns the warning that the confirmation shows, or null when nothing is lost. */
  describeLoss(): string | null;
  /** Resolves to false when the user cancels. */
  replaceLibrary(library: Library): Promise<boolean>;
}

export interface Restore {
  isBusy: boolean;
  /** The number of restores that have succeeded. */
  completedCount: number;
  /** Resolves to false when the backup is refused or the user cancels. Rejects if a write fails. */
  restoreBytes(bytes: Uint8Array): Promise<boolean>;
  restoreFromFile(): void;
  restoreSnapshot(snapshot: Snapshot): void;
}

/** Resolves to undefined when the user cancels. */
type ReadBytes = () => Promise<Uint8Array | undefined>;

export function useRestore(target: RestoreTarget): Restore {
  const t = useTranslate();
  const { fileExchange, snapshotDirectory } = useServices();
  const { isBusy, runWhileBusy } = useBusyState();
  const runWithProgress = useProgressDialog();
  const confirmRestore = useRestoreConfirmation();
  const restoreSettings = useSettingsRestore();
  const setToast = useSetToast();
  const runAction = useAction();
  const [completedCount, setCompletedCount] = useState(0);

  async function readBackup(readBytes: ReadBytes): Promise<Backup | undefined> {
    const bytes = await readBytes();
    return (
      bytes &&
      runWithProgress(t('backup.progress.check'), onProgress => parseBackup(bytes, onProgress))
    );
  }

  async function restoreBackup(origin: BackupOrigin, readBytes: ReadBytes): Promise<boolean> {
    const backup = await runWhileBusy(() => readBackup(readBytes)).catch(error =>
      setToast({ level: 'error', message: describeReadError(t, error) }),
    );
    if (!backup || !(await confirmRestore(backup, target.describeLoss()))) {
      return false;
    }
    const isReplaced = await runWhileBusy(() => target.replaceLibrary(backup.library));
    if (isReplaced) {
      setCompletedCount(count => count + 1);
      await restoreSettings(backup, origin);
    }
    return isReplaced;
  }

  const pickBytes: ReadBytes = async () =>
    (await fileExchange.pickFile('backup', MAX_BACKUP_BYTES))?.bytes;

  return {
    isBusy,
    completedCount,
    restoreBytes: bytes => restoreBackup('file', async () => bytes),
    restoreFromFile: () => runAction(() => restoreBackup('file', pickBytes)),
    restoreSnapshot: ({ fileName }) =>
      runAction(() => restoreBackup('snapshot', () => readSnapshot(snapshotDirectory, fileName))),
  };
}
