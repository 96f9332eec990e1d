import type { Period, Timeline } from './period';
import type { Series } from './series';
import type { Measurement } from '@/domain/measurements/measurement';
import type { DayRange } from '@/domain/time/localTime';

/** `secondary` is the diastolic pressure or the sleep quality, and null for other scales. */
export interface TrendValue {
  primary: number;
  secondary: number | null;
}

/** Aggregates measurements or, for labelled units, daily totals. */
export interface Statistics {
  measurementCount: number;
  min: TrendValue;
  average: TrendValue;
  max: TrendValue;
}

export interface Bucket extends Statistics, DayRange {}

export interface ValueCount {
  value: number;
  measurementCount: number;
}

/** The aggregate of one of `DAY_PART_NAMES`: a total for units, otherwise an average. */
export interface DayPart {
  index: number;
  measurementCount: number;
  value: TrendValue;
}

/** Equal parts of the day, from midnight. */
export const DAY_PART_NAMES = ['Night', 'Morning', 'Afternoon', 'Evening'];
export const DAY_PART_HOURS = 24 / DAY_PART_NAMES.length;

export interface Trend {
  series: Series;
  period: Period;
  timeline: Timeline;
  /** Null if the timeline has no measurement. */
  statistics: Statistics | null;
  /** The same for the period before, which 'all' does not have. */
  previousStatistics: Statistics | null;
  /** In time order. A bucket without measurements is absent. */
  buckets: Bucket[];
  /** Empty unless the chart type is 'distribution'. */
  valueCounts: ValueCount[];
  /** Newest first, at most MAX_BUCKET_COUNT. Empty unless the chart type is 'points'. */
  measurements: Measurement[];
}

export interface TrendDetail extends Trend {
  /** The days of `getHeatMapRange` that have measurements. */
  days: Bucket[];
  dayParts: DayPart[];
}

const MIN_TIME_OF_DAY_MEASUREMENT_COUNT = 10;
const MIN_DAY_PART_MEASUREMENT_COUNT = 3;

/** The time of a sleep measurement says when it was recorded, and nothing about the sleep. */
export function hasTimeOfDayView({ series, statistics, dayParts }: TrendDetail): boolean {
  return (
    series.scaleType !== 'sleep' &&
    (statistics?.measurementCount ?? 0) >= MIN_TIME_OF_DAY_MEASUREMENT_COUNT &&
    dayParts.filter(({ measurementCount }) => measurementCount >= MIN_DAY_PART_MEASUREMENT_COUNT)
      .length >= 2
  );
}
