import { buildFilterCondition } from './measurementFilter';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import type { DayRange } from '@/domain/time/localTime';
import type { Database } from '@/platform/database';

/** Counts each scale separately: with GROUP BY, SQLite scans every row to apply a day range. */
export async function selectEntryCounts(
  database: Database,
  dayRange?: DayRange,
): Promise<Record<ScaleType, number>> {
  const conditions = SCALE_TYPES.map((scaleType) => buildFilterCondition({ scaleType, dayRange }));
  const columns = conditions.map(
    ({ sql }, index) => `(SELECT count(*) FROM measurements WHERE ${sql}) AS ${SCALE_TYPES[index]}`,
  );
  const [row] = await database.selectRows<Record<ScaleType, number>>(
    `SELECT ${columns.join(', ')}`,
    conditions.flatMap(({ parameters }) => parameters),
  );
  // A SELECT without FROM returns exactly one row.
  return row as Record<ScaleType, number>;
}
