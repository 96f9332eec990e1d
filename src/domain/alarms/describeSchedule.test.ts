import { describeSchedule } from './describeSchedule';
import { buildAlarmSettings } from '@test/fakes/records';

const OPTIONS = { uses24HourClock: true, firstWeekday: 1 };

test.each([
  [{ maskFromHour: 22, maskToHour: 7 }, 'Every 2 hours, quiet 22:00–07:00'],
  [{ intervalValue: 1, intervalUnit: 'min' }, 'Every minute'],
  [{ intervalValue: 1, intervalUnit: 'day' }, 'Every day at 09:00'],
  [{ intervalValue: 4, intervalUnit: 'week' }, 'Every 4 weeks on Monday at 09:00'],
  [{ maskedWeekdays: [0, 6] }, 'Every 2 hours, not on Sat, Sun'],
])('describes %j', (overrides, expected) => {
  expect(describeSchedule(buildAlarmSettings(overrides), OPTIONS)).toBe(expected);
});

test('follows a 12-hour clock', () => {
  const schedule = buildAlarmSettings({ maskFromHour: 22, maskToHour: 7 });

  expect(describeSchedule(schedule, { ...OPTIONS, uses24HourClock: false })).toBe(
    'Every 2 hours, quiet 10\u00a0PM–7\u00a0AM',
  );
});
