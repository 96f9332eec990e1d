export type SqlValue = string | number | null;

/** One SQLite connection. It does not serialize calls; `database/connection.ts` does. */
export interface Database {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
