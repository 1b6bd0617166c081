import { useStore } from '../../contexts/LibraryContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { createBackupBytes, runWithSnapshot, type SnapshotCause } from '../../services/snapshots';

/** Returns a function that saves a snapshot of the library and then calls `overwriteData`. */
export function useSnapshotGuard(
  cause: SnapshotCause,
): (overwriteData: () => Promise<void>) => Promise<void> {
  const store = useStore();
  const { snapshotDirectory } = useServices();
  const { settings } = useSettings();
  return overwriteData =>
    runWithSnapshot(snapshotDirectory, cause, createBackupBytes(store, settings), overwriteData);
}
