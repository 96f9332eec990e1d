import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroSurface } from '@/components/HeroSurface';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { describeChange, listLargestChanges } from '@/domain/trends/change';
import { PERIOD_DAY_COUNTS, type OverviewPeriod } from '@/domain/trends/period';
import { getSeriesId, getSeriesTitle } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useLocalTime } from '@/hooks/useLocalTime';

interface HighlightsCardProps {
  period: OverviewPeriod;
  trends: Trend[];
}

/** Names the period, and the averages that changed most in it. */
export function HighlightsCard({ period, trends }: HighlightsCardProps): ReactNode {
  const { today } = useLocalTime();
  const dayCount = PERIOD_DAY_COUNTS[period];
  const highlights = listLargestChanges(trends.filter(({ timeline }) => timeline.lastDay >= today));
  return (
    <HeroSurface>
      <View className="gap-1 p-3">
        <View className="p-2 pr-8">
          <Text variant="title" role="heading" className="text-on-hero">
            {`Last ${dayCount} days`}
          </Text>
          <Text variant="caption" className="text-on-hero-muted">
            {highlights.length > 0
              ? `Largest changes from the ${dayCount} days before`
              : 'As your diary grows, the largest changes in your averages will appear here.'}
          </Text>
        </View>
        {highlights.length > 0 && (
          <View className="gap-3 rounded-2xl bg-hero-start/80 p-3.5">
            {highlights.map((trend) => (
              <View
                key={getSeriesId(trend.series)}
                accessible
                className="flex-row items-center gap-2.5"
              >
                <Icon icon={SCALE_APPEARANCE[trend.series.scaleType].icon} color="on-hero" />
                <View className="flex-1 justify-between gap-x-3 xs:flex-row xs:flex-wrap">
                  <Text className="text-sm text-on-hero-muted">{getSeriesTitle(trend.series)}</Text>
                  <Text variant="label" className="shrink text-sm text-on-hero">
                    {describeChange(trend)?.phrase}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        )}
      </View>
    </HeroSurface>
  );
}
