import { DocumentDirectoryPath, exists, moveFile } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type { SqlConnection, SqlDriver, SqlValue } from '../../database/sqlDriver';

const DATABASE_NAME = 'setmark.sqlite';

// The main file is last, so that an interrupted archive never pairs a new file with an old journal.
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

const CONNECTION_PRAGMAS = [
  // Must be first. WAL then needs no shared-memory file, so the library opens on a full disk.
  'PRAGMA locking_mode = EXCLUSIVE',
  // nitro-sqlite's default for WAL is NORMAL, where a power loss rolls back the last commits.
  'PRAGMA synchronous = FULL',
  // On iOS, plain fsync does not flush the storage controller's cache.
  'PRAGMA fullfsync = ON',
  // A tap waits for its commit: one sync with WAL, five with a durable rollback journal.
  'PRAGMA journal_mode = WAL',
  // Shrinks the log after a restore or a large import.
  'PRAGMA journal_size_limit = 5000000',
  // Android 7 to 12 give SQLite no temporary directory, so a large statement journal would fail.
  'PRAGMA temp_store = MEMORY',
];

// Module state, because nitro-sqlite allows one handle per database name in the process.
let activeDatabase: NitroSQLiteConnection | null = null;

function closeDatabase(): void {
  if (activeDatabase) {
    activeDatabase.close();
    activeDatabase = null;
    return;
  }
  try {
    // A native handle outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // No handle was open. The library has no call that checks for one.
  }
}

function createConnection(database: NitroSQLiteConnection): SqlConnection {
  function execute<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    // Handles are looked up by name, so a closed connection would use its successor's handle.
    if (database !== activeDatabase) {
      throw new Error(`The connection to ${DATABASE_NAME} is closed`);
    }
    return database.execute(sql, parameters).results as Row[];
  }

  return {
    execute,
    async commitTransaction() {
      execute('COMMIT');
    },
    close() {
      if (database === activeDatabase) {
        closeDatabase();
      }
    },
  };
}

export const phoneSqlDriver: SqlDriver = {
  async openConnection() {
    // Android remounts the app in the same runtime when it recreates the activity.
    closeDatabase();
    activeDatabase = open({ name: DATABASE_NAME });
    const connection = createConnection(activeDatabase);
    try {
      CONNECTION_PRAGMAS.forEach(pragma => connection.execute(pragma));
    } catch (error) {
      connection.close();
      throw error;
    }
    return connection;
  },

  async archiveDatabase() {
    closeDatabase();
    const timestamp = new Date().toISOString().replace(/[:.]/g, '-');
    const archivePath = `${DocumentDirectoryPath}/setmark-damaged-${timestamp}.sqlite`;
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      // nitro-sqlite's default directory is DocumentDirectoryPath on both platforms.
      const path = `${DocumentDirectoryPath}/${DATABASE_NAME}${suffix}`;
      if (await exists(path)) {
        await moveFile(path, `${archivePath}${suffix}`);
      }
    }
  },
};
