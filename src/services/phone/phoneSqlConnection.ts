import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type { SqlConnection, SqlValue } from '../../database/sqlDriver';

// Module state, because nitro-sqlite allows one handle per database name in the process.
let activeDatabase: NitroSQLiteConnection | null = null;

function closeDatabase(name: string): void {
  if (activeDatabase) {
    activeDatabase.close();
    activeDatabase = null;
    return;
  }
  try {
    // A native handle outlives a JavaScript reload.
    NitroSQLite.native.close(name);
  } catch {
    // No handle was open. The library has no call that checks for one.
  }
}

function createConnection(name: string, database: NitroSQLiteConnection): SqlConnection {
  function execute<Row>(sql: string, parameters?: SqlValue[]): Row[] {
    // Handles are looked up by name, so a closed connection would use its successor's handle.
    if (database !== activeDatabase) {
      throw new Error(`The connection to ${name} is closed`);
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
        closeDatabase(name);
      }
    },
  };
}

/** Closes the previous connection, whichever file it belongs to. */
export function openDatabase(name: string, pragmas: readonly string[]): SqlConnection {
  // Android remounts the app in the same runtime when it recreates the activity.
  closeDatabase(name);
  activeDatabase = open({ name });
  const connection = createConnection(name, activeDatabase);
  try {
    pragmas.forEach(pragma => connection.execute(pragma));
  } catch (error) {
    connection.close();
    throw error;
  }
  return connection;
}
