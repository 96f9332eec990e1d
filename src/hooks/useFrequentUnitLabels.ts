import type { UseQueryResult } from '@tanstack/react-query';
import { useDiaryQuery } from './useDiaryQuery';
import { useServices } from './useServices';

/** The recently used units labels, the most used first. */
export function useFrequentUnitLabels(): UseQueryResult<string[]> {
  const { measurements } = useServices();
  return useDiaryQuery(['measurements', 'unitLabels'], measurements.listFrequentUnitLabels);
}
