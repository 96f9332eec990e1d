import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScaleType } from '@/domain/scales/scaleType';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { SettingsStore } from '@/platform/settingsStore';

export interface Settings {
  notificationsGranted: boolean;
  hasAskedPermission: boolean;
  lastExportAt: number | null;
  lastBackupAt: number | null;
  backupReminderDismissedAt: number | null;
  csvFormat: 'standard' | 'semicolon';
  measureNowScaleTypes: ScaleType[];
}

export interface SettingsService {
  store: StoreApi<Settings>;
  getSettings(): Settings;
  /** Never throws: if the write fails, the change lasts until the app exits. */
  updateSettings(changes: Partial<Settings>): void;
  onWriteError(listener: () => void): Unsubscribe;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  notificationsGranted: false,
  hasAskedPermission: false,
  lastExportAt: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
  csvFormat: 'standard',
  measureNowScaleTypes: [],
};

/** Unreadable settings fall back to the defaults, as they must not keep the diary from opening. */
function readStoredSettings(settingsStore: SettingsStore): Partial<Settings> {
  try {
    return JSON.parse(settingsStore.getString(STORAGE_KEY) ?? '{}') as Partial<Settings>;
  } catch {
    return {};
  }
}

export function createSettingsService(settingsStore: SettingsStore): SettingsService {
  const store = createStore<Settings>(() => ({
    ...DEFAULT_SETTINGS,
    ...readStoredSettings(settingsStore),
  }));
  const writeErrors = createEmitter();
  return {
    store,
    getSettings: store.getState,
    updateSettings(changes) {
      store.setState(changes);
      try {
        settingsStore.setString(STORAGE_KEY, JSON.stringify(store.getState()));
      } catch {
        writeErrors.emit();
      }
    },
    onWriteError: writeErrors.subscribe,
  };
}
