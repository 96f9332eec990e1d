import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TEST_PAYLOAD } from './notificationPayload';
import { runSync, type SyncResult } from './notificationSync';
import type { ServiceContext } from './serviceContext';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import type { Unsubscribe } from '@/lib/emitter';
import type { NotificationPermission } from '@/platform/notifier';

interface SchedulerStatus {
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  /** A step of the last sync failed. An alarm that could not be scheduled says so itself. */
  hasSyncFailed: boolean;
}

export interface SchedulerService {
  store: StoreApi<SchedulerStatus>;
  /** Resolves at the end of a sync that starts after this call. Never rejects. */
  syncNotifications(): Promise<void>;
  /** Syncs now, and then on foreground, fire, a passed occurrence and a clock or zone change. */
  start(): Unsubscribe;
  requestPermission(): Promise<NotificationPermission>;
  sendTestNotification(): Promise<void>;
}

const TEST_DELAY_MS = 5 * SECOND_MS;
const CLOCK_POLL_INTERVAL_MS = 5 * SECOND_MS;
const MIN_CLOCK_JUMP_MS = MINUTE_MS;

export function createSchedulerService(context: ServiceContext): SchedulerService {
  const { clock, device, notifier } = context.adapters;
  const { settings } = context;
  const store = createStore<SchedulerStatus>(() => ({ permission: null, hasSyncFailed: false }));
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  let lastResult: SyncResult | null = null;

  function publishPermission(permission: NotificationPermission): void {
    store.setState({ permission });
    const notificationsGranted = permission === 'granted';
    if (settings.getSettings().notificationsGranted !== notificationsGranted) {
      settings.updateSettings({ notificationsGranted });
    }
  }

  async function syncOnce(): Promise<void> {
    const permission = await notifier.getPermission().catch(() => null);
    // iOS can reject requests without permission. A new grant is published after the sync, so that
    // those rejections are never shown as failures.
    const isNewGrant = permission === 'granted' && store.getState().permission !== null;
    if (permission !== null && !isNewGrant) publishPermission(permission);
    lastResult = await runSync(context, lastResult).catch(() => null);
    if (permission !== null) publishPermission(permission);
    store.setState({ hasSyncFailed: permission === null || (lastResult?.hasFailed ?? true) });
  }

  function syncNotifications(): Promise<void> {
    queuedSync ??= mutex.runExclusive(() => {
      queuedSync = null;
      return syncOnce();
    });
    return queuedSync;
  }

  /** No event reports a zone change on Android, a clock change, or a fire without permission. */
  function pollClock(): Unsubscribe {
    let previousEpochMs = clock.getNowEpochMs();
    const timer = setInterval(() => {
      const nowEpochMs = clock.getNowEpochMs();
      const hasClockJumped = Math.abs(nowEpochMs - previousEpochMs) >= MIN_CLOCK_JUMP_MS;
      previousEpochMs = nowEpochMs;
      const isOutdated =
        lastResult !== null &&
        (lastResult.nextFireAt <= nowEpochMs || lastResult.timeZone !== clock.getTimeZone());
      if (hasClockJumped || (isOutdated && !mutex.isLocked())) void syncNotifications();
    }, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return {
    store,
    syncNotifications,
    start() {
      const startSync = (): void => void syncNotifications();
      const unsubscribers = [
        device.onForeground(startSync),
        notifier.onFire(startSync),
        pollClock(),
      ];
      startSync();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    async requestPermission() {
      const permission = await notifier.requestPermission();
      settings.updateSettings({ hasAskedPermission: true });
      await syncNotifications();
      return permission;
    },
    async sendTestNotification() {
      const epochMs = clock.getNowEpochMs() + TEST_DELAY_MS;
      await notifier.schedule(null, { type: 'date', epochMs }, TEST_PAYLOAD);
    },
  };
}
