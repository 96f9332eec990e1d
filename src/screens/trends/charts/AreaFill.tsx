import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { toPlotY, type PlotLayout } from './plotLayout';
import { splitAtGaps, type TimePoint } from '@/domain/trends/timePoints';

/** The width of the area below a point that has a gap on both sides. */
const STEM_WIDTH = 6;

interface AreaFillProps {
  layout: PlotLayout;
  points: TimePoint[];
  color: string;
}

/**
 * Shades from the primary values down to the secondary ones or, without those, to the baseline.
 * gifted-charts cannot interrupt an area at a gap.
 */
export function AreaFill({ layout, points, color }: AreaFillProps): ReactNode {
  const gradientId = useId();
  const { width, axis } = layout;
  const isRange = points.some(({ secondary }) => secondary !== null);
  const toVertex = (position: number, value: number): string =>
    `${position * width},${toPlotY(layout, value)}`;
  const segments = splitAtGaps(points).map((segment) =>
    segment.length > 1
      ? segment
      : segment.flatMap((point) =>
          [-1, 1].map((side) => ({
            ...point,
            position: point.position + (side * STEM_WIDTH) / 2 / width,
          })),
        ),
  );
  return (
    <Svg width={width} height={toPlotY(layout, axis.min)}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={isRange ? 0.2 : 0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={isRange ? 0.08 : 0.02} />
        </LinearGradient>
      </Defs>
      {segments.map((segment, index) => (
        <Polygon
          key={index}
          fill={`url(#${gradientId})`}
          points={[
            ...segment.map(({ position, primary }) => toVertex(position, primary)),
            ...segment
              .map(({ position, secondary }) => toVertex(position, secondary ?? axis.min))
              .reverse(),
          ].join(' ')}
        />
      ))}
    </Svg>
  );
}
