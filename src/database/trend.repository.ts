import {
  LOCAL_MS_SQL,
  buildFilterCondition,
  joinConditions,
  type SqlCondition,
} from './measurementFilter';
import { fromMeasurementRow, type MeasurementRow } from './measurementRow';
import { buildSeriesCondition } from './trendSeries.repository';
import type { Measurement } from '@/domain/measurements/measurement';
import type { ScaleType } from '@/domain/scales/scaleType';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import type { DayRange } from '@/domain/time/localTime';
import { MAX_BUCKET_COUNT, type Timeline } from '@/domain/trends/period';
import type { Series } from '@/domain/trends/series';
import { DAY_PART_HOURS, type Bucket, type DayPart, type ValueCount } from '@/domain/trends/trend';
import type { Database } from '@/platform/database';

interface BucketRow {
  bucket_index: number;
  measurement_count: number;
  min_primary: number;
  avg_primary: number;
  max_primary: number;
  min_secondary: number | null;
  avg_secondary: number | null;
  max_secondary: number | null;
}

interface DayPartRow {
  part_index: number;
  measurement_count: number;
  primary_value: number;
  secondary_value: number | null;
}

const VALUE_COLUMNS: Record<ScaleType, [primary: string, secondary: string]> = {
  nrs11: ['value', 'NULL'],
  pain4: ['value', 'NULL'],
  energy: ['value', 'NULL'],
  sleep: ['sleep_hours', 'value'],
  units: ['value', 'NULL'],
  bp: ['systolic', 'diastolic'],
  bristol: ['value', 'NULL'],
  swl: ['score', 'NULL'],
  zungDep: ['score', 'NULL'],
  zungAnx: ['score', 'NULL'],
};

/** iOS binds every number as REAL, and the divisions below must be integer divisions. */
const INTEGER_PARAMETER = 'CAST(? AS INTEGER)';

/** Milliseconds since a `LocalMs` parameter. It must not be negative, as division truncates. */
const ELAPSED_MS_SQL = `(${LOCAL_MS_SQL} - ${INTEGER_PARAMETER})`;

function buildCondition(series: Series, dayRange: DayRange): SqlCondition {
  return joinConditions([buildSeriesCondition(series), buildFilterCondition({ dayRange })]);
}

/** Returns the non-empty buckets. Units are totalled by day before they are aggregated. */
export async function selectBuckets(
  database: Database,
  series: Series,
  timeline: Timeline,
): Promise<Bucket[]> {
  const { firstDay, bucketDayCount } = timeline;
  const { sql, parameters } = buildCondition(series, timeline);
  const [primary, secondary] = VALUE_COLUMNS[series.scaleType];
  const source = `${ELAPSED_MS_SQL} / ${DAY_MS} AS day_index FROM measurements WHERE ${sql}`;
  const samples =
    series.scaleType === 'units'
      ? `SELECT count(*), sum(${primary}), ${secondary}, ${source} GROUP BY day_index`
      : `SELECT 1, ${primary}, ${secondary}, ${source}`;
  const rows = await database.selectRows<BucketRow>(
    `WITH samples (measurement_count, primary_value, secondary_value, day_index) AS (${samples})
     SELECT day_index / ${INTEGER_PARAMETER} AS bucket_index, sum(measurement_count) AS measurement_count,
       min(primary_value) AS min_primary, min(secondary_value) AS min_secondary,
       avg(primary_value) AS avg_primary, avg(secondary_value) AS avg_secondary,
       max(primary_value) AS max_primary, max(secondary_value) AS max_secondary
     FROM samples GROUP BY bucket_index ORDER BY bucket_index`,
    [firstDay * DAY_MS, ...parameters, bucketDayCount],
  );
  return rows.map((row) => ({
    firstDay: firstDay + row.bucket_index * bucketDayCount,
    lastDay: firstDay + (row.bucket_index + 1) * bucketDayCount - 1,
    measurementCount: row.measurement_count,
    min: { primary: row.min_primary, secondary: row.min_secondary },
    average: { primary: row.avg_primary, secondary: row.avg_secondary },
    max: { primary: row.max_primary, secondary: row.max_secondary },
  }));
}

export function selectValueCounts(
  database: Database,
  series: Series,
  dayRange: DayRange,
): Promise<ValueCount[]> {
  const { sql, parameters } = buildCondition(series, dayRange);
  return database.selectRows<ValueCount>(
    `SELECT value, count(*) AS measurementCount FROM measurements WHERE ${sql}
     GROUP BY value ORDER BY value`,
    parameters,
  );
}

export async function selectDayParts(
  database: Database,
  series: Series,
  dayRange: DayRange,
): Promise<DayPart[]> {
  const { sql, parameters } = buildCondition(series, dayRange);
  const [primary, secondary] = VALUE_COLUMNS[series.scaleType];
  const aggregate = series.scaleType === 'units' ? 'sum' : 'avg';
  const rows = await database.selectRows<DayPartRow>(
    `SELECT ${ELAPSED_MS_SQL} % ${DAY_MS} / ${DAY_PART_HOURS * HOUR_MS} AS part_index,
       count(*) AS measurement_count,
       ${aggregate}(${primary}) AS primary_value, ${aggregate}(${secondary}) AS secondary_value
     FROM measurements WHERE ${sql} GROUP BY part_index ORDER BY part_index`,
    [dayRange.firstDay * DAY_MS, ...parameters],
  );
  return rows.map((row) => ({
    index: row.part_index,
    measurementCount: row.measurement_count,
    value: { primary: row.primary_value, secondary: row.secondary_value },
  }));
}

/** Newest first, at most MAX_BUCKET_COUNT. */
export async function selectLatestMeasurements(
  database: Database,
  series: Series,
  dayRange: DayRange,
): Promise<Measurement[]> {
  const { sql, parameters } = buildCondition(series, dayRange);
  const rows = await database.selectRows<MeasurementRow>(
    `SELECT * FROM measurements WHERE ${sql}
     ORDER BY taken_at DESC, sequence DESC LIMIT ${MAX_BUCKET_COUNT}`,
    parameters,
  );
  return rows.map(fromMeasurementRow);
}
