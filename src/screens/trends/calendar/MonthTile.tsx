import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { ChartLabel } from '../charts/ChartLabel';
import { useHeatColors } from './useHeatColors';
import { Touchable } from '@/components/Touchable';
import type { ScaleType } from '@/domain/scales/scaleType';
import { formatCount } from '@/domain/text/count';
import type { DayRange } from '@/domain/time/localTime';
import { formatMonthAndYear } from '@/domain/trends/describeTrend';
import { listWeeks, type HeatMap } from '@/domain/trends/heatMap';
import { listDays } from '@/domain/trends/period';
import { useColor } from '@/hooks/useColor';
import { useLocalTime } from '@/hooks/useLocalTime';

/** In units of one day's cell. */
const RADII = { recorded: 0.43, empty: 0.14 };

interface MonthTileProps {
  scaleType: ScaleType;
  heatMap: HeatMap;
  month: DayRange;
  onPress: () => void;
}

/** A month in miniature. Its days are too small to press, so the whole tile is the button. */
export function MonthTile({ scaleType, heatMap, month, onPress }: MonthTileProps): ReactNode {
  const { firstWeekday } = useLocalTime();
  const colors = useHeatColors(scaleType);
  const emptyColor = useColor('border');
  const dayCount = listDays(month).filter((epochDay) => heatMap.days.has(epochDay)).length;
  return (
    <Touchable
      aria-label={`${formatMonthAndYear(month.firstDay, 'short')}, ${formatCount(dayCount, 'day')} with entries`}
      onPress={onPress}
      className="w-1/3 gap-1 px-2 pb-2"
    >
      <ChartLabel className="font-semibold text-foreground">
        {formatMonthAndYear(month.firstDay, 'short')}
      </ChartLabel>
      <View style={{ aspectRatio: 7 / 6 }}>
        <Svg width="100%" height="100%" viewBox="0 0 7 6">
          {listWeeks(month, firstWeekday).flatMap((week, row) =>
            week.map((epochDay, column) => {
              if (epochDay === null) return null;
              const day = heatMap.days.get(epochDay);
              return (
                <Circle
                  key={epochDay}
                  cx={column + 0.5}
                  cy={row + 0.5}
                  r={day ? RADII.recorded : RADII.empty}
                  fill={day ? colors[day.level] : emptyColor}
                />
              );
            }),
          )}
        </Svg>
      </View>
    </Touchable>
  );
}
