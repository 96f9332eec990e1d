import type { Database } from '@/platform/database';

export async function countAllMeasurements(database: Database): Promise<number> {
  const [row] = await database.selectRows<{ row_count: number }>(
    'SELECT count(*) AS row_count FROM measurements',
  );
  return row?.row_count ?? 0;
}

/**
 * True if a measurement was taken after `afterEpochMs`, and both taken and created by
 * `untilEpochMs`. It seeks the index on `taken_at` and stops at the first match.
 */
export async function hasMeasurementBetween(
  database: Database,
  afterEpochMs: number,
  untilEpochMs: number,
): Promise<boolean> {
  const rows = await database.selectRows(
    'SELECT 1 FROM measurements WHERE taken_at > ? AND taken_at <= ? AND created_at <= ? LIMIT 1',
    [afterEpochMs, untilEpochMs, untilEpochMs],
  );
  return rows.length > 0;
}
