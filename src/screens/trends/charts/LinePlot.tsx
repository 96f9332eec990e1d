import type { ReactNode } from 'react';
import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { PlotArea } from './PlotArea';
import type { PlotLayout } from './plotLayout';
import { useAxisProps } from './useAxisProps';
import type { TimePoint } from '@/domain/trends/timePoints';
import type { TrendValue } from '@/domain/trends/trend';

interface LinePlotProps {
  layout: PlotLayout;
  points: TimePoint[];
  lines: { field: keyof TrendValue; color: string }[];
  backdrop?: ReactNode;
  hasRules?: boolean;
}

const SPARSE_POINT_COUNT = 12;

function getPointRadius({ isCompact }: PlotLayout, pointCount: number): number {
  if (pointCount <= SPARSE_POINT_COUNT) return isCompact ? 4 : 5;
  return isCompact ? 1.75 : 2.75;
}

export function LinePlot(props: LinePlotProps): ReactNode {
  const { layout, points, lines, backdrop, hasRules = true } = props;
  const { width, axis, isCompact } = layout;
  const axisProps = useAxisProps(layout);
  const radius = getPointRadius(layout, points.length);
  const gaps = points.flatMap(({ isConnected }, index) =>
    isConnected || index === 0
      ? []
      : { startIndex: index - 1, endIndex: index, color: 'transparent' },
  );
  const dataSet = lines.map(({ field, color }): DataSet => ({
    data: points.map((point, index) => ({
      value: (point[field] ?? axis.min) - axis.min,
      spacing: ((points[index + 1]?.position ?? 1) - point.position) * width,
    })),
    lineSegments: gaps,
    color,
    dataPointsColor: color,
  }));
  return (
    <PlotArea layout={layout} backdrop={backdrop}>
      <LineChart
        {...axisProps}
        dataSet={dataSet}
        initialSpacing={(points[0]?.position ?? 0) * width}
        endSpacing={radius}
        spacing={0}
        thickness={isCompact ? 2 : 2.5}
        dataPointsRadius={radius}
        hideRules={!hasRules}
      />
    </PlotArea>
  );
}
