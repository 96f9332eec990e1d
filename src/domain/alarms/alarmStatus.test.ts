import { getAlarmStatus } from './alarmStatus';
import { HOUR_MS, WEEK_MS } from '@/domain/time/duration';
import { buildAlarm } from '@test/fakes/records';

const nowEpochMs = Date.parse('2027-01-11T09:00+01:00');
const nextFireAt = nowEpochMs + 2 * HOUR_MS;

function getStatus(overrides, isPermissionGranted = true) {
  const alarm = buildAlarm({ nextFireAt, scheduledNotificationId: 'request', ...overrides });
  return getAlarmStatus(alarm, { nowEpochMs, timeZone: 'Europe/Berlin', isPermissionGranted });
}

test.each([
  ['scheduled', 'on repeating triggers', {}],
  ['scheduled', 'covered for a week', { scheduledUntil: nowEpochMs + WEEK_MS }],
  ['scheduled', 'awaiting its sync', { nextFireAt: null, scheduledNotificationId: null }],
  ['scheduled', 'whose stored nextFireAt has passed', { nextFireAt: nowEpochMs }],
  ['notScheduled', 'without a request', { scheduledNotificationId: null }],
  ['notScheduled', 'whose requests have run out', { scheduledUntil: nowEpochMs }],
])('the status is %s for an alarm %s', (type, _name, overrides) => {
  expect(getStatus(overrides)).toEqual({ type, nextFireAt });
});

test('an alarm covered for under a week is limited', () => {
  const scheduledUntil = nowEpochMs + WEEK_MS - 1;

  expect(getStatus({ scheduledUntil })).toEqual({ type: 'limited', nextFireAt, scheduledUntil });
});

test('a missing permission takes precedence over a failed request', () => {
  expect(getStatus({ scheduledNotificationId: null }, false).type).toBe('notNotifying');
});

test('a disabled alarm is off', () => {
  expect(getStatus({ enabled: false }, false)).toEqual({ type: 'off' });
});

test('a disabled alarm without an occurrence never rings', () => {
  const overrides = { enabled: false, maskFromHour: 3, maskToHour: 3 };

  expect(getStatus(overrides)).toEqual({ type: 'neverFires' });
});
