import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCursor, TOOLTIP_HEIGHT } from './ChartCursor';
import { ChartLabel } from './ChartLabel';
import { LinePlot } from './LinePlot';
import { MeasuredView } from './MeasuredView';
import { TIME_LABELS_HEIGHT, TimeLabels } from './TimeLabels';
import { TimePlot } from './TimePlot';
import { PLOT_HEIGHTS, PLOT_INSET, VALUE_LABEL_WIDTH } from './plotLayout';
import { useSeriesColors } from './useSeriesColors';
import { describeExtremes } from '@/domain/trends/describeTrend';
import { listTimePoints } from '@/domain/trends/timePoints';
import type { Trend } from '@/domain/trends/trend';
import { SLEEP_QUALITY_AXIS, getValueAxis } from '@/domain/trends/valueAxis';
import { useLocalTime } from '@/hooks/useLocalTime';

/** The chart of a detail screen. Sleep has a second plot, for quality, on the same time axis. */
export function TimeChart({ trend }: { trend: Trend }): ReactNode {
  const localTime = useLocalTime();
  const { scaleType } = trend.series;
  const color = useSeriesColors(scaleType).primary;
  const points = listTimePoints(trend, localTime);
  const isSleep = scaleType === 'sleep';
  const height = isSleep ? PLOT_HEIGHTS.medium : PLOT_HEIGHTS.large;
  const axis = getValueAxis(scaleType, points);
  return (
    <MeasuredView height={TOOLTIP_HEIGHT + PLOT_INSET + height + TIME_LABELS_HEIGHT}>
      {(chartWidth) => {
        const layout = { width: chartWidth - VALUE_LABEL_WIDTH, height, axis, isCompact: false };
        return (
          <>
            <View style={{ paddingTop: TOOLTIP_HEIGHT }}>
              {isSleep && <ChartLabel className="pb-1 text-foreground">Hours</ChartLabel>}
              <TimePlot trend={trend} points={points} layout={layout} />
              {isSleep && (
                <>
                  <ChartLabel className="pt-5 pb-1 text-foreground">Quality</ChartLabel>
                  <LinePlot
                    layout={{ ...layout, height: PLOT_HEIGHTS.compact, axis: SLEEP_QUALITY_AXIS }}
                    points={points}
                    lines={[{ field: 'secondary', color }]}
                  />
                </>
              )}
              <ChartCursor
                key={JSON.stringify(trend.timeline)}
                points={points}
                width={layout.width}
                color={color}
                summary={describeExtremes(trend, localTime.today)}
              />
            </View>
            <TimeLabels range={trend.timeline} width={layout.width} />
          </>
        );
      }}
    </MeasuredView>
  );
}
