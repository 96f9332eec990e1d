import type { CsvCell } from './csv';
import { getTakenLocalMs, type Measurement } from '@/domain/measurements/measurement';
import type { CsvColumn } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES, toCsvCells } from '@/domain/scales/scales';
import { toIsoLocalTime } from '@/domain/time/localTime';

const LEADING_COLUMNS: CsvColumn[] = [
  { name: 'takenAt', meaning: 'local date and time where the entry was taken' },
  { name: 'trigger', meaning: 'alarm or manual' },
  { name: 'alarmName', meaning: 'blank if there was no alarm, or it is unnamed or deleted' },
];
const NOTE_COLUMN: CsvColumn = { name: 'note', meaning: 'free text' };

/** The columns that every file has. */
export const COMMON_COLUMNS = [...LEADING_COLUMNS, NOTE_COLUMN];

export function getCsvFileName(scaleType: ScaleType): string {
  return `measure_${scaleType}.csv`;
}

export function createHeaderRow(scaleType: ScaleType): string[] {
  return [...LEADING_COLUMNS, ...SCALES[scaleType].csvColumns, NOTE_COLUMN].map(({ name }) => name);
}

export function createDataRow(
  measurement: Measurement,
  alarmNamesById: Map<string, string | null>,
): CsvCell[] {
  const { trigger, alarmId, value, note } = measurement;
  return [
    toIsoLocalTime(getTakenLocalMs(measurement)),
    trigger,
    alarmId === null ? null : (alarmNamesById.get(alarmId) ?? null),
    ...toCsvCells(value),
    note,
  ];
}
