import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { listSnapshots, MAX_SNAPSHOT_COUNT, type Snapshot } from '../../services/snapshots';
import { Caption } from '../../theme/typography';
import { Button } from '../controls/Button';
import { Notice } from '../layout/Notice';
import { type RestoreTarget, useRestore } from './useRestore';

/** Restores a backup file or one of the automatic snapshots. */
export function RestoreControls(target: RestoreTarget): ReactNode {
  const t = useTranslate();
  const { snapshotDirectory } = useServices();
  const { formatDateTime } = useFormatters();
  const { isBusy, restoreFromFile, restoreSnapshot } = useRestore(target);
  // Null when the directory could not be read.
  const [snapshots, setSnapshots] = useState<Snapshot[] | null>([]);

  useEffect(() => {
    // A restore adds a snapshot, so the list is read again after each one.
    if (!isBusy) {
      listSnapshots(snapshotDirectory).then(setSnapshots, () => setSnapshots(null));
    }
  }, [snapshotDirectory, isBusy]);

  return (
    <>
      <Button
        icon="backup-restore"
        label={t('backup.restore')}
        isBusy={isBusy}
        onPress={restoreFromFile}
      />
      {snapshots === null && <Notice level="error" message={t('backup.snapshotsUnreadable')} />}
      {Boolean(snapshots?.length) && <Caption>{t('backup.snapshotsCaption')}</Caption>}
      {snapshots?.slice(0, MAX_SNAPSHOT_COUNT).map(snapshot => (
        <Button
          key={snapshot.fileName}
          icon="history"
          label={t(`backup.snapshotLabels.${snapshot.cause}`, {
            date: formatDateTime(snapshot.createdAtMs),
          })}
          disabled={isBusy}
          onPress={() => restoreSnapshot(snapshot)}
        />
      ))}
    </>
  );
}
