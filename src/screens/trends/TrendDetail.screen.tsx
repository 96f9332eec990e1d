import { cn } from 'heroui-native/utils';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CalendarCard } from './calendar/CalendarCard';
import { ChartCard } from './components/ChartCard';
import { PeriodControl } from './components/PeriodControl';
import { PeriodPager } from './components/PeriodPager';
import { StatisticsGrid } from './components/StatisticsGrid';
import { TimeOfDayCard } from './components/TimeOfDayCard';
import { UnlabelledMeasurements } from './components/UnlabelledMeasurements';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import type { EpochDay } from '@/domain/time/localTime';
import { getHeadline } from '@/domain/trends/describeTrend';
import type { Period } from '@/domain/trends/period';
import { getSeriesId, getSeriesTitle, isUnlabelledUnits } from '@/domain/trends/series';
import { hasTimeOfDayView, type TrendDetail } from '@/domain/trends/trend';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices } from '@/hooks/useServices';
import { StackLayout } from '@/layouts/Stack.layout';
import type { StackScreenProps } from '@/navigation/routes';

function TrendCards({
  trend,
  onShowAll,
}: {
  trend: TrendDetail;
  onShowAll: () => void;
}): ReactNode {
  const { series, statistics } = trend;
  const headline = getHeadline(trend);
  if (statistics === null || headline === null) {
    return (
      <EmptyState
        illustration="chart"
        title="No entries in this period"
        message="Move to another period, or see everything you have recorded."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  return (
    <>
      <ChartCard trend={trend} headline={headline} />
      {isUnlabelledUnits(series) ? (
        <UnlabelledMeasurements measurements={trend.measurements} />
      ) : (
        <>
          <StatisticsGrid scaleType={series.scaleType} statistics={statistics} />
          {trend.days.length > 0 && (
            <CalendarCard key={`${trend.period}:${trend.timeline.lastDay}`} trend={trend} />
          )}
          {hasTimeOfDayView(trend) && <TimeOfDayCard trend={trend} />}
        </>
      )}
    </>
  );
}

export function TrendDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TrendDetail'>): ReactNode {
  const { scaleType, unitLabel } = route.params;
  const seriesKey = { scaleType, unitLabel };
  const { trends } = useServices();
  const { today } = useLocalTime();
  const [selection, setSelection] = useState<{ period: Period; endDay?: EpochDay }>({
    period: route.params.period,
  });
  const query = useDiaryQuery(
    ['measurements', 'trend', getSeriesId(seriesKey), selection, today],
    () => trends.findTrendDetail(seriesKey, { ...selection, today }),
  );
  return (
    <StackLayout
      title={getSeriesTitle(seriesKey)}
      headerAccessory={<IconBadge {...SCALE_APPEARANCE[scaleType]} size={44} />}
      headerContent={
        <PeriodControl
          periods={['week', 'month', 'year', 'all']}
          value={selection.period}
          onChange={(period) => setSelection({ period })}
        />
      }
    >
      <QueryView query={query}>
        {(trend) =>
          trend === null ? (
            <EmptyState
              illustration="chart"
              title="No entries left here"
              message="They have all been labelled or deleted."
              action={{ label: 'Back to Trends', onPress: navigation.goBack }}
            />
          ) : (
            <View
              aria-busy={query.isPlaceholderData}
              className={cn('grow gap-3', query.isPlaceholderData && 'opacity-60')}
            >
              <PeriodPager
                trend={trend}
                onEndDayChange={(endDay) => setSelection({ ...selection, endDay })}
              />
              <TrendCards trend={trend} onShowAll={() => setSelection({ period: 'all' })} />
            </View>
          )
        }
      </QueryView>
    </StackLayout>
  );
}
