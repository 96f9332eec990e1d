import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DataTopic } from '@/services/serviceContext';

/**
 * Reads from the database, and again after each write to the topic that starts `queryKey`. An
 * unfocused screen waits for focus. When `queryKey` changes, the old data stays until the new loads.
 */
export function useDiaryQuery<Data>(
  queryKey: [DataTopic, ...unknown[]],
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn, subscribed, placeholderData: keepPreviousData });
}
