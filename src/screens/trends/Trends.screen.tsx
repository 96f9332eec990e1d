import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { HighlightsCard } from './components/HighlightsCard';
import { PeriodControl } from './components/PeriodControl';
import { TrendCard } from './components/TrendCard';
import { NoMeasurements } from '@/components/NoMeasurements';
import { QueryView } from '@/components/QueryView';
import { getChartType } from '@/domain/trends/chartType';
import type { OverviewPeriod } from '@/domain/trends/period';
import { getSeriesId } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';
import { TabLayout, TabScrollView } from '@/layouts/Tab.layout';

function renderCard({ item }: { item: Trend }): ReactElement {
  return (
    <View className="pt-3">
      <TrendCard trend={item} />
    </View>
  );
}

export function TrendsScreen(): ReactNode {
  const { trends } = useServices();
  const { today } = useLocalTime();
  const [period, setPeriod] = useState<OverviewPeriod>('month');
  const query = useDiaryQuery(['measurements', 'trends', period, today], () =>
    trends.listTrends(period, today),
  );
  return (
    <TabLayout
      title="Trends"
      headerContent={
        query.data?.length !== 0 && (
          <PeriodControl periods={['week', 'month']} value={period} onChange={setPeriod} />
        )
      }
    >
      {query.data?.length && !query.isError ? (
        <FlashList
          data={query.data}
          ListHeaderComponent={<HighlightsCard period={period} trends={query.data} />}
          renderItem={renderCard}
          keyExtractor={({ series }) => getSeriesId(series)}
          getItemType={({ series }) => getChartType(series)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: 16 }}
        />
      ) : (
        <TabScrollView>
          <QueryView query={query}>
            {() => (
              <NoMeasurements
                illustration="chart"
                title="No trends yet"
                message="Each scale gets its own chart here, from your first entry."
              />
            )}
          </QueryView>
        </TabScrollView>
      )}
    </TabLayout>
  );
}
