import { getMonthRange, listDays } from './period';
import type { Bucket } from './trend';
import type { NumberRange } from '@/domain/scales/range';
import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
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

/**
 * Returns the range of `values`, since most people use a small part of a scale. On a rating or a
 * questionnaire it is widened to half the scale, so that a mild day never has the strongest shade.
 */
function getShadedRange(scaleType: ScaleType, values: number[]): NumberRange {
  const used = { min: Math.min(...values), max: Math.max(...values) };
  if (scaleType === 'bp' || scaleType === 'sleep' || scaleType === 'units') return used;
  const { range } = SCALES[scaleType];
  const minSpan = (range.max - range.min) / 2;
  const max = Math.min(range.max, Math.max(used.max, used.min + minSpan));
  return { min: Math.min(used.min, max - minSpan), max };
}

export function createHeatMap(scaleType: ScaleType, days: Bucket[]): HeatMap {
  const values = days.map(({ average }) => average.primary);
  const { min, max } = getShadedRange(scaleType, values);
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
