import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PLOT_INSET, getPlotLeft, type PlotLayout } from './plotLayout';

interface PlotAreaProps {
  layout: PlotLayout;
  /** Drawn behind the chart, from the left edge of the data. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** Holds a gifted chart above its baseline. Touch and screen readers are left to the parent. */
export function PlotArea({ layout, backdrop, children }: PlotAreaProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none"
      style={{ height: PLOT_INSET + layout.height }}
    >
      <View
        className="absolute inset-y-0 right-0 border-b border-border"
        style={{ left: getPlotLeft(layout.isCompact) }}
      >
        {backdrop}
      </View>
      {children}
    </View>
  );
}
