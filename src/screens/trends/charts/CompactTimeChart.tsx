import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MeasuredView } from './MeasuredView';
import { TIME_LABELS_HEIGHT, TimeLabels } from './TimeLabels';
import { TimePlot } from './TimePlot';
import { ValueLabels } from './ValueLabels';
import { PLOT_HEIGHTS, PLOT_INSET } from './plotLayout';
import { describeExtremes } from '@/domain/trends/describeTrend';
import { formatShortAmount } from '@/domain/trends/formatValue';
import { listTimePoints, type TimePoint } from '@/domain/trends/timePoints';
import type { Trend } from '@/domain/trends/trend';
import { getCompactAxis } from '@/domain/trends/valueAxis';
import { useLocalTime } from '@/hooks/useLocalTime';

const MIN_LABEL_DISTANCE = 28;

function hasSpaceForLabels(points: TimePoint[], width: number): boolean {
  return points.every(
    ({ position }, index) =>
      ((points[index + 1]?.position ?? Infinity) - position) * width >= MIN_LABEL_DISTANCE,
  );
}

/** The chart of a card on the Trends tab. Points that are far enough apart show their values. */
export function CompactTimeChart({ trend }: { trend: Trend }): ReactNode {
  const { scaleType } = trend.series;
  const localTime = useLocalTime();
  const points = listTimePoints(trend, localTime);
  const axis = getCompactAxis(scaleType, points);
  const height = PLOT_HEIGHTS.compact;
  const labels = points.map(({ position, primary }) => ({
    position,
    value: primary,
    text: formatShortAmount(scaleType, primary),
  }));
  return (
    <View
      collapsable={false}
      role="img"
      aria-label={describeExtremes(trend, localTime.today)}
      className="pt-3"
    >
      <MeasuredView height={PLOT_INSET + height + TIME_LABELS_HEIGHT}>
        {(width) => {
          const layout = { width, height, axis, isCompact: true };
          return (
            <>
              <TimePlot trend={trend} points={points} layout={layout} />
              {hasSpaceForLabels(points, width) && <ValueLabels layout={layout} labels={labels} />}
              <TimeLabels range={trend.timeline} width={width} />
            </>
          );
        }}
      </MeasuredView>
    </View>
  );
}
