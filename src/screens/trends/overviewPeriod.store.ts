import { create } from 'zustand';
import type { OverviewPeriod } from '@/domain/trends/period';

/** The period of the Trends tab. A detail screen opens with it. */
export const useOverviewPeriodStore = create<{ period: OverviewPeriod }>(() => ({
  period: 'month',
}));
