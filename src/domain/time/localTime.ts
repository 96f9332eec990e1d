import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

/** Local wall-clock time, such as "2027-01-11T08:00". */
export type LocalDateTime = string;

/**
 * Local wall-clock time as milliseconds since 1970-01-01T00:00 on that same clock. Every day is
 * exactly DAY_MS long on this axis, so calendar arithmetic needs no time zone.
 */
export type LocalMs = number;

/** A local date as whole days since 1970-01-01. */
export type EpochDay = number;

/** A range of local dates that includes both ends. */
export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

/** `month` counts from 1. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const EPOCH_WEEKDAY = 4;

export function parseLocalDateTime(localDateTime: LocalDateTime): LocalMs {
  return Date.parse(`${localDateTime}:00Z`);
}

export function isLocalDateTime(text: string): boolean {
  const localMs = parseLocalDateTime(text);
  return !Number.isNaN(localMs) && toLocalDateTime(localMs) === text;
}

/** Returns "2027-01-11T08:30:00". */
export function toIsoLocalTime(localMs: LocalMs): string {
  return new Date(localMs).toISOString().slice(0, 19);
}

export function toLocalDateTime(localMs: LocalMs): LocalDateTime {
  return toIsoLocalTime(localMs).slice(0, 16);
}

/** Returns "2027-01-11". */
export function toIsoDate(epochDay: EpochDay): string {
  return toIsoLocalTime(epochDay * DAY_MS).slice(0, 10);
}

export function getEpochDay(localMs: LocalMs): EpochDay {
  return Math.floor(localMs / DAY_MS);
}

export function getTimeOfDayMs(localMs: LocalMs): number {
  return localMs - getEpochDay(localMs) * DAY_MS;
}

export function getHour(localMs: LocalMs): number {
  return Math.floor(getTimeOfDayMs(localMs) / HOUR_MS);
}

export function getMinute(localMs: LocalMs): number {
  return Math.floor((getTimeOfDayMs(localMs) % HOUR_MS) / MINUTE_MS);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(epochDay: EpochDay): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns the seven weekday numbers, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function toCalendarDate(epochDay: EpochDay): CalendarDate {
  const date = new Date(epochDay * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** A `month` or `day` outside its range carries over, as in `Date.UTC`. */
export function fromCalendarDate({ year, month, day }: CalendarDate): EpochDay {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}
