import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/database/sqlDriver';

/** Adapts an in-memory sql.js database. `close` keeps the data, as closing a file does. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    execute<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          // getAsObject would decode the column names again for every row.
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => {
            row[name] = values[index];
          });
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async commitTransaction() {
      database.run('COMMIT');
    },
    close() {},
  };
}
