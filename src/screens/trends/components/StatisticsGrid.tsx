import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ScaleType } from '@/domain/scales/scaleType';
import { formatInteger } from '@/domain/text/count';
import { formatAmount } from '@/domain/trends/formatValue';
import type { Statistics } from '@/domain/trends/trend';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface StatisticsGridProps {
  scaleType: ScaleType;
  statistics: Statistics;
}

export function StatisticsGrid({ scaleType, statistics }: StatisticsGridProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const noun = scaleType === 'units' ? ' day' : '';
  const cells = {
    [`Lowest${noun}`]: formatAmount(scaleType, statistics.min),
    [`Highest${noun}`]: formatAmount(scaleType, statistics.max),
    [`Average${noun}`]: formatAmount(scaleType, statistics.average),
    Entries: formatInteger(statistics.measurementCount),
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(cells).map(([label, value]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={cn('grow gap-0 py-3', hasLargeText ? 'basis-full' : 'basis-2/5')}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="numeral">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
