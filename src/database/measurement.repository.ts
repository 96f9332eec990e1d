import { buildFilterCondition, joinConditions } from './measurementFilter';
import { fromMeasurementRow, toMeasurementRow, type MeasurementRow } from './measurementRow';
import { upsertRows } from './upsert';
import type {
  Measurement,
  MeasurementFilter,
  MeasurementPage,
  PageCursor,
} from '@/domain/measurements/measurement';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Database } from '@/platform/database';

export interface PageRequest {
  filter: MeasurementFilter;
  order: 'newestFirst' | 'oldestFirst';
  /** The page starts after this key. Null requests the first page. */
  cursor: PageCursor | null;
  rowCount: number;
}

const RECENT_ROW_COUNT = 200;

export function upsertMeasurements(database: Database, measurements: Measurement[]): Promise<void> {
  return upsertRows(database, 'measurements', measurements.map(toMeasurementRow));
}

export function deleteMeasurementRow(database: Database, id: string): Promise<void> {
  return database.executeStatement('DELETE FROM measurements WHERE id = ?', [id]);
}

export async function selectMeasurementsById(
  database: Database,
  ids: string[],
): Promise<Measurement[]> {
  const rows = await database.selectRows<MeasurementRow>(
    'SELECT * FROM measurements WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(fromMeasurementRow);
}

export async function selectMeasurementPage(
  database: Database,
  { filter, order, cursor, rowCount }: PageRequest,
): Promise<MeasurementPage> {
  const [comparison, direction] = order === 'newestFirst' ? ['<', 'DESC'] : ['>', 'ASC'];
  const conditions = [buildFilterCondition(filter)];
  if (cursor !== null) {
    // SQLite seeks by the first usable bound, so the cursor precedes the filter's day range.
    conditions.unshift({
      sql: `(taken_at, sequence) ${comparison} (?, ?)`,
      parameters: [cursor.takenAt, cursor.sequence],
    });
  }
  const condition = joinConditions(conditions);
  const rows = await database.selectRows<MeasurementRow & { sequence: number }>(
    `SELECT * FROM measurements WHERE ${condition.sql}
     ORDER BY taken_at ${direction}, sequence ${direction} LIMIT ?`,
    [...condition.parameters, rowCount],
  );
  const lastRow = rows[rowCount - 1];
  return {
    measurements: rows.map(fromMeasurementRow),
    nextCursor: lastRow ? { takenAt: lastRow.taken_at, sequence: lastRow.sequence } : null,
  };
}

/** Returns the scales of the latest 200 measurements, the most used first. */
export async function selectFrequentScaleTypes(database: Database): Promise<ScaleType[]> {
  const rows = await database.selectRows<{ scale_type: ScaleType }>(
    `SELECT scale_type
     FROM (SELECT scale_type, taken_at FROM measurements ORDER BY taken_at DESC LIMIT ?)
     GROUP BY scale_type ORDER BY count(*) DESC, max(taken_at) DESC`,
    [RECENT_ROW_COUNT],
  );
  return rows.map((row) => row.scale_type);
}

/** Returns the labels of the latest 200 units measurements, the most used first. */
export async function selectFrequentUnitLabels(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ unit_label: string }>(
    `SELECT unit_label
     FROM (SELECT unit_label FROM measurements WHERE scale_type = 'units'
           ORDER BY taken_at DESC LIMIT ?)
     WHERE unit_label IS NOT NULL GROUP BY unit_label ORDER BY count(*) DESC, unit_label`,
    [RECENT_ROW_COUNT],
  );
  return rows.map((row) => row.unit_label);
}
