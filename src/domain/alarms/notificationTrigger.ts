import type { NotificationTrigger } from './notificationPlan';
import { getEpochDay, getHour, getMinute, getWeekday, type LocalMs } from '@/domain/time/localTime';
import { toLocalMs } from '@/domain/time/timeZone';

export function createRepeatingTrigger(
  type: 'daily' | 'weekly',
  localMs: LocalMs,
): NotificationTrigger {
  const time = { hour: getHour(localMs), minute: getMinute(localMs) };
  return type === 'daily'
    ? { type, ...time }
    : { type, weekday: getWeekday(getEpochDay(localMs)), ...time };
}

/** The id is deterministic, so submitting a request again replaces it and never doubles it. */
export function getRequestId(alarmId: string, trigger: NotificationTrigger): string {
  switch (trigger.type) {
    case 'date':
      return `${alarmId}_date_${trigger.epochMs}`;
    case 'daily':
      return `${alarmId}_daily_${trigger.hour}_${trigger.minute}`;
    case 'weekly':
      return `${alarmId}_weekly_${trigger.weekday}_${trigger.hour}_${trigger.minute}`;
  }
}

/** Returns the `epochMs` in the id of a date request, or null for any other id. */
export function parseRequestDate(requestId: string): number | null {
  const digits = /_date_(\d+)$/.exec(requestId)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Returns the id that a request firing at `epochMs` has, for each type of trigger. */
export function listRequestIdsAt(alarmId: string, epochMs: number, timeZone: string): string[] {
  const localMs = toLocalMs(epochMs, timeZone);
  return [
    getRequestId(alarmId, { type: 'date', epochMs }),
    getRequestId(alarmId, createRepeatingTrigger('daily', localMs)),
    getRequestId(alarmId, createRepeatingTrigger('weekly', localMs)),
  ];
}
