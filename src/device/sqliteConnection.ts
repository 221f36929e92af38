import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '../services/database';

export const DATABASE_FILE_NAME = 'lintel.db';

export function createSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => void (await database.runAsync(sql, parameters)),
    getRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}

export async function openSqliteConnection(): Promise<SqlConnection> {
  return createSqliteConnection(await openDatabaseAsync(DATABASE_FILE_NAME));
}
