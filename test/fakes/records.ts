import { EMPTY_SCHEDULER_STATE, type Alarm, type AlarmSettings } from '@/domain/alarms/alarm';
import type { Measurement } from '@/domain/measurements/measurement';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

const DEFAULT_EPOCH_MS = Date.parse('2027-01-11T08:00:00+01:00');

let recordCount = 0;

function createRecordId(prefix: string): string {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

/** Defaults to "Coffee": units, every 2 hours from 09:00 on the default date of FakeClock. */
export function buildAlarmSettings(overrides: Partial<AlarmSettings> = {}): AlarmSettings {
  return {
    name: 'Coffee',
    scaleTypes: ['units'],
    enabled: true,
    startAt: '2027-01-11T09:00',
    intervalValue: 2,
    intervalUnit: 'hour',
    maskedWeekdays: [],
    maskFromHour: null,
    maskToHour: null,
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...buildAlarmSettings(),
    ...EMPTY_SCHEDULER_STATE,
    id: createRecordId('alarm'),
    createdAt: DEFAULT_EPOCH_MS,
    updatedAt: DEFAULT_EPOCH_MS,
    ...overrides,
  };
}

/** Defaults to a manual NRS11 value of 4, one hour before the default time of FakeClock. */
export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    id: createRecordId('measurement'),
    value: { scaleType: 'nrs11', value: 4 },
    takenAt: DEFAULT_EPOCH_MS,
    utcOffsetMinutes: 60,
    alarmId: null,
    trigger: 'manual',
    promptedAt: null,
    note: '',
    createdAt: DEFAULT_EPOCH_MS,
    updatedAt: DEFAULT_EPOCH_MS,
    ...overrides,
  };
}

/** Taken at `hour` of its own local day, `daysAgo` days before the default date of FakeClock. */
export function buildPastMeasurement(
  value: Measurement['value'],
  daysAgo = 0,
  hour = 8,
  utcOffsetMinutes = 60,
): Measurement {
  const localMs = Date.parse('2027-01-11T00:00:00Z') - daysAgo * DAY_MS + hour * HOUR_MS;
  return buildMeasurement({
    value,
    takenAt: localMs - utcOffsetMinutes * MINUTE_MS,
    utcOffsetMinutes,
  });
}
