import type { SchedulerService } from './scheduler.service';
import { readSchedulerTime, recordPrompts } from './schedulerState';
import type { ServiceContext } from './serviceContext';
import { selectAlarms } from '@/database/alarm.repository';
import type { Alarm } from '@/domain/alarms/alarm';
import { getPromptedAt } from '@/domain/alarms/pendingPrompt';
import { parseSessionPath } from '@/domain/alarms/sessionPath';
import type { Unsubscribe } from '@/lib/emitter';
import type { DeliveredNotification } from '@/platform/notifier';

export type PromptEvent =
  | { type: 'prompt'; alarm: Alarm; promptedAt: number | null }
  | { type: 'unknownAlarm' }
  | { type: 'failed' };

export interface PromptService {
  /**
   * Reports notification taps and session links, including the one that launched the app. For a
   * link, `promptedAt` is the alarm's pending prompt, if it has one.
   */
  onPromptOpen(handler: (event: PromptEvent) => void): Unsubscribe;
}

export function createPromptService(
  context: ServiceContext,
  scheduler: SchedulerService,
): PromptService {
  const { clock, deepLinks, notifier } = context.adapters;

  async function loadPrompt(
    alarmId: string,
    tapped: DeliveredNotification | null,
  ): Promise<PromptEvent> {
    const time = readSchedulerTime(clock);
    // A failed write must not keep the session from opening. The sync that follows reports it.
    const alarms = await recordPrompts(context, tapped === null ? [] : [tapped], time).catch(() =>
      context.connection.runQuery(selectAlarms),
    );
    const alarm = alarms.find(({ id }) => id === alarmId);
    if (alarm === undefined) return { type: 'unknownAlarm' };
    const promptedAt =
      tapped === null ? alarm.pendingPromptAt : getPromptedAt(alarm, tapped, time.timeZone);
    return { type: 'prompt', alarm, promptedAt };
  }

  return {
    onPromptOpen(handler) {
      async function openUrl(
        url: string | null,
        tapped: DeliveredNotification | null,
      ): Promise<void> {
        const alarmId = url === null ? null : parseSessionPath(deepLinks.getPath(url));
        if (alarmId === null) return;
        const event = await loadPrompt(alarmId, tapped).catch((): PromptEvent => ({
          type: 'failed',
        }));
        void scheduler.syncNotifications();
        handler(event);
      }

      const unsubscribers = [
        notifier.onTap((notification) => void openUrl(notification.url, notification)),
        deepLinks.onOpen((url) => void openUrl(url, null)),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
