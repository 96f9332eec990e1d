import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DistributionChart } from '../charts/DistributionChart';
import { TimeChart } from '../charts/TimeChart';
import { useSeriesColors } from '../charts/useSeriesColors';
import { ChangeLine } from './ChangeLine';
import { HeadlineValue } from './HeadlineValue';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getChartType } from '@/domain/trends/chartType';
import { describeChart, type Headline } from '@/domain/trends/describeTrend';
import type { Trend } from '@/domain/trends/trend';

function PressureLegend(): ReactNode {
  const { primary, secondary } = useSeriesColors('bp');
  const items = { 'Systolic (upper)': primary, 'Diastolic (lower)': secondary };
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {Object.entries(items).map(([label, backgroundColor]) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-1 w-3.5 rounded-full" style={{ backgroundColor }} />
          <Text variant="footnote" className="text-foreground">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ChartCard({ trend, headline }: { trend: Trend; headline: Headline }): ReactNode {
  const { series } = trend;
  return (
    <Card>
      <View className="gap-2">
        <HeadlineValue headline={headline} variant="display" />
        <ChangeLine trend={trend} />
      </View>
      {getChartType(series) === 'distribution' ? (
        <DistributionChart trend={trend} />
      ) : (
        <TimeChart trend={trend} />
      )}
      {series.scaleType === 'bp' && <PressureLegend />}
      <Text variant="footnote" className="font-normal">
        {describeChart(trend)}
      </Text>
    </Card>
  );
}
