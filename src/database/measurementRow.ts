import type { Measurement } from '@/domain/measurements/measurement';
import type { ScaleValue } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { calculateScore } from '@/domain/scales/scoring';
import { toSearchText } from '@/domain/text/searchText';

interface ValueColumns {
  value: number | null;
  items: string | null;
  score: number | null;
  systolic: number | null;
  diastolic: number | null;
  pulse: number | null;
  sleep_hours: number | null;
  unit_label: string | null;
}

export interface MeasurementRow extends ValueColumns {
  id: string;
  scale_type: ScaleType;
  taken_at: number;
  utc_offset_minutes: number;
  alarm_id: string | null;
  trigger_type: Measurement['trigger'];
  prompted_at: number | null;
  note: string;
  search_text: string;
  created_at: number;
  updated_at: number;
}

const NULL_VALUE_COLUMNS: ValueColumns = {
  value: null,
  items: null,
  score: null,
  systolic: null,
  diastolic: null,
  pulse: null,
  sleep_hours: null,
  unit_label: null,
};

function toValueColumns(value: ScaleValue): Partial<ValueColumns> {
  switch (value.scaleType) {
    case 'swl':
    case 'zungDep':
    case 'zungAnx':
      return {
        items: JSON.stringify(value.items),
        score: calculateScore(value.scaleType, value.items),
      };
    case 'sleep':
      return { value: value.quality, sleep_hours: value.hours };
    case 'bp':
      return { systolic: value.systolic, diastolic: value.diastolic, pulse: value.pulse };
    case 'units':
      return { value: value.value, unit_label: value.unitLabel };
    default:
      return { value: value.value };
  }
}

/** The table's CHECK constraint guarantees that the columns of the row's scale are not NULL. */
function fromValueColumns(row: MeasurementRow): ScaleValue {
  const scaleType = row.scale_type;
  switch (scaleType) {
    case 'swl':
    case 'zungDep':
    case 'zungAnx':
      return { scaleType, items: JSON.parse(row.items as string) as number[] };
    case 'sleep':
      return { scaleType, quality: row.value as number, hours: row.sleep_hours as number };
    case 'bp':
      return {
        scaleType,
        systolic: row.systolic as number,
        diastolic: row.diastolic as number,
        pulse: row.pulse,
      };
    case 'units':
      return { scaleType, value: row.value as number, unitLabel: row.unit_label };
    default:
      return { scaleType, value: row.value as number };
  }
}

export function toMeasurementRow(measurement: Measurement): MeasurementRow {
  return {
    id: measurement.id,
    scale_type: measurement.value.scaleType,
    taken_at: measurement.takenAt,
    utc_offset_minutes: measurement.utcOffsetMinutes,
    alarm_id: measurement.alarmId,
    trigger_type: measurement.trigger,
    prompted_at: measurement.promptedAt,
    note: measurement.note,
    search_text: toSearchText(measurement.note),
    created_at: measurement.createdAt,
    updated_at: measurement.updatedAt,
    ...NULL_VALUE_COLUMNS,
    ...toValueColumns(measurement.value),
  };
}

export function fromMeasurementRow(row: MeasurementRow): Measurement {
  return {
    id: row.id,
    value: fromValueColumns(row),
    takenAt: row.taken_at,
    utcOffsetMinutes: row.utc_offset_minutes,
    alarmId: row.alarm_id,
    trigger: row.trigger_type,
    promptedAt: row.prompted_at,
    note: row.note,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}
