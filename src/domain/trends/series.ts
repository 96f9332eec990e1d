import type { ScaleType } from '@/domain/scales/scaleType';
import { SCALES } from '@/domain/scales/scales';
import type { DayRange } from '@/domain/time/localTime';

/** Identifies the measurements that may be aggregated together. Only units have a `unitLabel`. */
export interface SeriesKey {
  scaleType: ScaleType;
  unitLabel: string | null;
}

/** `firstDay` and `lastDay` are the local dates of the earliest and the latest measurement. */
export interface Series extends SeriesKey, DayRange {
  /** Every stored form of `unitLabel`. They differ only in case. */
  labelVariants: string[];
}

/** Equal for keys whose labels differ only in case. */
export function getSeriesId({ scaleType, unitLabel }: SeriesKey): string {
  // The round trip through upper case also equates "ß" with "ss", and final with medial sigma.
  return unitLabel === null
    ? scaleType
    : `${scaleType}:${unitLabel.toUpperCase().toLowerCase().normalize()}`;
}

export function isUnlabelledUnits({ scaleType, unitLabel }: SeriesKey): boolean {
  return scaleType === 'units' && unitLabel === null;
}

export function getSeriesTitle(key: SeriesKey): string {
  if (isUnlabelledUnits(key)) return 'Unlabelled units';
  return key.unitLabel ?? SCALES[key.scaleType].label;
}

/** Merges series with an equal id. The result takes the label that was used most recently. */
export function mergeSeries(seriesList: Series[]): Series[] {
  const seriesById = new Map<string, Series>();
  for (const series of seriesList) {
    const id = getSeriesId(series);
    const other = seriesById.get(id) ?? { ...series, labelVariants: [] };
    seriesById.set(id, {
      ...(series.lastDay > other.lastDay ? series : other),
      firstDay: Math.min(series.firstDay, other.firstDay),
      labelVariants: [...other.labelVariants, ...series.labelVariants],
    });
  }
  return [...seriesById.values()];
}
