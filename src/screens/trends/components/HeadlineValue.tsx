import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { Headline } from '@/domain/trends/describeTrend';

interface HeadlineValueProps {
  headline: Headline;
  variant: 'display' | 'largeTitle';
}

export function HeadlineValue({ headline, variant }: HeadlineValueProps): ReactNode {
  const { label, amount, suffix, meaning } = headline;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant={variant}>
        {amount}
        {suffix !== '' && (
          <Text className="font-medium tracking-normal text-muted">{` ${suffix}`}</Text>
        )}
      </Text>
      <View className="shrink rounded-xl bg-surface-secondary px-2.5 py-1">
        <Text variant="footnote" className="text-foreground">
          {meaning === '' ? label : `${label} · ${meaning}`}
        </Text>
      </View>
    </View>
  );
}
