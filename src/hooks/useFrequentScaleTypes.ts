import { useDiaryQuery } from './useDiaryQuery';
import { useServices } from './useServices';
import type { ScaleType } from '@/domain/scales/scaleType';

/** The recently used scales, the most used first. Empty for an empty diary; undefined until read. */
export function useFrequentScaleTypes(): ScaleType[] | undefined {
  const { measurements } = useServices();
  return useDiaryQuery(['measurements', 'frequentScaleTypes'], measurements.listFrequentScaleTypes)
    .data;
}
