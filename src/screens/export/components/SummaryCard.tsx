import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroSurface } from '@/components/HeroSurface';
import { Text } from '@/components/Text';
import { findDayRangeError, formatExportRange } from '@/domain/export/exportRange';
import type { ScaleType } from '@/domain/scales/scaleType';
import { formatCount, formatMeasurementCount } from '@/domain/text/count';
import type { DayRange, EpochDay } from '@/domain/time/localTime';
import { formatInstant } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useSettings } from '@/hooks/useServices';

interface SummaryCardProps {
  scaleTypes: ScaleType[];
  dayRange?: DayRange;
  measurementCounts: Record<ScaleType, number>;
}

function describeRequest(
  { scaleTypes, dayRange, measurementCounts }: SummaryCardProps,
  today: EpochDay,
): [title: string, detail: string] {
  if (findDayRangeError(dayRange) !== null) return ['No entries', 'Check the dates below'];
  if (Object.values(measurementCounts).every((count) => count === 0)) {
    return ['No entries', 'Try a longer date range'];
  }
  if (scaleTypes.length === 0) return ['No files', 'Tick at least one below'];
  const measurementCount = scaleTypes.reduce(
    (sum, scaleType) => sum + measurementCounts[scaleType],
    0,
  );
  const dates = dayRange === undefined ? 'all dates' : formatExportRange(dayRange, today);
  return [
    formatMeasurementCount(measurementCount),
    `${formatCount(scaleTypes.length, 'CSV file')}, ${dates}`,
  ];
}

export function SummaryCard(props: SummaryCardProps): ReactNode {
  const localTime = useLocalTime();
  const { lastExportAt } = useSettings();
  const [title, detail] = describeRequest(props, localTime.today);
  return (
    <View className="gap-2">
      <HeroSurface>
        <View accessible className="p-5 pr-9 pb-6">
          <Text variant="largeTitle" className="text-on-hero tabular-nums">
            {title}
          </Text>
          <Text className="font-medium text-on-hero">{detail}</Text>
        </View>
      </HeroSurface>
      <Text variant="caption" className="px-5">
        {lastExportAt === null
          ? 'No export prepared yet'
          : `Last prepared: ${formatInstant(lastExportAt, localTime)}`}
      </Text>
    </View>
  );
}
