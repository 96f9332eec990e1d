import type { Database, SqlValue } from '@/platform/database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, which must share their keys, or updates those whose `id` exists. */
export async function upsertRows<Row extends Record<keyof Row, SqlValue>>(
  database: Database,
  table: 'alarms' | 'measurements',
  rows: Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + MAX_ROWS_PER_STATEMENT);
    await database.executeStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
