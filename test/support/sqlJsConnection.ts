import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/services/database';

export interface SqlJsConnection extends SqlConnection {
  /** The committed content of the database file. */
  exportBytes(): Uint8Array;
}

/** A real SQLite in memory, optionally opened from the bytes of a database file. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters) => void database.run(sql, parameters),
    async getRows<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
