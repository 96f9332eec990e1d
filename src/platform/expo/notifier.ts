import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationTrigger } from '@/domain/alarms/notificationPlan';
import { SECOND_MS } from '@/domain/time/duration';
import type { DeliveredNotification, NotificationPermission, Notifier } from '@/platform/notifier';

const CHANNEL_ID = 'alarms';

/** iOS keeps 64 pending requests. Android throws past 500, and each one slows a sync. */
const IOS_REQUEST_LIMIT = 64;
const ANDROID_REQUEST_LIMIT = 200;
const TEST_REQUEST_COUNT = 1;

function toTriggerInput(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: trigger.epochMs, channelId: CHANNEL_ID };
    case 'daily':
      return { ...trigger, type: DAILY, channelId: CHANNEL_ID };
    case 'weekly':
      // expo-notifications counts 1 as Sunday.
      return { ...trigger, type: WEEKLY, weekday: trigger.weekday + 1, channelId: CHANNEL_ID };
  }
}

function toDelivered({ date, request }: Notifications.Notification): DeliveredNotification {
  const { alarmId, url } = request.content.data ?? {};
  return {
    requestId: request.identifier,
    alarmId: typeof alarmId === 'string' ? alarmId : null,
    url: typeof url === 'string' ? url : null,
    // `date` is in seconds on iOS and in milliseconds on Android.
    deliveredAt: Platform.OS === 'ios' ? Math.round(date * SECOND_MS) : date,
  };
}

/** Creates the Android channel, or returns the existing one with the importance the user gave it. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alarms',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function readPermission(
  readStatus: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  // Android 13 shows the system prompt only once a channel exists.
  const channel = await ensureChannel();
  const { status, granted, canAskAgain } = await readStatus();
  if (!granted) return canAskAgain ? 'canAsk' : 'blocked';
  // On Android `granted` ignores the app's own switch in system settings, and a blocked channel.
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  return status === 'granted' && !isChannelBlocked ? 'granted' : 'blocked';
}

export function createExpoNotifier(): Notifier {
  const reportedTaps = new Set<string>();
  let hasChannel = false;

  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    maxRequestCount:
      (Platform.OS === 'ios' ? IOS_REQUEST_LIMIT : ANDROID_REQUEST_LIMIT) - TEST_REQUEST_COUNT,
    async schedule(alarmId, trigger, { requestId, title, body, url }) {
      hasChannel ||= (await ensureChannel()) !== null;
      // iOS stores `data` as a property list, which cannot hold null.
      const data = { ...(alarmId !== null && { alarmId }), ...(url !== null && { url }) };
      return Notifications.scheduleNotificationAsync({
        identifier: requestId,
        content: { title, body, data, sound: true },
        trigger: toTriggerInput(trigger),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    listDelivered: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(toDelivered),
    clearDelivered: Notifications.dismissNotificationAsync,
    getPermission: () => readPermission(Notifications.getPermissionsAsync),
    requestPermission: () => readPermission(Notifications.requestPermissionsAsync),
    onTap(handler) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // A cold-start tap can arrive both ways. A repeating trigger reuses its identifier.
        const key = `${notification.request.identifier} ${notification.date}`;
        if (reportedTaps.has(key)) return;
        reportedTaps.add(key);
        handler(toDelivered(notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) reportTap(launchResponse);
      return () => subscription.remove();
    },
    onFire(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toDelivered(notification)),
      );
      return () => subscription.remove();
    },
  };
}
