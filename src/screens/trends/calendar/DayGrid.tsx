import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartLabel } from '../charts/ChartLabel';
import { useHeatColors } from './useHeatColors';
import { Touchable } from '@/components/Touchable';
import type { ScaleType } from '@/domain/scales/scaleType';
import {
  getWeekday,
  listWeekdays,
  toCalendarDate,
  type DayRange,
  type EpochDay,
} from '@/domain/time/localTime';
import { formatDate, formatDay, formatWeekday } from '@/domain/time/timeFormat';
import { formatShortAmount } from '@/domain/trends/formatValue';
import { HEAT_LEVEL_COUNT, listWeeks, type HeatMap } from '@/domain/trends/heatMap';
import { countDays } from '@/domain/trends/period';
import { describeBucketValue } from '@/domain/trends/timePoints';
import { useLocalTime } from '@/hooks/useLocalTime';

interface DayGridProps {
  scaleType: ScaleType;
  /** The stored forms of a units trend's label. Undefined for the other scales. */
  unitLabels?: string[];
  heatMap: HeatMap;
  range: DayRange;
}

function DayCell(props: DayGridProps & { epochDay: EpochDay }): ReactNode {
  const { scaleType, unitLabels, heatMap, range, epochDay } = props;
  const navigation = useNavigation();
  const { today } = useLocalTime();
  const colors = useHeatColors(scaleType);
  const day = heatMap.days.get(epochDay);
  const dayOfMonth = toCalendarDate(epochDay).day;
  const hasMonthName = dayOfMonth === 1 || epochDay === range.firstDay;
  const dateLabel = (
    <ChartLabel
      aria-hidden
      adjustsFontSizeToFit
      className={cn(
        'text-[11px]',
        (hasMonthName || epochDay === today) && 'font-bold text-foreground',
      )}
    >
      {hasMonthName ? formatDate(epochDay, epochDay) : dayOfMonth}
    </ChartLabel>
  );
  if (day === undefined) {
    return (
      <View aria-hidden className="flex-1 items-center gap-0.5">
        {dateLabel}
        <View className="size-9 rounded-full border border-border" />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens this day in History"
      onPress={() =>
        navigation.navigate(
          'Tabs',
          { screen: 'History', params: { scaleType, unitLabels, epochDay } },
          { pop: true },
        )
      }
      className="flex-1 items-center gap-0.5"
    >
      {dateLabel}
      <View
        role="img"
        aria-label={`${formatDay(epochDay, today)}: ${describeBucketValue(scaleType, day)}`}
        className="size-9 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[day.level] }}
      >
        <ChartLabel
          className={cn(
            'font-semibold',
            day.level === HEAT_LEVEL_COUNT - 1 ? 'text-on-scale' : 'text-foreground',
          )}
        >
          {formatShortAmount(scaleType, day.average.primary)}
        </ChartLabel>
      </View>
    </Touchable>
  );
}

/** A calendar of `range`. A day with measurements shows its value, and opens History. */
export function DayGrid(props: DayGridProps): ReactNode {
  const localTime = useLocalTime();
  const isSingleRow = countDays(props.range) <= 7;
  const firstWeekday = isSingleRow ? getWeekday(props.range.firstDay) : localTime.firstWeekday;
  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row border-b border-separator pb-2">
        {listWeekdays(firstWeekday).map((weekday) => (
          <ChartLabel key={weekday} className="flex-1 text-center">
            {formatWeekday(weekday)}
          </ChartLabel>
        ))}
      </View>
      {listWeeks(props.range, firstWeekday).map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((epochDay, column) =>
            epochDay === null ? (
              <View key={column} className="flex-1" />
            ) : (
              <DayCell key={column} {...props} epochDay={epochDay} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
