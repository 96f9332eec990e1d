import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlValue } from '../database';
import { excludeDataFromBackup } from './backupExclusion';

const DATABASE_NAME = 'tidemark.db';

/** Rejects without opening the database if its directory cannot be excluded from backups. */
export async function openExpoDatabase(): Promise<Database> {
  await excludeDataFromBackup();
  // Without useNewConnection, Android shares one handle between wrappers, and either can close it.
  const sqlite = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    async executeStatement(sql, parameters) {
      await sqlite.runAsync(sql, parameters);
    },
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      sqlite.getAllAsync<Row>(sql, parameters),
    close: () => sqlite.closeAsync(),
  };
}
