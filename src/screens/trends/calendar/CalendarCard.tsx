import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayGrid } from './DayGrid';
import { MonthTile } from './MonthTile';
import { useHeatColors } from './useHeatColors';
import { IconButton } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { ScaleType } from '@/domain/scales/scaleType';
import type { DayRange } from '@/domain/time/localTime';
import { formatMonthAndYear } from '@/domain/trends/describeTrend';
import { formatShortAmount } from '@/domain/trends/formatValue';
import { createHeatMap, listMonths, type HeatMap } from '@/domain/trends/heatMap';
import { getHeatMapRange, isLongPeriod } from '@/domain/trends/period';
import type { TrendDetail } from '@/domain/trends/trend';

const QUANTITY_NAMES: Partial<Record<ScaleType, string>> = {
  sleep: 'Hours slept',
  units: 'Daily total',
  bp: 'Average systolic',
};

function Legend({ scaleType, heatMap }: { scaleType: ScaleType; heatMap: HeatMap }): ReactNode {
  const colors = useHeatColors(scaleType);
  const [min, max] = [heatMap.min, heatMap.max].map((value) => formatShortAmount(scaleType, value));
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 xs:px-2">
      <Text variant="footnote">{QUANTITY_NAMES[scaleType] ?? 'Daily average'}</Text>
      {min !== max && (
        <View
          accessible
          role="img"
          aria-label={`Shaded from ${min} to ${max}`}
          className="flex-row items-center gap-1"
        >
          <Text variant="footnote">{min}</Text>
          {colors.map((backgroundColor, level) => (
            <View key={level} className="size-3.5 rounded-full" style={{ backgroundColor }} />
          ))}
          <Text variant="footnote">{max}</Text>
        </View>
      )}
    </View>
  );
}

/** The heat map. A long period shows its months in miniature, and then the one that is chosen. */
export function CalendarCard({ trend }: { trend: TrendDetail }): ReactNode {
  const { series, period, timeline, days } = trend;
  const [selectedMonth, setSelectedMonth] = useState<DayRange | null>(null);
  const gridProps = {
    scaleType: series.scaleType,
    heatMap: createHeatMap(trend.series.scaleType, days),
  };
  const { firstDay, lastDay } = getHeatMapRange(period, timeline);
  const unitLabels =
    series.unitLabel === null ? undefined : [series.unitLabel, ...series.labelVariants];
  const dayRange = isLongPeriod(period) ? selectedMonth : timeline;
  return (
    // On the narrowest phones the card is wider than its neighbours, to fit seven 44 pt days.
    <Card className="-mx-3 px-0.5 xs:mx-0 xs:px-2">
      <View className="px-3 xs:px-2">
        <CardHeader
          icon={CalendarDays}
          hue={SCALE_APPEARANCE[series.scaleType].hue}
          title={selectedMonth ? formatMonthAndYear(selectedMonth.firstDay, 'long') : 'Calendar'}
          caption={dayRange ? 'Choose a day to open it' : 'Choose a month to open it'}
        >
          {selectedMonth && (
            <IconButton icon={X} label="Show all months" onPress={() => setSelectedMonth(null)} />
          )}
        </CardHeader>
      </View>
      {dayRange ? (
        <DayGrid {...gridProps} unitLabels={unitLabels} range={dayRange} />
      ) : (
        <View className="flex-row flex-wrap">
          {listMonths({ firstDay: Math.max(firstDay, series.firstDay), lastDay }).map((month) => (
            <MonthTile
              key={month.firstDay}
              {...gridProps}
              month={month}
              onPress={() => setSelectedMonth(month)}
            />
          ))}
        </View>
      )}
      <Legend {...gridProps} />
    </Card>
  );
}
