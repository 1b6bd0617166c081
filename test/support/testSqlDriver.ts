import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '../../dev/standIns/sqlJsConnection';
import type { SqlConnection, SqlDriver } from '../../src/database/sqlDriver';

export type TestSqlDriver = Awaited<ReturnType<typeof createTestSqlDriver>>;

/** An in-memory database that keeps its data between connections, with fault injection. */
export async function createTestSqlDriver(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(fileBytes);
  let shouldFail = (_sql: string) => false;
  const archivedDatabases: unknown[] = [];

  function throwIfFailing(sql: string) {
    if (sql !== 'ROLLBACK' && shouldFail(sql)) {
      throw new Error(`Injected failure of: ${sql}`);
    }
  }

  function createConnection(target: typeof database): SqlConnection {
    const connection = createSqlJsConnection(target);
    return {
      ...connection,
      execute(sql, parameters) {
        throwIfFailing(sql);
        return connection.execute(sql, parameters);
      },
      async commitTransaction() {
        throwIfFailing('COMMIT');
        await connection.commitTransaction();
      },
    };
  }

  const driver: SqlDriver = {
    openConnection: async () => createConnection(database),
    async replaceDatabase(populate) {
      const replacement = new Database();
      await populate(createConnection(replacement));
      archivedDatabases.push(database);
      database = replacement;
    },
  };

  return {
    ...driver,
    archivedDatabases,
    /** Reopens the database, so open connections must not be used afterwards. */
    exportFile: () => database.export(),
    failStatements(predicate: (sql: string) => boolean) {
      shouldFail = predicate;
    },
    failCommits() {
      shouldFail = sql => sql === 'COMMIT';
    },
    clearFailures() {
      shouldFail = () => false;
    },
  };
}
