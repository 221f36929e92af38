import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../services/database';

const DATABASE_FILE_NAME = 'lintel.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
    getRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
