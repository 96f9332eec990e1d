import { selectAlarm } from '@/database/alarm.repository';
import { createAlarmHarness, DAILY, installFakeTimers } from '@test/support/alarmHarness';

installFakeTimers();

let phone;
beforeEach(async () => {
  phone = await createAlarmHarness();
});

test.each([
  ['granted', true],
  ['blocked', false],
])('requestPermission stores the answer %s', async (answer, notificationsGranted) => {
  Object.assign(phone.notifier, { permission: 'canAsk', permissionAnswer: answer });

  expect(await phone.scheduler.requestPermission()).toBe(answer);

  expect(phone.scheduler.store.getState().permission).toBe(answer);
  expect(phone.context.settings.getSettings()).toMatchObject({
    hasAskedPermission: true,
    notificationsGranted,
  });
});

test('a revoked permission is read on foreground', async () => {
  phone.notifier.permission = 'blocked';

  await phone.foregroundApp();

  expect(phone.scheduler.store.getState().permission).toBe('blocked');
});

test('an alarm rings again once the permission is restored, without an open', async () => {
  await phone.saveAlarm(DAILY);
  phone.notifier.permission = 'blocked';
  await phone.foregroundApp();
  phone.killApp();
  await phone.advanceTo('2027-01-12T09:00');

  phone.notifier.permission = 'granted';

  expect(await phone.listDeliveryTimesUntil('2027-01-13T09:00')).toEqual(['2027-01-13T08:00']);
});

test('a new grant is published only once the rejected requests are scheduled', async () => {
  Object.assign(phone.notifier, { permission: 'canAsk', isFailing: true });
  await phone.saveAlarm(DAILY);
  phone.notifier.isFailing = false;
  const requestCounts = [];
  phone.scheduler.store.subscribe(({ permission }) => {
    if (permission === 'granted') requestCounts.push(phone.notifier.requests.size);
  });

  await phone.scheduler.requestPermission();

  expect(requestCounts[0]).toBe(1);
});

test('a sync that changes no row emits no data change', async () => {
  await phone.saveAlarm(DAILY);
  const listener = jest.fn();
  phone.context.dataChanges.subscribe(listener);

  await phone.foregroundApp();

  expect(listener).not.toHaveBeenCalled();
});

test('a fire advances nextFireAt and leaves updatedAt alone', async () => {
  const id = await phone.saveAlarm();

  await phone.advanceTo('2027-01-11T11:00');

  expect(await selectAlarm(phone.database, id)).toMatchObject({
    nextFireAt: phone.toEpochMs('2027-01-11T13:00'),
    updatedAt: phone.toEpochMs('2027-01-11T09:00'),
  });
});

test('scheduledUntil is the last date request', async () => {
  const id = await phone.saveAlarm({ intervalValue: 1, intervalUnit: 'min' });

  expect((await selectAlarm(phone.database, id)).scheduledUntil).toBe(
    phone.toEpochMs('2027-01-11T10:03'),
  );
});

test('an occurrence becomes pending while the app is open without permission', async () => {
  phone.notifier.permission = 'blocked';
  phone.setClock('2027-01-11T10:59:50');
  const id = await phone.saveAlarm();
  await phone.waitForClockPoll();

  await phone.advanceTo('2027-01-11T11:00');
  await phone.waitForClockPoll();

  expect(await phone.getPendingTime(id)).toBe('2027-01-11T11:00');
});

test('the clock poll starts no sync while nothing is due', async () => {
  await phone.saveAlarm();
  const schedule = jest.spyOn(phone.notifier, 'schedule');

  await phone.waitForClockPoll();

  expect(schedule).not.toHaveBeenCalled();
});

test('unsubscribing stops the clock poll', () => {
  phone.killApp();

  expect(jest.getTimerCount()).toBe(0);
});
