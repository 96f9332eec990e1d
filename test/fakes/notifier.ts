import { getDueAt, type FakeRequest } from './notificationRequest';
import type { NotificationTrigger } from '@/domain/alarms/notificationPlan';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { Clock } from '@/platform/clock';
import type {
  DeliveredNotification,
  NotificationPayload,
  NotificationPermission,
  Notifier,
} from '@/platform/notifier';

type NotificationHandler = (notification: DeliveredNotification) => void;
type DisplayedNotification = DeliveredNotification & { title: string; body: string };

const LIMITS = {
  ios: { maxRequestCount: 63, osRequestCount: 64, deliveredCount: 100 },
  android: { maxRequestCount: 199, osRequestCount: 500, deliveredCount: 50 },
};

/** The OS side of notifications. Time passes for it only in `deliverDue`. */
export class FakeNotifier implements Notifier {
  readonly maxRequestCount: number;
  readonly requests = new Map<string, FakeRequest>();
  deliveredNotifications: DisplayedNotification[] = [];
  permission: NotificationPermission = 'canAsk';
  /** What the user answers to the system prompt. */
  permissionAnswer: NotificationPermission = 'granted';
  /** Makes `schedule` throw. */
  isFailing = false;
  isForeground = true;
  deliveryDelayMs = 0;

  private readonly fireEvents = createEmitter<DeliveredNotification>();
  private readonly tapHandlers = new Set<NotificationHandler>();
  private lastTap: DeliveredNotification | null = null;
  private isTapHeld = false;
  private lastSeen: { epochMs: number; timeZone: string } | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly platform: 'ios' | 'android' = 'ios',
  ) {
    this.maxRequestCount = LIMITS[platform].maxRequestCount;
  }

  async schedule(
    alarmId: string | null,
    trigger: NotificationTrigger,
    payload: NotificationPayload,
  ): Promise<string> {
    if (this.isFailing) throw new Error('schedule failed because isFailing is set');
    this.followTimeZone();
    const { requestId } = payload;
    const nowEpochMs = this.clock.getNowEpochMs();
    const dueAt = getDueAt(trigger, nowEpochMs, this.clock.getTimeZone());
    const isPast = dueAt <= nowEpochMs;
    const isOverLimit =
      !this.requests.has(requestId) && this.requests.size >= LIMITS[this.platform].osRequestCount;
    if (isPast && this.platform === 'ios') throw new Error(`trigger ${dueAt} is in the past`);
    if (isOverLimit && this.platform === 'android') throw new Error('request limit exceeded');
    if (!isPast && !isOverLimit)
      this.requests.set(requestId, { ...payload, alarmId, trigger, dueAt });
    return requestId;
  }

  async cancel(requestId: string): Promise<void> {
    this.requests.delete(requestId);
  }

  async cancelAll(): Promise<void> {
    this.requests.clear();
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.requests.keys()];
  }

  async listDelivered(): Promise<DeliveredNotification[]> {
    return [...this.deliveredNotifications];
  }

  async clearDelivered(requestId: string): Promise<void> {
    this.dismiss(requestId);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'canAsk') this.permission = this.permissionAnswer;
    return this.permission;
  }

  onTap(handler: NotificationHandler): Unsubscribe {
    this.tapHandlers.add(handler);
    if (this.isTapHeld) this.emitLastTap();
    return () => this.tapHandlers.delete(handler);
  }

  onFire(handler: NotificationHandler): Unsubscribe {
    return this.fireEvents.subscribe(handler);
  }

  getNextFireAt(): number | null {
    this.followTimeZone();
    const dueAt = this.findSoonestRequest()?.dueAt ?? Infinity;
    return dueAt === Infinity ? null : dueAt + this.deliveryDelayMs;
  }

  /** Fires the due requests, or only those of `alarmId`. Returns those that were delivered. */
  deliverDue(alarmId?: string): DeliveredNotification[] {
    this.followTimeZone();
    const dueUntil = this.clock.getNowEpochMs() - this.deliveryDelayMs;
    const delivered: DeliveredNotification[] = [];
    let request = this.findSoonestRequest(alarmId);
    while (request !== null && request.dueAt <= dueUntil) {
      const notification = this.fireRequest(request);
      if (this.addDeliveredNotification(notification)) delivered.push(notification);
      request = this.findSoonestRequest(alarmId);
    }
    if (this.isForeground) delivered.forEach(this.fireEvents.emit);
    return delivered;
  }

  tap(requestId: string): void {
    const notification = this.deliveredNotifications.find(
      (delivered) => delivered.requestId === requestId,
    );
    if (notification === undefined) throw new Error(`requestId ${requestId} is not in the tray`);
    this.dismiss(requestId);
    this.lastTap = notification;
    this.emitLastTap();
  }

  /** Calling this after `tap` duplicates the response. With no subscriber, the next one gets it. */
  emitLastTap(): void {
    const { lastTap } = this;
    this.isTapHeld = this.tapHandlers.size === 0;
    if (lastTap !== null) [...this.tapHandlers].forEach((handler) => handler(lastTap));
  }

  dismiss(requestId: string): void {
    this.deliveredNotifications = this.deliveredNotifications.filter(
      (delivered) => delivered.requestId !== requestId,
    );
  }

  /** Clears the delivered notifications and disarms every request, but still lists them. */
  forceStop(): void {
    this.deliveredNotifications = [];
    for (const request of this.requests.values()) request.dueAt = Infinity;
  }

  private findSoonestRequest(alarmId?: string): FakeRequest | null {
    let soonest: FakeRequest | null = null;
    for (const request of this.requests.values()) {
      if (alarmId !== undefined && request.alarmId !== alarmId) continue;
      if (soonest === null || request.dueAt < soonest.dueAt) soonest = request;
    }
    return soonest;
  }

  private fireRequest(request: FakeRequest): DisplayedNotification {
    const { trigger, dueAt, ...content } = request;
    if (trigger.type === 'date') this.requests.delete(request.requestId);
    else request.dueAt = getDueAt(trigger, dueAt, this.clock.getTimeZone());
    return { ...content, deliveredAt: dueAt + this.deliveryDelayMs };
  }

  /** At the limit of delivered notifications, Android drops the new one and iOS the oldest. */
  private addDeliveredNotification(notification: DisplayedNotification): boolean {
    if (this.permission !== 'granted') return false;
    const { deliveredCount } = LIMITS[this.platform];
    this.dismiss(notification.requestId);
    if (this.platform === 'android' && this.deliveredNotifications.length >= deliveredCount)
      return false;
    this.deliveredNotifications = [...this.deliveredNotifications, notification].slice(
      -deliveredCount,
    );
    return true;
  }

  /** iOS moves repeating triggers to a new zone. Android fires each once at its old instant. */
  private followTimeZone(): void {
    const { lastSeen } = this;
    const timeZone = this.clock.getTimeZone();
    this.lastSeen = { epochMs: this.clock.getNowEpochMs(), timeZone };
    if (this.platform === 'android' || lastSeen === null || lastSeen.timeZone === timeZone) return;
    for (const request of this.requests.values()) {
      request.dueAt = getDueAt(request.trigger, lastSeen.epochMs, timeZone);
    }
  }
}
