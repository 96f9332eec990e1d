import type { NotificationTrigger } from '@/domain/alarms/notificationPlan';
import type { Unsubscribe } from '@/lib/emitter';

/** `canAsk`: the system prompt can still be shown. `blocked`: only system settings can grant. */
export type NotificationPermission = 'granted' | 'canAsk' | 'blocked';

export interface NotificationPayload {
  /** Scheduling an id that is already scheduled replaces that request. */
  requestId: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string | null;
}

export interface DeliveredNotification {
  requestId: string;
  /** Null for the test notification. */
  alarmId: string | null;
  url: string | null;
  deliveredAt: number;
}

export interface Notifier {
  /** How many requests a sync may schedule. Excludes the one kept for the test notification. */
  readonly maxRequestCount: number;
  schedule(
    alarmId: string | null,
    trigger: NotificationTrigger,
    payload: NotificationPayload,
  ): Promise<string>;
  cancel(requestId: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  listDelivered(): Promise<DeliveredNotification[]>;
  clearDelivered(requestId: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tap once, including the tap that launched the app. */
  onTap(handler: (notification: DeliveredNotification) => void): Unsubscribe;
  /** Reports notifications that fire while the app is in the foreground. */
  onFire(handler: (notification: DeliveredNotification) => void): Unsubscribe;
}
