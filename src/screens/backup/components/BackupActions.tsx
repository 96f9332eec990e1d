import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackup } from '../hooks/useBackup';
import { BackupProgressView } from './BackupProgressView';
import { Button } from '@/components/Button';

interface BackupActionsProps {
  backupLabel: string;
  otherAction: { label: string; accessibilityLabel?: string; onPress: () => void };
}

/** The buttons of a backup card. Progress replaces them while a backup runs. */
export function BackupActions({ backupLabel, otherAction }: BackupActionsProps): ReactNode {
  const { createBackup, progress } = useBackup();
  if (progress) return <BackupProgressView progress={progress} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...otherAction} variant="secondary" size="small" className="grow" />
      <Button
        label={backupLabel}
        variant="tinted"
        size="small"
        className="grow"
        onPress={createBackup}
      />
    </View>
  );
}
