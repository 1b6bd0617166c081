// Both functions run inside a transaction, and leave the schema as they found it.
import type { Steps } from '../model/steps';
import type { SqlConnection } from './sqlDriver';
import type { TableName } from './sqlHelpers';

interface SchemaObject {
  name: string;
  /** The CREATE statement. */
  sql: string;
}

/** Omits the index of a primary key, which is part of its table. */
function listSchemaObjects(
  db: SqlConnection,
  table: TableName,
  type: 'table' | 'index',
): SchemaObject[] {
  return db.execute(
    'SELECT name, sql FROM sqlite_schema WHERE tbl_name = ? AND type = ? AND sql NOT NULL',
    [table, type],
  );
}

/**
 * Empties `tables`, each of which precedes those that refer to it. With foreign keys on, DELETE
 * would remove the rows from each index one by one.
 */
export function truncateTables(db: SqlConnection, tables: readonly TableName[]): void {
  const objects = tables.flatMap(table => [
    ...listSchemaObjects(db, table, 'table'),
    ...listSchemaObjects(db, table, 'index'),
  ]);
  [...tables].reverse().forEach(table => db.execute(`DROP TABLE ${table}`));
  objects.forEach(({ sql }) => db.execute(sql));
}

/**
 * Builds the indexes of `table` after `insertSteps`, with one sort each. Inserts at random places
 * in an index become slower as it grows.
 */
export function* deferIndexes(
  db: SqlConnection,
  table: TableName,
  insertSteps: Steps<void>,
): Steps<void> {
  const indexes = listSchemaObjects(db, table, 'index');
  indexes.forEach(({ name }) => db.execute(`DROP INDEX ${name}`));
  yield* insertSteps;
  for (const { sql } of indexes) {
    db.execute(sql);
    yield;
  }
}
