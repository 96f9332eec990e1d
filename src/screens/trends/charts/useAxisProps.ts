import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';
import { useResolveClassNames } from 'uniwind';
import { PLOT_INSET, getPlotLeft, type PlotLayout } from './plotLayout';
import { listAxisLabels } from '@/domain/trends/valueAxis';
import { useColor } from '@/hooks/useColor';

type AxisProps = Partial<BarChartPropsType & LineChartPropsType>;

const COMPACT_SECTION_COUNT = 2;

/** The props that lines and bars share. Data must be given relative to `axis.min`. */
export function useAxisProps({ width, height, axis, isCompact }: PlotLayout): AxisProps {
  const labels = listAxisLabels(axis);
  return {
    width,
    height,
    maxValue: axis.max - axis.min,
    noOfSections: isCompact ? COMPACT_SECTION_COUNT : labels.length - 1,
    yAxisLabelTexts: labels,
    yAxisTextStyle: useResolveClassNames('font-medium text-xs text-muted'),
    yAxisLabelWidth: getPlotLeft(isCompact),
    yAxisLabelContainerStyle: { justifyContent: 'flex-end', paddingRight: 6 },
    allowFontScaling: false,
    yAxisExtraHeight: PLOT_INSET,
    yAxisThickness: 0,
    xAxisThickness: 0,
    hideYAxisText: isCompact,
    rulesType: 'solid',
    rulesColor: useColor(isCompact ? 'surface-secondary' : 'border'),
    rulesLength: width,
    endSpacing: 0,
    disableScroll: true,
  };
}
