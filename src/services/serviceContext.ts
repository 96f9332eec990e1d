import { createSettingsService, type SettingsService } from './settings.service';
import { createConnection, type Connection } from '@/database/connection';
import { createEmitter, type Emitter } from '@/lib/emitter';
import type { Adapters } from '@/platform/adapters';

/** The part of the diary that a write changed. It is also the first element of a query key. */
export type DataTopic = 'alarms' | 'measurements';

export interface ServiceContext {
  adapters: Adapters;
  connection: Connection;
  settings: SettingsService;
  /** A service emits here after each committed write, and the screens reload. */
  dataChanges: Emitter<DataTopic>;
}

export async function createServiceContext(adapters: Adapters): Promise<ServiceContext> {
  return {
    adapters,
    settings: createSettingsService(adapters.settingsStore),
    connection: await createConnection(await adapters.openDatabase()),
    dataChanges: createEmitter(),
  };
}
