import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarPlot } from './BarPlot';
import { ChartLabel } from './ChartLabel';
import { MeasuredView } from './MeasuredView';
import { ValueLabels } from './ValueLabels';
import { PLOT_HEIGHTS, PLOT_INSET, getPlotLeft } from './plotLayout';
import { useSeriesColors } from './useSeriesColors';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { Category } from '@/domain/trends/categories';
import type { ValueAxis } from '@/domain/trends/valueAxis';

interface CategoryChartProps {
  scaleType: ScaleType;
  categories: Category[];
  axis: ValueAxis;
  isCompact?: boolean;
}

/** Every bar is labelled with its value, so the chart needs no cursor. The tallest stands out. */
export function CategoryChart(props: CategoryChartProps): ReactNode {
  const { scaleType, categories, axis, isCompact = false } = props;
  const { primary, secondary } = useSeriesColors(scaleType);
  const height = isCompact ? PLOT_HEIGHTS.compact : PLOT_HEIGHTS.medium;
  const left = getPlotLeft(isCompact);
  const maxValue = Math.max(...categories.map(({ value }) => value ?? 0));
  const maxText = categories.find(({ value }) => value === maxValue)?.valueText;
  const bars = categories.map(({ value, valueText }) =>
    value === null ? null : { value, color: valueText === maxText ? primary : secondary },
  );
  const labels = categories.flatMap(({ value, valueText }, index) =>
    value === null ? [] : { position: (index + 0.5) / categories.length, value, text: valueText },
  );
  return (
    <View
      accessible={!isCompact}
      collapsable={false}
      role="img"
      aria-label={categories.map(({ description }) => description).join('. ')}
      className="gap-1.5 pt-4"
    >
      <MeasuredView height={PLOT_INSET + height}>
        {(width) => {
          const layout = { width: width - left, height, axis, isCompact };
          return (
            <>
              <BarPlot layout={layout} bars={bars} />
              <ValueLabels layout={layout} labels={labels} />
            </>
          );
        }}
      </MeasuredView>
      <View aria-hidden className="flex-row" style={{ paddingLeft: left }}>
        {categories.map(({ label, caption }) => (
          <View key={label} className="flex-1 items-center">
            <ChartLabel
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
              className="text-[11px] xs:text-xs"
            >
              {label}
            </ChartLabel>
            {caption !== undefined && (
              <ChartLabel
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
                className="font-normal text-[11px] xs:text-xs"
              >
                {caption}
              </ChartLabel>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
