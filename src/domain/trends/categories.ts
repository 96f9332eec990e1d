import { formatAmount } from './formatValue';
import { DAY_PART_HOURS, DAY_PART_NAMES, type Trend, type TrendDetail } from './trend';
import { PAIN4_LABELS } from '@/domain/scales/ratings';
import { SCALES } from '@/domain/scales/scales';
import { formatMeasurementCount } from '@/domain/text/count';

/** One bar of a chart whose horizontal axis is not a timeline. */
export interface Category {
  label: string;
  caption?: string;
  /** Null if nothing was recorded. */
  value: number | null;
  valueText: string;
  /** For screen readers. */
  description: string;
}

/** Returns one category for each value of the scale, with its number of measurements. */
export function listValueCategories({ series, statistics, valueCounts }: Trend): Category[] {
  const { min, max } = SCALES[series.scaleType].range;
  return Array.from({ length: max - min + 1 }, (_, index) => {
    const value = min + index;
    const measurementCount =
      valueCounts.find((count) => count.value === value)?.measurementCount ?? 0;
    const percent = Math.round((100 * measurementCount) / (statistics?.measurementCount ?? 1));
    const valueText = measurementCount > 0 && percent === 0 ? '<1%' : `${percent}%`;
    const name = series.scaleType === 'pain4' ? PAIN4_LABELS[value] : undefined;
    return {
      label: name ?? String(value),
      value: measurementCount === 0 ? null : measurementCount,
      valueText,
      description: `${name ?? `Type ${value}`}: ${formatMeasurementCount(measurementCount)}, ${valueText}`,
    };
  });
}

/** Returns "06–12" or "6–12 AM", which is short enough for a quarter of a small chart. */
function formatDayPartHours(index: number, uses24HourClock: boolean): string {
  const hours = [index * DAY_PART_HOURS, (index + 1) * DAY_PART_HOURS];
  if (uses24HourClock) return hours.map((hour) => String(hour).padStart(2, '0')).join('–');
  const range = hours.map((hour) => hour % 12 || 12).join('–');
  return `${range} ${index * DAY_PART_HOURS < 12 ? 'AM' : 'PM'}`;
}

export function listDayPartCategories(trend: TrendDetail, uses24HourClock: boolean): Category[] {
  return DAY_PART_NAMES.map((label, index) => {
    const part = trend.dayParts.find((dayPart) => dayPart.index === index);
    const valueText = part ? formatAmount(trend.series.scaleType, part.value) : '';
    const caption = formatDayPartHours(index, uses24HourClock);
    const finding = part
      ? `${valueText}, ${formatMeasurementCount(part.measurementCount)}`
      : 'no entries';
    return {
      label,
      caption,
      value: part?.value.primary ?? null,
      valueText,
      description: `${label}, ${caption}: ${finding}`,
    };
  });
}
