import type { AlarmSettings } from './alarm';
import {
  findNextOccurrence,
  UNIT_MS,
  type IntervalUnit,
  type Schedule,
  type TimeOptions,
} from './recurrence';
import { formatCount } from '@/domain/text/count';
import { findLengthError } from '@/domain/text/length';
import { WEEK_MS } from '@/domain/time/duration';
import { isLocalDateTime } from '@/domain/time/localTime';

const MAX_NAME_LENGTH = 40;
const MAX_INTERVAL_MS = 52 * WEEK_MS;

export const NEVER_FIRES_MESSAGE = 'This alarm would never ring';

export const UNIT_NAMES: Record<IntervalUnit, string> = {
  min: 'minute',
  hour: 'hour',
  day: 'day',
  week: 'week',
};

/** A message for each part of an alarm, or null where that part is valid. */
export type AlarmErrors = Record<
  'name' | 'scaleTypes' | 'interval' | 'startAt' | 'mask',
  string | null
>;

function isIntegerBetween(value: number | null, min: number, max: number): boolean {
  return value !== null && Number.isInteger(value) && value >= min && value <= max;
}

function findIntervalError({ intervalValue, intervalUnit }: Schedule): string | null {
  const maxValue = MAX_INTERVAL_MS / UNIT_MS[intervalUnit];
  if (isIntegerBetween(intervalValue, 1, maxValue)) return null;
  const limit = formatCount(maxValue, UNIT_NAMES[intervalUnit]);
  return `The interval must be a whole number from 1 to ${limit}`;
}

function findMaskError({ maskedWeekdays, maskFromHour, maskToHour }: Schedule): string | null {
  const hours = maskFromHour === null && maskToHour === null ? [] : [maskFromHour, maskToHour];
  if (!hours.every((hour) => isIntegerBetween(hour, 0, 23))) {
    return 'Quiet hours need a start and an end from 0 to 23';
  }
  const hasValidWeekdays =
    maskedWeekdays.every((weekday) => isIntegerBetween(weekday, 0, 6)) &&
    new Set(maskedWeekdays).size === maskedWeekdays.length;
  return hasValidWeekdays ? null : 'Quiet days must be different days of the week';
}

export function findAlarmErrors(settings: AlarmSettings, options: TimeOptions): AlarmErrors {
  const interval = findIntervalError(settings);
  const startAt = isLocalDateTime(settings.startAt) ? null : 'Choose a valid start date and time';
  const hasNoOccurrence =
    interval === null && startAt === null && findNextOccurrence(settings, options) === null;
  return {
    name: findLengthError('The name', settings.name ?? '', MAX_NAME_LENGTH),
    scaleTypes: settings.scaleTypes.length === 0 ? 'Choose at least one scale' : null,
    interval,
    startAt,
    mask: findMaskError(settings) ?? (hasNoOccurrence ? NEVER_FIRES_MESSAGE : null),
  };
}

export function findAlarmError(settings: AlarmSettings, options: TimeOptions): string | null {
  return Object.values(findAlarmErrors(settings, options)).find((error) => error !== null) ?? null;
}
