import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ServicesContext } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { Services } from '@/services/services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** The data is local and changes only through the services, so a result is fresh until they write. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/** Provides `services` to the screens and runs their background work. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const { dataChanges, exporter, scheduler, settings } = services;
  const [queryClient] = useState(createQueryClient);
  const showToast = useShowToast();

  useEffect(
    () =>
      dataChanges.subscribe((topic) => void queryClient.invalidateQueries({ queryKey: [topic] })),
    [dataChanges, queryClient],
  );
  useEffect(() => scheduler.start(), [scheduler]);
  useEffect(() => void exporter.deleteExpiredExports(), [exporter]);
  useEffect(
    () =>
      settings.onWriteError(() =>
        showToast('error', 'A setting couldn’t be saved. Your diary is not affected.'),
      ),
    [settings, showToast],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
