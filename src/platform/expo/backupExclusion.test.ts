import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { excludeDataFromBackup } from './backupExclusion';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const excludeDirectoryAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  requireNativeModule.mockReturnValue({ excludeDirectoryAsync });
});

if (Platform.OS === 'ios') {
  test('excludes the database and settings directories', async () => {
    await excludeDataFromBackup();
    expect(excludeDirectoryAsync.mock.calls).toEqual([['SQLite'], ['mmkv']]);
  });

  test('rejects if a directory cannot be excluded', async () => {
    excludeDirectoryAsync.mockRejectedValue(new Error('setResourceValues failed'));
    await expect(excludeDataFromBackup()).rejects.toThrow('setResourceValues failed');
  });
} else {
  test('does not load the iOS module', async () => {
    await excludeDataFromBackup();
    expect(requireNativeModule).not.toHaveBeenCalled();
  });
}
