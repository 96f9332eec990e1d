import { colorKit } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { AreaFill } from './AreaFill';
import { BarPlot, type Bar } from './BarPlot';
import { LinePlot } from './LinePlot';
import { ScoreBands } from './ScoreBands';
import type { PlotLayout } from './plotLayout';
import { useSeriesColors } from './useSeriesColors';
import { SLEEP_QUALITY_RANGE } from '@/domain/scales/sleep';
import { getChartType } from '@/domain/trends/chartType';
import { getScoreBands } from '@/domain/trends/formatValue';
import { countBuckets } from '@/domain/trends/period';
import type { TimePoint } from '@/domain/trends/timePoints';
import type { Trend } from '@/domain/trends/trend';

interface TimePlotProps {
  trend: Trend;
  points: TimePoint[];
  layout: PlotLayout;
}

const MIN_BAR_OPACITY = 0.25;

/** A sleep bar is stronger for a better quality. */
function listBars({ timeline }: Trend, points: TimePoint[], color: string): (Bar | null)[] {
  const bars = new Array<Bar | null>(countBuckets(timeline)).fill(null);
  for (const { position, primary, secondary } of points) {
    const strength = (secondary ?? SLEEP_QUALITY_RANGE.max) / SLEEP_QUALITY_RANGE.max;
    bars[Math.floor(position * bars.length)] = {
      value: primary,
      color: colorKit.setAlpha(color, MIN_BAR_OPACITY + (1 - MIN_BAR_OPACITY) * strength).hex(),
    };
  }
  return bars;
}

/** The values of `trend` against time, in the form that suits its scale. */
export function TimePlot({ trend, points, layout }: TimePlotProps): ReactNode {
  const { scaleType } = trend.series;
  const colors = useSeriesColors(scaleType);
  if (getChartType(trend.series) === 'bars') {
    return <BarPlot layout={layout} bars={listBars(trend, points, colors.primary)} />;
  }
  const bands = getScoreBands(scaleType);
  const fields = scaleType === 'bp' ? (['primary', 'secondary'] as const) : (['primary'] as const);
  return (
    <LinePlot
      layout={layout}
      points={points}
      lines={fields.map((field) => ({ field, color: colors[field] }))}
      hasRules={bands === null}
      backdrop={
        bands === null ? (
          <AreaFill layout={layout} points={points} color={colors.primary} />
        ) : (
          <ScoreBands layout={layout} bands={bands} points={points} color={colors.primary} />
        )
      }
    />
  );
}
