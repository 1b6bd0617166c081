import { get, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDriver } from '../../src/database/sqlDriver';
import { createSqlJsConnection } from './sqlJsConnection';

const DATABASE_KEY = 'database';

/** SQLite in memory, copied to IndexedDB after each commit. */
export function createBrowserSqlDriver(): SqlDriver {
  const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

  return {
    async openConnection() {
      const { Database } = await sqlJsPromise;
      const database = new Database(await get<Uint8Array>(DATABASE_KEY));
      // sql.js would emulate a journal file and its locks in JavaScript, with no gain in safety.
      database.run('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY');
      const connection = createSqlJsConnection(database);
      return {
        ...connection,
        async commitTransaction() {
          await connection.commitTransaction();
          const [pragma] = connection.execute<{ foreign_keys: number }>('PRAGMA foreign_keys');
          const bytes = database.export();
          // export reopens the database, which resets its PRAGMAs.
          database.run(`PRAGMA foreign_keys = ${pragma!.foreign_keys}`);
          await set(DATABASE_KEY, bytes);
        },
      };
    },

    async replaceDatabase(populate) {
      const { Database } = await sqlJsPromise;
      const database = new Database();
      await populate(createSqlJsConnection(database));
      await setMany([
        [`${DATABASE_KEY}-damaged-${Date.now()}`, await get(DATABASE_KEY)],
        [DATABASE_KEY, database.export()],
      ]);
    },
  };
}
