import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';
import {
  getEpochDay,
  getHour,
  getMinute,
  getWeekday,
  toCalendarDate,
  type EpochDay,
  type LocalMs,
} from './localTime';
import { toLocalMs } from './timeZone';
import { formatCount } from '@/domain/text/count';

export const NO_BREAK_SPACE = '\u00a0';

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

type NameLength = 'short' | 'long';

function shortenName(name: string, length: NameLength): string {
  return length === 'short' ? name.slice(0, 3) : name;
}

export function formatWeekday(weekday: number, length: NameLength = 'short'): string {
  return shortenName(WEEKDAY_NAMES[weekday] ?? '', length);
}

/** `month` counts from 1. */
export function formatMonth(month: number, length: NameLength = 'short'): string {
  return shortenName(MONTH_NAMES[month - 1] ?? '', length);
}

/** Returns "08:30" or "8:30 AM". */
export function formatTime(localMs: LocalMs, uses24HourClock: boolean): string {
  const hour = getHour(localMs);
  const minute = String(getMinute(localMs)).padStart(2, '0');
  return uses24HourClock
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : `${hour % 12 || 12}:${minute}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns "22:00" or "10 PM". */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  const time = formatTime(hour * HOUR_MS, uses24HourClock);
  return uses24HourClock ? time : time.replace(':00', '');
}

/** Returns "11 Jan", with the year unless it is that of `today`. */
export function formatDate(epochDay: EpochDay, today?: EpochDay): string {
  const { year, month, day } = toCalendarDate(epochDay);
  const isCurrentYear = today !== undefined && toCalendarDate(today).year === year;
  return `${day} ${formatMonth(month)}${isCurrentYear ? '' : ` ${year}`}`;
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Mon 11 Jan". */
export function formatDay(epochDay: EpochDay, today: EpochDay): string {
  return (
    RELATIVE_DAY_NAMES[epochDay - today] ??
    `${formatWeekday(getWeekday(epochDay))} ${formatDate(epochDay, today)}`
  );
}

/** Returns "Today, 08:30". */
export function formatDayAndTime(
  localMs: LocalMs,
  { today, uses24HourClock }: { today: EpochDay; uses24HourClock: boolean },
): string {
  return `${formatDay(getEpochDay(localMs), today)}, ${formatTime(localMs, uses24HourClock)}`;
}

/** Like `formatDayAndTime`, for an instant. */
export function formatInstant(
  epochMs: number,
  options: { timeZone: string; today: EpochDay; uses24HourClock: boolean },
): string {
  return formatDayAndTime(toLocalMs(epochMs, options.timeZone), options);
}

/** Returns "45 min", "2 h", "7 h 30 min" or, from two days on, "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatCount(Math.round(durationMs / DAY_MS), 'day');
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (minutes === 0) return `${hours} h`;
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}
