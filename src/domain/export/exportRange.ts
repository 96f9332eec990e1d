import type { DayRange, EpochDay } from '@/domain/time/localTime';
import { formatDate } from '@/domain/time/timeFormat';

export type RangePreset = 'all' | 'last7Days' | 'last30Days' | 'custom';

export interface RangeChoice {
  preset: RangePreset;
  /** Null until the user picks a date, which leaves `custom` at the last 30 days. */
  customRange: DayRange | null;
}

/** Returns undefined for all dates. The last 7 or 30 days include `today`. */
export function resolveDayRange(choice: RangeChoice, today: EpochDay): DayRange | undefined {
  const { preset, customRange } = choice;
  if (preset === 'all') return undefined;
  if (preset === 'custom' && customRange !== null) return customRange;
  const dayCount = preset === 'last7Days' ? 7 : 30;
  return { firstDay: today - dayCount + 1, lastDay: today };
}

export function findDayRangeError(dayRange: DayRange | undefined): string | null {
  return dayRange !== undefined && dayRange.firstDay > dayRange.lastDay
    ? 'The start date is after the end date. Change one of them.'
    : null;
}

/** Returns "5 Jan to 11 Jan", or one date for one day. `today` is as in `formatDate`. */
export function formatExportRange({ firstDay, lastDay }: DayRange, today?: EpochDay): string {
  const firstDate = formatDate(firstDay, today);
  return firstDay === lastDay ? firstDate : `${firstDate} to ${formatDate(lastDay, today)}`;
}
