import HardDrive from 'lucide-react-native/icons/hard-drive';
import MailX from 'lucide-react-native/icons/mail-x';
import { useRef, useState } from 'react';
import { useShowDialog } from '@/components/DialogProvider';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { ExportOutcome } from '@/services/export.service';
import type { ExportRequest } from '@/services/exportFiles';
import type { ExportControls, ExportProgress } from '@/services/exportProgress';

type Destination = 'email' | 'share';

export interface ExportRun {
  isRunning: boolean;
  /** Null unless a long export is running. */
  progress: ExportProgress | null;
  startExport: (destination: Destination) => void;
  cancelExport: () => void;
}

/** Cancel takes the position of "Send by email", so without this a double press would cancel. */
const PROGRESS_DELAY_MS = 400;

export function useExportRun(request: ExportRequest): ExportRun {
  const { exporter } = useServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  function requestExport(destination: Destination): Promise<ExportOutcome> {
    abortControllerRef.current = new AbortController();
    const startedAt = Date.now();
    const controls: ExportControls = {
      signal: abortControllerRef.current.signal,
      onProgress(latestProgress) {
        if (Date.now() - startedAt >= PROGRESS_DELAY_MS) setProgress(latestProgress);
      },
    };
    const exportFiles = destination === 'email' ? exporter.sendByEmail : exporter.shareFiles;
    return exportFiles(request, controls).finally(() => setProgress(null));
  }

  async function runExport(destination: Destination): Promise<void> {
    const outcome = await requestExport(destination);
    if (outcome === 'noMailApp') {
      const actionId = await showDialog({
        icon: MailX,
        title: 'No email app available',
        message:
          'Your diary is unchanged. You can share the files with Gmail or another app, or save them.',
        actions: [{ id: 'share', label: 'Share or save', variant: 'primary' }],
        cancelLabel: 'Close',
      });
      if (actionId === 'share') await runExport('share');
    } else if (outcome === 'diskFull') {
      await showDialog({
        icon: HardDrive,
        title: 'Not enough storage',
        message:
          'The files don’t fit on your phone. Free up some space or choose fewer dates, then try again. Your diary is unchanged.',
        actions: [],
        cancelLabel: 'Close',
      });
    } else if (outcome === 'shareFailed') {
      showToast('error', 'Sharing couldn’t be opened. Please try again.');
    }
  }

  const { run, isRunning } = useAction(
    runExport,
    'The files couldn’t be prepared. Your diary is unchanged, so please try again.',
  );
  return {
    isRunning,
    progress,
    startExport: run,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
