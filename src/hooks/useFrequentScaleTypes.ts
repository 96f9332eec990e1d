import type { UseQueryResult } from '@tanstack/react-query';
import { useDiaryQuery } from './useDiaryQuery';
import { useServices } from './useServices';
import type { ScaleType } from '@/domain/scales/scaleType';

/** The recently used scales, the most used first. Empty for an empty diary. */
export function useFrequentScaleTypes(): UseQueryResult<ScaleType[]> {
  const { measurements } = useServices();
  return useDiaryQuery(['measurements', 'frequentScaleTypes'], measurements.listFrequentScaleTypes);
}
