import { colorKit } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartLabel } from './ChartLabel';
import { toPlotY, type PlotLayout } from './plotLayout';
import type { Bands } from '@/domain/scales/band';
import type { TimePoint } from '@/domain/trends/timePoints';

const MIN_OPACITY = 0.04;
const MAX_OPACITY = 0.2;
const LABEL_HEIGHT = 18;
const LABEL_WIDTH_FRACTION = 0.4;

interface ScoreBandsProps {
  layout: PlotLayout;
  bands: Bands;
  points: TimePoint[];
  color: string;
}

/** Returns the side of a band on which its label is further from the points in that band. */
function getLabelAlignment(points: TimePoint[]): 'flex-start' | 'flex-end' {
  const leftSpace = Math.min(1, ...points.map(({ position }) => position));
  const rightSpace = Math.min(1, ...points.map(({ position }) => 1 - position));
  return leftSpace >= Math.min(rightSpace, LABEL_WIDTH_FRACTION) ? 'flex-start' : 'flex-end';
}

export function ScoreBands({ layout, bands, points, color }: ScoreBandsProps): ReactNode {
  return bands.map((band, index) => {
    const top = toPlotY(layout, bands[index + 1]?.min ?? layout.axis.max);
    const height = toPlotY(layout, band.min) - top;
    const opacity = MIN_OPACITY + ((MAX_OPACITY - MIN_OPACITY) * index) / (bands.length - 1);
    const labelY = top + height - LABEL_HEIGHT / 2;
    const nearbyPoints = points.filter(
      ({ primary }) => Math.abs(toPlotY(layout, primary) - labelY) < LABEL_HEIGHT,
    );
    return (
      <View
        key={band.label}
        className="absolute inset-x-0 justify-end border-t border-surface px-2"
        style={{
          top,
          height,
          alignItems: getLabelAlignment(nearbyPoints),
          backgroundColor: colorKit.setAlpha(color, opacity).hex(),
        }}
      >
        {!layout.isCompact && height >= LABEL_HEIGHT && (
          <ChartLabel className="pb-0.5 font-normal text-foreground">{band.label}</ChartLabel>
        )}
      </View>
    );
  });
}
