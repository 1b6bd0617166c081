export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement synchronously and returns its result rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Commits the open transaction. Resolves once the commit is durable. */
  commitTransaction(): Promise<void>;
  close(): void;
}

/** Access to the library's SQLite file. */
export interface SqlDriver {
  /** Creates the file if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  /**
   * Passes an empty database to `populate`. Only if that resolves does the next `openConnection`
   * open it, and the old file stays on the device under another name. No connection may be open.
   */
  replaceDatabase(populate: (db: SqlConnection) => Promise<void>): Promise<void>;
}
