import { useDiaryQuery } from './useDiaryQuery';
import { useServices } from './useServices';

/** The recently used units labels, the most used first. Empty until they are read. */
export function useFrequentUnitLabels(): string[] {
  const { measurements } = useServices();
  return (
    useDiaryQuery(['measurements', 'unitLabels'], measurements.listFrequentUnitLabels).data ?? []
  );
}
