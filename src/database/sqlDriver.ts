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
   * Renames the file, so that the next `openConnection` creates an empty database and the old
   * bytes stay on the device. No connection may be open.
   */
  archiveDatabase(): Promise<void>;
}
