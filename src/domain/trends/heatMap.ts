import { getMonthRange, listDays } from './period';
import type { Bucket } from './trend';
import { getWeekday, type DayRange, type EpochDay } from '@/domain/time/localTime';

export const HEAT_LEVEL_COUNT = 4;

interface HeatMapDay extends Bucket {
  /** From 0 for the lowest day to HEAT_LEVEL_COUNT - 1 for the highest. */
  level: number;
}

export interface HeatMap {
  days: Map<EpochDay, HeatMapDay>;
  min: number;
  max: number;
}

/** Levels divide the range of `days`, since most people use a small part of a scale's range. */
export function createHeatMap(days: Bucket[]): HeatMap {
  const values = days.map(({ average }) => average.primary);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const getLevel = (value: number): number => {
    const fraction = max === min ? 0.5 : (value - min) / (max - min);
    return Math.min(HEAT_LEVEL_COUNT - 1, Math.floor(fraction * HEAT_LEVEL_COUNT));
  };
  return {
    days: new Map(
      days.map((day) => [day.firstDay, { ...day, level: getLevel(day.average.primary) }]),
    ),
    min,
    max,
  };
}

/** Returns rows of seven days that start on `firstWeekday`. A day outside `range` is null. */
export function listWeeks(range: DayRange, firstWeekday: number): (EpochDay | null)[][] {
  const days = listDays(range);
  const leadingCount = (getWeekday(range.firstDay) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCount + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (__, column) => days[row * 7 + column - leadingCount] ?? null),
  );
}

/** Returns the calendar months that overlap `range`. */
export function listMonths(range: DayRange): DayRange[] {
  const months: DayRange[] = [];
  let month = getMonthRange(range.firstDay);
  while (month.firstDay <= range.lastDay) {
    months.push(month);
    month = getMonthRange(month.firstDay, 1);
  }
  return months;
}
