import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ALARM_LIMIT_MESSAGE, MAX_ENABLED_ALARM_COUNT } from '@/domain/alarms/alarm';
import type { AlarmChanges } from '@/domain/backup/merge';
import { ValidationError } from '@/domain/validationError';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { BackupProgress } from '@/services/backupProgress';
import type { RestorePreview } from '@/services/restore.service';

interface RestoreControls {
  /** Its added alarms follow the user's switches. */
  preview: RestorePreview | null;
  progress: BackupProgress | null;
  /** Why the last file was refused. */
  fileError: string | null;
  chooseFile: () => void;
  setAlarmEnabled: (id: string, enabled: boolean) => void;
  confirmRestore: (preview: RestorePreview) => void;
}

const READ_FAILURE_MESSAGE =
  'Tidemark couldn’t read it just now. If it is stored online, download it first, then try again.';

function switchAddedAlarm(alarms: AlarmChanges, id: string, enabled: boolean): AlarmChanges {
  return {
    ...alarms,
    added: alarms.added.map((alarm) => (alarm.id === id ? { ...alarm, enabled } : alarm)),
    enabledCount: alarms.enabledCount + (enabled ? 1 : -1),
  };
}

export function useRestore(): RestoreControls {
  const navigation = useNavigation();
  const { backups } = useServices();
  const showToast = useShowToast();
  const { askOnFirstUse } = useNotificationPermission();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);

  const leaveUnguarded = useLeaveGuard(progress?.stage === 'restoring', async () => {
    showToast('info', 'Please wait until the restore has finished.');
    return false;
  });

  const chooseFile = useAction(async () => {
    try {
      const nextPreview = await backups.previewRestore(setProgress);
      if (nextPreview === null) return;
      setPreview(nextPreview);
      setFileError(null);
    } catch (error) {
      setPreview(null);
      setFileError(error instanceof ValidationError ? error.message : READ_FAILURE_MESSAGE);
    } finally {
      setProgress(null);
    }
  }, READ_FAILURE_MESSAGE);

  const confirmRestore = useAction(
    async ({ backup, alarms }: RestorePreview) => {
      const enabledById = new Map(alarms.added.map(({ id, enabled }) => [id, enabled]));
      const { enabledCount } = await backups
        .restoreBackup(backup, enabledById, setProgress)
        .finally(() => setProgress(null));
      leaveUnguarded(() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }));
      showToast('success', 'Backup restored');
      if (enabledCount > 0) askOnFirstUse();
    },
    'The backup couldn’t be restored, and your diary is unchanged. Check that there is free space, then try again.',
    { isOnce: true },
  );

  function setAlarmEnabled(id: string, enabled: boolean): void {
    if (preview === null) return;
    const alarms = switchAddedAlarm(preview.alarms, id, enabled);
    if (alarms.enabledCount <= MAX_ENABLED_ALARM_COUNT) setPreview({ ...preview, alarms });
    else showToast('error', ALARM_LIMIT_MESSAGE);
  }

  return {
    preview,
    progress,
    fileError,
    chooseFile: chooseFile.run,
    setAlarmEnabled,
    confirmRestore: confirmRestore.run,
  };
}
