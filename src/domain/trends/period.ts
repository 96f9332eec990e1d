import {
  fromCalendarDate,
  toCalendarDate,
  type DayRange,
  type EpochDay,
} from '@/domain/time/localTime';

export type Period = 'week' | 'month' | 'year' | 'all';

export type OverviewPeriod = Extract<Period, 'week' | 'month'>;

/** A day range that divides evenly into buckets of `bucketDayCount` days. */
export interface Timeline extends DayRange {
  bucketDayCount: number;
}

export const MAX_BUCKET_COUNT = 60;
export const PERIOD_DAY_COUNTS = { week: 7, month: 30, year: 364 };

/** Local dates differ by up to two days between time zones. */
const MAX_ZONE_DAY_DIFFERENCE = 2;

export function countDays({ firstDay, lastDay }: DayRange): number {
  return lastDay - firstDay + 1;
}

export function listDays(range: DayRange): EpochDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => range.firstDay + index);
}

export function countBuckets(timeline: Timeline): number {
  return countDays(timeline) / timeline.bucketDayCount;
}

/** Returns the calendar month that is `monthOffset` months after that of `epochDay`. */
export function getMonthRange(epochDay: EpochDay, monthOffset = 0): DayRange {
  const { year, month } = toCalendarDate(epochDay);
  return {
    firstDay: fromCalendarDate({ year, month: month + monthOffset, day: 1 }),
    lastDay: fromCalendarDate({ year, month: month + monthOffset + 1, day: 0 }),
  };
}

export function getPreviousRange(range: DayRange): DayRange {
  return { firstDay: range.firstDay - countDays(range), lastDay: range.firstDay - 1 };
}

/** Returns `today`, or the later date of a measurement that was taken in a time zone further east. */
export function getCurrentEndDay(extent: DayRange, today: EpochDay): EpochDay {
  const isAhead = extent.lastDay > today && extent.lastDay <= today + MAX_ZONE_DAY_DIFFERENCE;
  return isAhead ? extent.lastDay : today;
}

function createTimeline(lastDay: EpochDay, minDayCount: number): Timeline {
  const bucketDayCount =
    minDayCount <= MAX_BUCKET_COUNT ? 1 : 7 * Math.ceil(minDayCount / (7 * MAX_BUCKET_COUNT));
  const dayCount = bucketDayCount * Math.ceil(minDayCount / bucketDayCount);
  return { firstDay: lastDay - dayCount + 1, lastDay, bucketDayCount };
}

/**
 * Returns the period that ends on `endDay`. Without `endDay` it is the current period or, if
 * `extent` lies outside that, the one that ends with the last measurement.
 */
export function getTimeline(
  extent: DayRange,
  { period, today, endDay }: { period: Period; today: EpochDay; endDay?: EpochDay },
): Timeline {
  if (period === 'all') {
    return createTimeline(extent.lastDay, Math.max(countDays(extent), PERIOD_DAY_COUNTS.week));
  }
  const dayCount = PERIOD_DAY_COUNTS[period];
  if (endDay !== undefined) return createTimeline(endDay, dayCount);
  const current = createTimeline(getCurrentEndDay(extent, today), dayCount);
  const isOverlapping = extent.lastDay >= current.firstDay && extent.firstDay <= current.lastDay;
  return isOverlapping ? current : createTimeline(extent.lastDay, dayCount);
}

export function isLongPeriod(period: Period): boolean {
  return period === 'year' || period === 'all';
}

/** A long period's heat map holds its last 12 calendar months, in full. */
export function getHeatMapRange(period: Period, range: DayRange): DayRange {
  if (!isLongPeriod(period)) return range;
  return {
    firstDay: getMonthRange(range.lastDay, -11).firstDay,
    lastDay: getMonthRange(range.lastDay).lastDay,
  };
}
