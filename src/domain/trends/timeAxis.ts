import { countDays, listDays } from './period';
import { getWeekday, toCalendarDate, type DayRange, type EpochDay } from '@/domain/time/localTime';
import { formatDate, formatMonth, formatWeekday } from '@/domain/time/timeFormat';

/** `position` runs from 0 at the start of the axis to 1 at its end. */
export interface TimeTick {
  position: number;
  label: string;
}

const MAX_DAY_COUNTS = { weekdays: 7, dates: 100, months: 730 };

/** Returns the position of the centre of `range` on `axis`. */
export function getTimePosition(axis: DayRange, range: DayRange): number {
  return (range.firstDay - axis.firstDay + countDays(range) / 2) / countDays(axis);
}

/** Returns null for a day that has no tick on `axis`. */
function formatTickLabel(epochDay: EpochDay, axis: DayRange): string | null {
  const dayCount = countDays(axis);
  if (dayCount <= MAX_DAY_COUNTS.weekdays) return formatWeekday(getWeekday(epochDay));
  if (dayCount <= MAX_DAY_COUNTS.dates) {
    return (axis.lastDay - epochDay) % 7 === 0 ? formatDate(epochDay, epochDay) : null;
  }
  const { year, month, day } = toCalendarDate(epochDay);
  if (day !== 1) return null;
  if (month === 1) return String(year);
  return dayCount <= MAX_DAY_COUNTS.months ? formatMonth(month) : null;
}

/** Labels weekdays, weeks, months or years. Only the weekdays may exceed `maxTickCount`. */
export function listTimeTicks(axis: DayRange, maxTickCount: number): TimeTick[] {
  const ticks = listDays(axis).flatMap((epochDay) => {
    const label = formatTickLabel(epochDay, axis);
    if (label === null) return [];
    return { label, position: getTimePosition(axis, { firstDay: epochDay, lastDay: epochDay }) };
  });
  if (countDays(axis) <= MAX_DAY_COUNTS.weekdays) return ticks;
  const stride = Math.ceil(ticks.length / maxTickCount);
  return ticks.filter((_, index) => (ticks.length - 1 - index) % stride === 0);
}
