import { createMmkvSettingsStore } from './settingsStore';

// Under Jest, react-native-mmkv keeps values in memory, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored value', () => {
  const store = createMmkvSettingsStore();
  store.setString('csvFormat', 'semicolon');
  expect(store.getString('csvFormat')).toBe('semicolon');
});

test('returns undefined for an unknown key', () => {
  expect(createMmkvSettingsStore().getString('unknown')).toBeUndefined();
});
