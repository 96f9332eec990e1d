import type { ValueAxis } from '@/domain/trends/valueAxis';

export const PLOT_HEIGHTS = { compact: 60, medium: 132, large: 180 };

/** The space above the value axis, which keeps a point at its maximum from being clipped. */
export const PLOT_INSET = 10;

export const VALUE_LABEL_WIDTH = 30;

/** Chart labels have fixed positions, so they grow little with the system's text size. */
export const MAX_LABEL_SCALE = 1.2;

/** `width` and `height` are those of the area that holds the data, without labels. */
export interface PlotLayout {
  width: number;
  height: number;
  axis: ValueAxis;
  /** A compact plot has no value labels. */
  isCompact: boolean;
}

export function getPlotLeft(isCompact: boolean): number {
  return isCompact ? 0 : VALUE_LABEL_WIDTH;
}

/** Returns the distance of `value` from the top of the chart's container. */
export function toPlotY({ height, axis }: PlotLayout, value: number): number {
  return PLOT_INSET + (height * (axis.max - value)) / (axis.max - axis.min);
}
