import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import {
  type Backup,
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
} from '../../model/backup';
import type { Library } from '../../model/library';
import { FileTooLargeError } from '../../services/files';
import type { Snapshot } from '../../services/snapshots';
import { useDialogs } from '../dialogs/useDialogs';
import { Notice } from '../layout/Notice';

/** What a restore overwrites. */
export interface RestoreTarget {
  /** Returns the warning that the confirmation shows. */
  describeLoss(): string;
  replaceLibrary(library: Library): Promise<void>;
}

export interface Restore {
  isBusy: boolean;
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
  const { updateSettings } = useSettings();
  const { formatDateTime } = useFormatters();
  const { confirmAction } = useDialogs();
  const { isBusy, runWhileBusy } = useBusyState();
  const setToast = useSetToast();
  const runAction = useAction();

  function describeRefusal(error: unknown): string {
    if (error instanceof FileTooLargeError) {
      return t('backup.refusals.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    }
    return t(`backup.refusals.${error instanceof BackupError ? error.code : 'unreadable'}`);
  }

  async function readBackup(readBytes: ReadBytes): Promise<Backup | null> {
    try {
      const bytes = await readBytes();
      return bytes ? parseBackup(bytes) : null;
    } catch (error) {
      setToast({ level: 'error', message: describeRefusal(error) });
      return null;
    }
  }

  function confirmRestore({ createdAt, library }: Backup): Promise<boolean> {
    return confirmAction({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage', {
        date: formatDateTime(createdAt),
        setlists: t('common.setlistCount', { count: library.setlists.length }),
        songs: t('common.songCount', { count: library.songs.length }),
        sessions: t('common.sessionCount', { count: library.sessions.length }),
      }),
      details: <Notice level="warning" message={target.describeLoss()} />,
      confirmLabel: t('backup.restore'),
    });
  }

  async function restoreBackup(readBytes: ReadBytes): Promise<boolean> {
    const backup = await runWhileBusy(() => readBackup(readBytes));
    if (!backup || !(await confirmRestore(backup))) {
      return false;
    }
    await runWhileBusy(() => target.replaceLibrary(backup.library));
    try {
      await updateSettings(backup.settings);
      setToast({ level: 'success', message: t('backup.restored') });
    } catch {
      setToast({ level: 'error', message: t('backup.settingsNotRestored') });
    }
    return true;
  }

  const pickBytes: ReadBytes = async () =>
    (await fileExchange.pickFile('backup', MAX_BACKUP_BYTES))?.bytes;

  return {
    isBusy,
    restoreBytes: bytes => restoreBackup(async () => bytes),
    restoreFromFile: () => runAction(() => restoreBackup(pickBytes)),
    restoreSnapshot: ({ fileName }) =>
      runAction(() => restoreBackup(() => snapshotDirectory.readFile(fileName))),
  };
}
