import { formatAmount, roundAmount } from './formatValue';
import { PERIOD_DAY_COUNTS } from './period';
import type { Trend } from './trend';
import { SCALE_AXES } from './valueAxis';
import type { ScaleType } from '@/domain/scales/scaleType';

/** The difference between the averages of a period and of the period before. */
export interface Change {
  /** 'mixed' means that the two pressures moved in opposite directions. */
  direction: 'up' | 'down' | 'mixed' | 'none' | 'unknown';
  /** Such as "0.8 lower". */
  phrase: string;
  /** Such as "0.8 lower than the 30 days before". */
  sentence: string;
}

const HIGHLIGHT_COUNT = 3;
const MIN_HIGHLIGHT_MEASUREMENT_COUNT = 3;

const NON_POINT_SCALES: ScaleType[] = ['sleep', 'units', 'bp', 'bristol'];

const DIRECTION_WORDS: Partial<Record<ScaleType, [down: string, up: string]>> = {
  bristol: ['firmer on average', 'looser on average'],
  sleep: ['shorter', 'longer'],
  units: ['fewer a day', 'more a day'],
};

function describeDifference(scaleType: ScaleType, difference: number): string {
  if (difference === 0) return 'no different';
  const [down, up] = DIRECTION_WORDS[scaleType] ?? ['lower', 'higher'];
  const amount = formatAmount(scaleType, { primary: Math.abs(difference), secondary: null });
  const unit = NON_POINT_SCALES.includes(scaleType) ? '' : ` point${amount === '1' ? '' : 's'}`;
  return `${amount}${unit} ${difference < 0 ? down : up}`;
}

/** Returns null for the period 'all', and for a period without measurements. */
export function describeChange(trend: Trend): Change | null {
  const { period, statistics, previousStatistics } = trend;
  const { scaleType } = trend.series;
  if (period === 'all' || statistics === null) return null;
  const before = `the ${period === 'year' ? 'year' : `${PERIOD_DAY_COUNTS[period]} days`} before`;
  if (previousStatistics === null) {
    return { direction: 'unknown', phrase: '', sentence: `No entries in ${before}` };
  }

  const getDifference = (field: 'primary' | 'secondary'): number => {
    const exact = (statistics.average[field] ?? 0) - (previousStatistics.average[field] ?? 0);
    return Math.sign(exact) * roundAmount(scaleType, Math.abs(exact));
  };
  const primary = getDifference('primary');
  const diastolic = scaleType === 'bp' ? getDifference('secondary') : 0;
  if (primary === 0 && diastolic === 0) {
    return { direction: 'none', phrase: '', sentence: `About the same as ${before}` };
  }

  const phrase =
    scaleType === 'bp'
      ? `Systolic ${describeDifference('bp', primary)}, diastolic ${describeDifference('bp', diastolic)}`
      : describeDifference(scaleType, primary);
  const commonDirection = primary + diastolic < 0 ? 'down' : 'up';
  return {
    direction: primary * diastolic < 0 ? 'mixed' : commonDirection,
    phrase,
    sentence: `${phrase} than ${before}`,
  };
}

/** Returns the change as a fraction of the scale's range, or 0 if it cannot be ranked. */
function getRelativeChange({ series, statistics, previousStatistics }: Trend): number {
  if (statistics === null || previousStatistics === null) return 0;
  if (series.scaleType === 'units' || series.scaleType === 'bristol') return 0;
  const measurementCount = Math.min(
    statistics.measurementCount,
    previousStatistics.measurementCount,
  );
  if (measurementCount < MIN_HIGHLIGHT_MEASUREMENT_COUNT) return 0;
  const { min, max } = SCALE_AXES[series.scaleType];
  const difference = Math.abs(statistics.average.primary - previousStatistics.average.primary);
  return roundAmount(series.scaleType, difference) / (max - min);
}

/** Returns the trends whose average changed most, the largest change first. */
export function listLargestChanges(trends: Trend[]): Trend[] {
  return trends
    .filter((trend) => getRelativeChange(trend) > 0)
    .sort((a, b) => getRelativeChange(b) - getRelativeChange(a))
    .slice(0, HIGHLIGHT_COUNT);
}
