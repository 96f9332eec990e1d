import type { Alarm } from './alarm';
import { findNextOccurrence, type TimeOptions } from './recurrence';
import { WEEK_MS } from '@/domain/time/duration';

export type AlarmStatus =
  | { type: 'off' }
  | { type: 'neverFires' }
  | { type: 'scheduled'; nextFireAt: number }
  | { type: 'notNotifying'; nextFireAt: number }
  | { type: 'notScheduled'; nextFireAt: number }
  | { type: 'limited'; nextFireAt: number; scheduledUntil: number };

/** `nextFireAt` is computed from `nowEpochMs`, so it advances between syncs. */
export function getAlarmStatus(
  alarm: Alarm,
  options: TimeOptions & { isPermissionGranted: boolean },
): AlarmStatus {
  const nextFireAt = findNextOccurrence(alarm, options);
  if (nextFireAt === null) return { type: 'neverFires' };
  if (!alarm.enabled) return { type: 'off' };
  if (!options.isPermissionGranted) return { type: 'notNotifying', nextFireAt };

  const isAwaitingSync = alarm.nextFireAt === null;
  if (isAwaitingSync) return { type: 'scheduled', nextFireAt };

  const scheduledUntil = alarm.scheduledUntil ?? Infinity;
  if (alarm.scheduledNotificationId === null || scheduledUntil <= options.nowEpochMs) {
    return { type: 'notScheduled', nextFireAt };
  }
  return scheduledUntil - options.nowEpochMs < WEEK_MS
    ? { type: 'limited', nextFireAt, scheduledUntil }
    : { type: 'scheduled', nextFireAt };
}
