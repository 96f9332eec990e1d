import { LOCAL_MS_SQL, buildFilterCondition, type SqlCondition } from './measurementFilter';
import { MAX_UTC_OFFSET_MINUTES } from '@/domain/measurements/measurement';
import type { ScaleType } from '@/domain/scales/scaleType';
import { MINUTE_MS } from '@/domain/time/duration';
import { getEpochDay } from '@/domain/time/localTime';
import { mergeSeries, type Series } from '@/domain/trends/series';
import type { Database } from '@/platform/database';

/** Two measurements further apart than this are in the same order in local time as in UTC. */
const MAX_OFFSET_DIFFERENCE_MS = 2 * MAX_UTC_OFFSET_MINUTES * MINUTE_MS;

export function buildSeriesCondition({
  scaleType,
  labelVariants,
}: Pick<Series, 'scaleType' | 'labelVariants'>): SqlCondition {
  return buildFilterCondition(
    scaleType === 'units' ? { unitLabels: labelVariants } : { scaleType },
  );
}

/** Seeks from each label to the next in the index, where DISTINCT would scan every measurement. */
async function selectUnitLabels(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ label: string }>(
    `WITH RECURSIVE labels (label) AS (
       SELECT min(unit_label) FROM measurements WHERE scale_type = 'units'
       UNION ALL
       SELECT (SELECT min(unit_label) FROM measurements
               WHERE scale_type = 'units' AND unit_label > label)
       FROM labels WHERE label IS NOT NULL)
     SELECT label FROM labels WHERE label IS NOT NULL ORDER BY label COLLATE NOCASE`,
  );
  return rows.map(({ label }) => label);
}

/** Matches `unitLabel` exactly. Returns null if no measurement does. */
async function selectExactSeries(
  database: Database,
  scaleType: ScaleType,
  unitLabel: string | null,
): Promise<Series | null> {
  const key = { scaleType, unitLabel, labelVariants: unitLabel === null ? [] : [unitLabel] };
  const { sql, parameters } = buildSeriesCondition(key);
  const source = `FROM measurements WHERE ${sql}`;
  const [row] = await database.selectRows<{ first_ms: number | null; last_ms: number }>(
    `SELECT
       (SELECT min(${LOCAL_MS_SQL}) ${source}
        AND taken_at <= (SELECT min(taken_at) ${source}) + ${MAX_OFFSET_DIFFERENCE_MS}) AS first_ms,
       (SELECT max(${LOCAL_MS_SQL}) ${source}
        AND taken_at >= (SELECT max(taken_at) ${source}) - ${MAX_OFFSET_DIFFERENCE_MS}) AS last_ms`,
    [...parameters, ...parameters, ...parameters, ...parameters],
  );
  if (row === undefined || row.first_ms === null) return null;
  return { ...key, firstDay: getEpochDay(row.first_ms), lastDay: getEpochDay(row.last_ms) };
}

/** Returns the series of `scaleType` that have measurements. Unlabelled units come last. */
export async function selectSeries(database: Database, scaleType: ScaleType): Promise<Series[]> {
  const unitLabels = scaleType === 'units' ? await selectUnitLabels(database) : [];
  const seriesList: Series[] = [];
  for (const unitLabel of [...unitLabels, null]) {
    const series = await selectExactSeries(database, scaleType, unitLabel);
    if (series !== null) seriesList.push(series);
  }
  return mergeSeries(seriesList);
}
