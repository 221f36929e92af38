import { logError, logRejection } from '../logging/log';
import type { SqlConnection } from '../services/database';
import { MIGRATIONS } from './migrations/migrations';

/** The records per SQL statement. Serializing or parsing them blocks the JavaScript thread. */
export const BATCH_RECORD_COUNT = 400;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`database version ${version} is newer than the supported version ${MIGRATIONS.length}`);
  }
}

export interface Database {
  /** Runs `task` in its own transaction, after all earlier tasks. A rejection rolls it back. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Runs the transactions that `task` starts on its argument as one, so that all or none commit. */
export function combineTransactions(
  database: Database,
  task: (database: Database) => Promise<void>,
): Promise<void> {
  return database.runTransaction((connection) =>
    task({ runTransaction: (innerTask) => innerTask(connection) }),
  );
}

/** A failed ROLLBACK can leave its transaction open, in which no other can begin. */
async function beginTransaction(connection: SqlConnection): Promise<void> {
  try {
    await connection.execute('BEGIN');
  } catch (error) {
    logError('Beginning a transaction failed', error);
    await connection.execute('ROLLBACK');
    await connection.execute('BEGIN');
  }
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await beginTransaction(connection);
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(logRejection('Rolling back a transaction failed'));
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, async () => {
      await (typeof migration === 'string' ? connection.execute(migration) : migration(connection));
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/**
 * Opens and migrates the database on first use, and tries again after a failure.
 * A database that is unreadable or newer than the app is left untouched.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queue = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      // Without secure_delete, the text of a permanently deleted canvas stays in the file's free pages.
      await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      await applyMigrations(connection);
      isMigrated = true;
    }
    return connection;
  }

  return {
    runTransaction(task) {
      const result = queue.then(async () => runInTransaction(await getConnection(), task));
      // The queue drops the result, or it would keep the last loaded model in memory.
      queue = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
  };
}
