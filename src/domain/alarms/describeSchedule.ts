import { UNIT_NAMES } from './alarmValidation';
import { getIntervalMs, type Schedule } from './recurrence';
import { formatCount } from '@/domain/text/count';
import { DAY_MS } from '@/domain/time/duration';
import { getEpochDay, getWeekday, listWeekdays, parseLocalDateTime } from '@/domain/time/localTime';
import { formatHour, formatTime, formatWeekday } from '@/domain/time/timeFormat';

interface DisplayOptions {
  uses24HourClock: boolean;
  firstWeekday: number;
}

function describeInterval(schedule: Schedule, { uses24HourClock }: DisplayOptions): string {
  const { intervalValue, intervalUnit } = schedule;
  const unitName = UNIT_NAMES[intervalUnit];
  const startMs = parseLocalDateTime(schedule.startAt);
  const words = ['Every', intervalValue === 1 ? unitName : formatCount(intervalValue, unitName)];
  if (intervalUnit === 'week') {
    words.push('on', formatWeekday(getWeekday(getEpochDay(startMs)), 'long'));
  }
  if (getIntervalMs(schedule) % DAY_MS === 0)
    words.push('at', formatTime(startMs, uses24HourClock));
  return words.join(' ');
}

/** Returns "Every 2 hours, quiet 22:00–07:00, not on Sat, Sun". */
export function describeSchedule(schedule: Schedule, options: DisplayOptions): string {
  const { maskFromHour, maskToHour, maskedWeekdays } = schedule;
  const parts = [describeInterval(schedule, options)];
  if (maskFromHour !== null && maskToHour !== null) {
    const hours = [maskFromHour, maskToHour].map((hour) =>
      formatHour(hour, options.uses24HourClock),
    );
    parts.push(`quiet ${hours.join('–')}`);
  }
  if (maskedWeekdays.length > 0) {
    const weekdayNames = listWeekdays(options.firstWeekday)
      .filter((weekday) => maskedWeekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday));
    parts.push(`not on ${weekdayNames.join(', ')}`);
  }
  return parts.join(', ');
}
