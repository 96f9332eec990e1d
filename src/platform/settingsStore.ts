/** Synchronous key-value storage for small settings. */
export interface SettingsStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}
