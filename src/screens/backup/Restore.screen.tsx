import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { BackupProgressView } from './components/BackupProgressView';
import { RestoreAlarms } from './components/RestoreAlarms';
import { RestoreSummary } from './components/RestoreSummary';
import { useRestore } from './hooks/useRestore';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/parseBackup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { StackLayout } from '@/layouts/Stack.layout';
import type { RestorePreview } from '@/services/restore.service';

const TITLE = 'Restore';

function hasChanges({
  alarms,
  addedMeasurementCount,
  updatedMeasurementCount,
}: RestorePreview): boolean {
  return (
    alarms.added.length + alarms.updated.length + addedMeasurementCount + updatedMeasurementCount >
    0
  );
}

function describeFileState(
  preview: RestorePreview | null,
  fileError: string | null,
): Omit<ComponentProps<typeof EmptyState>, 'action'> {
  if (fileError !== null) {
    return {
      illustration: 'error',
      title: 'This file can’t be restored',
      message: `${fileError} Your diary is unchanged.`,
    };
  }
  if (preview !== null) {
    return {
      illustration: 'diary',
      title: 'Nothing to restore',
      message: 'Your diary already has everything in this backup.',
    };
  }
  return {
    illustration: 'diary',
    title: 'Bring your diary back',
    message: `Choose a Tidemark backup of up to ${MAX_BACKUP_MEGABYTES}\u00A0MB. You will see what it adds before anything changes, and nothing is deleted.`,
  };
}

export function RestoreScreen(): ReactNode {
  const { preview, progress, fileError, chooseFile, setAlarmEnabled, confirmRestore } =
    useRestore();

  useAnnouncement(fileError);

  if (progress !== null) {
    return (
      <StackLayout title={TITLE}>
        <View className="grow justify-center gap-6">
          <View className="items-center">
            <Illustration name="diary" size={120} />
          </View>
          <Card>
            <BackupProgressView progress={progress} />
          </Card>
        </View>
      </StackLayout>
    );
  }
  if (preview !== null && hasChanges(preview)) {
    const footer = (
      <Button label="Restore backup" className="grow" onPress={() => confirmRestore(preview)} />
    );
    return (
      <StackLayout title={TITLE} footer={footer}>
        <RestoreSummary preview={preview} />
        <RestoreAlarms alarms={preview.alarms} onChange={setAlarmEnabled} />
        <Button label="Choose another file" variant="secondary" onPress={chooseFile} />
      </StackLayout>
    );
  }
  const label = preview === null && fileError === null ? 'Choose file' : 'Choose another file';
  return (
    <StackLayout title={TITLE}>
      <EmptyState
        {...describeFileState(preview, fileError)}
        action={{ label, icon: FolderOpen, onPress: chooseFile }}
      />
    </StackLayout>
  );
}
