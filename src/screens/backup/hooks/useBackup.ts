import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { BackupProgress } from '@/services/backupProgress';

interface BackupControls {
  createBackup: () => void;
  /** Null unless a backup is being written. */
  progress: BackupProgress | null;
}

export function useBackup(): BackupControls {
  const { backups } = useServices();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const createBackup = useAction(async () => {
    const isSaved = await backups.createBackup(setProgress).finally(() => setProgress(null));
    if (isSaved) showToast('success', 'Backup saved');
  }, 'The backup couldn’t be saved. Check that there is free space, or try another folder.');
  return { createBackup: createBackup.run, progress };
}
