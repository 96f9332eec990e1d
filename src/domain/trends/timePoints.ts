import { formatDayRange } from './describeTrend';
import { formatSummary, summarizeAverage } from './formatValue';
import { countDays } from './period';
import { getTimePosition } from './timeAxis';
import type { Bucket, Trend, TrendValue } from './trend';
import { getTakenLocalMs } from '@/domain/measurements/measurement';
import type { ScaleType } from '@/domain/scales/scaleType';
import { summarizeValue } from '@/domain/scales/scales';
import { formatCount, formatMeasurementCount } from '@/domain/text/count';
import { DAY_MS } from '@/domain/time/duration';
import type { EpochDay } from '@/domain/time/localTime';
import { formatDayAndTime } from '@/domain/time/timeFormat';

export interface TimePoint extends TrendValue {
  /** From 0 at the start of the timeline to 1 at its end. */
  position: number;
  /** False if a gap separates the point from the one before. */
  isConnected: boolean;
  valueText: string;
  timeText: string;
}

export function describeBucketValue(scaleType: ScaleType, bucket: Bucket): string {
  return scaleType === 'units' && countDays(bucket) === 1
    ? formatCount(bucket.average.primary, 'unit')
    : formatSummary(summarizeAverage(scaleType, bucket.average));
}

/** Returns the points of a chart of `trend`, in time order. */
export function listTimePoints(
  { series, timeline, buckets, measurements }: Trend,
  timeOptions: { today: EpochDay; uses24HourClock: boolean },
): TimePoint[] {
  const bucketPoints = buckets.map((bucket, index) => ({
    ...bucket.average,
    position: getTimePosition(timeline, bucket),
    isConnected: buckets[index - 1]?.lastDay === bucket.firstDay - 1,
    valueText: describeBucketValue(series.scaleType, bucket),
    timeText: `${formatDayRange(bucket, timeOptions.today)} · ${formatMeasurementCount(bucket.measurementCount)}`,
  }));
  const measurementPoints = measurements.flatMap((measurement) => {
    if (measurement.value.scaleType !== 'units') return [];
    const localMs = getTakenLocalMs(measurement);
    return {
      primary: measurement.value.value,
      secondary: null,
      position: (localMs / DAY_MS - timeline.firstDay) / countDays(timeline),
      isConnected: false,
      valueText: formatSummary(summarizeValue(measurement.value)),
      timeText: formatDayAndTime(localMs, timeOptions),
    };
  });
  return [...bucketPoints, ...measurementPoints].sort((a, b) => a.position - b.position);
}

/** Splits `points` at each gap. */
export function splitAtGaps(points: TimePoint[]): TimePoint[][] {
  const segments: TimePoint[][] = [];
  for (const point of points) {
    if (point.isConnected) segments[segments.length - 1]?.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** Returns -1 if `points` is empty. */
export function findNearestIndex(points: TimePoint[], position: number): number {
  const distances = points.map((point) => Math.abs(point.position - position));
  return distances.indexOf(Math.min(...distances));
}
