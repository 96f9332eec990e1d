import { isUnlabelledUnits, type SeriesKey } from './series';
import type { ScaleType } from '@/domain/scales/scaleType';

/** 'points' plots each measurement by itself, without any aggregate. */
export type ChartType = 'line' | 'bars' | 'distribution' | 'points';

const CHART_TYPES: Record<ScaleType, ChartType> = {
  nrs11: 'line',
  pain4: 'distribution',
  energy: 'line',
  sleep: 'bars',
  units: 'bars',
  bp: 'line',
  bristol: 'distribution',
  swl: 'line',
  zungDep: 'line',
  zungAnx: 'line',
};

export function getChartType(key: SeriesKey): ChartType {
  return isUnlabelledUnits(key) ? 'points' : CHART_TYPES[key.scaleType];
}
