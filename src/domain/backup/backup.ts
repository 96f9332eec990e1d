import type { AlarmSettings } from '@/domain/alarms/alarm';
import type { Measurement } from '@/domain/measurements/measurement';
import { toIsoLocalTime, type LocalMs } from '@/domain/time/localTime';

export const BACKUP_FORMAT = 'tidemark-backup';
export const BACKUP_VERSION = 1;

/** An alarm without the scheduler's fields. */
export interface BackupAlarm extends AlarmSettings {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export interface Backup {
  createdAt: number;
  alarms: BackupAlarm[];
  measurements: Measurement[];
}

/** Returns "tidemark-backup-2027-01-11-094100.json". */
export function formatBackupFileName(localMs: LocalMs): string {
  return `${BACKUP_FORMAT}-${toIsoLocalTime(localMs).replace('T', '-').replace(/:/g, '')}.json`;
}

export function formatAlarmRecord(alarm: BackupAlarm): string {
  return JSON.stringify({
    id: alarm.id,
    name: alarm.name,
    scaleTypes: alarm.scaleTypes,
    enabled: alarm.enabled,
    startAt: alarm.startAt,
    intervalValue: alarm.intervalValue,
    intervalUnit: alarm.intervalUnit,
    maskedWeekdays: alarm.maskedWeekdays,
    maskFromHour: alarm.maskFromHour,
    maskToHour: alarm.maskToHour,
    createdAt: alarm.createdAt,
    updatedAt: alarm.updatedAt,
  } satisfies BackupAlarm);
}

export function formatMeasurementRecord(measurement: Measurement): string {
  return JSON.stringify(measurement);
}

/** Joins formatted records into a JSON document with one record a line. */
export function formatBackup(
  createdAt: number,
  alarmRecords: string[],
  measurementRecords: string[],
): string {
  return [
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":${createdAt},"alarms":[`,
    alarmRecords.join(',\n'),
    '],"measurements":[',
    measurementRecords.join(',\n'),
    ']}\n',
  ].join('\n');
}
