import type { Library } from '../model/library';
import type { SqlConnection, SqlValue } from './sqlDriver';

export type TableName = keyof Library | 'repertoire';

/** Keys are column names, which are interpolated into SQL: they must not come from user input. */
export type ColumnValues = Record<string, SqlValue>;

// Keeps the widest table far below SQLite's limit of 32,766 parameters per statement.
const ROWS_PER_INSERT = 200;

function isThenable(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'then' in value;
}

/** If `runStatements` is asynchronous, other writes reject until it has settled. */
export async function runTransaction<Result>(
  db: SqlConnection,
  runStatements: () => Result | Promise<Result>,
): Promise<Result> {
  db.execute('BEGIN IMMEDIATE');
  try {
    const result = runStatements();
    // A synchronous write commits in the same tick, so that the next one can follow immediately.
    if (isThenable(result)) {
      await result;
    }
    await db.commitTransaction();
    return result;
  } catch (error) {
    try {
      db.execute('ROLLBACK');
    } catch {
      // SQLite has already rolled back after errors such as SQLITE_FULL.
    }
    throw error;
  }
}

export function insertRows(
  db: SqlConnection,
  table: TableName,
  rows: readonly ColumnValues[],
): void {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      columns.forEach(column => parameters.push(row[column] ?? null));
    }
    db.execute(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      parameters,
    );
  }
}

export function requireRow<Row>(row: Row | null | undefined, table: TableName, id: string): Row {
  if (!row) {
    throw new Error(`Table ${table} has no row with id ${id}`);
  }
  return row;
}

export function updateRow(
  db: SqlConnection,
  table: TableName,
  id: string,
  values: ColumnValues,
): void {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  const [row] = db.execute(`UPDATE ${table} SET ${assignments.join()} WHERE id = ? RETURNING id`, [
    ...Object.values(values),
    id,
  ]);
  requireRow(row, table, id);
}

export function selectCount(db: SqlConnection, source: string, parameters?: SqlValue[]): number {
  return db.execute<{ count: number }>(`SELECT count(*) AS count FROM ${source}`, parameters)[0]!
    .count;
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

/** Increments the library's event counter and returns it. */
export function getNextSequence(db: SqlConnection): number {
  return db.execute<{ value: number }>(
    'UPDATE eventCounter SET value = value + 1 RETURNING value',
  )[0]!.value;
}

/** Matches a column against one parameter that holds a JSON array of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
