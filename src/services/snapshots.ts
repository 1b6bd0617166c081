import { MAX_BACKUP_BYTES } from '../model/backup';
import { encodeBase64Chunks } from './encodeBase64Chunks';
import { checkFileSize, type FileDirectory } from './files';

export const MAX_SNAPSHOT_COUNT = 5;

// The sequence number orders the files, because the device clock can move backwards.
const FILE_NAME_PATTERN = /^snapshot-(\d+)-(\d+)-(import|restore)\.json$/;

export type SnapshotCause = 'import' | 'restore';

/** A backup that the app writes automatically before it overwrites data. */
export interface Snapshot {
  fileName: string;
  sequenceNumber: number;
  createdAtMs: number;
  cause: SnapshotCause;
}

/** Returns the snapshots, newest first. */
export async function listSnapshots(directory: FileDirectory): Promise<Snapshot[]> {
  const files = await directory.listFiles();
  return files
    .map(file => FILE_NAME_PATTERN.exec(file.name))
    .filter(match => match !== null)
    .map(([fileName, sequenceNumber, createdAtMs, cause]) => ({
      fileName,
      sequenceNumber: Number(sequenceNumber),
      createdAtMs: Number(createdAtMs),
      cause: cause as SnapshotCause,
    }))
    .sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

/** Rejects with FileTooLargeError without reading the file. Version 1 wrote files of any size. */
export async function readSnapshot(
  directory: FileDirectory,
  fileName: string,
): Promise<Uint8Array> {
  const file = (await directory.listFiles()).find(({ name }) => name === fileName);
  checkFileSize(file?.byteCount ?? 0, MAX_BACKUP_BYTES);
  return directory.readFile(fileName);
}

/**
 * Saves `backupBytes` as a snapshot, then calls `overwriteData`. Old snapshots are pruned only
 * after it succeeds, so that failed attempts cannot evict the snapshot being restored.
 */
export async function runWithSnapshot(
  directory: FileDirectory,
  cause: SnapshotCause,
  backupBytes: Uint8Array,
  overwriteData: () => Promise<unknown>,
): Promise<void> {
  const olderSnapshots = await listSnapshots(directory);
  const sequenceNumber = (olderSnapshots[0]?.sequenceNumber ?? 0) + 1;
  const fileName = `snapshot-${sequenceNumber}-${Date.now()}-${cause}.json`;
  await directory.writeFile(fileName, encodeBase64Chunks(backupBytes));
  try {
    await overwriteData();
  } catch (error) {
    await directory.deleteFile(fileName);
    throw error;
  }
  // A failed delete is not a failed write; the next call retries it.
  const expiredSnapshots = olderSnapshots.slice(MAX_SNAPSHOT_COUNT - 1);
  await Promise.allSettled(expiredSnapshots.map(expired => directory.deleteFile(expired.fileName)));
}
