import { buildFilterCondition } from './measurementFilter';
import { SCALE_TYPES, type ScaleType } from '@/domain/scales/scaleType';
import type { DayRange } from '@/domain/time/localTime';
import type { Database } from '@/platform/database';

interface CountRow {
  scale_type: ScaleType;
  measurement_count: number;
}

function selectCountRows(database: Database, dayRange?: DayRange): Promise<CountRow[]> {
  if (dayRange === undefined) return database.selectRows('SELECT * FROM measurement_counts');
  const { sql, parameters } = buildFilterCondition({ dayRange });
  // One count for each scale seeks the range in measurements_by_scale_and_time, which covers it.
  return database.selectRows(
    `SELECT scale_type,
       (SELECT count(*) FROM measurements WHERE scale_type = scales.scale_type AND ${sql})
         AS measurement_count
     FROM measurement_counts AS scales`,
    parameters,
  );
}

export async function selectMeasurementCounts(
  database: Database,
  dayRange?: DayRange,
): Promise<Record<ScaleType, number>> {
  const rows = await selectCountRows(database, dayRange);
  const counts = Object.fromEntries(SCALE_TYPES.map((scaleType) => [scaleType, 0]));
  for (const row of rows) counts[row.scale_type] = row.measurement_count;
  return counts as Record<ScaleType, number>;
}
