import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { BackupActions } from './BackupActions';
import { Card, CardHeader } from '@/components/Card';
import { ReadError } from '@/components/ReadError';
import { Text } from '@/components/Text';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices, useSettings } from '@/hooks/useServices';

export function BackupReminder(): ReactNode {
  const { backups } = useServices();
  const { today } = useLocalTime();
  const { lastBackupAt, backupReminderDismissedAt } = useSettings();
  const query = useDiaryQuery(
    ['measurements', 'backupReminder', today, lastBackupAt, backupReminderDismissedAt],
    backups.isReminderDue,
  );
  if (query.isError)
    return <ReadError title="Couldn’t check if a backup is due" queries={[query]} />;
  if (!query.data) return null;
  return (
    <Card>
      <CardHeader icon={Archive} title="Keep a copy of your diary" />
      <Text variant="caption">
        Some entries have gone 30 days without a backup. The file is not encrypted, so store it
        somewhere you trust.
      </Text>
      <BackupActions
        backupLabel="Back up now"
        otherAction={{
          label: 'Later',
          accessibilityLabel: 'Back up later',
          onPress: backups.dismissReminder,
        }}
      />
    </Card>
  );
}
