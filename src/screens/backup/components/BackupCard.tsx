import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { BackupActions } from './BackupActions';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatInstant } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useSettings } from '@/hooks/useServices';

export function BackupCard(): ReactNode {
  const navigation = useNavigation();
  const localTime = useLocalTime();
  const { lastBackupAt } = useSettings();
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
      <BackupActions
        backupLabel="Back up"
        otherAction={{ label: 'Restore', onPress: () => navigation.navigate('Restore') }}
      />
    </Card>
  );
}
