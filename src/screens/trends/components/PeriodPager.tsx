import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import type { EpochDay } from '@/domain/time/localTime';
import { formatDayRange } from '@/domain/trends/describeTrend';
import { countDays, getCurrentEndDay } from '@/domain/trends/period';
import type { Trend } from '@/domain/trends/trend';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalTime } from '@/hooks/useLocalTime';

interface PeriodPagerProps {
  trend: Trend;
  onEndDayChange: (endDay: EpochDay) => void;
}

export function PeriodPager({ trend, onEndDayChange }: PeriodPagerProps): ReactNode {
  const { series, period, timeline } = trend;
  const { today } = useLocalTime();
  const currentEndDay = getCurrentEndDay(series, today);
  const isAll = period === 'all';
  const rangeText = formatDayRange(isAll ? series : timeline, today);
  useAnnouncement(rangeText, { skipsFirst: true });
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {!isAll && (
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period}`}
          className="bg-surface"
          isDisabled={timeline.firstDay <= series.firstDay}
          onPress={() => onEndDayChange(timeline.firstDay - 1)}
        />
      )}
      <Text variant="label" className="flex-1 text-center text-sm xs:text-base">
        {rangeText}
      </Text>
      {!isAll && (
        <IconButton
          icon={ChevronRight}
          label={`Next ${period}`}
          className="bg-surface"
          isDisabled={timeline.lastDay >= currentEndDay}
          onPress={() =>
            onEndDayChange(Math.min(currentEndDay, timeline.lastDay + countDays(timeline)))
          }
        />
      )}
    </View>
  );
}
