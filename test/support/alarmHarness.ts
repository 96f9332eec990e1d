import { selectAlarm } from '@/database/alarm.repository';
import { MINUTE_MS } from '@/domain/time/duration';
import { toLocalDateTime } from '@/domain/time/localTime';
import { toEpochMs, toLocalMs } from '@/domain/time/timeZone';
import { createAlarmService } from '@/services/alarm.service';
import { createPromptService } from '@/services/prompt.service';
import { createSchedulerService } from '@/services/scheduler.service';
import { createServiceContext } from '@/services/serviceContext';
import { createFakeAdapters } from '@test/fakes/adapters';
import { buildAlarmSettings } from '@test/fakes/records';

export const DAILY = { startAt: '2027-01-11T08:00', intervalValue: 1, intervalUnit: 'day' };
export const EVERY_TWO_DAYS = { ...DAILY, intervalValue: 2 };
export const FOUR_WEEKLY = { ...DAILY, intervalValue: 4, intervalUnit: 'week' };

/** Resolves once no promise can make progress. The tests that use it fake the timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/**
 * The alarm services on a fake phone, at 09:00 on Monday 2027-01-11 in Berlin. The app is launched
 * and has permission. Needs Jest's fake timers.
 */
export async function createAlarmHarness(platform = 'ios') {
  const adapters = await createFakeAdapters({ platform });
  const { clock, notifier } = adapters;
  let unsubscribers = [];

  const harness = {
    ...adapters,
    events: [],

    async launchApp() {
      harness.killApp();
      notifier.isForeground = true;
      harness.context = await createServiceContext(adapters);
      harness.scheduler = createSchedulerService(harness.context);
      harness.alarms = createAlarmService(harness.context, harness.scheduler);
      const prompts = createPromptService(harness.context, harness.scheduler);
      unsubscribers = [
        harness.scheduler.start(),
        prompts.onPromptOpen((event) => harness.events.push(event)),
      ];
      await flushPromises();
    },

    killApp() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      notifier.isForeground = false;
    },

    async foregroundApp() {
      adapters.device.foregroundEvents.emit();
      await flushPromises();
    },

    /** Waits for the sync, and returns the alarm's id. */
    async saveAlarm(overrides = {}, alarmId = null) {
      const { id } = await harness.alarms.saveAlarm(buildAlarmSettings(overrides), alarmId);
      await flushPromises();
      return id;
    },

    toEpochMs: (localDateTime) => toEpochMs(Date.parse(`${localDateTime}Z`), clock.timeZone),
    toLocalTime: (epochMs) => toLocalDateTime(toLocalMs(epochMs, clock.timeZone)),

    /** Moves the clock and delivers nothing. */
    setClock(localDateTime) {
      clock.nowEpochMs = harness.toEpochMs(localDateTime);
    },

    /** Lets time pass. Returns the alarm id and the local time of each delivery. */
    async advanceTo(localDateTime) {
      const endEpochMs = harness.toEpochMs(localDateTime);
      const deliveries = [];
      while (clock.nowEpochMs < endEpochMs) {
        const nextEpochMs = Math.min(notifier.getNextFireAt() ?? Infinity, endEpochMs);
        clock.nowEpochMs = Math.max(clock.nowEpochMs, nextEpochMs);
        for (const { alarmId, deliveredAt } of notifier.deliverDue()) {
          deliveries.push({ alarmId, time: harness.toLocalTime(deliveredAt) });
        }
        if (notifier.isForeground) await flushPromises();
      }
      return deliveries;
    },

    async listDeliveryTimesUntil(localDateTime) {
      return (await harness.advanceTo(localDateTime)).map(({ time }) => time);
    },

    async waitForClockPoll() {
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    },

    async getPendingTime(alarmId) {
      const { pendingPromptAt } = await selectAlarm(adapters.database, alarmId);
      return pendingPromptAt === null ? null : harness.toLocalTime(pendingPromptAt);
    },
  };

  notifier.permission = 'granted';
  await harness.launchApp();
  return harness;
}

/** Fakes the timers for each test. sql.js needs the real `nextTick` and `setImmediate` to load. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());
}
