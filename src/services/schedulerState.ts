import type { ServiceContext } from './serviceContext';
import { selectAlarms, upsertAlarms } from '@/database/alarm.repository';
import { EMPTY_SCHEDULER_STATE, type Alarm } from '@/domain/alarms/alarm';
import { DUE_MARGIN_MS, updatePendingPrompt } from '@/domain/alarms/pendingPrompt';
import { findNextOccurrence, type TimeOptions } from '@/domain/alarms/recurrence';
import type { Clock } from '@/platform/clock';
import type { DeliveredNotification } from '@/platform/notifier';

/** Returns the time up to which the scheduler treats occurrences as due. */
export function readSchedulerTime(clock: Clock): TimeOptions {
  return { nowEpochMs: clock.getNowEpochMs() + DUE_MARGIN_MS, timeZone: clock.getTimeZone() };
}

function isSameAlarm(a: Alarm, b: Alarm): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Applies `update` to each stored alarm in one transaction, and writes the rows that it changed. */
export async function updateAlarms(
  { connection, dataChanges }: ServiceContext,
  update: (alarm: Alarm) => Alarm,
): Promise<Alarm[]> {
  const changedAlarms: Alarm[] = [];
  const alarms = await connection.runTransaction(async (database) => {
    const updatedAlarms = (await selectAlarms(database)).map((alarm) => {
      const updated = update(alarm);
      if (!isSameAlarm(alarm, updated)) changedAlarms.push(updated);
      return updated;
    });
    await upsertAlarms(database, changedAlarms);
    return updatedAlarms;
  });
  if (changedAlarms.length > 0) dataChanges.emit('alarms');
  return alarms;
}

/** Stores each alarm's pending prompt, and disables the alarms that have no next occurrence. */
export function recordPrompts(
  context: ServiceContext,
  notifications: DeliveredNotification[],
  time: TimeOptions,
): Promise<Alarm[]> {
  return updateAlarms(context, (alarm) => {
    if (alarm.enabled && findNextOccurrence(alarm, time) === null) {
      return { ...alarm, ...EMPTY_SCHEDULER_STATE, enabled: false };
    }
    const deliveries = notifications.filter(({ alarmId }) => alarmId === alarm.id);
    return updatePendingPrompt(alarm, deliveries, time);
  });
}
