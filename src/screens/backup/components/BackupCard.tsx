import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackup } from '../hooks/useBackup';
import { BackupProgressView } from './BackupProgressView';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatInstant } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useSettings } from '@/hooks/useServices';

export function BackupCard(): ReactNode {
  const navigation = useNavigation();
  const localTime = useLocalTime();
  const { lastBackupAt } = useSettings();
  const { createBackup, progress } = useBackup();
  const caption =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup: ${formatInstant(lastBackupAt, localTime)}`;
  return (
    <Card>
      <CardHeader icon={Archive} title="Backup" caption={caption} />
      <Text className="text-sm">
        One file with all your entries and alarms, to keep or to move to a new phone. It is not
        encrypted, so store it somewhere you trust.
      </Text>
      {progress ? (
        <BackupProgressView progress={progress} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Restore"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            label="Back up"
            variant="tinted"
            size="small"
            className="grow"
            onPress={createBackup}
          />
        </View>
      )}
    </Card>
  );
}
