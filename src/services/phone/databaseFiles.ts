import { DocumentDirectoryPath, exists, moveFile, stat } from '@dr.pogodin/react-native-fs';

import { deleteIfExists } from './localFiles';

export const DATABASE_NAME = 'setmark.sqlite';
/** A new database while it is being written. */
export const STAGING_NAME = 'setmark-staging.sqlite';

// nitro-sqlite's default directory is DocumentDirectoryPath on both platforms.
const DATABASE_PATH = `${DocumentDirectoryPath}/${DATABASE_NAME}`;
const STAGING_PATH = `${DocumentDirectoryPath}/${STAGING_NAME}`;
/** A complete new database that has not yet been moved to DATABASE_PATH. */
const REPLACEMENT_PATH = `${DocumentDirectoryPath}/setmark-replacement.sqlite`;

const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

let pendingInstall: Promise<void> | null = null;

export async function deleteStagingFiles(): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await deleteIfExists(`${STAGING_PATH}${suffix}`);
  }
}

/** This rename is the atomic step of a replacement. */
export function commitStagingFile(): Promise<void> {
  return moveFile(STAGING_PATH, REPLACEMENT_PATH);
}

async function moveReplacementIfExists(): Promise<void> {
  if (!(await exists(REPLACEMENT_PATH))) {
    return;
  }
  // Not the current time, so that an interrupted run resumes with the same archive name.
  const { mtime } = await stat(REPLACEMENT_PATH);
  const timestamp = mtime.toISOString().replace(/[:.]/g, '-');
  const archivePath = `${DocumentDirectoryPath}/setmark-damaged-${timestamp}.sqlite`;
  for (const suffix of FILE_SUFFIXES) {
    if (await exists(`${DATABASE_PATH}${suffix}`)) {
      await moveFile(`${DATABASE_PATH}${suffix}`, `${archivePath}${suffix}`);
    }
  }
  await moveFile(REPLACEMENT_PATH, DATABASE_PATH);
}

/** Archives the database if a committed replacement exists, and moves that into its place. */
export function installReplacement(): Promise<void> {
  // A second concurrent run could archive the file that the first has just installed.
  pendingInstall ??= moveReplacementIfExists().finally(() => {
    pendingInstall = null;
  });
  return pendingInstall;
}
