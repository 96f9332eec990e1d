import { createServiceContext } from './serviceContext';
import { createServices, type Services } from './services';
import { NewerDatabaseError } from '@/database/connection';
import type { Adapters } from '@/platform/adapters';

export type StartupFailure = 'newerDatabase' | 'unreadableDatabase';

export type StartupResult =
  { status: 'ready'; services: Services } | { status: 'failed'; cause: StartupFailure };

/** Never rejects. */
export async function openServices(adapters: Adapters): Promise<StartupResult> {
  try {
    return { status: 'ready', services: createServices(await createServiceContext(adapters)) };
  } catch (error) {
    const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
    return { status: 'failed', cause };
  }
}
