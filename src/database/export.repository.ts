import { buildFilterCondition } from './measurementFilter';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import type { DayRange } from '@/domain/time/localTime';
import type { Database } from '@/platform/database';

export async function selectMeasurementCounts(
  database: Database,
  dayRange?: DayRange,
): Promise<Record<ScaleType, number>> {
  const { sql, parameters } = buildFilterCondition({ dayRange });
  const rows = await database.selectRows<{ scale_type: ScaleType; measurement_count: number }>(
    `SELECT scale_type, count(*) AS measurement_count FROM measurements WHERE ${sql} GROUP BY scale_type`,
    parameters,
  );
  const counts = Object.fromEntries(SCALE_TYPES.map((scaleType) => [scaleType, 0]));
  for (const row of rows) counts[row.scale_type] = row.measurement_count;
  return counts as Record<ScaleType, number>;
}
