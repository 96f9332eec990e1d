import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CompactTimeChart } from '../charts/CompactTimeChart';
import { DistributionChart } from '../charts/DistributionChart';
import { ChangeLine } from './ChangeLine';
import { HeadlineValue } from './HeadlineValue';
import { Card, CardHeader } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { formatMeasurementCount } from '@/domain/text/count';
import { formatDate } from '@/domain/time/timeFormat';
import { getChartType } from '@/domain/trends/chartType';
import { getHeadline } from '@/domain/trends/describeTrend';
import { getSeriesTitle } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useLocalTime } from '@/hooks/useLocalTime';

export function TrendCard({ trend }: { trend: Trend }): ReactNode {
  const navigation = useNavigation();
  const { today } = useLocalTime();
  const { series, statistics, timeline } = trend;
  const { scaleType, unitLabel } = series;
  const headline = getHeadline(trend);
  const caption =
    timeline.lastDay < today
      ? `Last recorded ${formatDate(series.lastDay, today)}`
      : formatMeasurementCount(statistics?.measurementCount ?? 0);
  return (
    <Card className="p-0">
      <Touchable
        accessibilityHint="Opens the details"
        onPress={() =>
          navigation.navigate('TrendDetail', { scaleType, unitLabel, period: trend.period })
        }
        className="gap-2 p-4"
      >
        <CardHeader
          {...SCALE_APPEARANCE[scaleType]}
          title={getSeriesTitle(series)}
          caption={caption}
        >
          <Icon icon={ChevronRight} color="muted" />
        </CardHeader>
        {headline && (
          <>
            <View className="pt-1">
              <HeadlineValue headline={headline} variant="largeTitle" />
              {getChartType(series) === 'distribution' ? (
                <DistributionChart trend={trend} isCompact />
              ) : (
                <CompactTimeChart trend={trend} />
              )}
            </View>
            <ChangeLine trend={trend} />
          </>
        )}
      </Touchable>
    </Card>
  );
}
