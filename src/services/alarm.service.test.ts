import { selectAlarm } from '@/database/alarm.repository';
import { getAlarmStatus } from '@/domain/alarms/alarmStatus';
import { ValidationError } from '@/domain/validationError';
import { buildAlarmSettings } from '@test/fakes/records';
import { createAlarmHarness, DAILY, installFakeTimers } from '@test/support/alarmHarness';

installFakeTimers();

let phone;
beforeEach(async () => {
  phone = await createAlarmHarness();
});

test.each([
  ['  Tea ', 'Tea'],
  ['   ', null],
])('the name %j is stored as %j', async (name, expected) => {
  const id = await phone.saveAlarm({ name });

  expect((await selectAlarm(phone.database, id)).name).toBe(expected);
});

test('an edit keeps createdAt and sets updatedAt', async () => {
  const id = await phone.saveAlarm();
  phone.setClock('2027-01-11T10:00');

  await phone.saveAlarm({ name: 'Tea' }, id);

  expect(await phone.alarms.listAlarms()).toMatchObject([
    {
      name: 'Tea',
      createdAt: phone.toEpochMs('2027-01-11T09:00'),
      updatedAt: phone.toEpochMs('2027-01-11T10:00'),
    },
  ]);
});

test('a rename reaches the scheduled notification', async () => {
  const id = await phone.saveAlarm(DAILY);

  await phone.saveAlarm({ ...DAILY, name: null }, id);

  expect([...phone.notifier.requests.values()]).toMatchObject([{ title: 'Tidemark' }]);
});

test('an alarm that would never ring is refused and not stored', async () => {
  const error = await phone.saveAlarm({ maskFromHour: 1, maskToHour: 1 }).catch((cause) => cause);

  expect(error).toBeInstanceOf(ValidationError);
  expect(error.message).toBe('This alarm would never ring');
  expect(await phone.alarms.listAlarms()).toEqual([]);
});

test('an edit does not recreate a deleted alarm', async () => {
  const id = await phone.saveAlarm();
  await phone.alarms.deleteAlarm(id);

  await expect(phone.saveAlarm({}, id)).rejects.toThrow('This alarm no longer exists');
});

test('a save resolves while its sync is running, and the alarm does not look failed', async () => {
  jest.spyOn(phone.notifier, 'schedule').mockReturnValue(new Promise(() => undefined));

  const alarm = await selectAlarm(phone.database, await phone.saveAlarm());

  expect(getAlarmStatus(alarm, { ...phone.clock, isPermissionGranted: true }).type).toBe(
    'scheduled',
  );
});

test('an alarm that is enabled again has no prompt for the time it was off', async () => {
  const id = await phone.saveAlarm();
  await phone.alarms.setAlarmEnabled(id, false);
  await phone.advanceTo('2027-01-11T14:00');

  await phone.alarms.setAlarmEnabled(id, true);
  await phone.scheduler.syncNotifications();

  expect(await phone.getPendingTime(id)).toBeNull();
});

describe('with 30 enabled alarms', () => {
  let ids;
  beforeEach(async () => {
    const saves = Array.from({ length: 30 }, () => phone.saveAlarm());
    ids = await Promise.all(saves);
  });

  test('a 31st is refused', async () => {
    await expect(phone.saveAlarm()).rejects.toThrow('Up to 30 alarms can be on at once');
  });

  test('a 31st can be saved disabled, and cannot be enabled', async () => {
    const id = await phone.saveAlarm({ enabled: false });

    await expect(phone.alarms.setAlarmEnabled(id, true)).rejects.toThrow(ValidationError);
  });

  test('one of them can be edited', async () => {
    const alarm = await phone.alarms.saveAlarm(buildAlarmSettings({ name: 'Tea' }), ids[0]);

    expect(alarm.name).toBe('Tea');
  });

  test('each rings, although the sync after the first fire finds 29 requests due', async () => {
    phone.setClock('2027-01-11T11:00');
    phone.notifier.deliverDue(ids[0]);
    await phone.scheduler.syncNotifications();
    phone.killApp();

    expect(await phone.advanceTo('2027-01-11T13:00')).toHaveLength(29 + 30);
  });

  test('due requests count against the limit, so that none of the plan vanishes', async () => {
    phone.setClock('2027-01-11T11:00');
    await phone.scheduler.syncNotifications();

    const requests = [...phone.notifier.requests.values()];

    expect(requests.filter(({ body }) => body.includes('Open Tidemark'))).toHaveLength(30);
  });
});
