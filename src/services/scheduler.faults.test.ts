import { selectAlarm, upsertAlarms } from '@/database/alarm.repository';
import { buildAlarm, buildAlarmSettings } from '@test/fakes/records';
import {
  createAlarmHarness,
  DAILY,
  EVERY_TWO_DAYS,
  installFakeTimers,
} from '@test/support/alarmHarness';

installFakeTimers();

let phone;
beforeEach(async () => {
  phone = await createAlarmHarness('android');
});

test('an alarm that fails to schedule is marked, and the others are scheduled', async () => {
  const schedule = phone.notifier.schedule.bind(phone.notifier);
  phone.notifier.schedule = (alarmId, trigger, payload) =>
    trigger.type === 'daily' ? Promise.reject(new Error()) : schedule(alarmId, trigger, payload);

  await phone.saveAlarm(DAILY);
  await phone.saveAlarm(EVERY_TWO_DAYS);

  expect(await phone.alarms.listAlarms()).toMatchObject([
    { enabled: true, scheduledNotificationId: null, nextFireAt: expect.any(Number) },
    { scheduledNotificationId: expect.any(String) },
  ]);
});

test('the next open retries a failed request', async () => {
  phone.notifier.isFailing = true;
  const id = await phone.saveAlarm(DAILY);
  phone.notifier.isFailing = false;

  await phone.foregroundApp();

  const { scheduledNotificationId, nextFireAt } = await selectAlarm(phone.database, id);
  expect(phone.notifier.requests.get(scheduledNotificationId).dueAt).toBe(nextFireAt);
});

test.each([
  ['notifier', 'getPermission'],
  ['notifier', 'listDelivered'],
  ['notifier', 'listScheduledIds'],
  ['database', 'executeStatement'],
])('a sync reports a failure of %s.%s and still schedules', async (adapter, method) => {
  await phone.saveAlarm(DAILY);
  phone.notifier.forceStop();
  phone.setClock('2027-01-12T09:00');
  jest.spyOn(phone[adapter], method).mockRejectedValue(new Error());

  await phone.launchApp();

  expect(phone.scheduler.store.getState().hasSyncFailed).toBe(true);
  expect(phone.notifier.getNextFireAt()).toBe(phone.toEpochMs('2027-01-13T08:00'));
});

test('a sync that cannot read the alarms resolves and cancels nothing', async () => {
  await phone.saveAlarm(DAILY);
  jest.spyOn(phone.database, 'selectRows').mockRejectedValue(new Error());

  await phone.scheduler.syncNotifications();

  expect(phone.scheduler.store.getState().hasSyncFailed).toBe(true);
  expect(phone.notifier.requests.size).toBe(1);
});

test('a successful sync clears hasSyncFailed', async () => {
  jest.spyOn(phone.notifier, 'listDelivered').mockRejectedValueOnce(new Error());
  await phone.scheduler.syncNotifications();

  await phone.scheduler.syncNotifications();

  expect(phone.scheduler.store.getState().hasSyncFailed).toBe(false);
});

test('an edit during a sync wins, and the outdated sync stores nothing', async () => {
  const id = await phone.saveAlarm(DAILY);
  const storedTimes = [];
  const schedule = phone.notifier.schedule.bind(phone.notifier);
  jest.spyOn(phone.notifier, 'schedule').mockImplementationOnce(async (...parameters) => {
    await phone.alarms.saveAlarm(buildAlarmSettings({ ...DAILY, startAt: '2027-01-11T07:00' }), id);
    phone.context.dataChanges.subscribe(async () =>
      storedTimes.push(phone.toLocalTime((await selectAlarm(phone.database, id)).nextFireAt)),
    );
    return schedule(...parameters);
  });

  await phone.foregroundApp();

  expect(storedTimes).toEqual(['2027-01-12T07:00']);
  expect(await phone.listDeliveryTimesUntil('2027-01-12T09:00')).toEqual(['2027-01-12T07:00']);
});

test('calls that overlap a running sync share one later sync', async () => {
  const listDelivered = jest
    .spyOn(phone.notifier, 'listDelivered')
    .mockImplementationOnce(async () => {
      for (let count = 0; count < 5; count += 1) void phone.scheduler.syncNotifications();
      return [];
    });

  await phone.foregroundApp();

  expect(listDelivered).toHaveBeenCalledTimes(2);
});

test.each([
  ['forward', '2028-06-01T12:00', '2028-06-02T09:00', '2028-06-02T08:00'],
  ['back', '2027-01-14T12:00', '2027-01-15T09:00', '2027-01-15T08:00'],
])('the alarm follows a clock set %s while the app is open', async (_, time, endTime, expected) => {
  phone.setClock('2027-01-20T12:00');
  const id = await phone.saveAlarm(EVERY_TWO_DAYS);
  await phone.waitForClockPoll();
  phone.setClock(time);
  await phone.waitForClockPoll();

  expect(await phone.listDeliveryTimesUntil(endTime)).toEqual([expected]);
  expect(await phone.getPendingTime(id)).toBe(expected);
});

test('a sync disables a stored alarm that has no occurrence', async () => {
  const alarm = buildAlarm({ maskFromHour: 4, maskToHour: 4 });
  await phone.context.connection.runTransaction((database) => upsertAlarms(database, [alarm]));

  await phone.scheduler.syncNotifications();

  expect(await selectAlarm(phone.database, alarm.id)).toEqual({ ...alarm, enabled: false });
});

test("clearing yesterday's notification spares today's, delivered during the sync", async () => {
  await phone.saveAlarm(DAILY);
  await phone.advanceTo('2027-01-12T09:00');
  phone.setClock('2027-01-13T08:00');
  jest.spyOn(phone.notifier, 'listDelivered').mockImplementationOnce(async () => {
    const { deliveredNotifications } = phone.notifier;
    phone.notifier.deliverDue();
    return deliveredNotifications;
  });

  await phone.foregroundApp();

  expect(phone.notifier.deliveredNotifications).toMatchObject([
    { deliveredAt: phone.clock.nowEpochMs },
  ]);
});

test('a date trigger that fires early is not submitted again', async () => {
  await phone.saveAlarm(EVERY_TWO_DAYS);
  phone.notifier.deliveryDelayMs = -500;

  expect(await phone.advanceTo('2027-01-13T09:00')).toHaveLength(1);
});
