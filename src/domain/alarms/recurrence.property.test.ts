import * as fc from 'fast-check';
import { findLatestOccurrence, listOccurrences } from './recurrence';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { createScheduleArbitrary, timeArbitrary } from '@test/support/scheduleArbitraries';

const UNIT_MINUTES = { min: 1, hour: 60, day: 1440, week: 10080 };
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const HORIZON_MS = 8 * DAY_MS;

const formatters = new Map();
const offsets = new Map();

/** Reads the offset by name, so that the reference shares no code with timeZone.ts. */
function getReferenceOffsetMs(epochMs, timeZone) {
  const key = `${timeZone} ${Math.floor(epochMs / QUARTER_HOUR_MS)}`;
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
    );
  }
  if (!offsets.has(key)) {
    const offset = formatters.get(timeZone).format(epochMs).split('GMT')[1];
    offsets.set(key, -Date.parse(`1970-01-01T00:00${offset}`));
  }
  return offsets.get(key);
}

function isReferenceMasked({ maskedWeekdays, maskFromHour, maskToHour }, localMs) {
  const date = new Date(localMs);
  const maskedHourCount = maskFromHour === null ? 0 : (maskToHour - maskFromHour + 24) % 24 || 24;
  return (
    maskedWeekdays.includes(date.getUTCDay()) ||
    (date.getUTCHours() - maskFromHour + 24) % 24 < maskedHourCount
  );
}

/** Reads a wall clock at every minute from before `startAt` until `untilEpochMs`. */
function listReferenceOccurrences(schedule, untilEpochMs, timeZone) {
  const startMs = Date.parse(`${schedule.startAt}Z`);
  const intervalMs = schedule.intervalValue * UNIT_MINUTES[schedule.intervalUnit] * MINUTE_MS;
  const isCandidate = (localMs) =>
    localMs >= startMs &&
    (localMs - startMs) % intervalMs === 0 &&
    !isReferenceMasked(schedule, localMs);

  const occurrences = new Set();
  let offsetMs = 0;
  let latestLocalMs = null;
  for (let epochMs = startMs - DAY_MS; epochMs <= untilEpochMs; epochMs += MINUTE_MS) {
    if (latestLocalMs === null || epochMs % QUARTER_HOUR_MS === 0) {
      offsetMs = getReferenceOffsetMs(epochMs, timeZone);
    }
    const localMs = epochMs + offsetMs;
    latestLocalMs ??= localMs;
    if (localMs <= latestLocalMs) continue;
    const gapMs = localMs - latestLocalMs - MINUTE_MS;
    for (let shiftMs = 0; shiftMs < gapMs && intervalMs >= DAY_MS; shiftMs += MINUTE_MS) {
      const isMoved =
        isCandidate(localMs - gapMs + shiftMs) && !isReferenceMasked(schedule, localMs + shiftMs);
      if (isMoved) occurrences.add(epochMs + shiftMs);
    }
    if (isCandidate(localMs)) occurrences.add(epochMs);
    latestLocalMs = localMs;
  }
  return [...occurrences].filter((epochMs) => epochMs <= untilEpochMs);
}

function assertProperty(check) {
  const caseArbitrary = timeArbitrary.chain((time) =>
    fc.tuple(createScheduleArbitrary(time.nowEpochMs), fc.constant(time)),
  );
  fc.assert(
    fc.property(caseArbitrary, ([schedule, time]) => check(schedule, time)),
    { seed: 2027, numRuns: 300 },
  );
}

test('listOccurrences agrees with a brute-force reference', () => {
  assertProperty((schedule, { nowEpochMs, timeZone }) => {
    const untilEpochMs = nowEpochMs + HORIZON_MS;
    const expected = listReferenceOccurrences(schedule, untilEpochMs, timeZone).filter(
      (epochMs) => epochMs > nowEpochMs,
    );
    const options = { afterEpochMs: nowEpochMs, occurrenceCount: expected.length + 1, timeZone };

    const actual = listOccurrences(schedule, options).filter((epochMs) => epochMs <= untilEpochMs);

    expect(actual).toEqual(expected);
  });
});

test('findLatestOccurrence agrees with a brute-force reference', () => {
  assertProperty((schedule, time) => {
    const expected = listReferenceOccurrences(schedule, time.nowEpochMs, time.timeZone).at(-1);

    expect(findLatestOccurrence(schedule, time)).toBe(expected ?? null);
  });
});
