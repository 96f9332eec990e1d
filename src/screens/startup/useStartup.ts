import { useEffect, useState } from 'react';
import type { Adapters } from '@/platform/adapters';
import { openServices, type StartupResult } from '@/services/startup';

type StartupState = StartupResult | { status: 'loading' };

export function useStartup(adapters: Adapters): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void openServices(adapters).then(setStartup);
  }, [adapters, isLoading]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
