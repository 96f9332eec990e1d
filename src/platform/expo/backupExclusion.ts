import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeDirectoryAsync(name: string): Promise<void>;
}

/** The default directories of expo-sqlite and react-native-mmkv, under Documents. */
const DATA_DIRECTORY_NAMES = ['SQLite', 'mmkv'];

/** Rejects if iOS could still back up a data directory. Android relies on `allowBackup`. */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const nativeModule = requireNativeModule<BackupExclusionModule>('BackupExclusion');
  for (const name of DATA_DIRECTORY_NAMES) await nativeModule.excludeDirectoryAsync(name);
}
