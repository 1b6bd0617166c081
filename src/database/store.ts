import type { READ_OPERATIONS, WRITE_OPERATIONS } from './operations';
import type { SqlConnection } from './sqlDriver';

/** The database has a schema version that this release does not know. */
export class NewerDatabaseError extends Error {}

/** Upgrading the schema failed, and the database is unchanged. */
export class MigrationError extends Error {}

/** A read failed, which means that the database file is damaged or inaccessible. */
export class DatabaseReadError extends Error {}

export type Operation<Args extends unknown[] = never[], Result = unknown> = (
  db: SqlConnection,
  ...args: Args
) => Result;

type Reads<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends Operation<infer Args, infer Result>
    ? (...args: Args) => Result
    : never;
};

type Writes<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends Operation<infer Args, infer Result>
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/**
 * The library: every operation, bound to one connection. Reads are synchronous. Each write is one
 * transaction: it resolves after the commit and the listeners' notification, or it rejects and
 * changes nothing.
 */
export interface Store extends Reads<typeof READ_OPERATIONS>, Writes<typeof WRITE_OPERATIONS> {
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: () => void): () => void;
  /** Returns a number that increases with every committed write. */
  getRevision(): number;
  closeConnection(): void;
}
