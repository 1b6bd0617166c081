import type { ProgressListener } from '../model/runSteps';
import { migrateDatabase } from './migrations/migrateDatabase';
import { READ_OPERATIONS, WRITE_OPERATIONS } from './operations';
import type { SqlConnection, SqlDriver } from './sqlDriver';
import { runTransaction } from './sqlHelpers';
import { DatabaseReadError, type Operation, type Store } from './store';

/** With SQLite's default of 2 MB, a large restore writes the same index pages many times. */
const MAX_PAGE_CACHE_KIB = 32_000;

type Method = (...args: never[]) => unknown;

function bindOperations(
  operations: Record<string, Operation>,
  bind: (operation: Operation) => Method,
): object {
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [name, bind(operation)]),
  );
}

function createStore(db: SqlConnection): Store {
  const listeners = new Set<() => void>();
  let revision = 0;

  function bindRead(operation: Operation): Method {
    return (...args) => {
      try {
        return operation(db, ...args);
      } catch (error) {
        throw new DatabaseReadError(`Query ${operation.name} failed`, { cause: error });
      }
    };
  }

  function bindWrite(operation: Operation): Method {
    return async (...args) => {
      const result = await runTransaction(db, () => operation(db, ...args));
      revision += 1;
      listeners.forEach(listener => listener());
      return result;
    };
  }

  return {
    ...bindOperations(READ_OPERATIONS, bindRead),
    ...bindOperations(WRITE_OPERATIONS, bindWrite),
    addChangeListener(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
    closeConnection: () => db.close(),
  } as Store;
}

/** Opens and migrates the database. On failure its content is left unchanged. */
export async function openStore(
  driver: SqlDriver,
  onMigrationProgress?: ProgressListener,
): Promise<Store> {
  const db = await driver.openConnection();
  try {
    db.execute(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB}`);
    await migrateDatabase(db, onMigrationProgress);
    return createStore(db);
  } catch (error) {
    db.close();
    throw error;
  }
}
