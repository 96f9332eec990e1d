import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

export interface ExportProgress {
  step: 'csv' | 'zip';
  /** The completed part of `step`, from 0 to 1. */
  fraction: number;
}

export interface ExportControls {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

export class ExportAbortedError extends Error {}

/** Reports `progress` and lets the UI run. Rejects with ExportAbortedError after an abort. */
export async function reportProgress(
  { signal, onProgress }: ExportControls,
  progress: ExportProgress,
): Promise<void> {
  onProgress(progress);
  await yieldToEventLoop();
  if (signal.aborted) throw new ExportAbortedError(`Aborted in step "${progress.step}"`);
}
