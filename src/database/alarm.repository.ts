import { upsertRows } from './upsert';
import type { Alarm } from '@/domain/alarms/alarm';
import type { IntervalUnit } from '@/domain/alarms/recurrence';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Database } from '@/platform/database';

interface AlarmRow {
  id: string;
  name: string | null;
  scale_types: string;
  interval_value: number;
  interval_unit: IntervalUnit;
  start_at: string;
  masked_weekdays: string;
  mask_from_hour: number | null;
  mask_to_hour: number | null;
  enabled: number;
  next_fire_at: number | null;
  scheduled_notification_id: string | null;
  scheduled_until: number | null;
  pending_prompt_at: number | null;
  prompts_recorded_until: number | null;
  created_at: number;
  updated_at: number;
}

function toRow(alarm: Alarm): AlarmRow {
  return {
    id: alarm.id,
    name: alarm.name,
    scale_types: JSON.stringify(alarm.scaleTypes),
    interval_value: alarm.intervalValue,
    interval_unit: alarm.intervalUnit,
    start_at: alarm.startAt,
    masked_weekdays: JSON.stringify(alarm.maskedWeekdays),
    mask_from_hour: alarm.maskFromHour,
    mask_to_hour: alarm.maskToHour,
    enabled: Number(alarm.enabled),
    next_fire_at: alarm.nextFireAt,
    scheduled_notification_id: alarm.scheduledNotificationId,
    scheduled_until: alarm.scheduledUntil,
    pending_prompt_at: alarm.pendingPromptAt,
    prompts_recorded_until: alarm.promptsRecordedUntil,
    created_at: alarm.createdAt,
    updated_at: alarm.updatedAt,
  };
}

function fromRow(row: AlarmRow): Alarm {
  return {
    id: row.id,
    name: row.name,
    scaleTypes: JSON.parse(row.scale_types) as ScaleType[],
    intervalValue: row.interval_value,
    intervalUnit: row.interval_unit,
    startAt: row.start_at,
    maskedWeekdays: JSON.parse(row.masked_weekdays) as number[],
    maskFromHour: row.mask_from_hour,
    maskToHour: row.mask_to_hour,
    enabled: row.enabled === 1,
    nextFireAt: row.next_fire_at,
    scheduledNotificationId: row.scheduled_notification_id,
    scheduledUntil: row.scheduled_until,
    pendingPromptAt: row.pending_prompt_at,
    promptsRecordedUntil: row.prompts_recorded_until,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

/** Oldest first. */
export async function selectAlarms(database: Database): Promise<Alarm[]> {
  const sql = 'SELECT * FROM alarms ORDER BY created_at, rowid';
  return (await database.selectRows<AlarmRow>(sql)).map(fromRow);
}

export async function selectAlarm(database: Database, id: string): Promise<Alarm | null> {
  const [row] = await database.selectRows<AlarmRow>('SELECT * FROM alarms WHERE id = ?', [id]);
  return row === undefined ? null : fromRow(row);
}

export function upsertAlarms(database: Database, alarms: Alarm[]): Promise<void> {
  return upsertRows(database, 'alarms', alarms.map(toRow));
}

/** The foreign key sets `alarm_id` to NULL on the alarm's measurements. */
export function deleteAlarmRow(database: Database, id: string): Promise<void> {
  return database.executeStatement('DELETE FROM alarms WHERE id = ?', [id]);
}

/** Clears the alarm's pending prompt, unless it fired after `promptedAt`. */
export function clearPendingPrompt(
  database: Database,
  alarmId: string,
  promptedAt: number,
): Promise<void> {
  return database.executeStatement(
    'UPDATE alarms SET pending_prompt_at = NULL WHERE id = ? AND pending_prompt_at <= ?',
    [alarmId, promptedAt],
  );
}
