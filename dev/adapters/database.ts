import type { Database, SqlValue } from '@/platform/database';
import { usePreviewStore } from '../previewStore';

/** Wraps `database` with the fault that the control panel selects. It is never closed. */
export async function openFaultyDatabase(database: Database): Promise<Database> {
  const throwOnFault = (fault: string): void => {
    if (usePreviewStore.getState().fault === fault) throw new Error(`Injected fault: ${fault}`);
  };
  throwOnFault('open');
  return {
    executeScript: database.executeScript,
    async executeStatement(sql, parameters) {
      throwOnFault('write');
      await database.executeStatement(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters?: SqlValue[]) {
      const { fault } = usePreviewStore.getState();
      if (sql === 'PRAGMA user_version') {
        return database.selectRows<Row>(
          fault === 'newerVersion' ? 'SELECT 999 AS user_version' : sql,
        );
      }
      throwOnFault('read');
      if (sql.includes('FROM measurements')) throwOnFault('measurementRead');
      if (fault === 'slowRead') await new Promise((resolve) => usePreviewStore.subscribe(resolve));
      return database.selectRows<Row>(sql, parameters);
    },
    close: async () => undefined,
  };
}
