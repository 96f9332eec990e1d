import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartLabel } from './ChartLabel';
import { toPlotY, type PlotLayout } from './plotLayout';

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 22;

interface ValueLabelsProps {
  layout: PlotLayout;
  /** `position` runs from 0 at the left of the data to 1 at its right. */
  labels: { position: number; value: number; text: string }[];
}

/** Writes each value above its bar or point. It must follow the plot in the same parent. */
export function ValueLabels({ layout, labels }: ValueLabelsProps): ReactNode {
  return labels.map(({ position, value, text }) => (
    <View
      key={position}
      aria-hidden
      className="absolute items-center"
      style={{
        width: LABEL_WIDTH,
        right: (1 - position) * layout.width - LABEL_WIDTH / 2,
        top: toPlotY(layout, value) - LABEL_HEIGHT,
      }}
    >
      <ChartLabel className="font-semibold text-foreground">{text}</ChartLabel>
    </View>
  ));
}
