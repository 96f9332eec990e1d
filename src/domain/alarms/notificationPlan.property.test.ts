import * as fc from 'fast-check';
import { planNotifications } from './notificationPlan';
import { listOccurrences } from './recurrence';
import { HOUR_MS, WEEK_MS } from '@/domain/time/duration';
import { getUtcOffsetMinutes } from '@/domain/time/timeZone';
import { getDueAt } from '@test/fakes/notificationRequest';
import { buildAlarm } from '@test/fakes/records';
import { createScheduleArbitrary, timeArbitrary } from '@test/support/scheduleArbitraries';

const caseArbitrary = timeArbitrary.chain((time) =>
  fc.tuple(
    fc.array(createScheduleArbitrary(time.nowEpochMs), { maxLength: 30, size: 'max' }),
    fc.constantFrom(33, 63, 199).map((maxRequestCount) => ({ ...time, maxRequestCount })),
  ),
);

function assertProperty(check) {
  const property = fc.property(caseArbitrary, ([schedules, options]) => {
    const alarms = schedules.map(buildAlarm);
    check(planNotifications(alarms, options), alarms, options);
  });
  fc.assert(property, { seed: 2027, numRuns: 25 });
}

/** Returns the instants at which the OS fires the alarm's requests, ascending. */
function listFireTimes(plan, alarm, { nowEpochMs, timeZone }, untilEpochMs) {
  const fireTimes = [];
  for (const { trigger } of plan.filter(({ alarmId }) => alarmId === alarm.id)) {
    let epochMs = getDueAt(trigger, nowEpochMs, timeZone);
    while (epochMs <= untilEpochMs) {
      fireTimes.push(epochMs);
      epochMs = trigger.type === 'date' ? Infinity : getDueAt(trigger, epochMs, timeZone);
    }
  }
  return fireTimes.sort((a, b) => a - b);
}

function listNextOccurrences(alarm, { nowEpochMs, timeZone }, occurrenceCount) {
  return listOccurrences(alarm, { afterEpochMs: nowEpochMs, occurrenceCount, timeZone });
}

test('a plan stays within maxRequestCount', () => {
  assertProperty((plan, _alarms, { maxRequestCount }) => {
    expect(plan.length).toBeLessThanOrEqual(maxRequestCount);
  });
});

test('request ids are unique', () => {
  assertProperty((plan) => {
    expect(new Set(plan.map(({ requestId }) => requestId)).size).toBe(plan.length);
  });
});

test('the next occurrence of every alarm is covered', () => {
  assertProperty((plan, alarms, options) => {
    for (const alarm of alarms) {
      for (const epochMs of listNextOccurrences(alarm, options, 1)) {
        expect(listFireTimes(plan, alarm, options, epochMs)).toContain(epochMs);
      }
    }
  });
});

test('outside the hour after a DST gap, a plan fires each occurrence once and nothing else', () => {
  assertProperty((plan, alarms, options) => {
    const { nowEpochMs, timeZone } = options;
    const isOutsideGap = (epochMs) =>
      getUtcOffsetMinutes(epochMs, timeZone) <= getUtcOffsetMinutes(epochMs - HOUR_MS, timeZone);
    for (const alarm of alarms) {
      const last = plan.find((request) => request.alarmId === alarm.id && request.isLastScheduled);
      const untilEpochMs = last?.fireAt ?? nowEpochMs + 2 * WEEK_MS;

      const actual = listFireTimes(plan, alarm, options, untilEpochMs);

      const expected = listNextOccurrences(alarm, options, actual.length + 1).filter(
        (epochMs) => epochMs <= untilEpochMs,
      );
      expect(actual.filter(isOutsideGap)).toEqual(expected.filter(isOutsideGap));
    }
  });
});
