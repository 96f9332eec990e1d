import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { PlotArea } from './PlotArea';
import type { PlotLayout } from './plotLayout';
import { useAxisProps } from './useAxisProps';

export interface Bar {
  value: number;
  color: string;
}

interface BarPlotProps {
  layout: PlotLayout;
  /** Evenly spaced. Null leaves a gap. */
  bars: (Bar | null)[];
}

const BAR_WIDTH_FRACTION = 0.64;
const MAX_BAR_WIDTH = 40;
const MAX_BAR_RADIUS = 8;

/** Keeps a recorded zero distinct from a gap. */
const MIN_BAR_HEIGHT = 3;

export function BarPlot({ layout, bars }: BarPlotProps): ReactNode {
  const slotWidth = layout.width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
  const spacing = slotWidth - barWidth;
  const radius = Math.min(MAX_BAR_RADIUS, barWidth / 2);
  // BarChart applies initialSpacing as the padding of two nested views, which can double it.
  const spacer = { value: 0, frontColor: 'transparent', barWidth: spacing / 2, spacing: 0 };
  const items = bars.map((bar) => ({
    value: bar === null ? 0 : bar.value - layout.axis.min,
    frontColor: bar?.color ?? 'transparent',
  }));
  return (
    <PlotArea layout={layout}>
      <BarChart
        {...useAxisProps(layout)}
        data={[spacer, ...items]}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        minHeight={MIN_BAR_HEIGHT}
        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
        // Without a pointer configuration, the chart and each bar are focusable buttons.
        pointerConfig={{}}
      />
    </PlotArea>
  );
}
