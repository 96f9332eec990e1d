import type { ReactNode } from 'react';
import { CategoryChart } from './CategoryChart';
import { listValueCategories } from '@/domain/trends/categories';
import type { Trend } from '@/domain/trends/trend';
import { createCountAxis } from '@/domain/trends/valueAxis';

export function DistributionChart(props: { trend: Trend; isCompact?: boolean }): ReactNode {
  const { trend, isCompact } = props;
  return (
    <CategoryChart
      scaleType={trend.series.scaleType}
      categories={listValueCategories(trend)}
      axis={createCountAxis(trend.valueCounts.map(({ measurementCount }) => measurementCount))}
      isCompact={isCompact}
    />
  );
}
