import { createMMKV } from 'react-native-mmkv';
import type { SettingsStore } from '../settingsStore';

export function createMmkvSettingsStore(): SettingsStore {
  const storage = createMMKV({ id: 'settings' });
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
  };
}
