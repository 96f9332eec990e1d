import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listHistoryItems, type HistoryItem } from '../historyItems';
import type {
  MeasurementFilter,
  MeasurementPage,
  PageCursor,
} from '@/domain/measurements/measurement';
import { HOUR_MS } from '@/domain/time/duration';
import { useServices } from '@/hooks/useServices';

function selectItems({ pages }: InfiniteData<MeasurementPage>): HistoryItem[] {
  return listHistoryItems(pages.flatMap((page) => page.measurements));
}

export function useHistoryQuery(filter: MeasurementFilter): UseInfiniteQueryResult<HistoryItem[]> {
  const { measurements } = useServices();
  return useInfiniteQuery({
    queryKey: ['measurements', 'history', filter],
    queryFn: ({ pageParam }) => measurements.listPage(filter, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    // The default would drop the loaded pages, and so the scroll position, after 5 unfocused minutes.
    gcTime: filter.noteQuery ? HOUR_MS : Infinity,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
