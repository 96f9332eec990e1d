import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { CategoryChart } from '../charts/CategoryChart';
import { Card, CardHeader } from '@/components/Card';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { listDayPartCategories } from '@/domain/trends/categories';
import type { TrendDetail } from '@/domain/trends/trend';
import { getValueAxis } from '@/domain/trends/valueAxis';
import { useLocalTime } from '@/hooks/useLocalTime';

export function TimeOfDayCard({ trend }: { trend: TrendDetail }): ReactNode {
  const { uses24HourClock } = useLocalTime();
  const { scaleType } = trend.series;
  const values = trend.dayParts.map(({ value }) => value);
  return (
    <Card>
      <CardHeader
        icon={Clock}
        hue={SCALE_APPEARANCE[scaleType].hue}
        title="Time of day"
        caption={scaleType === 'units' ? 'Totals for this period' : 'Averages for this period'}
      />
      <CategoryChart
        scaleType={scaleType}
        categories={listDayPartCategories(trend, uses24HourClock)}
        axis={getValueAxis(scaleType, values)}
      />
    </Card>
  );
}
