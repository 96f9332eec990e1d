import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount, formatMeasurementCount } from '@/domain/text/count';
import { formatInstant } from '@/domain/time/timeFormat';
import { useLocalTime } from '@/hooks/useLocalTime';
import type { RestorePreview } from '@/services/restore.service';

interface ChangeTileProps {
  title: string;
  measurementCount: number;
  alarmCount: number;
}

function ChangeTile({ title, measurementCount, alarmCount }: ChangeTileProps): ReactNode {
  const measurements = formatMeasurementCount(measurementCount);
  const alarms = formatCount(alarmCount, 'alarm');
  return (
    <View
      accessible
      role="summary"
      aria-label={`${title}: ${measurements} and ${alarms}`}
      className="grow rounded-2xl bg-surface-secondary p-3.5"
    >
      <Text variant="caption">{title}</Text>
      <Text variant="numeral">{measurements}</Text>
      <Text className="font-medium">{alarms}</Text>
    </View>
  );
}

export function RestoreSummary({ preview }: { preview: RestorePreview }): ReactNode {
  const { backup, alarms, addedMeasurementCount, updatedMeasurementCount } = preview;
  return (
    <Card>
      <CardHeader
        icon={ArchiveRestore}
        title="Ready to restore"
        caption={`Backup made: ${formatInstant(backup.createdAt, useLocalTime())}`}
      />
      <View className="flex-row flex-wrap gap-2">
        <ChangeTile
          title="To add"
          measurementCount={addedMeasurementCount}
          alarmCount={alarms.added.length}
        />
        <ChangeTile
          title="To update"
          measurementCount={updatedMeasurementCount}
          alarmCount={alarms.updated.length}
        />
      </View>
      <Text variant="caption">
        Nothing is deleted. Where something is in both your diary and the backup, the later edit is
        kept.
      </Text>
    </Card>
  );
}
