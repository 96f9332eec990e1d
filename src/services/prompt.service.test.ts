import { selectAlarm } from '@/database/alarm.repository';
import { MINUTE_MS } from '@/domain/time/duration';
import {
  createAlarmHarness,
  DAILY,
  EVERY_TWO_DAYS,
  flushPromises,
  installFakeTimers,
} from '@test/support/alarmHarness';

installFakeTimers();

let phone;
beforeEach(async () => {
  phone = await createAlarmHarness();
});

async function tapNotification(index = 0) {
  phone.notifier.tap(phone.notifier.deliveredNotifications[index].requestId);
  await flushPromises();
}

async function dismissPendingPrompt(id) {
  await phone.alarms.dismissPrompt(id, (await selectAlarm(phone.database, id)).pendingPromptAt);
  await flushPromises();
}

function buildPromptEvent(id, time) {
  return { type: 'prompt', alarm: { id }, promptedAt: phone.toEpochMs(time) };
}

describe.each([
  ['repeating', DAILY, '2027-01-12'],
  ['date', EVERY_TWO_DAYS, '2027-01-13'],
])('with %s triggers', (_type, alarm, date) => {
  const time = `${date}T08:00`;
  let id;
  beforeEach(async () => {
    id = await phone.saveAlarm(alarm);
  });

  test('a cold-start tap opens the prompt, which stays pending', async () => {
    phone.killApp();
    await phone.advanceTo(`${date}T08:30`);
    await tapNotification();

    await phone.launchApp();

    expect(phone.events).toMatchObject([buildPromptEvent(id, time)]);
    expect(await phone.getPendingTime(id)).toBe(time);
  });

  test('promptedAt is the occurrence, not the late delivery', async () => {
    phone.notifier.deliveryDelayMs = 40 * MINUTE_MS;
    await phone.advanceTo(`${date}T09:00`);

    await tapNotification();

    expect(phone.events).toMatchObject([buildPromptEvent(id, time)]);
  });

  test('promptedAt survives a zone change after the delivery', async () => {
    await phone.advanceTo(time);
    const expected = buildPromptEvent(id, time);
    phone.clock.timeZone = 'Europe/Helsinki';

    await tapNotification();

    expect(phone.events).toMatchObject([expected]);
  });

  test('two alarms of one minute give two prompts', async () => {
    const otherId = await phone.saveAlarm(alarm);
    await phone.advanceTo(time);

    await tapNotification();
    await tapNotification();

    expect(phone.events.map((event) => event.alarm.id).sort()).toEqual([id, otherId]);
  });

  test('a dismissed prompt leaves the tray', async () => {
    await phone.advanceTo(time);

    await dismissPendingPrompt(id);

    expect(phone.notifier.deliveredNotifications).toEqual([]);
  });

  test('a dismissed prompt does not return from a tray that failed to clear', async () => {
    await phone.advanceTo(time);
    jest.spyOn(phone.notifier, 'clearDelivered').mockRejectedValue(new Error());
    await dismissPendingPrompt(id);

    await phone.launchApp();

    expect(await phone.getPendingTime(id)).toBeNull();
  });

  test('a dismissed prompt does not return with a duplicate response', async () => {
    await phone.advanceTo(time);
    await tapNotification();
    await dismissPendingPrompt(id);

    phone.notifier.emitLastTap();
    await flushPromises();

    expect(await phone.getPendingTime(id)).toBeNull();
  });

  test('a prompt dismissed before its late delivery is not delivered', async () => {
    phone.notifier.deliveryDelayMs = 5 * MINUTE_MS;
    await phone.advanceTo(`${date}T08:01`);
    await phone.foregroundApp();

    await dismissPendingPrompt(id);

    expect(await phone.advanceTo(`${date}T09:00`)).toEqual([]);
  });

  test('an edit discards the pending prompt and its notification', async () => {
    await phone.advanceTo(time);

    await phone.saveAlarm({ ...alarm, name: 'Tea' }, id);

    expect(await phone.getPendingTime(id)).toBeNull();
    expect(phone.notifier.deliveredNotifications).toEqual([]);
  });

  test('of several missed prompts, only the latest is pending and in the tray', async () => {
    phone.killApp();
    await phone.advanceTo('2027-01-21T12:00');

    await phone.launchApp();

    expect(await phone.getPendingTime(id)).toBe('2027-01-21T08:00');
    expect(phone.notifier.deliveredNotifications).toMatchObject([
      { deliveredAt: phone.toEpochMs('2027-01-21T08:00') },
    ]);
  });

  test('a prompt that was swiped from the tray is pending', async () => {
    phone.killApp();
    await phone.advanceTo(time);
    phone.notifier.dismiss(phone.notifier.deliveredNotifications[0].requestId);

    await phone.launchApp();

    expect(await phone.getPendingTime(id)).toBe(time);
  });
});

test('a prompt that fired before nextFireAt after an eastward flight is pending', async () => {
  const id = await phone.saveAlarm(DAILY);
  phone.killApp();
  phone.clock.timeZone = 'Asia/Tokyo';
  await phone.advanceTo('2027-01-12T08:30');

  await phone.launchApp();

  expect(await phone.getPendingTime(id)).toBe('2027-01-12T08:00');
});

test('dismissing an older prompt keeps a newer one pending', async () => {
  const id = await phone.saveAlarm();
  await phone.advanceTo('2027-01-11T13:00');

  await phone.alarms.dismissPrompt(id, phone.toEpochMs('2027-01-11T11:00'));

  expect(await phone.getPendingTime(id)).toBe('2027-01-11T13:00');
});

test('a tap on the test notification emits nothing', async () => {
  await phone.scheduler.sendTestNotification();
  await phone.advanceTo('2027-01-11T09:01');

  await tapNotification();

  expect(phone.events).toEqual([]);
});

test.each([
  ['executeStatement', 'prompt'],
  ['selectRows', 'failed'],
])('if %s fails, a tap reports %s', async (method, type) => {
  await phone.saveAlarm();
  phone.notifier.isForeground = false;
  await phone.advanceTo('2027-01-11T11:00');
  jest.spyOn(phone.database, method).mockRejectedValue(new Error());

  await tapNotification();

  expect(phone.events).toMatchObject([{ type }]);
});
