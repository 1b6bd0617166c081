import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { listSnapshots, MAX_SNAPSHOT_COUNT, type Snapshot } from '../../services/snapshots';
import { GroupedList, GroupedListButton } from '../layout/GroupedList';
import { Notice } from '../layout/Notice';
import type { Restore } from './useRestore';

/** Lists the automatic snapshots, each of which can be restored. */
export function SnapshotList({ restore }: { restore: Restore }): ReactNode {
  const t = useTranslate();
  const { snapshotDirectory } = useServices();
  const { formatDateTime } = useFormatters();
  const { isBusy, completedCount, restoreSnapshot } = restore;
  // Null when the directory could not be read.
  const [snapshots, setSnapshots] = useState<Snapshot[] | null>([]);

  useEffect(() => {
    // A restore adds a snapshot, so the list is read again after each one.
    listSnapshots(snapshotDirectory).then(setSnapshots, () => setSnapshots(null));
  }, [snapshotDirectory, completedCount]);

  if (snapshots === null) {
    return <Notice level="error" message={t('backup.snapshotsUnreadable')} />;
  }
  return (
    snapshots.length > 0 && (
      <GroupedList title={t('backup.snapshots')}>
        {snapshots.slice(0, MAX_SNAPSHOT_COUNT).map(snapshot => (
          <GroupedListButton
            key={snapshot.fileName}
            icon="history"
            label={t(`backup.snapshotLabels.${snapshot.cause}`)}
            description={formatDateTime(snapshot.createdAtMs)}
            disabled={isBusy}
            onPress={() => restoreSnapshot(snapshot)}
          />
        ))}
      </GroupedList>
    )
  );
}
