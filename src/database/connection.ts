import { Mutex } from 'async-mutex';
import { MIGRATIONS } from './migrations';
import type { Database } from '@/platform/database';

type Task<Result> = (database: Database) => Promise<Result>;

/**
 * Runs tasks one at a time. All statements share one SQLite connection, so a statement that ran
 * during another task would join that task's transaction. A task must not start another task.
 */
export interface Connection {
  runQuery<Result>(task: Task<Result>): Promise<Result>;
  /** Commits if `task` resolves, and rolls back if it rejects. */
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
}

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

async function runInTransaction<Result>(database: Database, task: Task<Result>): Promise<Result> {
  await database.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(database);
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepareDatabase(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  if (version === MIGRATIONS.length) return;
  await runInTransaction(database, async () => {
    for (const script of MIGRATIONS.slice(version)) await database.executeScript(script);
    await database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/** Migrates `database`. On failure it is closed, with its contents unchanged. */
export async function createConnection(database: Database): Promise<Connection> {
  try {
    await prepareDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  const mutex = new Mutex();
  return {
    runQuery: (task) => mutex.runExclusive(() => task(database)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(database, task)),
  };
}
