import type { Database } from '@/platform/database';

export async function countAllMeasurements(database: Database): Promise<number> {
  const [row] = await database.selectRows<{ row_count: number | null }>(
    'SELECT sum(measurement_count) AS row_count FROM measurement_counts',
  );
  return row?.row_count ?? 0;
}

/** True if a measurement was last saved after `afterEpochMs` and by `untilEpochMs`. */
export async function hasMeasurementSavedBetween(
  database: Database,
  afterEpochMs: number,
  untilEpochMs: number,
): Promise<boolean> {
  const rows = await database.selectRows(
    'SELECT 1 FROM measurements WHERE updated_at > ? AND updated_at <= ? LIMIT 1',
    [afterEpochMs, untilEpochMs],
  );
  return rows.length > 0;
}
