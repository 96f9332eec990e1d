import initSqlJs from 'sql.js';
import type { Database, SqlValue } from '@/platform/database';

export interface MemoryDatabase extends Database {
  /** Returns the SQLite file. sql.js reopens the connection, which resets its pragmas. */
  exportFile(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly. `close` keeps the data, so that an app can relaunch. */
export async function openMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = new (await initSqlJs()).Database(file);
  return {
    async executeScript(sql) {
      sqlite.exec(sql);
    },
    async executeStatement(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const [result] = sqlite.exec(sql, parameters);
      const { columns, values } = result ?? { columns: [], values: [] };
      return values.map(
        (cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]])) as Row,
      );
    },
    close: async () => undefined,
    exportFile: () => sqlite.export(),
  };
}
