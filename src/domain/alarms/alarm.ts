import type { Schedule } from './recurrence';
import type { ScaleType } from '@/domain/scales/scaleType';

export const MAX_ENABLED_ALARM_COUNT = 30;
export const ALARM_LIMIT_MESSAGE = `Up to ${MAX_ENABLED_ALARM_COUNT} alarms can be on at once`;

/** The fields that the user edits. */
export interface AlarmSettings extends Schedule {
  name: string | null;
  scaleTypes: ScaleType[];
  enabled: boolean;
}

/** The fields that only the scheduler writes. Changing them leaves `updatedAt` alone. */
export interface SchedulerState {
  /** Null while the alarm is disabled, and from an edit until the end of the next sync. */
  nextFireAt: number | null;
  /** The id of the request that covers `nextFireAt`, or null if none is scheduled. */
  scheduledNotificationId: string | null;
  /** The last covered occurrence, or null if repeating triggers cover the alarm indefinitely. */
  scheduledUntil: number | null;
  /** The latest occurrence that fired and has not been answered or dismissed. */
  pendingPromptAt: number | null;
  /** The latest recorded prompt or edit. No prompt up to this instant becomes pending again. */
  promptsRecordedUntil: number | null;
}

export interface Alarm extends AlarmSettings, SchedulerState {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export const EMPTY_SCHEDULER_STATE: SchedulerState = {
  nextFireAt: null,
  scheduledNotificationId: null,
  scheduledUntil: null,
  pendingPromptAt: null,
  promptsRecordedUntil: null,
};

export function getAlarmTitle({ name }: Pick<AlarmSettings, 'name'>): string {
  return name ?? 'Unnamed alarm';
}
