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

async function saveBothTriggerTypes() {
  await phone.saveAlarm(DAILY);
  await phone.saveAlarm({ ...EVERY_TWO_DAYS, startAt: '2027-01-11T07:00' });
}

const BOTH_TRIGGER_TIMES = ['2027-01-12T08:00', '2027-01-13T07:00', '2027-01-13T08:00'];

/** Makes the call at `callIndex` hang, as if the process died there. Returns the call counter. */
function hangAtCall(callIndex) {
  const counter = { callCount: 0 };
  const methods = [
    ...[
      'getPermission',
      'listDelivered',
      'listScheduledIds',
      'cancel',
      'schedule',
      'clearDelivered',
    ].map((name) => [phone.notifier, name]),
    [phone.database, 'executeStatement'],
  ];
  for (const [target, name] of methods) {
    const method = target[name].bind(target);
    jest.spyOn(target, name).mockImplementation(async (...parameters) => {
      if (counter.callCount++ !== callIndex) return method(...parameters);
      if (target === phone.database) await phone.database.executeScript('ROLLBACK');
      return new Promise(() => undefined);
    });
  }
  return counter;
}

test('a force-stop and one open restore every alarm', async () => {
  await saveBothTriggerTypes();
  phone.notifier.forceStop();

  await phone.launchApp();
  phone.killApp();

  expect(await phone.listDeliveryTimesUntil('2027-01-13T09:00')).toEqual(BOTH_TRIGGER_TIMES);
});

test('an open just after an occurrence that a force-stop cancelled restores the alarm', async () => {
  await phone.saveAlarm(DAILY);
  phone.notifier.forceStop();
  phone.setClock('2027-01-12T08:01');

  await phone.launchApp();
  phone.killApp();

  expect(await phone.listDeliveryTimesUntil('2027-01-13T09:00')).toEqual(['2027-01-13T08:00']);
});

test('a kill at any point inside a sync and one open restore every alarm', async () => {
  let wasKilled = true;
  let callIndex = 0;
  for (; wasKilled; callIndex += 1) {
    phone = await createAlarmHarness('android');
    phone.notifier.maxRequestCount = 5;
    await saveBothTriggerTypes();
    phone.killApp();
    await phone.advanceTo('2027-01-13T20:00');
    phone.clock.timeZone = 'America/New_York';
    const counter = hangAtCall(callIndex);
    await phone.launchApp();
    wasKilled = counter.callCount > callIndex;
    jest.restoreAllMocks();

    await phone.launchApp();
    phone.killApp();

    const expected = ['2027-01-14T08:00', '2027-01-15T07:00', '2027-01-15T08:00'];
    expect(await phone.listDeliveryTimesUntil('2027-01-15T09:00')).toEqual(expected);
  }
  expect(callIndex).toBeGreaterThan(10);
});

test('a kill inside the sync of unchanged alarms leaves them scheduled', async () => {
  await saveBothTriggerTypes();
  hangAtCall(4);
  await phone.launchApp();
  phone.killApp();

  expect(await phone.listDeliveryTimesUntil('2027-01-13T09:00')).toEqual(BOTH_TRIGGER_TIMES);
});
