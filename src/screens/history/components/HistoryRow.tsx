import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HistoryItem } from '../historyItems';
import { IconBadge } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { getTakenLocalMs } from '@/domain/measurements/measurement';
import { SCALES, summarizeValue } from '@/domain/scales/scales';
import { formatDay, formatTime } from '@/domain/time/timeFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocalTime } from '@/hooks/useLocalTime';

export function HistoryRow({ item }: { item: HistoryItem }): ReactNode {
  const navigation = useNavigation();
  const { today, uses24HourClock } = useLocalTime();
  const hasLargeText = useHasLargeText();
  if (item.type === 'heading') {
    return (
      <Text variant="label" role="heading" className="px-1 pt-4 pb-2">
        {formatDay(item.epochDay, today)}
      </Text>
    );
  }

  const { measurement, isFirst, isLast } = item;
  const { value, note } = measurement;
  const { amount, suffix, meaning } = summarizeValue(value);
  return (
    <Touchable
      onPress={() => navigation.navigate('MeasurementDetail', { measurement })}
      className={cn(
        'flex-row gap-3 bg-surface pl-4',
        isFirst && 'rounded-t-3xl',
        isLast && 'rounded-b-3xl',
      )}
    >
      {!hasLargeText && (
        <View className="pt-3.5">
          <IconBadge {...SCALE_APPEARANCE[value.scaleType]} />
        </View>
      )}
      <View className={cn('flex-1 py-3 pr-4', !isLast && 'border-b border-separator')}>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" className="shrink font-medium">
            {SCALES[value.scaleType].label}
          </Text>
          <Text variant="caption" className="shrink-0 tabular-nums">
            {formatTime(getTakenLocalMs(measurement), uses24HourClock)}
          </Text>
        </View>
        <Text className="text-sm">
          <Text variant="heading" className="font-bold">
            {amount}
          </Text>
          {suffix !== '' && ` ${suffix}`}
          {meaning !== '' && ` · ${meaning}`}
        </Text>
        {note !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
