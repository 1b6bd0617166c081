import type { SqlConnection, SqlDriver } from '../../database/sqlDriver';
import {
  commitStagingFile,
  DATABASE_NAME,
  deleteStagingFiles,
  installReplacement,
  STAGING_NAME,
} from './databaseFiles';
import { openDatabase } from './phoneSqlConnection';

const BASE_PRAGMAS = [
  // nitro-sqlite's default for WAL is NORMAL, where a power loss rolls back the last commits.
  'PRAGMA synchronous = FULL',
  // On iOS, plain fsync does not flush the storage controller's cache.
  'PRAGMA fullfsync = ON',
  // Android 7 to 12 give SQLite no temporary directory, so a large statement journal would fail.
  'PRAGMA temp_store = MEMORY',
];

const WAL_PRAGMAS = [
  // Must be first. WAL then needs no shared-memory file, so the library opens on a full disk.
  'PRAGMA locking_mode = EXCLUSIVE',
  ...BASE_PRAGMAS,
  // A tap waits for its commit: one sync with WAL, five with a durable rollback journal.
  'PRAGMA journal_mode = WAL',
  // Shrinks the log after a restore or a large import.
  'PRAGMA journal_size_limit = 5000000',
];

async function writeStagingFile(populate: (db: SqlConnection) => Promise<void>): Promise<void> {
  // Without WAL the database is a single file, which one rename can commit.
  const connection = openDatabase(STAGING_NAME, BASE_PRAGMAS);
  try {
    await populate(connection);
  } finally {
    connection.close();
  }
}

export const phoneSqlDriver: SqlDriver = {
  async openConnection() {
    // Here rather than in replaceDatabase, so that it also resumes after the app was killed.
    await installReplacement();
    return openDatabase(DATABASE_NAME, WAL_PRAGMAS);
  },

  async replaceDatabase(populate) {
    // An earlier attempt may have been interrupted before or after its commit.
    await deleteStagingFiles();
    await installReplacement();
    try {
      await writeStagingFile(populate);
      await commitStagingFile();
    } finally {
      await deleteStagingFiles();
    }
  },
};
