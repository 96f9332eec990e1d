import { findAlarmError } from './alarmValidation';
import { buildAlarmSettings } from '@test/fakes/records';

const TIME = { nowEpochMs: Date.parse('2027-01-11T09:00+01:00'), timeZone: 'Europe/Berlin' };

test.each([
  [{ name: '☕'.repeat(40) }],
  [{ intervalValue: 1, intervalUnit: 'min' }],
  [{ intervalValue: 52, intervalUnit: 'week' }],
  [{ maskFromHour: 23, maskToHour: 0, maskedWeekdays: [0, 6] }],
])('accepts %j', (overrides) => {
  expect(findAlarmError(buildAlarmSettings(overrides), TIME)).toBeNull();
});

test.each([
  [{ name: 'a'.repeat(41) }, 'The name is 1 character over the limit of 40'],
  [{ scaleTypes: [] }, 'Choose at least one scale'],
  [{ intervalValue: 0 }, 'whole number from 1'],
  [{ intervalValue: 1.5 }, 'whole number from 1'],
  [{ intervalValue: NaN }, 'whole number from 1'],
  [{ intervalValue: 53, intervalUnit: 'week' }, 'from 1 to 52 weeks'],
  [{ startAt: '2027-02-30T08:00' }, 'Choose a valid start date and time'],
  [{ maskFromHour: 22 }, 'Quiet hours need a start and an end'],
  [{ maskFromHour: 22, maskToHour: 24 }, 'Quiet hours need a start and an end'],
  [{ maskedWeekdays: [7] }, 'Quiet days must be'],
  [{ maskedWeekdays: [1, 1] }, 'Quiet days must be'],
  [{ maskedWeekdays: [0, 1, 2, 3, 4, 5, 6] }, 'This alarm would never ring'],
  [{ intervalUnit: 'day', maskFromHour: 9, maskToHour: 10 }, 'This alarm would never ring'],
])('refuses %j', (overrides, expected) => {
  expect(findAlarmError(buildAlarmSettings(overrides), TIME)).toContain(expected);
});
