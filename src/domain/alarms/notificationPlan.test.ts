import { planNotifications } from './notificationPlan';
import { buildAlarm } from '@test/fakes/records';

const OPTIONS = {
  nowEpochMs: Date.parse('2027-01-11T09:00+01:00'),
  timeZone: 'Europe/Berlin',
  maxRequestCount: 63,
};
const DAILY = { startAt: '2027-01-11T08:30', intervalValue: 1, intervalUnit: 'day' };

function planTriggers(overrides) {
  return planNotifications([buildAlarm(overrides)], OPTIONS).map(({ trigger }) => trigger);
}

/** Returns, for each alarm, its request count and trigger type. */
function summarizePlan(overridesList, maxRequestCount = 63) {
  const alarms = overridesList.map(buildAlarm);
  const plan = planNotifications(alarms, { ...OPTIONS, maxRequestCount });
  return alarms.map(({ id }) => {
    const requests = plan.filter(({ alarmId }) => alarmId === id);
    return `${requests.length} ${requests[0]?.trigger.type}`;
  });
}

test('a daily pattern gets one daily trigger per unmasked time, soonest first', () => {
  expect(planTriggers({ intervalValue: 6, maskFromHour: 22, maskToHour: 7 })).toEqual([
    { type: 'daily', hour: 15, minute: 0 },
    { type: 'daily', hour: 21, minute: 0 },
    { type: 'daily', hour: 9, minute: 0 },
  ]);
});

test('masked weekdays turn a daily pattern into weekly triggers', () => {
  expect(planTriggers({ ...DAILY, maskedWeekdays: [1, 2, 3, 4, 5] })).toEqual([
    { type: 'weekly', weekday: 6, hour: 8, minute: 30 },
    { type: 'weekly', weekday: 0, hour: 8, minute: 30 },
  ]);
});

test.each([
  ['an interval that divides only a week', { intervalValue: 7 }, '24 weekly'],
  ['an interval that divides no week', { intervalValue: 5 }, '63 date'],
  ['a start within one interval', { ...DAILY, startAt: '2027-01-12T08:30' }, '1 daily'],
  ['a start after its first trigger', { ...DAILY, startAt: '2027-01-13T08:30' }, '63 date'],
])('the trigger type suits %s', (_name, overrides, expected) => {
  expect(summarizePlan([overrides])).toEqual([expected]);
});

test.each([
  ['disabled', { enabled: false }],
  ['fully masked', { maskFromHour: 5, maskToHour: 5 }],
])('a %s alarm gets no request', (_name, overrides) => {
  expect(planTriggers(overrides)).toEqual([]);
});

test('a dense alarm leaves a sparse one its two requests', () => {
  const dense = { intervalValue: 1, intervalUnit: 'min' };

  expect(summarizePlan([dense, { intervalUnit: 'week' }])).toEqual(['61 date', '2 date']);
});

test.each([
  [14, ['12 daily', '2 date']],
  [13, ['11 date', '2 date']],
])('a pattern must fit beside the reservations within %i requests', (limit, expected) => {
  expect(summarizePlan([{}, { intervalUnit: 'week' }], limit)).toEqual(expected);
});

test('the pattern with fewer triggers goes first', () => {
  const halfHourly = { intervalValue: 30, intervalUnit: 'min' };

  expect(summarizePlan([halfHourly, { intervalValue: 1 }])).toEqual(['39 date', '24 daily']);
});

test('only the last date request is marked as the last scheduled', () => {
  const alarms = [buildAlarm({ intervalValue: 5 })];

  const plan = planNotifications(alarms, { ...OPTIONS, maxRequestCount: 3 });

  expect(plan.map(({ isLastScheduled }) => isLastScheduled)).toEqual([false, false, true]);
});
