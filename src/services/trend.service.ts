import type { ServiceContext } from './serviceContext';
import {
  selectBuckets,
  selectDayParts,
  selectLatestMeasurements,
  selectValueCounts,
} from '@/database/trend.repository';
import { selectSeries } from '@/database/trendSeries.repository';
import { SCALE_TYPES } from '@/domain/scales/scaleType';
import type { EpochDay } from '@/domain/time/localTime';
import { getChartType } from '@/domain/trends/chartType';
import {
  countDays,
  getHeatMapRange,
  getPreviousRange,
  getTimeline,
  type OverviewPeriod,
  type Period,
} from '@/domain/trends/period';
import {
  getSeriesId,
  isUnlabelledUnits,
  type Series,
  type SeriesKey,
} from '@/domain/trends/series';
import type { Bucket, Trend, TrendDetail } from '@/domain/trends/trend';
import type { Database } from '@/platform/database';

interface PeriodRequest {
  period: Period;
  today: EpochDay;
  /** Requests an earlier period. See `getTimeline`. */
  endDay?: EpochDay;
}

export interface TrendService {
  /** Returns a trend for each series that has measurements, in display order. */
  listTrends(period: OverviewPeriod, today: EpochDay): Promise<Trend[]>;
  /** Returns null if the series has no measurement in any period. */
  findTrendDetail(key: SeriesKey, request: PeriodRequest): Promise<TrendDetail | null>;
}

/** Today's total is still growing, so it would pull down the average and the lowest day. */
async function excludeToday(
  database: Database,
  series: Series,
  total: Bucket,
  today: EpochDay,
): Promise<Bucket> {
  if (total.lastDay < today) return total;
  const timeline = {
    firstDay: total.firstDay,
    lastDay: today - 1,
    bucketDayCount: countDays(total),
  };
  const [past] = await selectBuckets(database, series, timeline);
  return past === undefined ? total : { ...total, min: past.min, average: past.average };
}

async function readTrend(
  database: Database,
  series: Series,
  request: PeriodRequest,
): Promise<Trend> {
  const { period } = request;
  const chartType = getChartType(series);
  const timeline = getTimeline(series, request);
  const totals = await selectBuckets(database, series, {
    firstDay: (period === 'all' ? timeline : getPreviousRange(timeline)).firstDay,
    lastDay: timeline.lastDay,
    bucketDayCount: countDays(timeline),
  });
  const current = totals.find(({ firstDay }) => firstDay === timeline.firstDay) ?? null;
  const hasBuckets = chartType === 'line' || chartType === 'bars';
  return {
    series,
    period,
    timeline,
    statistics:
      current && series.scaleType === 'units'
        ? await excludeToday(database, series, current, request.today)
        : current,
    previousStatistics: totals.find(({ firstDay }) => firstDay < timeline.firstDay) ?? null,
    buckets: hasBuckets ? await selectBuckets(database, series, timeline) : [],
    valueCounts:
      chartType === 'distribution' ? await selectValueCounts(database, series, timeline) : [],
    measurements:
      chartType === 'points' ? await selectLatestMeasurements(database, series, timeline) : [],
  };
}

export function createTrendService({ connection }: ServiceContext): TrendService {
  return {
    listTrends: (period, today) =>
      connection.runQuery(async (database) => {
        const trends: Trend[] = [];
        for (const scaleType of SCALE_TYPES) {
          for (const series of await selectSeries(database, scaleType)) {
            trends.push(await readTrend(database, series, { period, today }));
          }
        }
        return trends;
      }),

    findTrendDetail: (key, request) =>
      connection.runQuery(async (database) => {
        const seriesList = await selectSeries(database, key.scaleType);
        const series = seriesList.find((other) => getSeriesId(other) === getSeriesId(key));
        if (series === undefined) return null;
        const trend = await readTrend(database, series, request);
        if (isUnlabelledUnits(series)) return { ...trend, days: [], dayParts: [] };
        const heatMapRange = getHeatMapRange(trend.period, trend.timeline);
        return {
          ...trend,
          days: await selectBuckets(database, series, { ...heatMapRange, bucketDayCount: 1 }),
          dayParts: await selectDayParts(database, series, trend.timeline),
        };
      }),
  };
}
