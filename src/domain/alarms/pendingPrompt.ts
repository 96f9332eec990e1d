import type { Alarm } from './alarm';
import { parseRequestDate } from './notificationTrigger';
import { findLatestOccurrence, type TimeOptions } from './recurrence';
import { SECOND_MS } from '@/domain/time/duration';

/**
 * An occurrence counts as due this long before its time. iOS can fire a date trigger up to a second
 * early, and a sync needs a moment to submit its first request.
 */
export const DUE_MARGIN_MS = 2 * SECOND_MS;

interface Delivery {
  requestId: string;
  deliveredAt: number;
}

/** Returns the occurrence that a notification stands for, however late it was delivered. */
export function getPromptedAt(alarm: Alarm, delivery: Delivery, timeZone: string): number {
  const dueUntil = delivery.deliveredAt + DUE_MARGIN_MS;
  const requestDate = parseRequestDate(delivery.requestId);
  if (requestDate !== null && requestDate <= dueUntil) return requestDate;

  // After a zone change, only promptsRecordedUntil still holds the occurrence of the old zone.
  const candidates = [
    findLatestOccurrence(alarm, { nowEpochMs: dueUntil, timeZone }),
    alarm.promptsRecordedUntil,
  ].filter((epochMs): epochMs is number => epochMs !== null && epochMs <= dueUntil);
  return candidates.length > 0 ? Math.max(...candidates) : delivery.deliveredAt;
}

function recordPrompt(alarm: Alarm, promptedAt: number): Alarm {
  return promptedAt > (alarm.promptsRecordedUntil ?? -Infinity)
    ? { ...alarm, pendingPromptAt: promptedAt, promptsRecordedUntil: promptedAt }
    : alarm;
}

/** After the clock is set back, a prompt recorded in the future would hide every prompt until then. */
function discardFuturePrompt(alarm: Alarm, nowEpochMs: number): Alarm {
  return (alarm.promptsRecordedUntil ?? -Infinity) > nowEpochMs
    ? { ...alarm, pendingPromptAt: null, promptsRecordedUntil: nowEpochMs }
    : alarm;
}

function recordPassedOccurrence(alarm: Alarm, options: TimeOptions): Alarm {
  const { nextFireAt } = alarm;
  if (nextFireAt === null || nextFireAt > options.nowEpochMs) return alarm;
  const latestOccurrence = findLatestOccurrence(alarm, options) ?? nextFireAt;
  return recordPrompt(alarm, Math.max(nextFireAt, latestOccurrence));
}

/** Makes the alarm's latest passed or delivered occurrence pending, unless it was so before. */
export function updatePendingPrompt(
  alarm: Alarm,
  deliveries: Delivery[],
  options: TimeOptions,
): Alarm {
  if (!alarm.enabled) return alarm;
  let updated = recordPassedOccurrence(discardFuturePrompt(alarm, options.nowEpochMs), options);
  for (const delivery of deliveries) {
    const promptedAt = getPromptedAt(updated, delivery, options.timeZone);
    if (promptedAt <= options.nowEpochMs) updated = recordPrompt(updated, promptedAt);
  }
  return updated;
}
