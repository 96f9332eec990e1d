import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackup } from '../hooks/useBackup';
import { BackupProgressView } from './BackupProgressView';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useLocalTime } from '@/hooks/useLocalTime';
import { useServices, useSettings } from '@/hooks/useServices';

export function BackupReminder(): ReactNode {
  const { backups } = useServices();
  const { today } = useLocalTime();
  const { lastBackupAt, backupReminderDismissedAt } = useSettings();
  const { createBackup, progress } = useBackup();
  const { data: isDue } = useDiaryQuery(
    ['measurements', 'backupReminder', today, lastBackupAt, backupReminderDismissedAt],
    backups.isReminderDue,
  );
  if (!isDue) return null;
  return (
    <Card>
      <CardHeader icon={Archive} title="Keep a copy of your diary" />
      <Text variant="caption">
        Some entries have gone 30 days without a backup. The file is not encrypted, so store it
        somewhere you trust.
      </Text>
      {progress ? (
        <BackupProgressView progress={progress} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Later"
            accessibilityLabel="Back up later"
            variant="secondary"
            size="small"
            className="grow"
            onPress={backups.dismissReminder}
          />
          <Button
            label="Back up now"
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
