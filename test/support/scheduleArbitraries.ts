import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { toLocalDateTime } from '@/domain/time/localTime';

const TRANSITIONS = [
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
];

/** A time zone and an instant within hours or days of one of its DST transitions. */
export const timeArbitrary = fc
  .tuple(
    fc.constantFrom(...TRANSITIONS),
    fc.oneof(...[3 * HOUR_MS, 5 * DAY_MS].map((max) => fc.integer({ min: -max, max }))),
  )
  .map(([[timeZone, transition], offsetMs]) => ({
    timeZone,
    nowEpochMs: Date.parse(transition) + offsetMs,
  }));

const hourArbitrary = fc.integer({ min: 0, max: 23 });

/** A schedule that starts between 10 days before and 2 days after `epochMs`. */
export function createScheduleArbitrary(epochMs: number) {
  return fc
    .record({
      startMinute: fc.integer({ min: -10 * 1440, max: 2 * 1440 }),
      interval: fc.oneof(
        fc.tuple(fc.constantFrom(1, 7, 15, 30, 45, 90, 1441), fc.constant('min')),
        fc.tuple(fc.constantFrom(1, 2, 5, 7, 12, 24, 36), fc.constant('hour')),
        fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom('day', 'week')),
      ),
      maskedWeekdays: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4, 5, 6])),
      hours: fc.oneof(fc.constant([null, null]), fc.tuple(hourArbitrary, hourArbitrary)),
    })
    .map(({ startMinute, interval, maskedWeekdays, hours }) => ({
      startAt: toLocalDateTime(epochMs + startMinute * MINUTE_MS),
      intervalValue: interval[0],
      intervalUnit: interval[1],
      maskedWeekdays,
      maskFromHour: hours[0],
      maskToHour: hours[1],
    }));
}
