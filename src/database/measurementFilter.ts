import { MAX_UTC_OFFSET_MINUTES, type MeasurementFilter } from '@/domain/measurements/measurement';
import { toSearchText } from '@/domain/text/searchText';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import type { SqlValue } from '@/platform/database';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** A measurement's own local time, as `LocalMs`. */
export const LOCAL_MS_SQL = `(taken_at + utc_offset_minutes * ${MINUTE_MS})`;

const MAX_UTC_OFFSET_MS = MAX_UTC_OFFSET_MINUTES * MINUTE_MS;

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function buildFilterCondition(filter: MeasurementFilter): SqlCondition {
  const { scaleType, unitLabels, dayRange, noteQuery } = filter;
  const conditions: SqlCondition[] = [];
  if (scaleType !== undefined) {
    // In a search, the unary plus makes SQLite use measurements_with_note instead of a scale index.
    const column = noteQuery ? '+scale_type' : 'scale_type';
    conditions.push({ sql: `${column} = ?`, parameters: [scaleType] });
  }
  if (unitLabels !== undefined) {
    const labelSql =
      unitLabels.length === 0 ? 'IS NULL' : `IN (${unitLabels.map(() => '?').join()})`;
    // The literal matches the WHERE clause of the partial index measurements_by_unit_label.
    conditions.push({
      sql: `scale_type = 'units' AND unit_label ${labelSql}`,
      parameters: unitLabels,
    });
  }
  if (dayRange !== undefined) {
    const firstMs = dayRange.firstDay * DAY_MS;
    const lastMs = (dayRange.lastDay + 1) * DAY_MS - 1;
    conditions.push(
      // The wider bounds on taken_at let the query use an index.
      {
        sql: 'taken_at BETWEEN ? AND ?',
        parameters: [firstMs - MAX_UTC_OFFSET_MS, lastMs + MAX_UTC_OFFSET_MS],
      },
      { sql: `${LOCAL_MS_SQL} BETWEEN ? AND ?`, parameters: [firstMs, lastMs] },
    );
  }
  if (noteQuery) {
    conditions.push({
      // The first term matches the WHERE clause of the partial index measurements_with_note.
      sql: "search_text != '' AND instr(search_text, ?) > 0",
      parameters: [toSearchText(noteQuery)],
    });
  }
  return joinConditions(conditions);
}
