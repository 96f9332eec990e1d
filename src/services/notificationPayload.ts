import type { Alarm } from '@/domain/alarms/alarm';
import type { PlannedRequest } from '@/domain/alarms/notificationPlan';
import { createSessionPath } from '@/domain/alarms/sessionPath';
import type { DeepLinks } from '@/platform/deepLinks';
import type { NotificationPayload } from '@/platform/notifier';

export const TEST_PAYLOAD: NotificationPayload = {
  requestId: 'test',
  title: 'Test notification',
  body: 'Tidemark can send you notifications.',
  url: null,
};

/** The text appears on the lock screen, so it holds no scale name and no value. */
export function createPayload(
  alarm: Alarm,
  { requestId, isLastScheduled }: PlannedRequest,
  deepLinks: DeepLinks,
): NotificationPayload {
  return {
    requestId,
    title: alarm.name ?? 'Tidemark',
    body: isLastScheduled
      ? 'Time to measure. Open Tidemark to keep this alarm ringing.'
      : 'Time to measure. Tap to answer.',
    url: deepLinks.createUrl(createSessionPath(alarm.id)),
  };
}
