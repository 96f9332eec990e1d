import { getChartType } from './chartType';
import { formatAmount, getScoreBands, summarizeAverage } from './formatValue';
import { getSeriesTitle, isUnlabelledUnits } from './series';
import type { Trend, ValueCount } from './trend';
import type { ValueSummary } from '@/domain/scales/scaleDefinition';
import { summarizeValue } from '@/domain/scales/scales';
import { formatMeasurementCount } from '@/domain/text/count';
import { toCalendarDate, type DayRange, type EpochDay } from '@/domain/time/localTime';
import { formatDate, formatDay, formatMonth } from '@/domain/time/timeFormat';

/** Returns "5 Jan – 11 Jan", "13 Dec 2026 – 11 Jan 2027" or, for one day, "Mon 4 Jan". */
export function formatDayRange({ firstDay, lastDay }: DayRange, today: EpochDay): string {
  if (firstDay === lastDay) return formatDay(firstDay, today);
  const isSameYear = toCalendarDate(firstDay).year === toCalendarDate(lastDay).year;
  return `${formatDate(firstDay, lastDay)} – ${formatDate(lastDay, isSameYear ? today : undefined)}`;
}

export function formatMonthAndYear(epochDay: EpochDay, length: 'short' | 'long'): string {
  const { year, month } = toCalendarDate(epochDay);
  return `${formatMonth(month, length)} ${year}`;
}

export interface Headline extends ValueSummary {
  label: string;
}

function describeCommonTypes(valueCounts: ValueCount[]): string {
  const maxCount = Math.max(...valueCounts.map(({ measurementCount }) => measurementCount));
  const types = valueCounts.filter(({ measurementCount }) => measurementCount === maxCount);
  return `Most often ${types.map(({ value }) => value).join(', ')}`;
}

/** The average or, for unlabelled units, the latest measurement. Null for an empty period. */
export function getHeadline({
  series,
  statistics,
  measurements,
  valueCounts,
}: Trend): Headline | null {
  const [latestMeasurement] = measurements;
  if (latestMeasurement) return { label: 'Latest', ...summarizeValue(latestMeasurement.value) };
  if (statistics === null) return null;
  const summary = summarizeAverage(series.scaleType, statistics.average);
  if (statistics.measurementCount > 1) {
    const meaning =
      series.scaleType === 'bristol' ? describeCommonTypes(valueCounts) : summary.meaning;
    return { label: 'Average', ...summary, meaning };
  }
  const value = statistics.average.primary;
  const isUnits = series.scaleType === 'units';
  return {
    label: 'One entry',
    ...(isUnits ? summarizeValue({ scaleType: 'units', value, unitLabel: null }) : summary),
  };
}

/** The text alternative to a chart against time. Its card states the average and the change. */
export function describeExtremes({ series, statistics, timeline }: Trend, today: EpochDay): string {
  const subject = `Chart of ${getSeriesTitle(series)}, ${formatDayRange(timeline, today)}`;
  if (statistics === null) return `${subject}: no entries`;
  const summary = `${subject}: ${formatMeasurementCount(statistics.measurementCount)}`;
  // The statistics of units are those of daily totals, which mean nothing without a label.
  if (isUnlabelledUnits(series)) return `${summary}, shown singly`;
  const min = formatAmount(series.scaleType, statistics.min);
  const max = formatAmount(series.scaleType, statistics.max);
  return min === max ? `${summary}, at ${min}` : `${summary}, from ${min} to ${max}`;
}

function describeMarks({ series, timeline, statistics, measurements }: Trend): string {
  if (isUnlabelledUnits(series)) {
    return measurements.length === statistics?.measurementCount
      ? 'Each point is one entry.'
      : `Each point is one of the latest ${measurements.length} entries.`;
  }
  const isDaily = timeline.bucketDayCount === 1;
  const weekCount = timeline.bucketDayCount / 7;
  const weeks = weekCount === 1 ? 'a week' : `${weekCount} weeks`;
  const span = isDaily ? 'a day' : weeks;
  if (series.scaleType === 'units') {
    const total = isDaily ? 'the total for' : 'the average daily total over';
    return `Each bar is ${total} ${span}. Days without entries are left out.`;
  }
  return `Each ${getChartType(series) === 'bars' ? 'bar' : 'point'} is the average of ${span}.`;
}

/** Explains how to read the chart on the detail screen. */
export function describeChart(trend: Trend): string {
  const { scaleType } = trend.series;
  if (scaleType === 'pain4') return 'Entries at each level of pain.';
  if (scaleType === 'bristol') {
    return 'Entries of each type. Types 1 and 2 are hard, 3 to 5 typical, and 6 and 7 loose.';
  }
  const caveat = getScoreBands(scaleType) ? ' The bands describe a score, not a diagnosis.' : '';
  return `${describeMarks(trend)} Touch the chart for a value.${caveat}`;
}
