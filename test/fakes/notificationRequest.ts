import type { NotificationTrigger } from '@/domain/alarms/notificationPlan';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { getEpochDay, getWeekday } from '@/domain/time/localTime';
import { toEpochMs, toLocalMs } from '@/domain/time/timeZone';
import type { NotificationPayload } from '@/platform/notifier';

export interface FakeRequest extends NotificationPayload {
  alarmId: string | null;
  trigger: NotificationTrigger;
  /** Infinity after a force-stop. */
  dueAt: number;
}

/** Like the OS, this moves a time that DST removes forward by the gap. */
export function getDueAt(
  trigger: NotificationTrigger,
  afterEpochMs: number,
  timeZone: string,
): number {
  if (trigger.type === 'date') return trigger.epochMs;
  const timeOfDayMs = trigger.hour * HOUR_MS + trigger.minute * MINUTE_MS;
  for (let day = getEpochDay(toLocalMs(afterEpochMs, timeZone)); ; day += 1) {
    const epochMs = toEpochMs(day * DAY_MS + timeOfDayMs, timeZone);
    const isTriggerDay = trigger.type === 'daily' || trigger.weekday === getWeekday(day);
    if (isTriggerDay && epochMs > afterEpochMs) return epochMs;
  }
}
