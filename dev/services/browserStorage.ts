import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createSqliteConnection, DATABASE_FILE_NAME } from '../../src/device/sqliteConnection';
import type { SqlConnection } from '../../src/services/database';
import type { Services } from '../../src/services/services';

export interface BrowserStorage extends Pick<Services, 'keyValueStore' | 'openDatabase'> {
  /** Deletes all data. Later calls never settle, so an old runtime's timers can write nothing. */
  destroy(): Promise<void>;
}

/** AsyncStorage and SQLite, for one installation of the app. */
export function createBrowserStorage(): BrowserStorage {
  const pendingCalls = new Set<Promise<unknown>>();
  let closeDatabase: (() => Promise<void>) | undefined;
  let isDestroyed = false;

  async function runUnlessDestroyed<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isDestroyed) return new Promise(() => undefined);
    const call = operation();
    pendingCalls.add(call);
    return call.finally(() => pendingCalls.delete(call));
  }

  async function openDatabase(): Promise<SqlConnection> {
    const database = await openDatabaseAsync(DATABASE_FILE_NAME);
    closeDatabase = () => database.closeAsync();
    const { execute, run, getRows } = createSqliteConnection(database);
    return {
      execute: (sql) => runUnlessDestroyed(() => execute(sql)),
      run: (sql, parameters) => runUnlessDestroyed(() => run(sql, parameters)),
      getRows: (sql, parameters) => runUnlessDestroyed(() => getRows(sql, parameters)),
    };
  }

  return {
    keyValueStore: {
      getItem: (key) => runUnlessDestroyed(() => AsyncStorage.getItem(key)),
      setItem: (key, value) => runUnlessDestroyed(() => AsyncStorage.setItem(key, value)),
      removeItem: (key) => runUnlessDestroyed(() => AsyncStorage.removeItem(key)),
    },
    openDatabase: () => runUnlessDestroyed(openDatabase),

    async destroy() {
      isDestroyed = true;
      await Promise.allSettled(pendingCalls);
      await closeDatabase?.();
      await deleteDatabaseAsync(DATABASE_FILE_NAME);
      await AsyncStorage.clear();
    },
  };
}
