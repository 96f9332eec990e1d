import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatMeasurementCount, formatInteger } from '@/domain/text/count';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { BackupProgress } from '@/services/backupProgress';

const STAGE_LABELS: Record<BackupProgress['stage'], string> = {
  backingUp: 'Backing up',
  checking: 'Checking the file',
  comparing: 'Comparing with your diary',
  restoring: 'Restoring',
};

export function BackupProgressView({ progress }: { progress: BackupProgress }): ReactNode {
  const { stage, completedCount, totalCount } = progress;
  const label = STAGE_LABELS[stage];
  useAnnouncement(label);
  return (
    <View className="gap-2">
      <Text variant="label">{`${label}…`}</Text>
      <ProgressBar label={label} completedCount={completedCount} totalCount={totalCount} />
      <Text variant="caption" className="tabular-nums">
        {totalCount === 0
          ? 'One moment'
          : `${formatInteger(completedCount)} of ${formatMeasurementCount(totalCount)}`}
      </Text>
    </View>
  );
}
