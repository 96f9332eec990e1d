import type { AlarmSettings } from './alarm';
import { listOccurrences, UNIT_MS, type IntervalUnit, type Schedule } from './recurrence';
import { formatCount } from '@/domain/text/count';
import { findLengthError } from '@/domain/text/length';
import { WEEK_MS } from '@/domain/time/duration';

const MAX_NAME_LENGTH = 40;
const MAX_INTERVAL_MS = 52 * WEEK_MS;

export const NEVER_RINGS_MESSAGE = 'This alarm would never ring';

export const UNIT_NAMES: Record<IntervalUnit, string> = {
  min: 'minute',
  hour: 'hour',
  day: 'day',
  week: 'week',
};

/** A message for each part of an alarm, or null where that part is valid. */
export type AlarmErrors = Record<'name' | 'scaleTypes' | 'interval' | 'mask', string | null>;

interface TimeOptions {
  nowEpochMs: number;
  timeZone: string;
}

function findIntervalError({ intervalValue, intervalUnit }: Schedule): string | null {
  const maxValue = MAX_INTERVAL_MS / UNIT_MS[intervalUnit];
  if (Number.isInteger(intervalValue) && intervalValue >= 1 && intervalValue <= maxValue) {
    return null;
  }
  const limit = formatCount(maxValue, UNIT_NAMES[intervalUnit]);
  return `The interval must be a whole number from 1 to ${limit}`;
}

function hasOccurrence(schedule: Schedule, { nowEpochMs, timeZone }: TimeOptions): boolean {
  const options = { afterEpochMs: nowEpochMs, occurrenceCount: 1, timeZone };
  return listOccurrences(schedule, options).length > 0;
}

export function findAlarmErrors(settings: AlarmSettings, options: TimeOptions): AlarmErrors {
  const interval = findIntervalError(settings);
  return {
    name: findLengthError('The name', settings.name ?? '', MAX_NAME_LENGTH),
    scaleTypes: settings.scaleTypes.length === 0 ? 'Choose at least one scale' : null,
    interval,
    mask: interval === null && !hasOccurrence(settings, options) ? NEVER_RINGS_MESSAGE : null,
  };
}

export function findAlarmError(settings: AlarmSettings, options: TimeOptions): string | null {
  return Object.values(findAlarmErrors(settings, options)).find((error) => error !== null) ?? null;
}
