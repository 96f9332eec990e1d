import { DAY_MS } from '@/domain/time/duration';
import {
  createAlarmHarness,
  DAILY,
  EVERY_TWO_DAYS,
  flushPromises,
  FOUR_WEEKLY,
  installFakeTimers,
} from '@test/support/alarmHarness';

installFakeTimers();

const TRIGGER_TYPES = [
  ['repeating', DAILY, '2027-01-12'],
  ['date', EVERY_TWO_DAYS, '2027-01-13'],
];

function listDates(firstDate, stepDayCount, dateCount) {
  return Array.from({ length: dateCount }, (_, index) =>
    new Date(Date.parse(firstDate) + index * stepDayCount * DAY_MS).toISOString().slice(0, 10),
  );
}

function listTimes(deliveries, id) {
  return deliveries.filter(({ alarmId }) => alarmId === id).map(({ time }) => time);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  let phone;
  beforeEach(async () => {
    phone = await createAlarmHarness(platform);
  });

  test('three alarms deliver every prompt once during 365 days without an open', async () => {
    const maskedId = await phone.saveAlarm({ maskFromHour: 22, maskToHour: 7 });
    const dailyId = await phone.saveAlarm(DAILY);
    const fourWeeklyId = await phone.saveAlarm(FOUR_WEEKLY);
    phone.killApp();

    const deliveries = await phone.advanceTo('2028-01-11T09:00');

    const hours = ['07', '09', '11', '13', '15', '17', '19', '21'];
    expect(listTimes(deliveries, maskedId)).toEqual(
      listDates('2027-01-11', 1, 366)
        .flatMap((date) => hours.map((hour) => `${date}T${hour}:00`))
        .filter((time) => time > '2027-01-11T09:00' && time <= '2028-01-11T09:00'),
    );
    expect(listTimes(deliveries, dailyId)).toEqual(
      listDates('2027-01-12', 1, 365).map((date) => `${date}T08:00`),
    );
    expect(listTimes(deliveries, fourWeeklyId)).toEqual(
      listDates('2027-02-08', 28, 13).map((date) => `${date}T08:00`),
    );
  });

  test.each([
    ['2027-03-20', '2027-04-05'],
    ['2027-10-24', '2027-11-09'],
  ])('every 2 days stays at 08:00 across the DST change after %s', async (firstDate, lastDate) => {
    phone.setClock(`${firstDate}T07:00`);
    await phone.saveAlarm({ ...EVERY_TWO_DAYS, startAt: `${firstDate}T08:00` });
    phone.killApp();

    expect(await phone.listDeliveryTimesUntil(`${lastDate}T09:00`)).toEqual(
      listDates(firstDate, 2, 9).map((date) => `${date}T08:00`),
    );
  });

  test.each([
    ['repeating', DAILY, ['2027-01-12T08:00', '2027-01-13T08:00']],
    ['date', EVERY_TWO_DAYS, ['2027-01-13T08:00']],
  ])('after a flight and one open, %s triggers fire only at 08:00', async (_, alarm, expected) => {
    await phone.saveAlarm(alarm);
    phone.killApp();
    await phone.advanceTo('2027-01-11T20:00');
    phone.clock.timeZone = 'America/New_York';
    await phone.launchApp();
    phone.killApp();

    expect(await phone.listDeliveryTimesUntil('2027-01-14T00:00')).toEqual(expected);
  });

  test('a zone change while the app stays open moves the alarm', async () => {
    await phone.saveAlarm(EVERY_TWO_DAYS);
    phone.clock.timeZone = 'Asia/Tokyo';
    await phone.waitForClockPoll();

    expect(await phone.listDeliveryTimesUntil('2027-01-14T00:00')).toEqual(['2027-01-13T08:00']);
  });

  test('a zone change resubmits a repeating request that is due in the new zone', async () => {
    await phone.saveAlarm({ maskFromHour: 22, maskToHour: 7 });
    phone.notifier.isForeground = false;
    await phone.advanceTo('2027-01-11T11:02');
    phone.clock.timeZone = 'Asia/Tokyo';
    await phone.foregroundApp();

    expect(await phone.listDeliveryTimesUntil('2027-01-12T08:00')).toEqual([
      '2027-01-11T21:00',
      '2027-01-12T07:00',
    ]);
  });

  describe.each(TRIGGER_TYPES)('with %s triggers', (_type, alarm, firstDate) => {
    test("the sync after one alarm's fire keeps another's request of that minute", async () => {
      const firstId = await phone.saveAlarm(alarm);
      const secondId = await phone.saveAlarm(alarm);
      phone.setClock(`${firstDate}T08:00`);
      phone.notifier.deliverDue(firstId);
      await flushPromises();

      expect(phone.notifier.deliverDue()).toMatchObject([{ alarmId: secondId }]);
    });

    test('a sync just before a fire neither loses nor doubles it', async () => {
      await phone.saveAlarm(alarm);
      phone.setClock(`${firstDate}T07:59:59.900`);
      await phone.foregroundApp();

      expect(await phone.listDeliveryTimesUntil(`${firstDate}T09:00`)).toEqual([
        `${firstDate}T08:00`,
      ]);
    });

    test('a sync keeps a request whose delivery is late', async () => {
      await phone.saveAlarm(alarm);
      phone.notifier.deliveryDelayMs = 300_000;
      await phone.advanceTo(`${firstDate}T08:02`);
      await phone.foregroundApp();

      expect(await phone.listDeliveryTimesUntil(`${firstDate}T09:00`)).toEqual([
        `${firstDate}T08:05`,
      ]);
    });

    test('an edit leaves nothing at the old time', async () => {
      const id = await phone.saveAlarm(alarm);
      await phone.saveAlarm({ ...alarm, startAt: '2027-01-11T07:30' }, id);

      expect(await phone.listDeliveryTimesUntil(`${firstDate}T09:00`)).toEqual([
        `${firstDate}T07:30`,
      ]);
    });

    test.each([
      ['disabling', (id) => phone.alarms.setAlarmEnabled(id, false)],
      ['deleting', (id) => phone.alarms.deleteAlarm(id)],
    ])('%s an alarm leaves nothing scheduled or delivered', async (_name, removeAlarm) => {
      const id = await phone.saveAlarm(alarm);
      await phone.advanceTo(`${firstDate}T08:00`);
      expect(phone.notifier.deliveredNotifications).toHaveLength(1);

      await removeAlarm(id);
      await flushPromises();

      expect([...phone.notifier.requests.keys(), ...phone.notifier.deliveredNotifications]).toEqual(
        [],
      );
    });
  });

  test('only the last date notification asks the user to open the app', async () => {
    await phone.saveAlarm(EVERY_TWO_DAYS);

    const requests = [...phone.notifier.requests.values()];

    expect(requests.filter(({ body }) => body.includes('Open Tidemark'))).toEqual([
      requests.at(-1),
    ]);
  });

  test('the test notification fires after 5 s, beside a full plan and despite a sync', async () => {
    await phone.saveAlarm(EVERY_TWO_DAYS);
    await phone.scheduler.sendTestNotification();
    await phone.foregroundApp();

    await phone.advanceTo('2027-01-11T09:00:05');

    expect(phone.notifier.deliveredNotifications).toMatchObject([{ title: 'Test notification' }]);
  });
});

test('an open frees a full Android tray, so that the next prompt arrives', async () => {
  const phone = await createAlarmHarness('android');
  await phone.saveAlarm({ intervalValue: 1, intervalUnit: 'min' });
  phone.killApp();
  expect(await phone.advanceTo('2027-01-11T10:00:30')).toHaveLength(50);

  await phone.launchApp();

  expect(await phone.listDeliveryTimesUntil('2027-01-11T10:01')).toEqual(['2027-01-11T10:01']);
});

test('on iOS a 15-minute alarm and a 4-week alarm are both scheduled', async () => {
  const phone = await createAlarmHarness('ios');
  const quarterHourly = { intervalValue: 15, intervalUnit: 'min' };
  const denseId = await phone.saveAlarm({ ...quarterHourly, maskFromHour: 23, maskToHour: 7 });
  const sparseId = await phone.saveAlarm(FOUR_WEEKLY);
  phone.killApp();

  const deliveries = await phone.advanceTo('2027-02-09T00:00');

  expect(listTimes(deliveries, denseId)[0]).toBe('2027-01-11T09:15');
  expect(listTimes(deliveries, sparseId)).toEqual(['2027-02-08T08:00']);
});
