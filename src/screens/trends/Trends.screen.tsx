import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HighlightsCard } from './components/HighlightsCard';
import { PeriodControl } from './components/PeriodControl';
import { TrendCard } from './components/TrendCard';
import { useOverviewPeriodStore } from './overviewPeriod.store';
import { NoMeasurements } from '@/components/NoMeasurements';
import { QueryView } from '@/components/QueryView';
import { getChartType } from '@/domain/trends/chartType';
import { getSeriesId } from '@/domain/trends/series';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';
import { TabLayout, TabScrollView } from '@/layouts/Tab.layout';

export function TrendsScreen(): ReactNode {
  const { trends } = useServices();
  const { today } = useLocalTime();
  const { period } = useOverviewPeriodStore();
  const query = useDiaryQuery(['measurements', 'trends', period, today], () =>
    trends.listTrends(period, today),
  );
  return (
    <TabLayout
      title="Trends"
      headerContent={
        query.data?.length !== 0 && (
          <PeriodControl
            periods={['week', 'month']}
            value={period}
            onChange={(value) => useOverviewPeriodStore.setState({ period: value })}
          />
        )
      }
    >
      {query.data?.length && !query.isError ? (
        <FlashList
          data={query.data}
          ListHeaderComponent={<HighlightsCard period={period} trends={query.data} />}
          renderItem={({ item }) => (
            <View className="pt-3">
              <TrendCard trend={item} />
            </View>
          )}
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
