import type { SettingsStore } from '@/platform/settingsStore';

export class FakeSettingsStore implements SettingsStore {
  private readonly values = new Map<string, string>();

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    this.values.set(key, value);
  }
}
